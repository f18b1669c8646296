"""A request that inserts a reference to a row which another transaction is deleting."""

import pytest
from sqlalchemy import delete

from shirube.auth.models import UserSession
from shirube.events.models import Event
from shirube.users.models import User
from tests.support.advisor_messages import build_message_body, create_message
from tests.support.devices import IOS_TOKEN, register_device
from tests.support.factories import create_event
from tests.support.locks import start_blocked_task
from tests.support.reports import post_report
from tests.support.requests import get_error, reserve_event
from tests.support.schedule import save_item


@pytest.fixture
def race_deletion(session, database):
    async def get_error_after_deletion(statement, request):
        """Commit `statement` after `request` has authenticated and before it inserts."""
        await session.execute(statement)
        response = await start_blocked_task(request, database)
        await session.commit()
        return get_error(await response)

    return get_error_after_deletion


@pytest.mark.parametrize(
    "send_request",
    [
        lambda client, event, message: client.put(f"/favorites/{event.id}"),
        lambda client, event, message: reserve_event(client, event),
        lambda client, event, message: register_device(client, IOS_TOKEN, "ios"),
        lambda client, event, message: save_item(client),
        lambda client, event, message: client.put("/calendar-subscription"),
        lambda client, event, message: post_report(client),
        lambda client, event, message: client.put(f"/advisor-messages/{message['id']}/read"),
    ],
    ids=["favorite", "reservation", "device", "item", "calendar", "report", "receipt"],
)
async def test_write_during_the_account_deletion_is_unauthorized(
    offer_holder, advisor, session, race_deletion, send_request
):
    request = send_request(offer_holder, await create_event(session), await create_message(advisor))

    assert await race_deletion(delete(User), request) == (401, "unauthorized")


async def test_message_during_the_account_deletion_is_unauthorized(advisor, race_deletion):
    request = advisor.post("/advisor-messages", json=build_message_body())

    assert await race_deletion(delete(User), request) == (401, "unauthorized")


async def test_device_token_during_the_sign_out_is_unauthorized(student, race_deletion):
    request = register_device(student, IOS_TOKEN, "ios")

    assert await race_deletion(delete(UserSession), request) == (401, "unauthorized")


async def test_favorite_during_the_event_deletion_is_not_found(staff, session, race_deletion):
    request = staff.put(f"/favorites/{(await create_event(session, status='draft')).id}")

    assert await race_deletion(delete(Event), request) == (404, "event_not_found")
