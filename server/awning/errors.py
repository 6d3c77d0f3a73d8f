"""The `{code, message, details}` error contract."""

from typing import Any

from flask import Flask, current_app, request
from flask_smorest import Api
from marshmallow import Schema, fields
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

ErrorResponse = tuple[dict[str, Any], int]

TRANSIENT_DATABASE_ERRORS = (OperationalError, PoolTimeoutError)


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


def build_validation_error(field_messages: object) -> ApiError:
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


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, ApiError.build_response)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(413, handle_oversized_body)
    for error_class in TRANSIENT_DATABASE_ERRORS:
        app.register_error_handler(error_class, handle_database_outage)
