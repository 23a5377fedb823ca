"""Builders for SQL expressions that several features use."""

from typing import Any

from pydantic import BaseModel
from sqlalchemy import JSON, ColumnElement, SQLColumnExpression, func, inspect, literal_column
from sqlalchemy.dialects.postgresql import aggregate_order_by


def get_schema_columns(model: type[Any], schema: type[BaseModel]) -> dict[str, ColumnElement[Any]]:
    """Return the columns of `model` that `schema` has a field for, by name."""
    columns = inspect(model).columns
    return {name: columns[name] for name in schema.model_fields if name in columns}


def build_json_object(**columns: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    arguments: list[SQLColumnExpression[Any]] = []
    for name, column in columns.items():
        arguments += [literal_column(f"'{name}'"), column]
    return func.json_build_object(*arguments, type_=JSON)


def aggregate_json_array(
    item: ColumnElement[Any], *, order_by: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    items = func.json_agg(aggregate_order_by(item, order_by))
    return func.coalesce(items, literal_column("'[]'::json"), type_=JSON)
