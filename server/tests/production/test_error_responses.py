import httpx2
import pytest
from fastapi import FastAPI, UploadFile

from shirube.body_limit import MEBIBYTE, BodyLimitMiddleware
from shirube.error_handlers import register_error_handlers
from tests.support.requests import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def probe_client():
    app = FastAPI()
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)

    @app.post("/items/attachments")
    async def get_upload_size(file: UploadFile):
        return file.size

    @app.get("/failure")
    async def raise_unexpected_error():
        raise RuntimeError("internal state")

    transport = httpx2.ASGITransport(app, raise_app_exceptions=False)
    return httpx2.AsyncClient(transport=transport, base_url="http://test")


async def generate_chunks(chunk_count):
    for _ in range(chunk_count):
        yield b" " * 1024


async def test_body_at_the_limit_is_accepted(anonymous):
    content = b'{"email": "hana@example.ac.jp"}'.ljust(MEBIBYTE)

    response = await anonymous.post("/auth/link", content=content, headers=JSON_HEADERS)

    assert response.status_code == 202


async def test_declared_oversized_body_is_413(anonymous):
    content = b" " * (MEBIBYTE + 1)

    response = await anonymous.post("/auth/link", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


async def test_chunked_oversized_body_is_413(anonymous):
    content = generate_chunks(1025)

    response = await anonymous.post("/auth/link", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(("mebibytes", "expected_status"), [(10, 200), (11, 413)])
async def test_attachment_has_a_larger_limit(probe_client, mebibytes, expected_status):
    files = {"file": ("guide.pdf", bytes(mebibytes * MEBIBYTE))}

    response = await probe_client.post("/items/attachments", files=files)

    assert response.status_code == expected_status


async def test_unexpected_exception_is_500_without_its_message(probe_client):
    response = await probe_client.get("/failure")

    assert (response.status_code, response.json()) == (
        500,
        {"code": "internal_server_error", "detail": "unexpected server error"},
    )
