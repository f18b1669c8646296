import socket
import ssl
from contextlib import ExitStack
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import AnyUrl

from shirube.mail.mailer import Mail, MailDeliveryError
from shirube.mail.smtp import SmtpMailer

HOST = "127.0.0.1"
MAIL = Mail("hana@example.ac.jp", "Shirube にログイン", "本文", "<p>本文</p>")

# aiosmtpd does not count implicit TLS as encryption, and warns of a login without it.
pytestmark = pytest.mark.filterwarnings("ignore:Requiring AUTH while not requiring TLS")


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook name
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def start_smtp_server(smtp_port):
    """Return a function that starts a server with aiosmtpd options and returns its inbox."""
    with ExitStack() as stack:

        def start_controller(**options):
            controller = Controller(RecordingHandler(), HOST, smtp_port, **options)
            controller.start()
            stack.callback(controller.stop)
            return controller.handler.messages

        yield start_controller


@pytest.fixture
def remote_host(monkeypatch):
    """Make the mailer treat HOST as a remote server, for which it requires TLS."""
    monkeypatch.setattr("shirube.mail.smtp.LOOPBACK_HOSTS", set())


@pytest.fixture
def trusted_authority(monkeypatch):
    """A certificate authority in the trust store that OpenSSL reads by default."""
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield authority


@pytest.fixture(params=["smtp", "smtps"])
def scheme(request, remote_host):
    return request.param


def build_tls_options(scheme, certificate):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(context)
    if scheme == "smtps":
        return {"ssl_context": context, "auth_require_tls": False}
    return {"tls_context": context, "require_starttls": True}


def authenticate_login(server, session, envelope, mechanism, login):
    return AuthResult(success=login == (b"shirube@example.ac.jp", b"p:ss/w%rd"), handled=False)


async def send_mail(smtp_url):
    await SmtpMailer(AnyUrl(smtp_url), "Shirube <shirube@example.ac.jp>").send(MAIL)


async def test_mail_arrives_with_text_and_html_parts(smtp_port, start_smtp_server):
    inbox = start_smtp_server()

    await send_mail(f"smtp://{HOST}:{smtp_port}")

    [message] = inbox
    assert message["Subject"] == MAIL.subject
    assert [part.get_content().strip() for part in message.iter_parts()] == [MAIL.text, MAIL.html]


async def test_unreachable_server_raises_delivery_error(smtp_port):
    with pytest.raises(MailDeliveryError):
        await send_mail(f"smtp://{HOST}:{smtp_port}")


async def test_mail_arrives_over_tls(scheme, smtp_port, start_smtp_server, trusted_authority):
    inbox = start_smtp_server(**build_tls_options(scheme, trusted_authority.issue_cert(HOST)))

    await send_mail(f"{scheme}://{HOST}:{smtp_port}")

    assert [message["To"] for message in inbox] == [MAIL.recipient]


async def test_server_without_tls_gets_no_mail(scheme, smtp_port, start_smtp_server):
    inbox = start_smtp_server()

    with pytest.raises(MailDeliveryError):
        await send_mail(f"{scheme}://{HOST}:{smtp_port}")

    assert inbox == []


async def test_untrusted_certificate_is_refused(scheme, smtp_port, start_smtp_server, caplog):
    start_smtp_server(**build_tls_options(scheme, trustme.CA().issue_cert(HOST)))

    with pytest.raises(MailDeliveryError):
        await send_mail(f"{scheme}://{HOST}:{smtp_port}")

    assert "CERTIFICATE_VERIFY_FAILED" in caplog.text


async def test_certificate_of_another_host_is_refused(
    scheme, smtp_port, start_smtp_server, trusted_authority, caplog
):
    start_smtp_server(**build_tls_options(scheme, trusted_authority.issue_cert("other.example")))

    with pytest.raises(MailDeliveryError):
        await send_mail(f"{scheme}://{HOST}:{smtp_port}")

    assert "mismatch" in caplog.text


@pytest.fixture
def protected_inbox(scheme, start_smtp_server, trusted_authority):
    """The inbox of a server that requires TLS and a login."""
    tls_options = build_tls_options(scheme, trusted_authority.issue_cert(HOST))
    return start_smtp_server(**tls_options, auth_required=True, authenticator=authenticate_login)


async def test_percent_encoded_credentials_are_decoded(scheme, smtp_port, protected_inbox):
    await send_mail(f"{scheme}://shirube%40example.ac.jp:p%3Ass%2Fw%25rd@{HOST}:{smtp_port}")

    assert len(protected_inbox) == 1


async def test_incorrect_password_raises_delivery_error(scheme, smtp_port, protected_inbox):
    with pytest.raises(MailDeliveryError):
        await send_mail(f"{scheme}://shirube%40example.ac.jp:incorrect@{HOST}:{smtp_port}")
