import threading

import pytest

from tests.support.feeds import Website


@pytest.fixture
def website():
    with Website() as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.response_enabled.set()
        server.shutdown()
