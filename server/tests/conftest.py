from itertools import count

import pytest
from flask_migrate import upgrade

from awning.app import create_app
from awning.config import build_config
from awning.extensions import db, limiter
from awning.stores.models import Role
from dev.accounts import create_owner, create_staff_member
from dev.databases import create_temporary_database
from dev.fakes import FakeMailer, FakePaymentGateway
from tests.register_client import RegisterClient

phone_numbers = count(2_000_000)


def generate_phone():
    return f"+1202{next(phone_numbers)}"


@pytest.fixture(scope="session")
def app():
    """One database serves the whole run; tests are isolated by creating their own stores."""
    with create_temporary_database() as database_url:
        config = build_config(
            {"DATABASE_URL": database_url, "SECRET_KEY": "test", "SMS_GATEWAY_DOMAIN": "sms.test"}
        )
        app = create_app(config, FakeMailer(), FakePaymentGateway())
        with app.app_context():
            upgrade()
        yield app
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def client(app):
    limiter.reset()
    return app.test_client()


@pytest.fixture
def phone():
    return generate_phone()


@pytest.fixture
def gateway(app, monkeypatch):
    monkeypatch.setitem(app.extensions, "payment_gateway", FakePaymentGateway())
    return app.extensions["payment_gateway"]


@pytest.fixture(scope="session")
def create_store(app):
    def create_owner_client(**settings):
        with app.app_context():
            session = create_owner(generate_phone(), "Owner", **{"name": "Store", **settings})
        return RegisterClient(app, session)

    return create_owner_client


@pytest.fixture
def owner(create_store):
    return create_store()


@pytest.fixture
def other_owner(create_store):
    return create_store()


@pytest.fixture
def create_staff(app, owner):
    def create_staff_client(role):
        with app.app_context():
            session = create_staff_member(owner.store_id, generate_phone(), role.title(), role)
        return RegisterClient(app, session)

    return create_staff_client


@pytest.fixture
def cashier(create_staff):
    return create_staff(Role.CASHIER)


@pytest.fixture
def clerk(create_staff):
    return create_staff(Role.CLERK)
