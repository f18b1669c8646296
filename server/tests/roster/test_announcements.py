from tests.support.requests import cancel_reservation, fetch_items, get_invalid_fields


async def send_announcement(client, event, message="Bring a pen."):
    return await client.post(f"/events/{event.id}/announcements", json={"message": message})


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
