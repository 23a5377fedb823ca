from typing import Any

from fastapi import FastAPI

from coolside.core.errors import ApiError
from coolside.core.events import LiveEvent

SCHEMA_REFERENCE_TEMPLATE = "#/components/schemas/{model}"


def collect_error_codes(error_type: type[ApiError]) -> set[str]:
    return {error_type.code}.union(*map(collect_error_codes, error_type.__subclasses__()))


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    """Extend FastAPI's document with the error codes and the WebSocket messages."""
    document = app.openapi()
    schemas = document["components"]["schemas"]

    schemas["ErrorCode"] = {"type": "string", "enum": sorted(collect_error_codes(ApiError))}
    schemas["ErrorResponse"]["properties"]["code"] = {
        "$ref": SCHEMA_REFERENCE_TEMPLATE.format(model="ErrorCode")
    }

    event_schema = LiveEvent.model_json_schema(
        ref_template=SCHEMA_REFERENCE_TEMPLATE, mode="serialization"
    )
    schemas.update(event_schema.pop("$defs"), LiveEvent=event_schema)
    return document
