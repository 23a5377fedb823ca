"""What the figures and the exports both count, as SQL over one completed request."""

from datetime import date, timedelta
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.orm import aliased

from coolside.models.payment import Payment, Refund
from coolside.models.service_request import Outcome, ServiceRequest

# A late or duplicate payment is returned in full, so neither it nor its refund is counted.
PAID_AMOUNT = (
    select(func.coalesce(func.sum(Payment.amount), 0))
    .where(Payment.request_id == ServiceRequest.id, Payment.is_applied)
    .scalar_subquery()
)
# A pending or failed refund is still owed, so it is counted.
REFUNDED_AMOUNT = (
    select(func.coalesce(func.sum(Refund.amount), 0))
    .join_from(Refund, Payment)
    .where(Refund.request_id == ServiceRequest.id, Payment.is_applied)
    .scalar_subquery()
)
REVENUE = PAID_AMOUNT - REFUNDED_AMOUNT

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
