"""Builders for SQL expressions that several features use."""

from typing import Any

from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from sqlalchemy import (
    JSON,
    ColumnElement,
    SQLColumnExpression,
    Text,
    Time,
    cast,
    func,
    inspect,
    literal_column,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by

from coolside.core.pagination import AnySelect


def get_schema_columns(model: type[Any], schema: type[BaseModel]) -> dict[str, ColumnElement[Any]]:
    """Return the columns of `model` that `schema` has a field for, by name."""
    columns = inspect(model).columns
    return {name: columns[name] for name in schema.model_fields if name in columns}


def build_json_object(**columns: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """Build an object in the API's format: camelCase keys, and times as HH:MM."""
    arguments: list[SQLColumnExpression[Any]] = []
    for name, column in columns.items():
        is_time = isinstance(column.label(name).type, Time)
        value = func.to_char(column, literal_column("'HH24:MI'")) if is_time else column
        arguments += [literal_column(f"'{to_camel(name)}'"), value]
    return func.json_build_object(*arguments, type_=JSON)


def select_json(statement: AnySelect) -> AnySelect:
    """Replace the columns of `statement` with the JSON text of one object that holds them."""
    item = build_json_object(**dict(statement.selected_columns.items()))
    return statement.with_only_columns(cast(item, Text), maintain_column_froms=True)


def aggregate_json_array(
    item: ColumnElement[Any], *, order_by: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    items = func.json_agg(aggregate_order_by(item, order_by))
    return func.coalesce(items, literal_column("'[]'::json"), type_=JSON)
