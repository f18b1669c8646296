"""Support for the Hypothesis tests that send requests to the application.

Hypothesis is synchronous, so such a test runs in a worker thread of the test's event loop.
"""

import os

from anyio import from_thread
from hypothesis import HealthCheck, settings

# A longer campaign: EXAMPLE_MULTIPLIER=20 pytest tests/faults tests/contract
EXAMPLE_MULTIPLIER = int(os.environ.get("EXAMPLE_MULTIPLIER", "1"))


def build_settings(example_count, **overrides):
    return settings(
        settings.get_profile("seeded"),
        max_examples=example_count * EXAMPLE_MULTIPLIER,
        suppress_health_check=[HealthCheck.too_slow, HealthCheck.filter_too_much],
        **overrides,
    )


def run_coroutine(coroutine):
    return from_thread.run(lambda: coroutine)
