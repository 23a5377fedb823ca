from datetime import timedelta
from email import policy
from email.headerregistry import Address
from email.message import EmailMessage
from functools import partial
from uuid import UUID

import structlog
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.background import calculate_retry_time, process_due_rows
from coolside.core.clock import get_current_time
from coolside.core.database import get_record, release_connection
from coolside.core.settings import Settings
from coolside.core.templates import render_template
from coolside.core.translations import load_catalog
from coolside.models.notification import Notification
from coolside.models.user import User
from coolside.notifications.mail_sender import MailSender

MAIL_RETRY_DURATION = timedelta(days=2)
# smtplib does not negotiate 8BITMIME, so text in other scripts is encoded as ASCII.
MAIL_POLICY = policy.default.clone(cte_type="7bit")

logger = structlog.get_logger()


def build_message(
    settings: Settings,
    *,
    message_id: UUID,
    recipient: User,
    title: str,
    body: str,
    has_app_note: bool = False,
) -> EmailMessage:
    texts = load_catalog(recipient.locale, "mail")
    sender = Address(settings.firm_name, addr_spec=settings.firm_email)
    message = EmailMessage(MAIL_POLICY)
    message["Subject"] = escape_encoded_words(title)
    message["From"] = sender
    message["To"] = recipient.email
    message["Date"] = get_current_time()
    # A retry has the same id, so mail clients show one copy.
    message["Message-ID"] = f"<{message_id}@{sender.domain}>"
    message["Auto-Submitted"] = "auto-generated"
    context = {
        "settings": settings,
        "locale": recipient.locale,
        "greeting": recipient.name and texts["greeting"].format(name=recipient.name),
        "title": title,
        "body": body,
        "app_note": texts["app_note"] if has_app_note else "",
        "help": texts["help"],
    }
    message.set_content(render_template("mail/notification.txt", **context))
    message.add_alternative(render_template("mail/notification.html", **context), subtype="html")
    return message


def escape_encoded_words(header_text: str) -> str:
    """Keep a name such as `=?utf-8?q?=0A?=` literal. Decoded, it could add a header."""
    return header_text.replace("=?", "=\N{WORD JOINER}?")


async def send_due_mail(session: AsyncSession, settings: Settings, sender: MailSender) -> None:
    await process_due_rows(
        session,
        id_column=Notification.id,
        due_column=Notification.mail_due_at,
        process_row=partial(send_notification_mail, session, settings, sender),
    )


async def send_notification_mail(
    session: AsyncSession, settings: Settings, sender: MailSender, notification_id: UUID
) -> None:
    notification = await get_record(session, Notification, notification_id)
    message = build_message(
        settings,
        message_id=notification.id,
        recipient=await get_record(session, User, notification.user_id),
        title=notification.title,
        body=notification.body,
        has_app_note=bool(notification.request_id or notification.contract_id),
    )
    retry_at = None
    try:
        async with release_connection(session):
            await sender.send_message(message)
    except OSError:
        logger.exception("mail_failed", notification_id=str(notification_id))
        if get_current_time() - notification.sent_at < MAIL_RETRY_DURATION:
            retry_at = calculate_retry_time(notification.sent_at)
    await session.execute(
        update(Notification).where(Notification.id == notification_id).values(mail_due_at=retry_at)
    )
    await session.commit()
