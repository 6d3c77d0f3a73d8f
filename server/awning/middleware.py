"""What every HTTP request gets: its client's address, an id, CORS, security headers and a log."""

import logging
from time import perf_counter
from uuid import uuid4

from flask import Flask, Response, g, request
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from awning.extensions import db

REQUEST_ID_HEADER = "X-Request-Id"
PREFLIGHT_MAX_AGE_SECONDS = 7200
# Defaults: the console and the image route set some of these themselves.
SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

logger = logging.getLogger("awning.requests")


def register_middleware(app: Flask) -> None:
    if proxy_count := app.config["TRUSTED_PROXY_COUNT"]:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count)  # type: ignore[method-assign]
    CORS(
        app,
        max_age=PREFLIGHT_MAX_AGE_SECONDS,
        expose_headers=["Content-Disposition", REQUEST_ID_HEADER],
    )
    app.before_request(start_request)
    app.before_request(answer_preflight)
    app.after_request(add_response_headers)
    app.after_request(log_request)
    app.after_request(end_read_transaction)


def start_request() -> None:
    g.request_id = uuid4().hex
    g.start_time = perf_counter()


def answer_preflight() -> Response | None:
    """Accept any path, because a browser reports a failed preflight as a network error."""
    is_preflight = request.method == "OPTIONS" and request.access_control_request_method
    return Response(status=204) if is_preflight else None


def end_read_transaction(response: Response) -> Response:
    """Commit, because psycopg drops a connection's prepared statements on a rollback."""
    if request.method == "GET" and response.status_code < 400:
        db.session.commit()
    return response


def add_response_headers(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    for name, value in SECURITY_HEADERS.items():
        response.headers.setdefault(name, value)
    if request.is_secure:
        response.headers["Strict-Transport-Security"] = "max-age=31536000"
    return response


def log_request(response: Response) -> Response:
    fields = {
        "method": request.method,
        # The pattern, because a path or query string can hold a phone number or a payment code.
        "route": request.url_rule and request.url_rule.rule,
        "status": response.status_code,
        "duration_ms": round((perf_counter() - g.start_time) * 1000, 1),
        "client_address": request.remote_addr,
        "store_id": g.actor.store_id if "actor" in g else None,
    }
    logger.info("request finished", extra={"http": fields})
    return response
