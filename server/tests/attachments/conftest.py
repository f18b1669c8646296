import pytest

from tests.support.factories import build_event_body, create_event

DRAFT_BODIES = {
    "/events": build_event_body(status="draft"),
    "/advisor-messages": {"title": "Tips", "body": "Text", "topic": "other", "status": "draft"},
}


@pytest.fixture(params=DRAFT_BODIES)
async def parent_path(request, staff):
    """The path of a draft of each kind of parent."""
    response = await staff.post(request.param, json=DRAFT_BODIES[request.param])
    return f"{request.param}/{response.raise_for_status().json()['id']}"


@pytest.fixture
async def event_path(session):
    return f"/events/{(await create_event(session, status='draft')).id}"
