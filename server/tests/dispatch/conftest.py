from datetime import time

import pytest

from coolside.models.user import Role
from tests.dispatch.helpers import build_period
from tests.factories import (
    create_property,
    create_service_request,
    create_slot,
    create_unit,
    create_user,
    get_firm_date,
)

KILOMETERS_PER_DEGREE = 111.195


@pytest.fixture
def day():
    return get_firm_date(2)


@pytest.fixture
async def period(dispatcher_client, engineer, day):
    """One saved day off."""
    period = build_period(engineer, day)
    await dispatcher_client.post("/time-off", json=period)
    return period


@pytest.fixture
async def other_engineer(session):
    return await create_user(session, name="Divya Nair", role=Role.ENGINEER)


@pytest.fixture
def create_job(session, settings, day):
    """Return a function that creates a two-hour job, `distance_km` north of the office."""

    async def create_record(*, engineer=None, date=day, hour=9, distance_km=0, **fields):
        slot = await create_slot(session, date=date, start_time=time(hour), end_time=time(hour + 2))
        lat = settings.firm_lat + distance_km / KILOMETERS_PER_DEGREE
        site = await create_property(session, lat=lat, lng=settings.firm_lng)
        unit = await create_unit(session, site=site)
        fields.setdefault("status", "assigned" if engineer else "pending")
        return await create_service_request(
            session, unit=unit, slot=slot, engineer=engineer, **fields
        )

    return create_record
