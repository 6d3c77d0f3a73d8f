from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import update

from awning.extensions import db
from awning.inventory.models import StockLevel
from awning.sync.tasks import replay_deferred_operations
from dev.payloads import build_product, build_refund, build_sale, build_sale_line


@pytest.fixture
def restored_owner(app, owner):
    app.test_cli_runner().invoke(args=["sync", "rotate-epoch"])
    return owner


def test_refund_waits_for_the_sale_that_another_register_replays(restored_owner, cashier):
    sale = build_sale([build_sale_line(restored_owner.create_product())])
    cashier.push("refund.create", build_refund(sale, 1, 1000))

    restored_owner.apply("sale.create", sale)

    assert restored_owner.pull("sales")[0]["status"] == "refunded"


def test_sale_waits_for_the_product_that_another_register_replays(restored_owner, cashier):
    product = build_product()
    cashier.push("sale.create", build_sale([build_sale_line(product)]))

    restored_owner.apply("product.save", product)

    assert restored_owner.get_stock(product) == -1


def test_sale_whose_product_never_returns_applies_after_a_day(restored_owner):
    restored_owner.push("sale.create", build_sale([build_sale_line(build_product())]))

    with time_machine.travel(timedelta(hours=25)):
        replay_deferred_operations.delay()

    assert restored_owner.list_flag_codes() == ["unknown_product"]


def test_audit_names_a_total_that_differs_from_its_ledger(app, owner):
    variant_id = owner.create_product(stock=5)["variants"][0]["id"]
    with app.app_context():
        db.session.execute(update(StockLevel).filter_by(store_id=owner.store_id).values(qty=6))
        db.session.commit()

    result = app.test_cli_runner().invoke(args=["sync", "audit"])

    assert f"stock of id={variant_id} differs from its ledger" in result.output
