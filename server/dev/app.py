"""Development entry: the real app with a fake mailer and payment gateway."""

import os

from flask import Flask, request

from awning.app import create_app as create_awning_app
from awning.config import build_config
from dev.databases import get_database_url
from dev.fakes import FakeMailer, FakePaymentGateway


def create_app(database_url: str | None = None) -> Flask:
    config = build_config(
        {
            "DATABASE_URL": database_url or get_database_url(),
            "SECRET_KEY": os.environ.get("SECRET_KEY") or "development",
            "SMS_GATEWAY_DOMAIN": "sms.example",
            "CORS_ORIGINS": "*",
        }
    )
    config["CODE_LIMIT_PER_PHONE"] = config["CODE_LIMIT_PER_ADDRESS"] = "1000 per minute"
    config["CELERY"].update(
        task_always_eager=False, broker_transport_options={"polling_interval": 0.05}
    )
    mailer = FakeMailer()
    app = create_awning_app(config, mailer, FakePaymentGateway())

    @app.post("/dev/sign-in-code")
    def pop_sign_in_code() -> dict[str, str | None]:
        return {"code": mailer.pop_code(request.get_json().get("phone"))}

    return app
