import pytest

from tests.support.factories import create_event
from tests.support.requests import reserve_event


@pytest.fixture
async def event(session):
    return await create_event(session, capacity=1)


@pytest.fixture
async def confirmed_id(event, student):
    """The reservation of `student`, which fills the event."""
    return (await reserve_event(student, event)).json()["id"]


@pytest.fixture
async def waitlisted_id(event, confirmed_id, other_student):
    """The reservation of `other_student`."""
    return (await reserve_event(other_student, event)).json()["id"]
