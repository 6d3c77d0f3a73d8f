from collections.abc import Mapping
from pathlib import Path
from typing import Any

from flask import Flask
from flask_cors import CORS

from awning.blueprints import register_blueprints
from awning.errors import AwningApi, register_error_handlers
from awning.extensions import db, limiter, migrate, socketio
from awning.jobs import create_celery_app
from awning.live_updates import emit_pull_hints
from awning.mail import Mailer
from awning.payments.gateway import PaymentGateway

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(
    config: Mapping[str, Any], mailer: Mailer, payment_gateway: PaymentGateway | None
) -> Flask:
    """Build the app. With `payment_gateway=None`, stores are not offered the code tender."""
    app = Flask("awning")
    app.config.update(config)
    app.extensions["mailer"] = mailer
    app.extensions["payment_gateway"] = payment_gateway
    app.extensions["celery"] = create_celery_app(app)

    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    limiter.init_app(app)
    CORS(app, max_age=7200, expose_headers=["Content-Disposition"])
    register_blueprints(app, AwningApi(app))
    register_error_handlers(app)

    # Sockets authenticate with a token in the handshake and never with a cookie, so an origin
    # check would add no protection; React Native also sends an Origin header of its own.
    socketio.init_app(  # type: ignore[call-arg]
        app,
        async_mode="threading",
        transports=["websocket"],
        cors_allowed_origins="*",
        message_queue=app.config["REDIS_URL"],
    )
    app.teardown_appcontext(emit_pull_hints)
    return app
