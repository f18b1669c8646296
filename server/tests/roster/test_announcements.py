from uuid import uuid4

from tests.support.requests import cancel_reservation, fetch_items, get_invalid_fields


async def send_announcement(client, event, message="Bring a pen.", **body):
    return await client.post(f"/events/{event.id}/announcements", json={"message": message, **body})


async def test_confirmed_and_waitlisted_users_get_a_push(
    staff, student, other_student, event, waitlisted_id, push_gateway
):
    response = await send_announcement(staff, event)

    assert response.json() == {"recipientCount": 2}
    assert {push.user_id for push in push_gateway.sent} == {student.user.id, other_student.user.id}


async def test_inbox_holds_the_message(staff, student, event, confirmed_id):
    await send_announcement(staff, event, "Room changed.\r\nBring a pen. ")

    [notification] = await fetch_items(student, "/notifications")
    assert notification["body"].endswith("Room changed.\nBring a pen.")


async def test_user_who_cancelled_or_only_favorited_is_no_recipient(
    staff, student, other_student, event, confirmed_id
):
    await cancel_reservation(student, event)
    await other_student.put(f"/favorites/{event.id}")

    assert (await send_announcement(staff, event)).json() == {"recipientCount": 0}


async def test_blank_message_is_refused(staff, event):
    assert get_invalid_fields(await send_announcement(staff, event, "\u3000 ")) == ["message"]


async def test_retry_notifies_nobody_twice(staff, event, confirmed_id, push_gateway):
    announcement_id = str(uuid4())
    await send_announcement(staff, event, id=announcement_id)

    response = await send_announcement(staff, event, id=announcement_id)

    assert (response.json(), len(push_gateway.sent)) == ({"recipientCount": 1}, 1)


async def test_retry_delivers_a_corrected_message(staff, event, confirmed_id, push_gateway):
    announcement_id = str(uuid4())
    await send_announcement(staff, event, "Room 1", id=announcement_id)

    await send_announcement(staff, event, "Room 2", id=announcement_id)

    assert [push.body.splitlines()[-1] for push in push_gateway.sent] == ["Room 1", "Room 2"]


async def test_same_message_can_be_announced_again(staff, event, confirmed_id, push_gateway):
    await send_announcement(staff, event, id=str(uuid4()))

    await send_announcement(staff, event, id=str(uuid4()))

    assert len(push_gateway.sent) == 2
