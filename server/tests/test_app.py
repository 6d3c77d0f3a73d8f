import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from awning.config import ConfigError, load_production_config
from awning.extensions import db


def test_migrations_produce_the_schema_of_the_models(app):
    with app.app_context():
        context = MigrationContext.configure(db.session.connection())

        assert compare_metadata(context, db.metadata) == []


def test_production_config_names_the_unset_variables():
    with pytest.raises(ConfigError, match="SECRET_KEY, SMTP_URL"):
        load_production_config({"DATABASE_URL": "postgresql:///awning"})


def test_unknown_path_uses_the_error_contract(client):
    assert client.get("/missing").json.keys() == {"code", "message", "details"}


def test_oversized_body_is_refused_with_its_limit(owner):
    response = owner.post("/sync", {"operations": ["x" * 6_000_000]})

    assert (response.status_code, response.json["details"]) == (413, {"maxMegabytes": 5})
