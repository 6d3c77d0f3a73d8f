"""Production entry: `gunicorn wsgi:app`, `celery -A wsgi.celery_app worker` and `flask`."""

import gc
import os

from awning.app import create_app
from awning.catalog.service import warn_if_catalog_is_empty
from awning.config import load_production_config
from awning.extensions import db
from awning.mail import SmtpMailer
from awning.payments.gateway import load_payment_gateway

# At the default threshold, a large import spends a sixth of its time in garbage collection.
gc.set_threshold(50_000)

config = load_production_config(os.environ)
app = create_app(
    config,
    mailer=SmtpMailer(config["SMTP_URL"], config["SMTP_SENDER"]),
    payment_gateway=load_payment_gateway(os.environ.get("PAYMENT_GATEWAY")),
)
celery_app = app.extensions["celery"]

with app.app_context():
    warn_if_catalog_is_empty()
    # Celery forks its workers after this import, and they must not share a connection.
    db.engine.dispose()
