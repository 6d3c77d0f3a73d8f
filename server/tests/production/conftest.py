import shutil
from contextlib import ExitStack

import pytest

from dev.databases import create_temporary_database
from tests.production.cluster import Cluster
from tests.production.processes import build_environment, run_flask


@pytest.fixture(scope="session")
def production_environment():
    """The variables of the production entry, with a migrated database of its own."""
    with create_temporary_database() as database_url:
        environment = build_environment(database_url)
        run_flask(environment, "db", "upgrade")
        yield environment


@pytest.fixture(scope="module")
def cluster(production_environment, tmp_path_factory):
    if not shutil.which("redis-server"):
        pytest.skip("redis-server is not on PATH")
    with ExitStack() as exit_stack:
        yield Cluster(exit_stack, production_environment, tmp_path_factory.mktemp("cluster"))
