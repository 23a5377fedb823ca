"""What the figures and the exports both count, as SQL over completed requests."""

from datetime import date, timedelta
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, false, func, select, true, union_all
from sqlalchemy.orm import aliased

from coolside.models.payment import Payment, Refund
from coolside.models.service_request import Outcome, ServiceRequest

# A late or duplicate payment is returned in full, so neither it nor its refund is an entry.
# A pending or failed refund is still owed, so it is one. A refund's `amount` is negative.
REVENUE_ENTRIES = union_all(
    select(Payment.request_id, Payment.amount, false().label("is_refund")).where(
        Payment.is_applied
    ),
    select(Refund.request_id, -Refund.amount, true())
    .join_from(Refund, Payment)
    .where(Payment.is_applied),
).subquery("revenue_entries")

REVENUE_STATEMENT = select(func.coalesce(func.sum(REVENUE_ENTRIES.c.amount), 0)).where(
    REVENUE_ENTRIES.c.request_id == ServiceRequest.id
)
PAID_AMOUNT = REVENUE_STATEMENT.where(~REVENUE_ENTRIES.c.is_refund).scalar_subquery()
REFUNDED_AMOUNT = -REVENUE_STATEMENT.where(REVENUE_ENTRIES.c.is_refund).scalar_subquery()

FollowUp = aliased(ServiceRequest, name="follow_up")
FOLLOWED_UP_IDS = select(FollowUp.follow_up_of_id).where(
    FollowUp.follow_up_of_id.is_not(None), FollowUp.cancellation_reason.is_(None)
)

IS_JOB_DONE = ServiceRequest.outcome.in_([Outcome.RESOLVED, Outcome.FOLLOW_UP_REQUIRED])
IS_FIRST_VISIT = IS_JOB_DONE & ServiceRequest.follow_up_of_id.is_(None)
IS_RESOLVED = (ServiceRequest.outcome == Outcome.RESOLVED) & ~ServiceRequest.id.in_(FOLLOWED_UP_IDS)
IS_ON_TIME = ServiceRequest.started_at <= ServiceRequest.date + ServiceRequest.end_time


def build_period_condition(
    timestamp: SQLColumnExpression[Any], from_date: date, to_date: date
) -> ColumnElement[bool]:
    """PostgreSQL reads a date as midnight in the connection's time zone, which is the firm's."""
    return (timestamp >= from_date) & (timestamp < to_date + timedelta(days=1))
