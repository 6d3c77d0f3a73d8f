"""Sends every route and operation as every role, with no token, and as another store's owner."""

import re

import pytest
from sqlalchemy import Text, cast, func, select, union_all

from awning.extensions import db
from awning.sync.registry import OPERATION_TYPES
from dev.payloads import build_operation
from tests.access.operation_table import ALL_STAFF, OPERATION_CASES
from tests.access.route_table import ROUTE_CASES, RouteCase, build_path
from tests.sample_store import SampleStore, fail_recognition

UUID_PATTERN = re.compile(r"\w{8}(?:-\w{4}){3}-\w{12}")


def build_push_case(type_name, case):
    def build_options(store):
        operation = build_operation(type_name, case.build_payload(store))
        return {"json": {"operations": [operation]}}

    return RouteCase(case.roles, build_options, case.other_store_status)


CASES = ROUTE_CASES | {
    f"POST /sync {name}": build_push_case(name, case) for name, case in OPERATION_CASES.items()
}


@pytest.fixture(scope="module")
def protected_store(create_store):
    """The target of every request that must change nothing in it."""
    return SampleStore(create_store()).create_all_records()


@pytest.fixture(scope="module")
def read_protected_rows(app, protected_store):
    queries = [
        select(cast(func.to_jsonb(table.table_valued()), Text)).where(
            table.c.get("store_id", table.c.get("id")) == protected_store.owner.store_id
        )
        for table in db.metadata.sorted_tables
        if "store_id" in table.c or table.name == "stores"
        # This table records each refusal.
        if table.name != "operation_results"
    ]
    query = union_all(*queries)

    def read_rows():
        with app.app_context():
            return set(db.session.scalars(query))

    return read_rows


def get_expected_status(case, caller):
    if case.fixed_status:
        return case.fixed_status
    if caller == "other store":
        return case.other_store_status
    if caller == "no token":
        return 401
    return 200 if caller in case.roles else 403


def get_status(response):
    """Return the status of the pushed operation, if there is one, and 200 for any success."""
    if response.request.path == "/sync" and response.json.get("results"):
        error = response.json["results"][0]["error"]
        return error["status"] if error else 200
    return 200 if response.status_code < 300 else response.status_code


def find_uuids(content):
    return set(UUID_PATTERN.findall(str(content)))


@pytest.mark.parametrize("caller", [*ALL_STAFF, "no token", "other store"])
@pytest.mark.parametrize("name", CASES)
def test_caller_gets_only_the_access_in_the_table(
    client, create_store, protected_store, read_protected_rows, name, caller
):
    case = CASES[name]
    store = SampleStore(create_store()) if caller in case.roles else protected_store
    method, path_template, *_ = name.split()
    path, options = build_path(path_template, store), case.build_options(store)
    if caller != "no token":
        register = create_store() if caller == "other store" else getattr(store, caller)
        options["headers"] = {"Authorization": f"Bearer {register.session.token}"}
    rows = read_protected_rows()
    private_uuids = find_uuids(rows) - find_uuids((path, options))

    with fail_recognition():
        response = client.open(path, method=method, **options)

    assert get_status(response) == get_expected_status(case, caller), response.data[:500]
    assert read_protected_rows() == rows
    assert find_uuids(response.data) & private_uuids == set()


def test_table_lists_every_route(app):
    routes = {
        method + " " + re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert set(ROUTE_CASES) == routes


def test_table_lists_every_operation_type():
    assert set(OPERATION_CASES) == set(OPERATION_TYPES)
