"""JSON logs on standard error, without sign-in codes, tokens or phone numbers.

An exception's message can quote any input (PostgreSQL quotes the failing row), so a log holds
only its class and stack.
"""

import logging
import re
import traceback
from copy import copy
from typing import Any

from celery import current_task
from flask import g, has_request_context
from pythonjsonlogger.json import JsonFormatter

# Libraries attach further fields, such as a task's arguments, which are dropped.
LOGGED_FIELDS = ("timestamp", "level", "logger", "message", "http", "exception")
# gunicorn quotes the URL of a failed request, and the line or header of a malformed one.
QUOTED_REQUEST_PATTERN = re.compile(r"\?.+|(?<=^Invalid request from ).+", re.DOTALL)


class RedactingFormatter(JsonFormatter):
    def __init__(self) -> None:
        field_names = {"levelname": "level", "name": "logger", "exc_info": "exception"}
        super().__init__(
            ["levelname", "name", "message"], rename_fields=field_names, timestamp=True
        )

    def format(self, record: logging.LogRecord) -> str:
        record = copy(record)
        record.msg = _redact_exception(record.msg)
        if isinstance(record.args, tuple):
            record.args = tuple(map(_redact_exception, record.args))
        elif record.args:
            # Celery passes the `repr` of a task's exception as `exc`.
            record.args = {**record.args, "exc": "(redacted)"}
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        return _format_stack(exc_info[1])

    def process_log_record(self, log_data: dict[str, Any]) -> dict[str, Any]:
        entry = {name: log_data[name] for name in LOGGED_FIELDS if name in log_data}
        entry["message"] = QUOTED_REQUEST_PATTERN.sub("(redacted)", entry["message"])
        return {**entry, "request_id": get_request_id()}


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    logging.basicConfig(handlers=[handler])
    logging.captureWarnings(True)


def get_request_id() -> str | None:
    """Return the id of the current request, or of the one that queued the current task."""
    context = current_task.request if current_task else {}
    request_id: str | None = (g if has_request_context() else context).get("request_id")
    return request_id


def _redact_exception(value: object) -> object:
    return _describe_exception(value) if isinstance(value, BaseException) else value


def _describe_exception(error: BaseException) -> str:
    name = f"{type(error).__module__}.{type(error).__qualname__}"
    diagnostic = getattr(getattr(error, "orig", None), "diag", None)
    if diagnostic is None:
        return name
    return f"{name} sqlstate={diagnostic.sqlstate} constraint={diagnostic.constraint_name}"


def _format_stack(error: BaseException) -> str:
    stack = "".join(traceback.format_tb(error.__traceback__)) + _describe_exception(error)
    return f"{stack}\nCaused by:\n{_format_stack(error.__cause__)}" if error.__cause__ else stack
