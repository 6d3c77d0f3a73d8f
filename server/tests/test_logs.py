import json
import logging

import pytest
from sqlalchemy.exc import IntegrityError

from awning.auth.models import User
from awning.extensions import db
from awning.logs import RedactingFormatter

logger = logging.getLogger(__name__)


@pytest.fixture(autouse=True)
def production_format(caplog, monkeypatch):
    monkeypatch.setattr(caplog.handler, "formatter", RedactingFormatter())


@pytest.fixture
def duplicate_phone_error(app, phone):
    with app.app_context():
        db.session.add_all([User(phone=phone), User(phone=phone)])
        with pytest.raises(IntegrityError, match=phone[1:]) as error_info:
            db.session.flush()
    return error_info.value


def test_database_error_is_logged_without_the_failing_row(caplog, phone, duplicate_phone_error):
    logger.error("insert failed: %s", duplicate_phone_error, exc_info=duplicate_phone_error)

    assert phone[1:] not in caplog.text


def test_database_error_is_logged_with_its_code_and_constraint(caplog, duplicate_phone_error):
    logger.error("insert failed", exc_info=duplicate_phone_error)

    assert "sqlstate=23505 constraint=uq_users_phone" in json.loads(caplog.text)["exception"]


def test_unhandled_error_is_logged_without_its_message_or_path(caplog, monkeypatch, owner, phone):
    def raise_error(_store_id, barcode):
        raise ValueError(barcode)

    monkeypatch.setattr("awning.catalog.service.find_catalog_item", raise_error)

    owner.get(f"/catalog/{phone}")

    assert phone[1:] not in str(json.loads(caplog.text))


def test_error_is_logged_with_its_class(caplog):
    logger.error("lookup failed", exc_info=ValueError("secret"))

    assert json.loads(caplog.text)["exception"] == "builtins.ValueError"


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        (
            "Error handling request GET /sales?search=415",
            "Error handling request GET /sales(redacted)",
        ),
        ("Invalid request from ip=::1: 'Bearer abc'", "Invalid request from (redacted)"),
    ],
)
def test_request_text_that_gunicorn_quotes_is_redacted(caplog, message, expected):
    logger.error(message)

    assert json.loads(caplog.text)["message"] == expected
