import asyncio
import random

import pytest

from tests.support.factories import create_event
from tests.support.requests import cancel_reservation, reserve_event
from tests.support.roster import fetch_roster, set_reservation_status


async def run_concurrent_changes(staff, create_client, event, generator):
    """Fill the event and its waitlist, then send every kind of change at once."""
    holders = [await create_client() for _ in range(14)]
    reservation_ids = [(await reserve_event(holder, event)).json()["id"] for holder in holders]
    new_clients = [await create_client() for _ in range(8)]
    requests = [
        *(reserve_event(client, event) for client in new_clients),
        *(cancel_reservation(client, event) for client in generator.sample(holders, 3)),
        *(client.delete("/me") for client in generator.sample(holders + new_clients, 5)),
        *(
            set_reservation_status(staff, reservation_id, status)
            for reservation_id, status in zip(
                generator.sample(reservation_ids, 3),
                ["cancelled", "cancelled", "attended"],
                strict=True,
            )
        ),
        *(
            staff.patch(f"/events/{event.id}", json={"capacity": capacity, "venue": str(capacity)})
            for capacity in generator.sample(range(3, 10), 3)
        ),
    ]
    generator.shuffle(requests)
    return await asyncio.gather(*requests)


@pytest.mark.parametrize("seed", range(3))
async def test_concurrent_changes_keep_the_event_exactly_full(staff, create_client, session, seed):
    event = await create_event(session, capacity=5)

    responses = await run_concurrent_changes(staff, create_client, event, random.Random(seed))

    roster = await fetch_roster(staff, event)
    occupied_count = roster["counts"]["confirmed"] + roster["counts"]["attended"]
    positions = [entry["position"] for entry in roster["items"] if entry["position"]]
    assert {response.status_code for response in responses} <= {200, 201, 204, 401, 404, 409}
    assert occupied_count == roster["event"]["occupiedCount"] == roster["event"]["capacity"]
    assert positions == list(range(1, roster["event"]["waitlistCount"] + 1))
    assert all(
        entry["status"] == "attended" for entry in roster["items"] if entry["isAccountDeleted"]
    )
