from datetime import date, datetime
from typing import Literal

from babel.numbers import get_currency_precision
from fastapi import APIRouter
from sqlalchemy import select

from coolside.core.dependencies import AppSettings, DatabaseSession
from coolside.core.schemas import ApiModel, Coordinates
from coolside.slots.availability import BOOKING_WINDOW_DAYS

router = APIRouter(tags=["config"])


class Firm(ApiModel):
    name: str
    phone: str
    email: str
    address: str


class FirmConfig(ApiModel):
    currency: str
    currency_exponent: int
    time_zone: str
    current_date: date
    current_time: datetime
    phone_region: str
    booking_window_days: int
    map_center: Coordinates
    firm: Firm


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/config")
async def get_config(settings: AppSettings) -> FirmConfig:
    now = settings.get_local_time()
    return FirmConfig(
        currency=settings.currency,
        currency_exponent=get_currency_precision(settings.currency),
        time_zone=settings.time_zone.key,
        current_date=now.date(),
        current_time=now,
        phone_region=settings.phone_region,
        booking_window_days=BOOKING_WINDOW_DAYS,
        map_center=Coordinates(lat=settings.firm_lat, lng=settings.firm_lng),
        firm=Firm(
            name=settings.firm_name,
            phone=settings.firm_dial_number,
            email=settings.firm_email,
            address=settings.firm_address,
        ),
    )


@router.get("/health")
async def get_health() -> Health:
    """Succeed while the process is running."""
    return Health(status="ok")


@router.get("/ready")
async def get_readiness(session: DatabaseSession) -> Health:
    """Succeed while PostgreSQL answers."""
    await session.execute(select(1))
    return Health(status="ok")
