"""Push to iOS devices through the Apple Push Notification service."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import httpx2
import jwt

from shirube.push.gateway import PushDeliveryError
from shirube.push.provider import (
    PushMessage,
    PushRejectedError,
    UnregisteredTokenError,
    encode_payload,
    get_retry_delay,
    is_transient_failure,
)

# APNs refuses a provider token that is renewed within 20 minutes or is older than 60.
TOKEN_RENEWAL_INTERVAL = timedelta(minutes=40)


@dataclass(frozen=True)
class ApnsCredentials:
    signing_key: jwt.Key
    key_id: str
    team_id: str
    bundle_id: str


class ApnsProvider:
    token_pattern = re.compile(r"[0-9a-fA-F]+")

    def __init__(self, base_url: str, credentials: ApnsCredentials) -> None:
        self.credentials = credentials
        # APNs serves only HTTP/2, and asks providers to keep their connection open.
        self.client = httpx2.AsyncClient(
            base_url=base_url, http1=False, http2=True, limits=httpx2.Limits(keepalive_expiry=600)
        )
        self.provider_token: str | None = None
        self.renew_at = datetime.now(UTC)

    async def send(self, token: str, message: PushMessage) -> None:
        def build_payload(body: str) -> object:
            return {
                "aps": {"alert": {"title": message.title, "body": body}, "sound": "default"},
                # expo-notifications reads custom data from this key.
                "body": dict(message.data),
            }

        response = await self.client.post(
            f"/3/device/{token}",
            content=encode_payload(build_payload, message.body),
            headers={
                "authorization": f"bearer {self.get_provider_token()}",
                "apns-topic": self.credentials.bundle_id,
                "apns-push-type": "alert",
            },
        )
        if not response.is_success:
            raise self.handle_error_response(response)

    def handle_error_response(self, response: httpx2.Response) -> Exception:
        """Return the error to raise, and discard the provider token if it has expired."""
        detail = f"APNs answered status={response.status_code}"
        if is_transient_failure(response):
            return PushDeliveryError(detail, get_retry_delay(response))
        if response.status_code == httpx2.codes.GONE:
            return UnregisteredTokenError()
        reason = response.json()["reason"]
        if reason == "ExpiredProviderToken":
            self.provider_token = None
            return PushDeliveryError(f"{detail} reason={reason}")
        # BadDeviceToken can mean a wrong SHIRUBE_APNS_URL, so the token is kept.
        return PushRejectedError(f"{detail} reason={reason}")

    def get_provider_token(self) -> str:
        now = datetime.now(UTC)
        if self.provider_token is None or self.renew_at <= now:
            self.provider_token = jwt.encode(
                {"iss": self.credentials.team_id, "iat": now},
                self.credentials.signing_key,
                headers={"kid": self.credentials.key_id},
            )
            self.renew_at = now + TOKEN_RENEWAL_INTERVAL
        return self.provider_token
