"""The periodic tasks. Each one is idempotent and finds its work in PostgreSQL."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from coolside.account_deletion.erasure import clear_provider_references
from coolside.adapters import Adapters
from coolside.auth.rate_limit import delete_expired_counters
from coolside.auth.service import delete_expired_sessions
from coolside.contracts.reminders import send_contract_reminders
from coolside.core.settings import Settings
from coolside.media.service import delete_due_media
from coolside.notifications.mail import send_due_mail
from coolside.payments.reconciliation import reconcile_due_payments
from coolside.payments.refunds import submit_due_refunds
from coolside.service_requests.cancellation import expire_unpaid_requests
from coolside.service_requests.reminders import send_visit_reminders
from coolside.slots.template import fill_booking_window

SHORT_INTERVAL_SECONDS = 15
# Daily work is checked often, so it follows the firm's clock and survives a restart of beat.
LONG_INTERVAL_SECONDS = 600


@dataclass(frozen=True)
class PeriodicTask:
    # Called with a database session, followed by `arguments`.
    function: Callable[..., Awaitable[None]]
    arguments: list[object]
    interval_seconds: float


def build_periodic_tasks(settings: Settings, adapters: Adapters) -> list[PeriodicTask]:
    gateway = adapters.payment_gateway
    return [
        PeriodicTask(expire_unpaid_requests, [gateway], SHORT_INTERVAL_SECONDS),
        PeriodicTask(reconcile_due_payments, [gateway], SHORT_INTERVAL_SECONDS),
        PeriodicTask(submit_due_refunds, [gateway], SHORT_INTERVAL_SECONDS),
        PeriodicTask(send_due_mail, [settings, adapters.mail_sender], SHORT_INTERVAL_SECONDS),
        PeriodicTask(fill_booking_window, [settings], LONG_INTERVAL_SECONDS),
        PeriodicTask(send_visit_reminders, [settings], LONG_INTERVAL_SECONDS),
        PeriodicTask(send_contract_reminders, [settings], LONG_INTERVAL_SECONDS),
        PeriodicTask(delete_due_media, [adapters.media_store], LONG_INTERVAL_SECONDS),
        PeriodicTask(clear_provider_references, [], LONG_INTERVAL_SECONDS),
        PeriodicTask(delete_expired_sessions, [], LONG_INTERVAL_SECONDS),
        PeriodicTask(delete_expired_counters, [], LONG_INTERVAL_SECONDS),
    ]
