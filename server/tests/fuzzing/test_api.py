"""Generates requests from `openapi.json`, both valid and invalid ones."""

import json
from pathlib import Path

import pytest
import schemathesis
from hypothesis import given
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from awning.extensions import limiter
from awning.limits import MAX_AMOUNT, MAX_QTY
from dev.payloads import build_operation, build_sale, build_sale_line
from tests.access.operation_table import OPERATION_CASES
from tests.access.route_table import PATH_VALUES, ROUTE_CASES, build_path
from tests.fuzzing.strategies import combine_fields, configure_fuzzing, mutate_json
from tests.sample_store import SampleStore, fail_recognition

SPECIFICATION = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
ROUTES = [
    f"{method.upper()} {path}"
    for path, path_item in SPECIFICATION["paths"].items()
    for method in path_item
    if method != "parameters"
]
SESSION_ENDING_ROUTES = ("POST /auth/choose-store", "POST /auth/sign-out", "POST /store/delete")
PAYLOAD_SCHEMAS = SPECIFICATION["components"]["schemas"]["OperationPayloads"]["properties"]


@pytest.fixture(scope="module")
def api_schema(app):
    schema = schemathesis.openapi.from_dict(SPECIFICATION)
    schema.app = app
    schema.config.generation.update(with_security_parameters=False)
    return schema


@pytest.fixture(scope="module")
def payload_schema():
    """Schemathesis generates only requests, so each operation type is described as a route."""
    paths = {
        f"/{name}": {
            "post": {
                "requestBody": {"required": True, "content": {"application/json": {"schema": body}}}
            }
        }
        for name, body in PAYLOAD_SCHEMAS.items()
    }
    return schemathesis.openapi.from_dict({**SPECIFICATION, "paths": paths})


@pytest.fixture
def store(create_store):
    store = SampleStore(create_store(category="convenience"))
    store.owner.sell_product(store.product)
    return store


def generate_cases(operation):
    return st.one_of([operation.as_strategy(generation_mode=mode) for mode in GenerationMode])


@pytest.mark.parametrize("route", ROUTES)
@configure_fuzzing(example_count=6)
@given(data=st.data())
def test_route_answers_as_documented_and_without_a_server_error(
    api_schema, create_store, store, route, data
):
    if route in SESSION_ENDING_ROUTES:
        store = SampleStore(create_store())
    method, path = route.split()
    case = data.draw(generate_cases(api_schema[path][method]))
    valid_options = ROUTE_CASES[route].build_options(store)
    if "json" in valid_options and isinstance(case.body, dict):
        body = data.draw(combine_fields(case.body, valid_options["json"]))
        # Schemathesis cannot encode an unpaired surrogate.
        case.body = json.dumps(body).encode()
    if data.draw(st.booleans()):
        case.path_parameters = {
            name: str(PATH_VALUES[name](store)) for name in case.path_parameters
        }
        case.query = {**case.query, **valid_options.get("query_string", {})}
    limiter.reset()

    with fail_recognition():
        case.call_and_validate(
            headers={"Authorization": f"Bearer {store.owner.session.token}"},
            checks=[not_a_server_error, response_schema_conformance],
        )


@pytest.mark.parametrize("type_name", PAYLOAD_SCHEMAS)
@configure_fuzzing(example_count=10)
@given(data=st.data(), is_direct=st.booleans())
def test_operation_is_applied_or_rejected(payload_schema, store, type_name, data, is_direct):
    generated = data.draw(payload_schema[f"/{type_name}"]["POST"].as_strategy()).body
    valid = OPERATION_CASES[type_name].build_payload(store)
    payload = data.draw(combine_fields(generated, valid) | mutate_json(valid))

    [result] = store.owner.push_operations(
        {**build_operation(type_name, payload), "isDirect": is_direct}
    )

    assert result["outcome"] in ("applied", "rejected"), payload


@pytest.mark.parametrize("number", [float("nan"), float("inf")])
def test_non_finite_number_is_rejected(store, number):
    result = store.owner.push("product.save", {**store.product, "cost": number, "price": number})

    assert result["error"]["code"] == "validation_failed"


@pytest.fixture(scope="module")
def extreme_store(create_store):
    store = SampleStore(create_store(monthlyFixedCost=MAX_AMOUNT, initialInvestment=MAX_AMOUNT))
    product = store.owner.create_product(stock=MAX_QTY, price=MAX_AMOUNT, cost=MAX_AMOUNT)
    store.owner.sell_product(product)
    line = build_sale_line({**product, "price": 1}, MAX_QTY, factor=MAX_QTY)
    store.owner.apply("sale.create", build_sale([line]))
    return store


@pytest.mark.parametrize("route", [route for route in ROUTES if route.startswith("GET")])
def test_store_with_figures_at_their_limits_can_be_read(extreme_store, route):
    path = build_path(route.split()[1], extreme_store)
    options = ROUTE_CASES[route].build_options(extreme_store)

    assert extreme_store.owner.request("GET", path, **options).status_code in (200, 204)
