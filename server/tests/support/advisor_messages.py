def build_message_body(**overrides):
    return {
        "title": "One episode is enough",
        "body": "Choose one story and tell it well.",
        "topic": "entry_sheet",
        "status": "published",
        **overrides,
    }


async def create_message(client, **overrides):
    """Post an advisor message, published by default, and return its JSON."""
    response = await client.post("/advisor-messages", json=build_message_body(**overrides))
    return response.raise_for_status().json()


async def update_message(client, message, **body):
    return await client.patch(f"/advisor-messages/{message['id']}", json=body)
