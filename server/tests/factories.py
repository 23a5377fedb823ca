"""Each `create_` factory commits its record, and the related ones that the test does not pass."""

from datetime import datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from coolside.auth.service import issue_session_token
from coolside.core.clock import get_current_time
from coolside.models.contract import Contract
from coolside.models.property import Property, Unit, UnitType
from coolside.models.service_request import (
    CancellationReason,
    Outcome,
    RequestStatus,
    ServiceRequest,
)
from coolside.models.service_type import ServiceType
from coolside.models.slot import Slot
from coolside.models.user import Role, User
from coolside.service_types.pricing import calculate_price, dump_price_lines

FIRM_TIME_ZONE = ZoneInfo("Asia/Kolkata")
UNASSIGNED_STATUSES = ("pending_payment", "pending", "cancelled")


def get_firm_date(day_offset=0):
    return datetime.now(FIRM_TIME_ZONE).date() + timedelta(days=day_offset)


async def save_record(session, record):
    session.add(record)
    await session.commit()
    return record


async def save_records(session, records):
    session.add_all(records)
    await session.commit()


async def flush_record(session, record):
    """Insert a related record, which the factory's one commit then includes."""
    session.add(record)
    await session.flush()
    return record


async def create_session_token(session, settings, user):
    token = await issue_session_token(session, settings, user_id=user.id)
    await session.commit()
    return token


def build_user(**fields):
    subject = uuid4().hex
    defaults = {
        "auth_subject": f"test:{subject}",
        "name": "Ravi Iyer",
        "phone": "+919845012345",
        "email": f"{subject}@example.com",
    }
    return User(**defaults | fields)


async def create_user(session, **fields):
    return await save_record(session, build_user(**fields))


def build_property(owner, **fields):
    defaults = {"label": "Home", "address_text": "14 Lake View Road", "lat": 12.97, "lng": 77.64}
    return Property(owner_id=owner.id, **defaults | fields)


async def create_property(session, *, owner=None, **fields):
    owner = owner or await flush_record(session, build_user())
    return await save_record(session, build_property(owner, **fields))


def build_unit(site, **fields):
    defaults = {"brand": "Daikin", "unit_type": UnitType.SPLIT, "room_label": "Living room"}
    return Unit(property_id=site.id, **defaults | fields)


async def create_unit(session, *, owner=None, site=None, **fields):
    if site is None:
        owner = owner or await flush_record(session, build_user())
        site = await flush_record(session, build_property(owner))
    return await save_record(session, build_unit(site, **fields))


def build_service_type(**fields):
    defaults = {"name": "AC repair", "base_price": 500, "visit_charge": 200}
    return ServiceType(**defaults | fields)


async def create_service_type(session, **fields):
    return await save_record(session, build_service_type(**fields))


def build_slot(**fields):
    defaults = {
        "date": get_firm_date(2),
        "start_time": time(9),
        "end_time": time(11),
        "capacity": 5,
    }
    return Slot(**defaults | fields)


async def create_slot(session, **fields):
    return await save_record(session, build_slot(**fields))


async def create_contract(session, *, customer, units, **fields):
    defaults = {
        "customer_id": customer.id,
        "unit_ids": [unit.id for unit in units],
        "start_date": get_firm_date(-30),
        "end_date": get_firm_date(334),
        "visits_included": 4,
    }
    return await save_record(session, Contract(**defaults | fields))


async def create_service_request(
    session, *, status="pending", customer=None, unit=None, slot=None, engineer=None, **fields
):
    """Insert a request with a total of 700, and with no events, notifications or payments."""
    unit = unit or await create_unit(session, owner=customer)
    site = await session.get_one(Property, unit.property_id)
    service_type = await flush_record(session, build_service_type())
    slot = await book_slot(session, slot, booking_count=0 if status == "cancelled" else 1)
    if engineer is None and status not in UNASSIGNED_STATUSES:
        engineer = await flush_record(session, build_user(name="Divya Nair", role=Role.ENGINEER))
    quote = calculate_price(service_type, unit_count=1, is_under_contract=False, currency="INR")
    defaults = {
        "customer_id": site.owner_id,
        "property_id": site.id,
        "unit_ids": [unit.id],
        "service_type_id": service_type.id,
        "description": "The unit is leaking water.",
        "status": RequestStatus(status),
        "engineer_id": engineer.id if engineer else None,
        "price_lines": dump_price_lines(quote.price_lines),
        "total": quote.total,
        "currency": quote.currency,
    }
    service_request = ServiceRequest(**defaults | build_status_fields(status) | fields)
    service_request.set_slot(slot)
    return await save_record(session, service_request)


async def book_slot(session, slot, *, booking_count):
    if slot is None:
        return await flush_record(session, build_slot(booked=booking_count))
    slot = await session.get_one(Slot, slot.id, populate_existing=True)
    slot.booked += booking_count
    return slot


def build_status_fields(status):
    now = get_current_time()
    deadline = now + timedelta(minutes=30)
    fields_by_status = {
        "pending_payment": {"payment_expires_at": deadline, "expiry_due_at": deadline},
        "in_progress": {"started_at": now},
        "completed": {
            "started_at": now,
            "completed_at": now,
            "outcome": Outcome.RESOLVED,
            "work_notes": "Cleared the drain line.",
        },
        "cancelled": {"cancellation_reason": CancellationReason.CUSTOMER},
    }
    return fields_by_status.get(status, {})
