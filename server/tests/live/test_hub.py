import asyncio
from uuid import uuid4

from shirube.live.hub import Hub


async def test_signals_are_coalesced_into_one_message():
    hub = Hub()
    with hub.subscribe(uuid4(), uuid4()) as subscription:
        for payload in ["events", "flags"] * 100:
            hub.publish_signals({payload})

        assert await hub.wait_for_topics(subscription) == ["events", "flags"]
        assert not subscription.has_pending_topics.is_set()


async def test_signal_during_the_rate_limit_wait_joins_the_same_message():
    hub = Hub()
    with hub.subscribe(uuid4(), uuid4()) as subscription:
        hub.publish_signals({"events"})
        topics = asyncio.create_task(hub.wait_for_topics(subscription))
        await asyncio.sleep(0)

        hub.publish_signals({f"reservations:{subscription.user_id}"})

        assert await topics == ["events", "reservations"]
