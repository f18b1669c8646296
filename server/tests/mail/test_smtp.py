import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from pydantic import AnyUrl

from shirube.mail.mailer import Mail, MailDeliveryError
from shirube.mail.smtp import SmtpMailer

MAIL = Mail("hana@example.ac.jp", "Shirube にログイン", "本文", "<p>本文</p>")


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook name
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def smtp_handler(smtp_port):
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=smtp_port)
    controller.start()
    yield controller.handler
    controller.stop()


def create_mailer(smtp_url):
    return SmtpMailer(AnyUrl(smtp_url), "Shirube <shirube@example.ac.jp>")


async def test_mail_arrives_with_text_and_html_parts(smtp_port, smtp_handler):
    await create_mailer(f"smtp://127.0.0.1:{smtp_port}").send(MAIL)

    [message] = smtp_handler.messages
    assert message["Subject"] == MAIL.subject
    assert [part.get_content().strip() for part in message.iter_parts()] == [MAIL.text, MAIL.html]


async def test_unreachable_server_raises_delivery_error(smtp_port):
    with pytest.raises(MailDeliveryError):
        await create_mailer(f"smtp://127.0.0.1:{smtp_port}").send(MAIL)


async def test_remote_server_without_starttls_gets_no_mail(smtp_port, smtp_handler, monkeypatch):
    monkeypatch.setattr("shirube.mail.smtp.LOOPBACK_HOSTS", set())

    with pytest.raises(MailDeliveryError):
        await create_mailer(f"smtp://127.0.0.1:{smtp_port}").send(MAIL)

    assert smtp_handler.messages == []
