"""Requests that many tests make. `client` comes from the `create_client` fixture."""


async def reserve_event(client, event, **body):
    return await client.post(f"/events/{event.id}/reservation", json=body)


async def cancel_reservation(client, event):
    return await client.delete(f"/events/{event.id}/reservation")


async def update_event(client, event, **body):
    return await client.patch(f"/events/{event.id}", json=body)


async def fetch_items(client, path, **params):
    response = await client.get(path, params=params)
    return response.raise_for_status().json()["items"]


async def fetch_event(client, event):
    return (await client.get(f"/events/{event.id}")).raise_for_status().json()


async def fetch_reservation_state(client):
    """Return (status, position) of the client's latest reservation."""
    reservation = (await fetch_items(client, "/reservations"))[-1]
    return reservation["status"], reservation["position"]


def get_error(response):
    return response.status_code, response.json()["code"]


def get_invalid_fields(response):
    assert response.status_code == 422
    return [error["field"] for error in response.json()["fieldErrors"]]
