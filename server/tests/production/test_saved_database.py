"""Each file in `samples/` holds the rows of one store at the migration that names the file."""

import psycopg
import pytest

from dev.databases import create_temporary_database
from tests.production.processes import Gunicorn, build_environment, run_flask, wait_until
from tests.production.write_sample import OWNER_PHONE, SAMPLE_DIRECTORY
from tests.smtp_server import SmtpServer

SAMPLE_PATHS = sorted(SAMPLE_DIRECTORY.glob("*.sql"))


@pytest.fixture(scope="module", params=SAMPLE_PATHS, ids=lambda path: path.stem)
def upgraded_environment(request):
    with create_temporary_database() as database_url:
        environment = build_environment(database_url)
        run_flask(environment, "db", "upgrade", request.param.stem)
        with psycopg.connect(database_url) as connection:
            connection.execute(request.param.read_bytes())
        run_flask(environment, "db", "upgrade")
        yield environment


def test_ledgers_and_synced_records_agree_after_the_upgrade(upgraded_environment):
    output = run_flask(upgraded_environment, "sync", "audit")

    assert output == "Every cached total equals its ledger.\n"


def test_owner_signs_in_and_reads_the_saved_sale(upgraded_environment, tmp_path):
    with (
        SmtpServer() as smtp,
        Gunicorn({**upgraded_environment, "SMTP_URL": smtp.url}, tmp_path / "api.log") as api,
    ):
        wait_until(api.is_ready)
        api.send_request("POST", "/auth/request-code", json={"phone": OWNER_PHONE})
        credentials = {"phone": OWNER_PHONE, "code": smtp.find_code(OWNER_PHONE)}
        token = api.send_request("POST", "/auth/verify", json=credentials).json()["token"]

        [sale] = api.send_request("GET", "/sales", token).json()

    assert (sale["total"], sale["lines"][0]["refundedAmount"]) == (3000, 1000)
