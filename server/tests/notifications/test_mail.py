import asyncio
from datetime import timedelta
from email import message_from_bytes, policy

import pytest

from coolside.core.clock import get_current_time
from coolside.core.translations import Locale
from coolside.models.notification import NotificationKind
from coolside.notifications.mail import send_due_mail
from coolside.notifications.service import notify_user
from tests.factories import create_service_request, create_user
from tests.helpers import post_status


async def queue_mail(session, engineer_name="Arun", **user_fields):
    user = await create_user(session, **user_fields)
    values = {"engineer": engineer_name, "reference": "CS-10482"}
    await notify_user(session, user, NotificationKind.ON_THE_WAY, values)
    await session.commit()


@pytest.fixture
def run_mail_task(database, settings, mail_sender):
    """Return a function that runs the task and returns all sent mail, as a client parses it."""

    async def send_and_parse_mail():
        async with database.open_session() as session:
            await send_due_mail(session, settings, mail_sender)
        return [
            message_from_bytes(bytes(message), policy=policy.default)
            for message in mail_sender.messages
        ]

    return send_and_parse_mail


@pytest.fixture
def run_failing_mail_task(run_mail_task, mail_sender):
    async def run_during_outage():
        mail_sender.is_available = False
        await run_mail_task()
        mail_sender.is_available = True

    return run_during_outage


def get_text(message, subtype="plain"):
    return message.get_body((subtype,)).get_content()


async def test_cancellation_is_mailed_to_the_customer_and_the_engineer_but_not_the_office(
    session, run_mail_task, customer, engineer, dispatcher_client
):
    job = await create_service_request(
        session, status="assigned", customer=customer, engineer=engineer
    )
    await post_status(dispatcher_client, job.id, "cancelled")

    messages = await run_mail_task()

    assert {message["To"]: message["Subject"] for message in messages} == {
        customer.email: "Request cancelled",
        engineer.email: "Job cancelled",
    }


async def test_mail_about_a_request_points_to_the_app(session, run_mail_task, dispatcher_client):
    job = await create_service_request(session)
    await post_status(dispatcher_client, job.id, "cancelled")

    [message] = await run_mail_task()

    assert "The details are in the Coolside app." in get_text(message)


async def test_mail_comes_from_the_firm(session, run_mail_task):
    await queue_mail(session)

    [message] = await run_mail_task()

    assert message["From"] == "Coolside Bengaluru <care@coolside.example>"


async def test_customer_without_an_address_gets_no_mail(session, run_mail_task):
    await queue_mail(session, email=None)

    assert await run_mail_task() == []


@pytest.mark.parametrize(
    ("locale", "expected_paragraphs"),
    [
        (
            Locale.EN,
            [
                "Hello Meera Rao,",
                "Arun is on the way",
                "Open request CS-10482 to follow the trip on the map.",
                "Questions? Reply to this message or call us.",
            ],
        ),
        (
            Locale.ES,
            [
                "Hola, Meera Rao:",
                "Arun va en camino",
                "Abre la solicitud CS-10482 para seguir el trayecto en el mapa.",
                "¿Tienes dudas? Responde a este mensaje o llámanos.",
            ],
        ),
        (
            Locale.FR,
            [
                "Bonjour Meera Rao,",
                "Arun est en route",
                "Ouvrez la demande CS-10482 pour suivre le trajet sur la carte.",
                "Une question\N{NO-BREAK SPACE}? Répondez à ce message ou appelez-nous.",
            ],
        ),
    ],
)
async def test_mail_is_written_in_the_recipients_language(
    session, run_mail_task, locale, expected_paragraphs
):
    await queue_mail(session, name="Meera Rao", locale=locale)

    [message] = await run_mail_task()

    assert get_text(message).split("\n\n")[:4] == expected_paragraphs


@pytest.mark.parametrize("name", ["林小雨", "ليلى حسن", "मीरा"])
async def test_name_in_another_script_stays_intact(session, run_mail_task, name):
    await queue_mail(session, engineer_name=name, name=name)

    [message] = await run_mail_task()

    assert message["Subject"] == f"{name} is on the way"
    assert f"Hello {name}," in get_text(message)
    assert f"Hello {name}," in get_text(message, "html")


async def test_mail_in_another_script_is_encoded_as_ascii(session, run_mail_task, mail_sender):
    await queue_mail(session, engineer_name="林小雨", name="मीरा")

    await run_mail_task()

    assert bytes(mail_sender.messages[0]).isascii()


async def test_markup_in_a_name_stays_text(session, run_mail_task):
    name = "<b>5 > 3</b> & {{x}}"
    await queue_mail(session, engineer_name=name, name=name)

    [message] = await run_mail_task()

    assert message["Subject"] == "<b>5 > 3</b> & {{x}} is on the way"
    assert "Hello <b>5 > 3</b> & {{x}}," in get_text(message)
    assert "Hello &lt;b&gt;5 &gt; 3&lt;/b&gt; &amp; {{x}}," in get_text(message, "html")
    assert "<b>" not in get_text(message, "html")


async def test_encoded_word_in_a_name_is_not_decoded_in_the_subject(session, run_mail_task):
    await queue_mail(session, engineer_name="=?utf-8?q?A=0AB?=")

    [message] = await run_mail_task()

    assert message["Subject"] == "=\N{WORD JOINER}?utf-8?q?A=0AB?= is on the way"


async def test_sent_mail_is_not_sent_again(session, time_machine, run_mail_task):
    await queue_mail(session)
    await run_mail_task()

    time_machine.move_to(get_current_time() + timedelta(hours=2))

    assert len(await run_mail_task()) == 1


async def test_concurrent_workers_send_each_mail_once(session, run_mail_task, mail_sender):
    addresses = [f"customer{index}@example.com" for index in range(8)]
    for address in addresses:
        await queue_mail(session, email=address)

    await asyncio.gather(*(run_mail_task() for _ in range(4)))

    assert sorted(message["To"] for message in mail_sender.messages) == addresses


@pytest.mark.parametrize(("delay_seconds", "expected_count"), [(9, 0), (11, 1)])
async def test_failed_mail_is_retried_after_10_seconds(
    session, time_machine, run_mail_task, run_failing_mail_task, delay_seconds, expected_count
):
    time_machine.move_to(get_current_time(), tick=False)
    await queue_mail(session)
    await run_failing_mail_task()

    time_machine.shift(delay_seconds)

    assert len(await run_mail_task()) == expected_count


async def test_mail_is_abandoned_after_failing_for_two_days(
    session, time_machine, run_mail_task, run_failing_mail_task
):
    await queue_mail(session)
    time_machine.move_to(get_current_time() + timedelta(days=2, minutes=1))
    await run_failing_mail_task()

    time_machine.shift(timedelta(days=1))

    assert await run_mail_task() == []
