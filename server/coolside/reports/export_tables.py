"""The rows and columns of each export."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import date
from typing import Any

from sqlalchemy import SQLColumnExpression, func, literal, null, select, union_all
from sqlalchemy.sql import Executable

from coolside.core.pagination import AnySelect
from coolside.core.translations import Locale, convert_to_major_units, load_catalog
from coolside.models.payment import Payment, Refund
from coolside.models.property import Property
from coolside.models.service_request import ServiceRequest
from coolside.models.service_type import ServiceType
from coolside.models.user import User
from coolside.reports.definitions import (
    IS_ON_TIME,
    PAID_AMOUNT,
    REFUNDED_AMOUNT,
    build_period_condition,
)
from coolside.reports.schemas import ExportKind
from coolside.service_requests.summaries import IS_REQUESTED_SERVICE
from coolside.users.queries import select_user_name


def select_completed_jobs(day: date) -> Executable:
    return (
        select(
            ServiceRequest.reference,
            ServiceRequest.completed_at,
            ServiceRequest.date,
            ServiceRequest.start_time,
            ServiceRequest.end_time,
            ServiceRequest.outcome,
            ServiceRequest.rating,
            ServiceRequest.currency,
            ServiceRequest.description,
            ServiceRequest.work_notes,
            Property.address_text,
            User.name.label("customer_name"),
            ServiceType.kind.label("service_kind"),
            ServiceType.name.label("service_name"),
            func.cardinality(ServiceRequest.unit_ids).label("unit_count"),
            select_user_name(ServiceRequest.engineer_id).label("engineer_name"),
            IS_ON_TIME.label("is_on_time"),
            PAID_AMOUNT.label("paid_amount"),
            REFUNDED_AMOUNT.label("refunded_amount"),
        )
        .join_from(ServiceRequest, Property)
        .join(User, User.id == ServiceRequest.customer_id)
        .join(ServiceType, IS_REQUESTED_SERVICE)
        .where(build_period_condition(ServiceRequest.completed_at, day, day))
        .order_by(ServiceRequest.completed_at, ServiceRequest.number)
    )


def build_job_cells(job: Any, locale: Locale) -> dict[str, object]:
    texts = load_catalog(locale, "reports")
    service_names = load_catalog(locale, "common")["service_names"]
    return {
        "reference": job.reference,
        "completed_date": job.completed_at.date(),
        "completed_time": job.completed_at.time(),
        "slot_date": job.date,
        "slot_start": job.start_time,
        "slot_end": job.end_time,
        "customer": job.customer_name,
        "address": job.address_text,
        "service": service_names.get(job.service_kind, job.service_name),
        "unit_count": job.unit_count,
        "engineer": job.engineer_name,
        "outcome": texts["outcomes"][job.outcome],
        "on_time": texts["yes" if job.is_on_time else "no"],
        "rating": job.rating,
        "paid": convert_to_major_units(job.paid_amount, job.currency),
        "refunded": convert_to_major_units(job.refunded_amount, job.currency),
        "revenue": convert_to_major_units(job.paid_amount - job.refunded_amount, job.currency),
        "currency": job.currency,
        "description": job.description,
        "work_notes": job.work_notes,
    }


def select_transactions(
    day: date,
    *,
    kind: str,
    timestamp: SQLColumnExpression[Any],
    amount: SQLColumnExpression[int],
    staff_id: SQLColumnExpression[Any],
    reason: SQLColumnExpression[Any],
) -> AnySelect:
    return (
        select(
            literal(kind).label("kind"),
            timestamp.label("timestamp"),
            amount.label("amount"),
            select_user_name(staff_id).label("staff_name"),
            reason.label("reason"),
            ServiceRequest.reference,
            User.name.label("customer_name"),
            Payment.extra_charge_id,
            Payment.method,
            Payment.currency,
            Payment.provider_reference,
        )
        .join_from(Payment, ServiceRequest)
        .join(User, User.id == ServiceRequest.customer_id)
        .where(build_period_condition(timestamp, day, day))
    )


def select_payments_and_refunds(day: date) -> Executable:
    payments = select_transactions(
        day,
        kind="payment",
        timestamp=Payment.paid_at,
        amount=Payment.amount,
        staff_id=Payment.recorded_by_id,
        reason=null(),
    )
    refunds = select_transactions(
        day,
        kind="refund",
        timestamp=Refund.refunded_at,
        amount=-Refund.amount,
        staff_id=Refund.confirmed_by_id,
        reason=Refund.reason,
    ).join(Refund, Refund.payment_id == Payment.id)
    return union_all(payments, refunds).order_by("timestamp", "kind")


def build_transaction_cells(transaction: Any, locale: Locale) -> dict[str, object]:
    texts = load_catalog(locale, "reports")
    return {
        "date": transaction.timestamp.date(),
        "time": transaction.timestamp.time(),
        "kind": texts["transaction_kinds"][transaction.kind],
        "reference": transaction.reference,
        "customer": transaction.customer_name,
        "purpose": texts["purposes"]["extra_charge" if transaction.extra_charge_id else "booking"],
        "method": texts["methods"][transaction.method],
        "staff": transaction.staff_name,
        "amount": convert_to_major_units(transaction.amount, transaction.currency),
        "currency": transaction.currency,
        "reason": transaction.reason and texts["refund_reasons"][transaction.reason],
        "provider_reference": transaction.provider_reference,
    }


@dataclass(frozen=True)
class ExportTable:
    select_rows: Callable[[date], Executable]
    # The keys are those of the export's `columns` table in `reports.toml`, which orders them.
    build_cells: Callable[[Any, Locale], Mapping[str, object]]


EXPORT_TABLES = {
    ExportKind.JOBS: ExportTable(select_completed_jobs, build_job_cells),
    ExportKind.PAYMENTS: ExportTable(select_payments_and_refunds, build_transaction_cells),
}
