from uuid import uuid4


async def save_item(client, item_id=None, **overrides):
    """PUT a one-hour schedule item; `overrides` use the JSON field names."""
    body = {
        "title": "First interview",
        "startsAt": "2031-01-13T12:30:00+09:00",
        "endsAt": "2031-01-13T13:30:00+09:00",
        **overrides,
    }
    return await client.put(f"/schedule-items/{item_id or uuid4()}", json=body)


async def create_item(client, **overrides):
    return (await save_item(client, **overrides)).raise_for_status().json()
