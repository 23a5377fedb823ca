"""The demo firm's people, properties and services."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.clock import get_current_time
from coolside.models.property import Property, Unit
from coolside.models.service_type import Illustration, ServiceKind, ServiceType
from coolside.models.user import Role, User
from coolside.service_types.service import get_built_in_service_type
from dev.demo import content
from dev.demo.slots import DemoSlots, create_slots
from dev.identity import PROVIDER_NAME, build_email

ACCOUNT_AGE_DAYS = 480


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
    slots: DemoSlots


async def create_firm(session: AsyncSession, now: datetime) -> DemoFirm:
    accounts = content.ACCOUNTS + [
        (name.lower().replace(" ", "."), name, Role.CUSTOMER) for name, *_ in content.CUSTOMERS
    ]
    users = {account[0]: build_user(index, *account) for index, account in enumerate(accounts)}
    session.add_all(users.values())
    await session.flush()

    other_customers = list(users.values())[len(content.ACCOUNTS) :]
    return DemoFirm(
        users_by_subject=users,
        engineers=[user for user in users.values() if user.role is Role.ENGINEER],
        home=await create_home(session, users["customer"]),
        studio=await create_studio(session, users["customer"]),
        sites=[
            await create_site(session, owner, *row[1:])
            for owner, row in zip(other_customers, content.CUSTOMERS, strict=True)
        ],
        service_types=await create_service_types(session),
        slots=create_slots(session, now),
    )


def build_user(index: int, subject: str, name: str, role: Role) -> User:
    has_account = name not in content.CALLER_NAMES
    return User(
        auth_subject=f"{PROVIDER_NAME}:{subject}" if has_account else None,
        name=name,
        phone=f"+9198450{12345 + index * 1111}",
        email=build_email(subject) if has_account else None,
        role=role,
        created_at=get_current_time() - timedelta(days=ACCOUNT_AGE_DAYS - index),
    )


async def create_home(session: AsyncSession, owner: User) -> DemoSite:
    home = await create_site(session, owner, "14 Lake View Road, Indiranagar", 12.9784, 77.6408)
    home.property.access_notes = "Second floor. Ring the side gate."
    home.units[0].notes = "The outdoor unit is on the terrace. Ask for the key."
    return home


async def create_studio(session: AsyncSession, owner: User) -> DemoSite:
    studio = await create_site(
        session, owner, "8 Church Street, Ashok Nagar", 12.9746, 77.6069, content.STUDIO_UNITS
    )
    studio.property.label = "Studio"
    studio.property.access_notes = "Above the bookshop. Use the stairs on the left."
    studio.property.contact_name = "Nisha Rao"
    studio.property.contact_phone = "+919845098760"
    return studio


async def create_site(
    session: AsyncSession,
    owner: User,
    address_text: str,
    lat: float,
    lng: float,
    unit_rows: list[content.UnitRow] = content.HOME_UNITS,
) -> DemoSite:
    site = Property(owner_id=owner.id, label="Home", address_text=address_text, lat=lat, lng=lng)
    session.add(site)
    await session.flush()
    units = [
        Unit(property_id=site.id, room_label=room, brand=brand, unit_type=kind, capacity_tons=tons)
        for room, brand, kind, tons in unit_rows
    ]
    session.add_all(units)
    await session.flush()
    return DemoSite(site, units)


async def create_service_types(session: AsyncSession) -> dict[Illustration, ServiceType]:
    services = content.SERVICES | content.INACTIVE_SERVICES
    service_types = {
        illustration: ServiceType(
            name=name,
            base_price=base_price,
            visit_charge=visit_charge,
            illustration=illustration,
            active=illustration in content.SERVICES,
        )
        for illustration, (name, base_price, visit_charge) in services.items()
    }
    session.add_all(service_types.values())
    contract_visit = await get_built_in_service_type(session, ServiceKind.CONTRACT_VISIT)
    return service_types | {Illustration.CONTRACT: contract_visit}
