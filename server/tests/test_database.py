import pytest
from sqlalchemy import text
from sqlalchemy.exc import DataError

from awning.config import build_config
from awning.extensions import db


@pytest.fixture
def set_revision(monkeypatch):
    def set_value(revision):
        target = "alembic.migration.MigrationContext.get_current_revision"
        monkeypatch.setattr(target, lambda _context: revision)

    return set_value


def test_connections_have_a_lock_timeout(app):
    with app.app_context():
        assert db.session.scalar(text("SHOW lock_timeout")) == "10s"


def test_address_can_replace_a_connection_default():
    address = "postgresql://host/awning?connect_timeout=30"
    config = build_config({"DATABASE_URL": address, "SECRET_KEY": "a", "SMS_GATEWAY_DOMAIN": "b"})

    assert config["SQLALCHEMY_DATABASE_URI"].query["connect_timeout"] == "30"


def test_exceeded_postgresql_limit_is_not_a_transient_error(app):
    with app.app_context(), pytest.raises(DataError, match="ProgramLimitExceeded"):
        db.session.execute(text("SELECT ARRAY[[[[[[[1]]]]]]]"))


def test_unmigrated_database_is_not_ready(client, set_revision):
    set_revision(None)

    assert client.get("/ready").status_code == 503


def test_database_migrated_by_the_next_release_is_ready(client, set_revision):
    set_revision("9999")

    assert client.get("/ready").status_code == 204
