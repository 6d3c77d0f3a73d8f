from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError

from awning.auth.service import open_session
from awning.records import get_record
from awning.stores.models import StaffMember
from dev.payloads import build_operation, build_sale, build_sale_line, generate_id
from tests.concurrency import run_concurrently
from tests.times import get_past_time


@pytest.fixture
def product(owner):
    return owner.create_product(stock=10)


@pytest.fixture
def colleague_id(app, owner, cashier):
    """The cashier's id, after the cashier has also signed in on the owner's register."""
    with app.app_context():
        staff_member = get_record(StaffMember, owner.store_id, cashier.session.staff_id)
        return str(open_session(staff_member, owner.session.register_id, "").staff_id)


def build_sale_operation(product):
    return build_operation("sale.create", build_sale([build_sale_line(product)]))


def break_fee_calculation(monkeypatch, error):
    monkeypatch.setattr("awning.sales.service.calculate_fee", Mock(side_effect=error))


def test_repeated_operation_moves_stock_once(owner, product):
    operation = build_sale_operation(product)

    results = owner.push_operations(operation, operation)

    assert [result["outcome"] for result in results] == ["applied", "applied"]
    assert owner.get_stock(product) == 9


def test_concurrent_copies_of_a_sale_move_stock_once(owner, product):
    operation = build_sale_operation(product)

    run_concurrently(*[lambda: owner.push_operations(operation)] * 4)

    assert (len(owner.pull("sales")), owner.get_stock(product)) == (1, 9)


def test_concurrent_sales_all_move_stock(owner, product):
    run_concurrently(*[lambda: owner.sell_product(product)] * 6)

    assert owner.get_stock(product) == 4


def test_operation_id_with_another_payload_gets_409(owner, product):
    operation = build_sale_operation(product)
    owner.push_operations(operation)

    [result] = owner.push_operations({**build_sale_operation(product), "id": operation["id"]})

    assert result["error"]["status"] == 409


def test_sale_id_under_a_new_operation_id_is_rejected(owner, product):
    sale = owner.sell_product(product)

    assert owner.push("sale.create", sale)["error"]["code"] == "id_in_use"


def test_invalid_operation_does_not_block_later_sales(owner, product):
    invalid_edit = build_operation("member.save", {"id": generate_id(), "phone": "abc"})

    results = owner.push_operations(invalid_edit, *[build_sale_operation(product) for _ in "abc"])

    assert [result["outcome"] for result in results] == ["rejected"] + ["applied"] * 3


def test_role_without_permission_gets_403(cashier):
    assert cashier.push("store.update", {"name": "Renamed"})["error"]["status"] == 403


def test_sale_by_a_former_cashier_is_kept_and_flagged(owner, cashier, product):
    owner.request("PATCH", f"/staff/{cashier.session.staff_id}", json={"role": "clerk"})

    cashier.sell_product(product)

    assert owner.list_flag_codes() == ["author_not_permitted"]


def test_colleague_token_pushes_a_sale_for_its_author(owner, product, colleague_id):
    owner.push_operations({**build_sale_operation(product), "staffId": colleague_id})

    assert owner.pull("sales")[0]["cashierId"] == colleague_id


def test_colleague_token_does_not_push_an_edit(owner, colleague_id):
    member = {"id": generate_id(), "name": "Mei", "phone": "+14155550110"}
    operation = {**build_operation("member.save", member), "staffId": colleague_id}

    assert owner.push_operations(operation)[0]["error"]["status"] == 403


def test_author_must_have_used_the_register(owner, cashier, product):
    operation = {**build_sale_operation(product), "staffId": owner.session.staff_id}

    assert cashier.push_operations(operation)[0]["error"]["status"] == 403


def test_future_device_time_does_not_win_over_a_later_edit(owner):
    owner.apply("store.update", {"name": "Fast clock"}, get_past_time(days=-2))
    owner.apply("store.update", {"name": "Later edit"})

    assert owner.pull("stores")[0]["name"] == "Later edit"


def test_unexpected_error_is_shown_to_the_owner(owner, product, monkeypatch):
    break_fee_calculation(monkeypatch, RuntimeError())

    [result] = owner.push_operations(build_sale_operation(product))

    assert (result["outcome"], owner.list_flag_codes()) == ("failed", ["operation_failed"])


def test_replay_command_applies_a_failed_sale(app, owner, product, monkeypatch):
    break_fee_calculation(monkeypatch, RuntimeError())
    owner.push_operations(build_sale_operation(product))
    monkeypatch.undo()

    app.test_cli_runner().invoke(args=["sync", "replay-failed"])

    assert owner.get_stock(product) == 9


def test_transient_database_error_gets_503(owner, product, monkeypatch):
    break_fee_calculation(monkeypatch, OperationalError("SELECT 1", {}, Exception()))

    response = owner.post("/sync", {"operations": [build_sale_operation(product)]})

    assert response.status_code == 503


def test_push_of_201_operations_is_refused(owner):
    operations = [build_operation("store.update", {}) for _ in range(201)]

    assert owner.post("/sync", {"operations": operations}).status_code == 422
