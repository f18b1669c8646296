import asyncio
from uuid import uuid4

from shirube.errors import UnauthorizedError
from shirube.reservations.booking import create_reservation
from shirube.reservations.errors import AlreadyReservedError
from shirube.reservations.schemas import ReservationCreate, ReservationRead
from shirube.users.schemas import UserRead
from tests.support.factories import create_event


async def reserve_in_one_batch(database, event, users):
    requests = (create_reservation(database, user, event.id, ReservationCreate()) for user in users)
    return await asyncio.gather(*requests, return_exceptions=True)


async def test_batch_is_allocated_in_order_of_arrival(database, session, create_client):
    event = await create_event(session, capacity=2)
    users = [UserRead.model_validate((await create_client()).user) for _ in range(4)]

    reservations = await reserve_in_one_batch(database, event, users)

    assert [reservation.position for reservation in reservations] == [None, None, 1, 2]


async def test_repeated_user_in_a_batch_is_refused_once(database, session, student):
    user = UserRead.model_validate(student.user)

    outcomes = await reserve_in_one_batch(database, await create_event(session), [user, user])

    assert [type(outcome) for outcome in outcomes] == [ReservationRead, AlreadyReservedError]


async def test_deleted_user_does_not_fail_the_batch(database, session, student):
    user = UserRead.model_validate(student.user)
    deleted_user = user.model_copy(update={"id": uuid4()})

    outcomes = await reserve_in_one_batch(
        database, await create_event(session), [deleted_user, user]
    )

    assert [type(outcome) for outcome in outcomes] == [UnauthorizedError, ReservationRead]
