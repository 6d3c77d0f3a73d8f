"""`python -m tests.production.write_sample` saves one store's rows at the newest migration."""

import re
import subprocess
from pathlib import Path

from alembic.migration import MigrationContext
from flask_migrate import upgrade

from awning.app import create_app
from awning.config import build_config
from awning.extensions import db
from dev.accounts import create_owner
from dev.databases import create_temporary_database
from dev.fakes import FakeMailer, FakePaymentGateway
from tests.production.processes import build_environment
from tests.register_client import RegisterClient
from tests.sample_store import SampleStore

SAMPLE_DIRECTORY = Path(__file__).parent / "samples"
OWNER_PHONE = "+12025550101"


def write_sample(database_url):
    config = build_config(build_environment(database_url))
    app = create_app(config, FakeMailer(), FakePaymentGateway())
    with app.app_context():
        upgrade()
        session = create_owner(OWNER_PHONE, "Owner", name="Corner Shop")
        revision = MigrationContext.configure(db.session.connection()).get_current_revision()
    SampleStore(RegisterClient(app, session)).create_all_records()

    options = ["--data-only", "--column-inserts", "--exclude-table=alembic_version"]
    dump = subprocess.check_output(["pg_dump", *options, database_url])
    statements = re.findall(rb"^INSERT .*?\);\n", dump, re.DOTALL | re.MULTILINE)
    (SAMPLE_DIRECTORY / f"{revision}.sql").write_bytes(b"".join(statements))


if __name__ == "__main__":
    with create_temporary_database() as url:
        write_sample(url)
