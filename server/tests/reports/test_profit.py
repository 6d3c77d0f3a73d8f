import pytest

from dev.payloads import build_refund, generate_id
from tests.reports.queries import (
    JUNE,
    adjust_stock,
    get_instant,
    get_profit,
    list_figures,
    save_expense,
)


def test_statement_runs_from_sales_down_to_net_profit(owner, tea):
    owner.apply("store.update", {"monthlyFixedCost": 3000})
    sale = owner.sell_product(tea, 20, method="card")
    owner.apply("refund.create", build_refund(sale, 2, 2000))
    owner.sell_product(owner.create_product(price=700))
    adjust_stock(owner, tea, -1, "expired")
    save_expense(owner, 450)

    assert get_profit(owner) == {
        "salesAmount": 20_700,
        "refundAmount": 2000,
        "netSales": 18_700,
        "uncostedSales": 700,
        "costOfGoods": 10_800,
        "grossProfit": 7200,
        "fees": 50,
        "waste": 600,
        "expenses": 450,
        "fixedCost": 1000,
        "netProfit": 5100,
    }


def test_empty_range_gives_a_statement_of_zeros(owner):
    assert set(get_profit(owner).values()) == {0}


def test_voided_refund_does_not_count(owner, tea):
    refund = owner.apply("refund.create", build_refund(owner.sell_product(tea), 1, 1000))

    owner.apply("refund.void", {"id": refund["id"]})

    assert get_profit(owner)["grossProfit"] == 400


def test_refund_without_restocking_loses_the_cost(owner, tea):
    refund = build_refund(owner.sell_product(tea), 1, 1000)
    refund["lines"][0]["isRestocked"] = False

    owner.apply("refund.create", refund)

    assert get_profit(owner)["grossProfit"] == -600


def test_card_top_up_bears_a_fee_and_is_not_revenue(owner):
    owner.top_up_member(owner.create_member(), 10_000, method="card")

    assert get_profit(owner)["netProfit"] == -25


def test_only_a_shortfall_after_the_first_count_is_waste(owner, tea):
    owner.count_stock(tea, 10, get_instant("06-01T10:00"))
    owner.count_stock(tea, 8, get_instant("06-02T10:00"))
    owner.count_stock(tea, 9, get_instant("06-03T10:00"))
    adjust_stock(owner, tea, -3, "supplierReturn")

    assert get_profit(owner)["waste"] == 1200


@pytest.mark.parametrize(
    ("first_day", "last_day", "expected"),
    [("2026-02-01", "2026-02-28", 86_800), ("2026-02-28", "2026-03-01", 5900)],
)
def test_fixed_cost_is_spread_over_the_days_of_each_month(owner, first_day, last_day, expected):
    owner.apply("store.update", {"monthlyFixedCost": 86_800})

    assert get_profit(owner, firstDay=first_day, lastDay=last_day)["fixedCost"] == expected


@pytest.mark.parametrize(
    ("opened_on", "expected"), [("2020-01-01", 1000), ("2026-06-09", 200), ("2026-07-01", 0)]
)
def test_days_before_the_opening_bear_no_fixed_cost(create_store, opened_on, expected):
    owner = create_store(monthlyFixedCost=3000, openedOn=opened_on)

    assert get_profit(owner)["fixedCost"] == expected


def test_sale_before_the_opening_date_starts_the_fixed_cost(create_store):
    owner = create_store(monthlyFixedCost=3000, openedOn="2026-07-01")
    owner.sell_product(owner.create_product(), 1, get_instant("06-08T10:00"))

    assert get_profit(owner)["fixedCost"] == 300


@pytest.mark.parametrize("fields", [{"isFixedCost": True}, {"category": "stock"}])
def test_expense_counted_elsewhere_is_listed_but_not_deducted(owner, fields):
    save_expense(owner, 500, **fields)

    assert get_profit(owner)["expenses"] == 0
    assert list_figures(owner, "expense", "amount", "deductedAmount") == [(500, 0)]


def test_saving_an_expense_again_replaces_it(owner):
    expense_id = save_expense(owner, 500).json["id"]

    save_expense(owner, 700, expense_id)

    assert [expense["amount"] for expense in owner.get("/expenses", **JUNE).json] == [700]


def test_deleted_expense_leaves_net_profit(owner):
    expense_id = save_expense(owner, 500).json["id"]

    owner.request("DELETE", f"/expenses/{expense_id}")

    assert get_profit(owner)["netProfit"] == 0


def test_another_store_cannot_replace_or_delete_an_expense(owner, other_owner):
    expense_id = generate_id()
    save_expense(owner, 500, expense_id)

    save_expense(other_owner, 1, expense_id)
    other_owner.request("DELETE", f"/expenses/{expense_id}")

    assert get_profit(owner)["expenses"] == 500


def test_expense_of_zero_is_refused(owner):
    assert save_expense(owner, 0).status_code == 422
