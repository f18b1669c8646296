import asyncio
from contextlib import asynccontextmanager, nullcontext

from shirube.batching import Batcher


class RecordingProcessor:
    def __init__(self):
        self.batches = []

    async def __call__(self, key, values):
        self.batches.append((key, values))
        await asyncio.sleep(0)
        if "invalid" in values:
            raise ValueError("batch contains value=invalid")
        return [value.upper() for value in values]


async def test_each_caller_gets_the_output_of_its_input():
    batcher = Batcher(nullcontext, RecordingProcessor())

    outputs = await asyncio.gather(*(batcher.submit("key", value) for value in "abc"))

    assert outputs == ["A", "B", "C"]


async def test_concurrent_inputs_form_one_batch_per_key():
    processor = RecordingProcessor()
    batcher = Batcher(nullcontext, processor)

    await asyncio.gather(batcher.submit(1, "a"), batcher.submit(2, "b"), batcher.submit(1, "c"))

    assert processor.batches == [(1, ["a", "c"]), (2, ["b"])]


async def test_failure_reaches_every_caller_of_the_batch():
    batcher = Batcher(nullcontext, RecordingProcessor())

    outcomes = await asyncio.gather(
        batcher.submit(1, "a"), batcher.submit(1, "invalid"), return_exceptions=True
    )

    assert [type(outcome) for outcome in outcomes] == [ValueError, ValueError]


async def test_batch_after_a_failure_is_processed():
    batcher = Batcher(nullcontext, RecordingProcessor())
    await asyncio.gather(batcher.submit(1, "invalid"), return_exceptions=True)

    assert await batcher.submit(1, "a") == "A"


async def test_cancelled_caller_does_not_affect_the_others():
    batcher = Batcher(nullcontext, RecordingProcessor())
    cancelled, remaining = (asyncio.create_task(batcher.submit(1, value)) for value in "ab")
    await asyncio.sleep(0)

    cancelled.cancel()

    assert await remaining == "B"


async def test_input_that_arrives_while_the_resource_is_awaited_joins_the_batch():
    lock, processor = asyncio.Lock(), RecordingProcessor()
    batcher = Batcher(lambda key: lock, processor)
    calls = []

    async with lock:
        for value in "abc":
            calls.append(asyncio.create_task(batcher.submit(1, value)))
            await asyncio.sleep(0)
    await asyncio.gather(*calls)

    assert [values for _, values in processor.batches] == [["a", "b", "c"]]


async def test_failure_to_release_the_resource_withholds_the_outputs():
    @asynccontextmanager
    async def fail_on_commit(key):
        yield key
        raise ConnectionError("commit failed")

    batcher = Batcher(fail_on_commit, RecordingProcessor())

    [outcome] = await asyncio.gather(batcher.submit(1, "a"), return_exceptions=True)

    assert isinstance(outcome, ConnectionError)
