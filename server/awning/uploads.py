from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import request

View = Callable[..., Any]

MULTIPART_OVERHEAD_BYTES = 16 * 1024


def allow_upload(max_file_bytes: int) -> Callable[[View], View]:
    """Raise the body limit of one route. Place it above the decorator that parses the body."""

    def decorate_view(view: View) -> View:
        @wraps(view)
        def call_view(*args: Any, **kwargs: Any) -> Any:
            request.max_content_length = max_file_bytes + MULTIPART_OVERHEAD_BYTES
            return view(*args, **kwargs)

        return call_view

    return decorate_view
