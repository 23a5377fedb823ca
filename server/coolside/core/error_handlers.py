from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException
from structlog.contextvars import bind_contextvars

from coolside.core.errors import (
    ApiError,
    InvalidInputError,
    NotFoundError,
    PayloadTooLargeError,
    UnauthorizedError,
    UnavailableError,
)
from coolside.core.schemas import ApiModel

ERROR_TYPES_BY_STATUS_CODE = {
    error_type.status_code: error_type
    for error_type in (UnauthorizedError, NotFoundError, PayloadTooLargeError)
}


class FieldError(ApiModel):
    field: str
    code: str


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: list[FieldError] | None = None


def build_error_response(
    error: ApiError, field_errors: list[FieldError] | None = None
) -> JSONResponse:
    bind_contextvars(error_code=error.code)
    body = ErrorResponse(code=error.code, message=str(error), field_errors=field_errors)
    return JSONResponse(body.model_dump(exclude_none=True), status_code=error.status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(request: Request, error: RequestValidationError) -> JSONResponse:
        field_errors = [
            FieldError(field=".".join(map(str, detail["loc"][1:])), code=detail["type"])
            for detail in error.errors()
        ]
        summary = ", ".join(f"{item.field} ({item.code})" for item in field_errors)
        return build_error_response(InvalidInputError(f"invalid fields: {summary}"), field_errors)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        error_type = ERROR_TYPES_BY_STATUS_CODE.get(error.status_code, InvalidInputError)
        response = build_error_response(error_type(error.detail))
        response.status_code = error.status_code
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    async def handle_database_error(request: Request, error: OperationalError) -> JSONResponse:
        cause = type(error.orig).__name__
        return build_error_response(UnavailableError(f"the database call failed: cause={cause}"))
