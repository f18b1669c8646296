"""Roster requests. `client` must have a console role."""


async def fetch_roster(client, event):
    return (await client.get(f"/events/{event.id}/reservations")).raise_for_status().json()


async def set_reservation_status(client, reservation_id, status, **body):
    return await client.patch(f"/reservations/{reservation_id}", json={"status": status, **body})
