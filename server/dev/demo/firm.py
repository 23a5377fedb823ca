"""The demo firm's people, properties, services and slots."""

from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.clock import get_current_time
from coolside.models.property import Property, Unit
from coolside.models.service_type import Illustration, ServiceKind, ServiceType
from coolside.models.slot import Slot, SlotTemplateEntry
from coolside.models.user import Role, User
from coolside.service_types.service import get_built_in_service_type
from coolside.slots.availability import BOOKING_WINDOW_DAYS
from coolside.slots.template import build_template_key
from dev.demo import content
from dev.identity import PROVIDER_NAME, build_email

ACCOUNT_AGE_DAYS = 420
HISTORY_DAYS = 90


@dataclass(frozen=True)
class DemoSite:
    property: Property
    units: list[Unit]


@dataclass(frozen=True)
class DemoFirm:
    users_by_subject: dict[str, User]
    engineers: list[User]
    # The properties of the `customer` login, and one of each other customer.
    home: DemoSite
    studio: DemoSite
    sites: list[DemoSite]
    service_types: dict[Illustration, ServiceType]
    # By the day's offset from today, then by the index in SLOT_TIMES.
    slots: dict[int, list[Slot]]


async def create_firm(session: AsyncSession, today: date) -> DemoFirm:
    accounts = content.ACCOUNTS + [
        (name.lower().replace(" ", "."), name, Role.CUSTOMER) for name, *_ in content.CUSTOMERS
    ]
    users = {account[0]: build_user(index, *account) for index, account in enumerate(accounts)}
    session.add_all(users.values())
    await session.flush()

    customer = users["customer"]
    home = await create_site(session, customer, "14 Lake View Road, Indiranagar", 12.9784, 77.6408)
    home.property.access_notes = "Second floor. Ring the side gate."
    studio = await create_site(session, customer, "8 Church Street, Ashok Nagar", 12.9746, 77.6069)
    studio.property.label = "Studio"
    studio.property.access_notes = "Above the bookshop. Use the stairs on the left."
    other_customers = list(users.values())[len(content.ACCOUNTS) :]
    return DemoFirm(
        users_by_subject=users,
        engineers=[user for user in users.values() if user.role is Role.ENGINEER],
        home=home,
        studio=studio,
        sites=[
            await create_site(session, owner, *row[1:])
            for owner, row in zip(other_customers, content.CUSTOMERS, strict=True)
        ],
        service_types=await create_service_types(session),
        slots=create_slots(session, today),
    )


def build_user(index: int, subject: str, name: str, role: Role) -> User:
    return User(
        auth_subject=f"{PROVIDER_NAME}:{subject}",
        name=name,
        phone=f"+9198450{12345 + index * 1111}",
        email=build_email(subject),
        role=role,
        created_at=get_current_time() - timedelta(days=ACCOUNT_AGE_DAYS - index),
    )


async def create_site(
    session: AsyncSession, owner: User, address_text: str, lat: float, lng: float
) -> DemoSite:
    site = Property(owner_id=owner.id, label="Home", address_text=address_text, lat=lat, lng=lng)
    session.add(site)
    await session.flush()
    units = [
        Unit(property_id=site.id, room_label=room, brand=brand, unit_type=kind, capacity_tons=tons)
        for room, brand, kind, tons in content.UNITS
    ]
    session.add_all(units)
    await session.flush()
    return DemoSite(site, units)


async def create_service_types(session: AsyncSession) -> dict[Illustration, ServiceType]:
    service_types = {
        illustration: ServiceType(
            name=service.name,
            base_price=service.base_price,
            visit_charge=service.visit_charge,
            illustration=illustration,
        )
        for illustration, service in content.SERVICES.items()
    }
    session.add_all(service_types.values())
    contract_visit = await get_built_in_service_type(session, ServiceKind.CONTRACT_VISIT)
    return service_types | {Illustration.CONTRACT: contract_visit}


def create_slots(session: AsyncSession, today: date) -> dict[int, list[Slot]]:
    entries = [
        {"start_time": start_time, "end_time": end_time, "capacity": content.SLOT_CAPACITY}
        for start_time, end_time in content.SLOT_TIMES
    ]
    session.add_all(
        SlotTemplateEntry(weekday=day, **entry) for day in range(7) for entry in entries
    )
    slots = {}
    for day_offset in range(-HISTORY_DAYS, BOOKING_WINDOW_DAYS + 1):
        slots[day_offset] = [Slot(date=today + timedelta(day_offset), **entry) for entry in entries]
        for slot in slots[day_offset]:
            slot.template_key = build_template_key(slot)
            slot.booked = 0
            session.add(slot)
    return slots
