from dataclasses import dataclass
from datetime import timedelta

from shirube.mail.mailer import MailDeliveryError
from shirube.push.gateway import PushDeliveryError


class FakeMailer:
    def __init__(self):
        self.sent = []
        self.is_available = True

    async def send(self, mail):
        if not self.is_available:
            raise MailDeliveryError("the fake mailer has is_available=False")
        self.sent.append(mail)


@dataclass
class SentPush:
    user_id: object
    title: str
    body: str
    data: dict


class FakePushGateway:
    def __init__(self):
        self.registered_tokens = []
        self.sent = []
        self.attempt_count = 0
        self.remaining_failure_count = 0
        self.retry_delay = timedelta(0)

    async def register(self, token):
        self.registered_tokens.append(token.token)

    async def send(self, user_id, title, body, data, only_tokens=None):
        self.attempt_count += 1
        if self.remaining_failure_count > 0:
            self.remaining_failure_count -= 1
            raise PushDeliveryError("the fake gateway is set to fail", self.retry_delay)
        self.sent.append(SentPush(user_id, title, body, dict(data)))
