from datetime import date
from functools import cache

from fastapi import Response
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.auth.actor import Actor
from coolside.core.pagination import AnySelect, FullPageQuery, Keyset, Page
from coolside.core.settings import Settings
from coolside.core.sql import get_schema_columns, select_json
from coolside.models.slot import ClosedDate, Slot
from coolside.slots.availability import IS_BOOKABLE, build_bookable_parameters
from coolside.slots.schemas import ClosedDateRead, SlotQuery, SlotRead

SLOT_ORDER = Keyset(Slot.date, Slot.start_time, Slot.id)
CLOSED_DATE_ORDER = Keyset(ClosedDate.date)


@cache
def build_slot_list_statement(*, is_bookable: bool, has_cursor: bool) -> AnySelect:
    statement = select(*get_schema_columns(Slot, SlotRead).values()).where(
        Slot.date.between(bindparam("from_date"), bindparam("to_date")),
        IS_BOOKABLE if is_bookable else Slot.deleted_at.is_(None),
    )
    return SLOT_ORDER.build_page_statement(select_json(statement), has_cursor=has_cursor)


async def list_slots(
    session: AsyncSession, settings: Settings, *, query: SlotQuery, actor: Actor
) -> Response:
    statement = build_slot_list_statement(
        is_bookable=query.is_bookable or not actor.is_office, has_cursor=bool(query.cursor)
    )
    parameters = {
        "from_date": query.from_date or settings.get_local_date(),
        "to_date": query.to_date or date.max,
        **build_bookable_parameters(settings, actor),
    }
    return await SLOT_ORDER.fetch_json_page(session, statement, query, parameters)


async def list_closed_dates(
    session: AsyncSession, settings: Settings, *, query: FullPageQuery
) -> Page[ClosedDateRead]:
    booked = select(func.coalesce(func.sum(Slot.booked), 0)).where(Slot.date == ClosedDate.date)
    statement = select(ClosedDate.date, booked.label("booked")).where(
        ClosedDate.date >= settings.get_local_date()
    )
    return await CLOSED_DATE_ORDER.fetch_page(session, statement, ClosedDateRead, query)
