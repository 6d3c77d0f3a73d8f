"""Production entry: `gunicorn`, `celery -A wsgi.celery_app worker` and `flask`."""

import gc
import logging
import os
from typing import Any

from celery.signals import setup_logging

from awning.app import create_app
from awning.catalog.service import warn_if_catalog_is_empty
from awning.config import load_production_config
from awning.extensions import db
from awning.logs import configure_logging
from awning.mail import SmtpMailer
from awning.payments.gateway import load_payment_gateway

# At the default threshold, a large import spends a sixth of its time in garbage collection.
gc.set_threshold(50_000)
configure_logging()

config = load_production_config(os.environ)
app = create_app(
    config,
    mailer=SmtpMailer(config["SMTP_URL"], config["SMTP_SENDER"]),
    payment_gateway=load_payment_gateway(os.environ.get("PAYMENT_GATEWAY")),
)
celery_app = app.extensions["celery"]

with app.app_context():
    warn_if_catalog_is_empty()
    # gunicorn and Celery fork after this import, and their workers must not share a connection.
    db.engine.dispose()


@setup_logging.connect
def set_celery_log_level(loglevel: int, **_options: Any) -> None:
    """A receiver of this signal also stops Celery from replacing the log handler."""
    logging.getLogger().setLevel(loglevel)
