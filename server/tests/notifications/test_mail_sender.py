from base64 import b64decode
from uuid import uuid4

import pytest

from coolside.core.translations import Locale
from coolside.models.user import User
from coolside.notifications.mail import build_message
from coolside.notifications.mail_sender import SmtpMailSender, SmtpSettings
from tests.notifications.smtp_server import SmtpServer


@pytest.fixture
async def smtp_server():
    async with SmtpServer().serve_connections() as server:
        yield server


@pytest.fixture
def message(settings):
    recipient = User(name="林小雨", email="lin@example.com", locale=Locale.FR)
    return build_message(
        settings, message_id=uuid4(), recipient=recipient, title="Réservation", body="मीरा"
    )


def create_sender(smtp_server, **fields):
    defaults = {
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_server.port,
        "smtp_starttls": False,
        "smtp_username": "coolside",
        "smtp_password": "test-password",
    }
    return SmtpMailSender(SmtpSettings(**defaults | fields))


async def test_envelope_has_the_firm_and_the_recipient(smtp_server, message):
    await create_sender(smtp_server).send_message(message)

    assert smtp_server.list_arguments("MAIL") == ["FROM:<care@coolside.example>"]
    assert smtp_server.list_arguments("RCPT") == ["TO:<lin@example.com>"]


async def test_other_scripts_arrive_intact(smtp_server, message):
    await create_sender(smtp_server).send_message(message)

    [received_message] = smtp_server.messages
    text = received_message.get_body(("plain",)).get_content()
    assert text.splitlines()[:5] == ["Bonjour 林小雨,", "", "Réservation", "", "मीरा"]


async def test_sender_logs_in_with_the_configured_account(smtp_server, message):
    await create_sender(smtp_server).send_message(message)

    [argument] = smtp_server.list_arguments("AUTH")
    assert b64decode(argument.removeprefix("PLAIN ")) == b"\0coolside\0test-password"


async def test_sender_without_a_username_does_not_log_in(smtp_server, message):
    await create_sender(smtp_server, smtp_username="").send_message(message)

    assert smtp_server.list_arguments("AUTH") == []


async def test_nothing_is_sent_when_the_server_lacks_the_required_starttls(smtp_server, message):
    with pytest.raises(OSError, match="STARTTLS"):
        await create_sender(smtp_server, smtp_starttls=True).send_message(message)

    assert [verb for verb, _ in smtp_server.commands] == ["EHLO", "QUIT"]


@pytest.mark.parametrize("verb", ["AUTH", "MAIL", "RCPT", "DATA"])
async def test_refusal_raises_os_error(smtp_server, message, verb):
    smtp_server.replies[verb] = "451 Try again later"

    with pytest.raises(OSError, match="451"):
        await create_sender(smtp_server).send_message(message)


async def test_unanswered_command_raises_os_error(smtp_server, message):
    smtp_server.replies["EHLO"] = None

    with pytest.raises(OSError, match="timed out"):
        await create_sender(smtp_server, smtp_timeout_seconds=0.2).send_message(message)
