from collections.abc import Mapping
from typing import Any

from flask import Flask

from awning.blueprints import register_blueprints
from awning.config import MIGRATIONS_DIRECTORY
from awning.errors import AwningApi, register_error_handlers
from awning.extensions import db, limiter, migrate
from awning.jobs import create_celery_app
from awning.live_updates import emit_pull_hints
from awning.mail import Mailer
from awning.middleware import register_middleware
from awning.payments.gateway import PaymentGateway
from awning.sockets import register_socket_server


class AwningApp(Flask):
    def log_exception(self, exc_info: Any) -> None:
        """Flask's own message quotes the path, which can hold a scanned code."""
        self.logger.error("unhandled exception", exc_info=exc_info)


def create_app(
    config: Mapping[str, Any], mailer: Mailer, payment_gateway: PaymentGateway | None
) -> Flask:
    """Build the app. With `payment_gateway=None`, stores are not offered the code tender."""
    app = AwningApp("awning", static_folder=None)
    app.config.update(config)
    app.extensions["mailer"] = mailer
    app.extensions["payment_gateway"] = payment_gateway
    app.extensions["celery"] = create_celery_app(app)

    db.init_app(app)
    migrate.init_app(app, db, directory=MIGRATIONS_DIRECTORY)
    register_middleware(app)
    limiter.init_app(app)
    register_blueprints(app, AwningApi(app))
    register_error_handlers(app)
    register_socket_server(app)
    app.teardown_appcontext(emit_pull_hints)
    return app
