import pytest

from awning.reports.breakdowns import BREAKDOWNS
from dev.payloads import build_payment, build_refund, build_sale, build_sale_line, generate_id
from tests.reports.queries import (
    JUNE,
    adjust_stock,
    get_breakdown,
    get_instant,
    list_figures,
    save_expense,
)

TWO_DAYS = {"firstDay": "2026-06-01", "lastDay": "2026-06-02"}


def test_evening_sale_west_of_utc_is_in_its_local_day(create_store):
    owner = create_store(timeZone="America/Regina")

    owner.sell_product(owner.create_product(), occurred_at=get_instant("06-02T01:00"))

    rows = list_figures(owner, "day", "id", "netSales", **TWO_DAYS)
    assert rows == [("2026-06-01", 1000), ("2026-06-02", 0)]
    assert list_figures(owner, "hour", "id", "netSales")[19] == ("19", 1000)


def test_day_of_a_clock_change_ends_at_local_midnight(create_store):
    owner = create_store(timeZone="America/New_York")
    owner.sell_product(owner.create_product(price=100), occurred_at=get_instant("03-09T03:59"))
    owner.sell_product(owner.create_product(price=200), occurred_at=get_instant("03-09T04:00"))

    rows = list_figures(owner, "month", "netSales", firstDay="2026-03-08", lastDay="2026-03-08")

    assert rows == [(100,)]


def test_refund_counts_on_its_own_day(owner, tea):
    sale = owner.sell_product(tea, 3, get_instant("06-01T10:00"))

    owner.apply("refund.create", build_refund(sale, 1, 1000), get_instant("06-02T10:00"))

    rows = list_figures(owner, "day", "saleCount", "refundAmount", "netSales", **TWO_DAYS)
    assert rows == [(1, 0, 3000), (0, 1000, -1000)]


def test_previous_period_has_the_same_length_and_ends_the_day_before(owner, tea):
    for time in ("05-29T23:59", "05-30T00:00", "05-31T23:59", "06-01T00:00"):
        owner.sell_product(tea, 1, get_instant(time))

    assert get_breakdown(owner, "day", **TWO_DAYS)["previousTotals"]["netSales"] == 2000


@pytest.mark.parametrize("group_by", BREAKDOWNS)
def test_store_without_records_has_zero_totals_beside_a_busy_one(owner, other_owner, group_by):
    product = other_owner.create_product(cost=600, stock=5)
    savings = [{"kind": "promotion", "amount": 100}]
    member_id = other_owner.create_member()["id"]
    sale = other_owner.sell_product(product, 2, savings=savings, memberId=member_id)
    other_owner.apply("refund.create", build_refund(sale, 1, 950))
    save_expense(other_owner, 500)

    assert set(get_breakdown(owner, group_by)["totals"].values()) == {0}


@pytest.mark.parametrize(
    ("query", "code"),
    [
        ({"firstDay": "2026-06-11"}, "range_reversed"),
        ({"firstDay": "2024-06-09"}, "range_too_long"),
        ({"firstDay": "0001-01-01", "lastDay": "0001-01-02"}, "validation_failed"),
        ({"sortBy": "qty"}, "validation_failed"),
    ],
)
def test_invalid_query_is_refused(owner, query, code):
    assert get_breakdown(owner, "day", **query)["code"] == code


@pytest.mark.parametrize(
    ("sort_by", "expected"),
    [
        ("qty", ["Gum", "Tea", "Wine"]),
        ("netSales", ["Wine", "Tea", "Gum"]),
        ("grossProfit", ["Tea", "Wine", "Gum"]),
    ],
)
def test_best_sellers_follow_the_chosen_figure(owner, tea, sort_by, expected):
    owner.sell_product(tea, 2)
    owner.sell_product(owner.create_product(name="Wine", price=5000, cost=5100))
    owner.sell_product(owner.create_product(name="Gum", price=100), 9)

    assert [name for (name,) in list_figures(owner, "product", "name", sortBy=sort_by)] == expected


def test_box_counts_as_its_main_units(owner, tea):
    line = build_sale_line({**tea, "price": 10_000}, unit="box", factor=12)

    owner.apply("sale.create", build_sale([line]))

    assert list_figures(owner, "product", "qty", "grossProfit") == [(12, 2800)]


def test_categories_include_a_row_for_products_without_one(owner, tea):
    category = owner.apply("category.save", {"id": generate_id(), "name": "Fruit"})
    owner.sell_product(owner.create_product(price=3000, categoryId=category["id"]))
    owner.sell_product(tea)

    rows = list_figures(owner, "category", "name", "netSales", "grossProfit")

    assert rows == [("Fruit", 3000, None), (None, 1000, 400)]


def test_tenders_net_refunds_and_rounding_and_keep_top_ups_apart(owner, tea):
    sale = owner.sell_product(tea, 3, method="card")
    owner.apply("refund.create", build_refund(sale, 1, 1000))
    owner.sell_product(tea, cashRounding=-2)
    owner.top_up_member(owner.create_member(), 5000)

    rows = list_figures(owner, "tender", "id", "amount", "topUpAmount")

    assert rows == [("card", 2000, 0), ("cash", 998, 5000)]


def test_exchange_credit_is_neither_taken_nor_refunded(owner, tea):
    sale = owner.sell_product(tea, method="card")
    refund = build_refund(sale, 1, 1000)
    refund["payments"][0]["creditedAmount"] = 1000
    credit = build_payment("card", 1000, sourcePaymentId=sale["payments"][0]["id"])
    new_sale = build_sale([build_sale_line(tea)], payments=[credit])

    owner.apply("exchange.create", {"refund": refund, "sale": new_sale})

    assert list_figures(owner, "tender", "salesAmount", "refundAmount") == [(1000, 0)]


def test_tax_is_net_of_refunds_and_outside_net_sales(owner, tea):
    line = build_sale_line({**tea, "price": 1200}, 2, taxRate=0.2, taxAmount=400)
    sale = owner.apply("sale.create", build_sale([line], tax=400))

    owner.apply("refund.create", build_refund(sale, 1, 1200))

    assert list_figures(owner, "tax", "name", "netSales", "taxAmount") == [("20%", 1000, 200)]
    assert get_breakdown(owner, "day")["totals"]["netSales"] == 1000


def test_sales_are_grouped_by_cashier(owner, cashier, tea):
    owner.sell_product(tea)
    cashier.sell_product(tea, 2)

    rows = list_figures(owner, "cashier", "name", "netSales")

    assert rows == [("Cashier", 2000), ("Owner", 1000)]


def test_staff_report_adds_manual_discounts_price_cuts_refunds_and_flags(owner, cashier, tea):
    cashier.sell_product(tea, savings=[{"kind": "manual", "amount": 300}])
    cashier.sell_product(tea, savings=[{"kind": "member", "amount": 70}])
    line = build_sale_line({**tea, "price": 950}, listPrice=1000)
    sale = cashier.apply("sale.create", build_sale([line]))
    cashier.apply("refund.create", build_refund(sale, 1, 950))

    rows = list_figures(owner, "staff", "name", "discountAmount", "refundAmount", "flagCount")

    assert rows == [("Cashier", 350, 950, 1)]


def test_promotion_counts_its_saving_once_for_a_sale_of_two_lines(owner, tea):
    saving = {"kind": "promotion", "promoId": generate_id(), "name": "2.00 off", "amount": 200}
    lines = [build_sale_line(tea), build_sale_line(tea)]

    owner.apply("sale.create", build_sale(lines, savings=[saving]))

    names = ("name", "saleCount", "discountAmount", "salesAmount", "grossProfit")
    assert list_figures(owner, "promotion", *names) == [("2.00 off", 1, 200, 1800, 600)]


def test_stock_value_leaves_out_negative_stock_and_counts_unknown_costs(owner, tea):
    owner.count_stock(tea, 10)
    owner.create_product(price=500, stock=2)
    owner.sell_product(owner.create_product(cost=100))

    rows = list_figures(owner, "stock", "costValue", "retailValue", "uncostedProductCount")

    assert rows == [(6000, 11_000, 1)]


def test_member_ranking_leaves_out_sales_without_a_member(owner, tea):
    owner.sell_product(tea, 2, memberId=owner.create_member()["id"])
    owner.sell_product(tea)

    assert list_figures(owner, "member", "name", "netSales") == [("Mei Lin", 2000)]


def test_membership_shows_both_parts_of_the_balance_owed(owner):
    owner.top_up_member(owner.create_member(), 10_000, bonus=500)

    report = owner.get("/reports/membership", **JUNE).json

    assert report == {
        "memberCount": 1,
        "newMemberCount": 1,
        "topUpAmount": 10_000,
        "paidBalance": 10_000,
        "bonusBalance": 500,
        "points": 0,
    }


def test_waste_adds_a_shortfall_to_the_written_off_stock(owner, tea):
    owner.count_stock(tea, 10, get_instant("06-01T10:00"))
    owner.count_stock(tea, 8, get_instant("06-02T10:00"))
    adjust_stock(owner, tea, -1, "expired")
    adjust_stock(owner, tea, -3, "supplierReturn")

    rows = list_figures(owner, "waste", "name", "qty", "costValue", "shortfallAmount")

    assert rows == [("Tea", 3, 1800, 1200)]


def test_waste_without_a_cost_has_no_value(owner):
    adjust_stock(owner, owner.create_product(stock=5), -2, "damaged")

    assert list_figures(owner, "waste", "qty", "costValue") == [(2, None)]
