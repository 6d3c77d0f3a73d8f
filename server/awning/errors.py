"""The `{code, message, details}` error contract."""

from itertools import islice
from typing import Any

from flask import Flask, Request, current_app, request
from flask_smorest import Api, Blueprint
from marshmallow import Schema, fields
from sqlalchemy import Engine, ExceptionContext, event
from sqlalchemy.exc import DataError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from awning.limits import MAX_NAME_LENGTH

ErrorResponse = tuple[dict[str, Any], int]

TRANSIENT_DATABASE_ERRORS = (OperationalError, PoolTimeoutError)
LIMIT_EXCEEDED_SQLSTATE_CLASS = "54"
MAX_REPORTED_FIELDS = 20


class ApiError(Exception):
    """A refusal. The app translates `code`, with `details` as the interpolation values."""

    def __init__(
        self, status: int, code: str, message: str, details: dict[str, Any] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.details = details or {}

    def build_response(self) -> ErrorResponse:
        return {"code": self.code, "message": self.message, "details": self.details}, self.status


class ErrorSchema(Schema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    details = fields.Dict(required=True)


class AwningApi(Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


def truncate_messages(messages: object) -> object:
    """Bound the size of marshmallow's nested `messages`, whose keys come from the request."""
    if not isinstance(messages, dict):
        return messages
    return {
        str(name)[:MAX_NAME_LENGTH]: truncate_messages(value)
        for name, value in islice(messages.items(), MAX_REPORTED_FIELDS)
    }


def build_validation_error(messages: object) -> ApiError:
    field_messages = truncate_messages(messages)
    message = f"validation failed: {field_messages}"
    return ApiError(422, "validation_failed", message, {"fields": field_messages})


def require_fields(values: dict[str, Any], *names: str) -> None:
    """Raise unless `values` has the fields that an update may omit but a creation needs."""
    missing_names = [name for name in names if values.get(name) in (None, [])]
    if missing_names:
        raise build_validation_error({name: ["Required on creation."] for name in missing_names})


def handle_http_error(error: HTTPException) -> ErrorResponse:
    webargs_messages = getattr(error, "data", {}).get("messages")
    if webargs_messages:
        return build_validation_error(webargs_messages).build_response()
    code = error.name.lower().replace(" ", "_")
    return ApiError(error.code or 500, code, error.description or error.name).build_response()


def handle_oversized_body(_error: Exception) -> ErrorResponse:
    max_bytes = request.max_content_length or 0
    message = f"request body exceeds max_bytes={max_bytes}"
    details = {"maxMegabytes": max_bytes // 2**20}
    return ApiError(413, "body_too_large", message, details).build_response()


def handle_database_outage(error: Exception) -> ErrorResponse:
    current_app.logger.warning("transient database error: %s", error)
    return ApiError(503, "service_unavailable", "transient database error").build_response()


@event.listens_for(Engine, "handle_error")
def reclassify_limit_error(context: ExceptionContext) -> DataError | None:
    """psycopg reports an oversized row or index entry as operational, but no retry can succeed."""
    error = context.original_exception
    sqlstate = getattr(error, "sqlstate", None) or ""
    is_limit_error = sqlstate.startswith(LIMIT_EXCEEDED_SQLSTATE_CLASS)
    return DataError(context.statement, None, error) if is_limit_error else None


@Blueprint.ARGUMENTS_PARSER.location_loader("json")
def load_json_body(http_request: Request, schema: Schema) -> Any:
    """webargs handles JSON syntax errors, but not the limits of Python's decoder."""
    if http_request.content_length is None:
        # Werkzeug truncates a chunked body at the limit, and raises 413 only on a further read.
        http_request.get_data()
        http_request.stream.read(1)
    try:
        return Blueprint.ARGUMENTS_PARSER.load_json(http_request, schema)
    except (RecursionError, ValueError):
        message = "JSON body is nested too deeply or has an integer with too many digits"
        raise ApiError(400, "bad_request", message) from None


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, ApiError.build_response)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(413, handle_oversized_body)
    for error_class in TRANSIENT_DATABASE_ERRORS:
        app.register_error_handler(error_class, handle_database_outage)
