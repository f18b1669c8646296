"""Combines concurrent calls that would otherwise queue for one lock or one pool."""

import asyncio
from collections.abc import Awaitable, Callable, Hashable
from typing import Generic, TypeVar

KeyT = TypeVar("KeyT", bound=Hashable)
InputT = TypeVar("InputT")
OutputT = TypeVar("OutputT")


class Batcher(Generic[KeyT, InputT, OutputT]):
    """Runs one batch per key at a time; inputs that arrive meanwhile form the next batch.

    There is no collection delay, so an input that arrives alone is processed at once.
    `process_batch` returns one output per input, in order. If it raises, every input of that
    batch gets the exception.
    """

    def __init__(
        self, process_batch: Callable[[KeyT, list[InputT]], Awaitable[list[OutputT]]]
    ) -> None:
        self.process_batch = process_batch
        self.pending_by_key: dict[KeyT, list[tuple[InputT, asyncio.Future[OutputT]]]] = {}
        self.task_by_key: dict[KeyT, asyncio.Task[None]] = {}

    async def submit(self, key: KeyT, value: InputT) -> OutputT:
        future: asyncio.Future[OutputT] = asyncio.get_running_loop().create_future()
        self.pending_by_key.setdefault(key, []).append((value, future))
        if key not in self.task_by_key:
            self.task_by_key[key] = asyncio.create_task(self.process_pending(key))
        # A cancelled caller must not cancel the future that its batch resolves.
        return await asyncio.shield(future)

    async def process_pending(self, key: KeyT) -> None:
        while batch := self.pending_by_key.pop(key, None):
            try:
                outputs = await self.process_batch(key, [value for value, _ in batch])
            except Exception as error:
                for _, future in batch:
                    future.set_exception(error)
            else:
                for (_, future), output in zip(batch, outputs, strict=True):
                    future.set_result(output)
        del self.task_by_key[key]
