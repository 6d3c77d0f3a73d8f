from flask import Blueprint, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_login import current_user, login_user, logout_user  # type: ignore[import-untyped]
from werkzeug import Response

from awning.auth.codes import hash_secret
from awning.extensions import limiter
from awning.support import agents
from awning.support.console.forms import SignInForm, normalize_text

FAILURE_LIMIT_PER_EMAIL = "5 per 15 minutes"
FAILURE_LIMIT_PER_ADDRESS = "20 per 15 minutes"

blueprint = Blueprint("sessions", __name__)


def get_email_key() -> str:
    return hash_secret(agents.normalize_email(normalize_text(request.form.get("email"))))


def is_failed_sign_in(response: Response) -> bool:
    return response.status_code == 401


@blueprint.get("/sign-in")
def show_sign_in() -> str:
    return render_template("console/sign_in.html", form=SignInForm())


@blueprint.post("/sign-in")
@limiter.limit(FAILURE_LIMIT_PER_ADDRESS, deduct_when=is_failed_sign_in)
@limiter.limit(FAILURE_LIMIT_PER_EMAIL, key_func=get_email_key, deduct_when=is_failed_sign_in)
def sign_in() -> ResponseReturnValue:
    form = SignInForm()
    if not form.validate():
        return render_template("console/sign_in.html", form=form), 422
    agent = agents.authenticate_agent(**form.data)
    if agent is None:
        error = "That email and password don't match."
        return render_template("console/sign_in.html", form=form, error=error), 401
    session.clear()
    login_user(agent)
    return redirect(url_for("console.inbox.show_inbox"))


@blueprint.errorhandler(429)
def handle_rate_limit(_error: Exception) -> ResponseReturnValue:
    error = "Too many tries. Wait 15 minutes and try again."
    return render_template("console/sign_in.html", form=SignInForm(), error=error), 429


@blueprint.post("/sign-out")
def sign_out() -> Response:
    agents.end_sessions(current_user)
    logout_user()
    return redirect(url_for(".show_sign_in"))
