"""The agents' console: server-rendered pages under /console, behind a session cookie."""

from datetime import timedelta

import fontpkg  # type: ignore[import-untyped]
from flask import Blueprint, Flask, redirect, render_template, request, send_file, url_for
from flask_login import LoginManager, current_user  # type: ignore[import-untyped]
from flask_wtf import CSRFProtect  # type: ignore[import-untyped]
from werkzeug import Response
from werkzeug.exceptions import HTTPException

from awning.support.agents import find_signed_in_agent
from awning.support.console import inbox_routes, saved_reply_routes, session_routes, thread_routes
from awning.support.console.formatting import TEMPLATE_FILTERS, TEMPLATE_GLOBALS

URL_PREFIX = "/console"
PUBLIC_ENDPOINTS = {
    "console.static",
    "console.download_font",
    "console.sessions.show_sign_in",
    "console.sessions.sign_in",
}
FONT_MAX_AGE_SECONDS = 7 * 24 * 3600
CONFIG = {
    "SESSION_COOKIE_NAME": "awning_console",
    "SESSION_COOKIE_PATH": URL_PREFIX,
    "SESSION_COOKIE_SECURE": True,
    "SESSION_COOKIE_SAMESITE": "Lax",
    # Flask refuses any session cookie whose signature is older than this.
    "PERMANENT_SESSION_LIFETIME": timedelta(hours=12),
    # The app's API takes a bearer token and no cookie, so only the console checks CSRF tokens.
    "WTF_CSRF_CHECK_DEFAULT": False,
    "WTF_CSRF_TIME_LIMIT": None,
}
RESPONSE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "X-Content-Type-Options": "nosniff",
    # Over HTTPS, Flask-WTF also requires a same-origin Referer.
    "Referrer-Policy": "same-origin",
    "Cache-Control": "no-store",
}

csrf = CSRFProtect()
login_manager = LoginManager()
login_manager.user_loader(find_signed_in_agent)

blueprint = Blueprint(
    "console", __name__, url_prefix=URL_PREFIX, static_folder="static", template_folder="templates"
)
for routes in (session_routes, inbox_routes, thread_routes, saved_reply_routes):
    blueprint.register_blueprint(routes.blueprint)


@blueprint.get("/inter.ttf")
def download_font() -> Response:
    return send_file(fontpkg.path("Inter"), mimetype="font/ttf", max_age=FONT_MAX_AGE_SECONDS)


@blueprint.before_request
def protect_console() -> Response | None:
    if request.endpoint not in PUBLIC_ENDPOINTS and not current_user.is_authenticated:
        return redirect(url_for("console.sessions.show_sign_in"))
    csrf.protect()
    return None


@blueprint.after_request
def add_response_headers(response: Response) -> Response:
    for name, value in RESPONSE_HEADERS.items():
        response.headers.setdefault(name, value)
    return response


@blueprint.errorhandler(HTTPException)
def render_error(error: HTTPException) -> tuple[str, int]:
    return render_template("console/error.html", error=error), error.code or 500


def register_console(app: Flask) -> None:
    app.config.update(CONFIG)
    csrf.init_app(app)
    login_manager.init_app(app)
    app.jinja_env.filters.update(TEMPLATE_FILTERS)
    app.jinja_env.globals.update(TEMPLATE_GLOBALS)
    app.register_blueprint(blueprint)
