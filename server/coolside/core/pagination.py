"""Keyset pagination. A cursor is the URL-safe encoding of the last row's sort values."""

import json
from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Mapping, Sequence
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Response
from pydantic import BaseModel, Field, create_model
from pydantic_core import to_json
from sqlalchemy import Label, Row, Select, SQLColumnExpression, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from coolside.core.errors import InvalidInputError
from coolside.core.schemas import ApiModel, Text

MAX_PAGE_SIZE = 200

# A cursor is client input, so its values are limited to what the column types accept.
CURSOR_VALUE_TYPES: dict[type, Any] = {str: Text, int: Annotated[int, Field(ge=0, lt=2**31)]}

ItemT = TypeVar("ItemT", bound=ApiModel)
AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]


class PageQuery(ApiModel):
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = 20
    cursor: Annotated[str, Field(max_length=1000)] | None = None


class FullPageQuery(PageQuery):
    """For short lists that clients read whole."""

    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class Keyset:
    """A total order over rows. The columns must be non-null, and unique in combination."""

    def __init__(self, *columns: SQLColumnExpression[Any], is_descending: bool = False) -> None:
        self._columns = columns
        self._labels: list[Label[Any]] = [
            column.label(f"cursor_{index}") for index, column in enumerate(columns)
        ]
        self._is_descending = is_descending
        fields: dict[str, Any] = {
            label.name: CURSOR_VALUE_TYPES.get(label.type.python_type, label.type.python_type)
            for label in self._labels
        }
        self._cursor_model: type[BaseModel] = create_model("Cursor", **fields)

    async def fetch_page(
        self, session: AsyncSession, statement: AnySelect, schema: type[ItemT], query: PageQuery
    ) -> Page[ItemT]:
        """Return one page of `statement`, whose columns are named after the fields of `schema`."""
        page_statement = self.build_page_statement(statement, has_cursor=bool(query.cursor))
        rows, next_cursor = await self.fetch_rows(session, page_statement, query, {})
        return Page(
            items=[schema.model_validate(row._asdict()) for row in rows], next_cursor=next_cursor
        )

    async def fetch_json_page(
        self,
        session: AsyncSession,
        page_statement: AnySelect,
        query: PageQuery,
        parameters: Mapping[str, Any],
    ) -> Response:
        """Return a page whose items PostgreSQL rendered with `select_json`.

        The busiest lists use it, because building and serializing models halves their throughput.
        """
        rows, next_cursor = await self.fetch_rows(session, page_statement, query, parameters)
        items = ",".join(row[0] for row in rows)
        body = f'{{"items":[{items}],"nextCursor":{json.dumps(next_cursor)}}}'
        return Response(body, media_type="application/json")

    async def fetch_rows(
        self,
        session: AsyncSession,
        page_statement: AnySelect,
        query: PageQuery,
        parameters: Mapping[str, Any],
    ) -> tuple[Sequence[AnyRow], str | None]:
        """Execute a statement from `build_page_statement`. Return its rows and the next cursor."""
        cursor_values = self._decode_cursor(query.cursor) if query.cursor else {}
        connection = await session.connection()
        result = await connection.execute(
            page_statement, {**parameters, **cursor_values, "row_limit": query.limit + 1}
        )
        rows = result.all()
        if len(rows) <= query.limit:
            return rows, None
        return rows[: query.limit], self._encode_cursor(rows[query.limit - 1])

    def build_page_statement(self, statement: AnySelect, *, has_cursor: bool) -> AnySelect:
        if has_cursor:
            row = tuple_(*self._columns)
            cursor = tuple_(*(bindparam(label.name, type_=label.type) for label in self._labels))
            statement = statement.where(row < cursor if self._is_descending else row > cursor)
        order = [column.desc() if self._is_descending else column for column in self._columns]
        return statement.add_columns(*self._labels).order_by(*order).limit(bindparam("row_limit"))

    def _encode_cursor(self, row: AnyRow) -> str:
        values = {label.name: getattr(row, label.name) for label in self._labels}
        return urlsafe_b64encode(to_json(values)).decode()

    def _decode_cursor(self, cursor: str) -> dict[str, Any]:
        try:
            return self._cursor_model.model_validate_json(urlsafe_b64decode(cursor)).model_dump()
        except ValueError:
            raise InvalidInputError("cursor was not issued by this list") from None
