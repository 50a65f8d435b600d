import asyncio
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP

from sutura.errors import ServiceUnavailableError
from sutura.integrations.mail import Mail, SmtpMailer, SmtpSettings

MAIL = Mail(recipient="ines@example.com", subject="Olá, Inês", body="Your code is 123456.")


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
async def smtp_port(handler):
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0
    ) as server:
        yield server.sockets[0].getsockname()[1]


def create_mailer(port, **settings):
    return SmtpMailer(
        SmtpSettings(smtp_host="127.0.0.1", smtp_port=port, smtp_sender="hello@example.com", **settings)
    )


async def test_mail_arrives_unchanged(handler, smtp_port):
    await create_mailer(smtp_port, smtp_security="none").send_mail(MAIL)

    [message] = handler.messages
    assert Mail(message["To"], message["Subject"], message.get_content().strip()) == MAIL


async def test_server_without_starttls_is_refused_by_default(smtp_port):
    with pytest.raises(ServiceUnavailableError):
        await create_mailer(smtp_port).send_mail(MAIL)
