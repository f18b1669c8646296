"""Mock FCM and APNs servers, written from the providers' documented requests and errors."""

import asyncio
import json
from dataclasses import dataclass, field

from cryptography.hazmat.primitives import serialization
from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse
from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded


@dataclass
class RecordedRequest:
    token: str
    headers: dict
    content: bytes

    @property
    def payload(self):
        return json.loads(self.content)


@dataclass
class MockResponse:
    status: int = 200
    body: dict = field(default_factory=dict)
    headers: dict = field(default_factory=dict)


class MockServer:
    """Answers with `responses` in order, and then with 200."""

    def __init__(self):
        self.url = None
        self.requests = []
        self.responses = []

    def handle_request(self, request):
        self.requests.append(request)
        return self.responses.pop(0) if self.responses else MockResponse()


class MockFcmServer(MockServer):
    def __init__(self):
        super().__init__()
        self.token_requests = []
        self.app = FastAPI()
        self.app.post("/token")(self.issue_access_token)
        self.app.post("/v1/projects/campus/messages:send")(self.receive_message)

    async def issue_access_token(self, request: Request):
        self.token_requests.append(dict(await request.form()))
        return {"access_token": f"access-{len(self.token_requests)}", "expires_in": 3599}

    async def receive_message(self, request: Request):
        content = await request.body()
        token = json.loads(content)["message"]["token"]
        response = self.handle_request(RecordedRequest(token, dict(request.headers), content))
        return JSONResponse(response.body, response.status, response.headers)


class MockApnsProtocol(asyncio.Protocol):
    """One HTTP/2 connection without TLS. Like APNs, it does not serve HTTP/1.1."""

    def __init__(self, server):
        self.server = server
        self.connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        self.requests_by_stream_id = {}

    def connection_made(self, transport):
        self.transport = transport
        self.connection.initiate_connection()

    def data_received(self, data):
        for event in self.connection.receive_data(data):
            if isinstance(event, RequestReceived):
                headers = dict(event.headers)
                token = headers[":path"].removeprefix("/3/device/")
                self.requests_by_stream_id[event.stream_id] = RecordedRequest(token, headers, b"")
            elif isinstance(event, DataReceived):
                self.requests_by_stream_id[event.stream_id].content += event.data
                self.connection.acknowledge_received_data(len(event.data), event.stream_id)
            elif isinstance(event, StreamEnded):
                self.send_response(event.stream_id)
        self.transport.write(self.connection.data_to_send())

    def send_response(self, stream_id):
        response = self.server.handle_request(self.requests_by_stream_id.pop(stream_id))
        headers = [(":status", str(response.status)), *response.headers.items()]
        self.connection.send_headers(stream_id, headers)
        content = json.dumps(response.body).encode() if response.body else b""
        self.connection.send_data(stream_id, content, end_stream=True)


def build_fcm_error(status, error_code, **headers):
    details = [
        {"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", "errorCode": error_code}
    ]
    return MockResponse(status, {"error": {"code": status, "details": details}}, headers)


def encode_private_key(private_key):
    return private_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()
