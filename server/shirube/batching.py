"""Combines concurrent calls that would otherwise queue for one lock or one pool."""

import asyncio
from collections.abc import Awaitable, Callable, Hashable
from contextlib import AbstractAsyncContextManager
from typing import Generic, TypeVar

KeyT = TypeVar("KeyT", bound=Hashable)
ResourceT = TypeVar("ResourceT")
InputT = TypeVar("InputT")
OutputT = TypeVar("OutputT")


class Batcher(Generic[KeyT, ResourceT, InputT, OutputT]):
    """Runs one batch per key at a time: every input that has arrived once its resource is held.

    There is no collection delay, so an input that arrives alone is processed at once.
    `process_batch` returns one output per input, in order, and callers get them after the
    resource is released. If any step raises, every input of that batch gets the exception.
    """

    def __init__(
        self,
        acquire_resource: Callable[[KeyT], AbstractAsyncContextManager[ResourceT]],
        process_batch: Callable[[ResourceT, list[InputT]], Awaitable[list[OutputT]]],
    ) -> None:
        self.acquire_resource = acquire_resource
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
        while batch := self.pending_by_key.get(key):
            try:
                async with self.acquire_resource(key) as resource:
                    # Inputs kept joining `batch` during the wait; later ones start the next.
                    del self.pending_by_key[key]
                    outputs = await self.process_batch(resource, [value for value, _ in batch])
            except Exception as error:
                if self.pending_by_key.get(key) is batch:
                    del self.pending_by_key[key]
                for _, future in batch:
                    future.set_exception(error)
            else:
                for (_, future), output in zip(batch, outputs, strict=True):
                    future.set_result(output)
        del self.task_by_key[key]
