import pytest

from dev.intake_payloads import build_intake, build_intake_line
from dev.payloads import build_refund, generate_id
from tests.times import get_past_time


def list_values(register, kind, field):
    return [alert[field] for alert in register.get("/stock-alerts").json[kind]]


def create_idle_product(register, days, qty=5, **fields):
    product = register.create_product(**fields)
    register.count_stock(product, qty, get_past_time(days=days))
    return product


def sell_56_of_61(register, **fields):
    return register.sell_product(register.create_product(stock=61, **fields), qty=56)


@pytest.mark.parametrize(("days", "qty", "expected"), [(31, 5, [31]), (29, 5, []), (31, 0, [])])
def test_stock_is_slow_moving_after_30_days(owner, days, qty, expected):
    create_idle_product(owner, days, qty)

    assert list_values(owner, "slowMoving", "idleDays") == expected


def test_idle_days_count_from_the_last_sale(owner):
    owner.sell_product(create_idle_product(owner, 90), occurred_at=get_past_time(days=40))

    assert list_values(owner, "slowMoving", "idleDays") == [40]


def test_slow_moving_threshold_is_a_setting(create_store):
    owner = create_store(slowMovingDays=10)
    create_idle_product(owner, 11)

    assert list_values(owner, "slowMoving", "idleDays") == [11]


def test_slow_moving_stock_is_sorted_by_its_value_at_cost(owner):
    for cost in (100, None, 400):
        create_idle_product(owner, 31, cost=cost)

    assert list_values(owner, "slowMoving", "stockValue") == [2000, 500, None]


def test_archived_product_raises_no_alert(owner):
    create_idle_product(owner, 31, isArchived=True)

    assert list_values(owner, "slowMoving", "idleDays") == []


def test_restock_covers_the_lead_and_cover_days(owner):
    sell_56_of_61(owner)

    assert list_values(owner, "restock", "suggestedQty") == [23]


def test_restock_rounds_up_to_the_secondary_unit(owner):
    sell_56_of_61(
        owner, unitConversions=[{"id": generate_id(), "secondaryUnit": "box", "factor": 12}]
    )

    assert list_values(owner, "restock", "suggestedQty") == [24]


def test_restock_uses_sales_net_of_refunds(owner):
    sale = sell_56_of_61(owner)

    owner.apply("refund.create", build_refund(sale, 10, 10_000))

    assert list_values(owner, "restock", "suggestedQty") == [8]


def test_sale_older_than_28_days_suggests_nothing(owner):
    owner.sell_product(create_idle_product(owner, 40), qty=5, occurred_at=get_past_time(days=29))

    assert list_values(owner, "restock", "suggestedQty") == []


def test_uncounted_product_raises_no_alert(owner):
    owner.sell_product(owner.create_product(), qty=56)

    assert list_values(owner, "restock", "suggestedQty") == []


def test_restock_names_the_last_supplier(owner):
    supplier = owner.apply("supplier.save", {"id": generate_id(), "name": "Northside"})
    product = owner.create_product()
    intake = build_intake([build_intake_line(product, 6)], supplierId=supplier["id"])
    owner.apply("intake.confirm", intake)

    owner.sell_product(product, qty=6)

    assert list_values(owner, "restock", "supplierId") == [supplier["id"]]
