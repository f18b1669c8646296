"""Push to Android devices through the FCM HTTP v1 API."""

import asyncio
import re
from datetime import UTC, datetime, timedelta

import httpx2
import jwt
from pydantic import BaseModel, Field, HttpUrl, SecretStr

from shirube.push.gateway import PushDeliveryError
from shirube.push.provider import (
    PushMessage,
    PushRejectedError,
    UnregisteredTokenError,
    encode_payload,
    get_retry_delay,
    is_transient_failure,
)
from shirube.schemas import ApiModel

OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(hours=1)
TOKEN_RENEWAL_MARGIN = timedelta(minutes=5)
MIN_QUOTA_RETRY_DELAY = timedelta(seconds=60)
ANDROID_CHANNEL_ID = "default"


class ServiceAccount(BaseModel):
    """The fields of a Google service account's JSON key file that FCM needs."""

    project_id: str
    client_email: str
    private_key: SecretStr
    token_uri: HttpUrl


class ErrorDetail(ApiModel):
    error_code: str | None = None


class ErrorStatus(ApiModel):
    status: str | None = None
    details: list[ErrorDetail] = Field(default_factory=list)


class ErrorBody(ApiModel):
    error: ErrorStatus


def get_error_code(response: httpx2.Response) -> str | None:
    error = ErrorBody.model_validate_json(response.content).error
    return next((detail.error_code for detail in error.details if detail.error_code), error.status)


class FcmProvider:
    token_pattern = re.compile(r"[\w:.-]+")

    def __init__(self, base_url: str, account: ServiceAccount) -> None:
        self.account = account
        self.signing_key = jwt.Key.load(account.private_key.get_secret_value(), "RS256")
        self.client = httpx2.AsyncClient(base_url=base_url)
        self.access_token: str | None = None
        self.renew_at = datetime.now(UTC)
        self.renewal_lock = asyncio.Lock()

    async def send(self, token: str, message: PushMessage) -> None:
        def build_payload(body: str) -> object:
            return {
                "message": {
                    "token": token,
                    "notification": {"title": message.title, "body": body},
                    "data": dict(message.data),
                    "android": {
                        "priority": "HIGH",
                        "notification": {"channel_id": ANDROID_CHANNEL_ID},
                    },
                }
            }

        response = await self.client.post(
            f"/v1/projects/{self.account.project_id}/messages:send",
            content=encode_payload(build_payload, message.body),
            headers={
                "Authorization": f"Bearer {await self.get_access_token()}",
                "Content-Type": "application/json",
            },
        )
        if not response.is_success:
            raise self.handle_error_response(response)

    def handle_error_response(self, response: httpx2.Response) -> Exception:
        """Return the error to raise, and discard the access token if FCM refused it."""
        detail = f"FCM answered status={response.status_code}"
        if response.status_code == httpx2.codes.TOO_MANY_REQUESTS:
            return PushDeliveryError(detail, max(get_retry_delay(response), MIN_QUOTA_RETRY_DELAY))
        if is_transient_failure(response):
            return PushDeliveryError(detail, get_retry_delay(response))
        if response.status_code == httpx2.codes.UNAUTHORIZED:
            self.access_token = None
            return PushDeliveryError(detail)
        # A 404 alone is not enough: a wrong project_id gives one too.
        error_code = get_error_code(response)
        if error_code == "UNREGISTERED":
            return UnregisteredTokenError()
        return PushRejectedError(f"{detail} error_code={error_code}")

    async def get_access_token(self) -> str:
        async with self.renewal_lock:
            if self.access_token is None or self.renew_at <= datetime.now(UTC):
                self.access_token, lifetime = await self.fetch_access_token()
                self.renew_at = datetime.now(UTC) + lifetime - TOKEN_RENEWAL_MARGIN
            return self.access_token

    async def fetch_access_token(self) -> tuple[str, timedelta]:
        now = datetime.now(UTC)
        token_uri = str(self.account.token_uri)
        claims = {
            "iss": self.account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        form = {"grant_type": OAUTH_GRANT_TYPE, "assertion": jwt.encode(claims, self.signing_key)}
        response = await self.client.post(token_uri, data=form)
        if not response.is_success:
            raise PushDeliveryError(
                f"the OAuth token endpoint answered status={response.status_code}",
                get_retry_delay(response),
            )
        grant = response.json()
        return grant["access_token"], timedelta(seconds=grant["expires_in"])
