import pytest

from awning.sales.models import Sale
from dev.payloads import build_payment, build_sale, build_sale_line
from tests.concurrency import run_concurrently


def test_secondary_unit_deducts_its_factor(owner):
    product = owner.create_product(stock=24)

    owner.apply("sale.create", build_sale([build_sale_line(product, unit="box", factor=12)]))

    assert owner.get_stock(product) == 12


def test_stock_may_go_negative(owner):
    product = owner.create_product(stock=1)

    owner.sell_product(product, qty=3)

    assert owner.get_stock(product) == -2


def test_sale_keeps_its_price_after_a_price_change(owner):
    product = owner.create_product(price=1000)
    owner.apply("product.save", {"id": product["id"], "price": 2000})

    owner.sell_product(product)

    assert owner.pull("sales")[0]["total"] == 1000


@pytest.mark.parametrize(
    "change", [{"total": 999}, {"subtotal": 999}, {"payments": []}, {"tax": 5}, {"discount": 1}]
)
def test_amounts_that_do_not_add_up_are_rejected(owner, change):
    sale = build_sale([build_sale_line(owner.create_product(price=1000))])

    assert owner.push("sale.create", {**sale, **change})["error"]["code"] == "amount_mismatch"


def test_fee_applies_to_the_card_part_only(owner):
    payments = [build_payment("cash", 60_000), build_payment("card", 40_000)]

    owner.sell_product(owner.create_product(price=100_000), payments=payments)

    assert owner.list_rows(Sale)[0].fee == 100


def test_first_sale_opens_a_shift_with_its_cash_net_of_change(owner):
    owner.sell_product(owner.create_product(price=74_900), change=25_100)

    assert owner.get_cash_totals() == {"sale": 74_900}


def test_cash_rounding_enters_the_drawer(create_store):
    owner = create_store(cashRoundingIncrement=5)

    owner.sell_product(owner.create_product(price=1003), cashRounding=2)

    assert owner.get_cash_totals() == {"sale": 1005}


def test_product_of_another_store_is_untouched(owner, other_owner):
    foreign_product = other_owner.create_product(stock=5)

    owner.sell_product(foreign_product)

    assert other_owner.get_stock(foreign_product) == 5


def test_currency_is_fixed_after_the_first_sale(owner):
    owner.sell_product(owner.create_product())

    assert owner.push("store.update", {"currency": "EUR"})["error"]["code"] == "currency_fixed"


def test_cashier_discount_above_the_limit_is_flagged(owner, cashier):
    product = owner.create_product(price=1000)

    cashier.sell_product(product, savings=[{"kind": "manual", "amount": 101}])

    assert owner.list_flag_codes() == ["discount_above_limit"]


def test_approved_discount_is_not_flagged(owner, cashier):
    savings = [{"kind": "manual", "amount": 500}]

    cashier.sell_product(owner.create_product(), savings=savings, approvedBy=owner.session.staff_id)

    assert owner.list_flag_codes() == []


def test_member_earns_a_point_per_whole_currency_unit(owner):
    member = owner.create_member()

    owner.sell_product(owner.create_product(price=5740), memberId=member["id"])

    assert owner.get_member(member)["points"] == 57


def test_redeeming_more_points_than_held_is_refused(owner):
    lines = [build_sale_line(owner.create_product())]
    sale = build_sale(lines, memberId=owner.create_member()["id"], pointsRedeemed=100)

    assert owner.post_operation("/sales", sale).json["code"] == "insufficient_points"


def test_one_of_two_concurrent_balance_payments_succeeds(owner, cashier):
    member = owner.create_member()
    owner.top_up_member(member, 10_000)
    product = owner.create_product(price=8000)

    def pay_by_balance(register):
        sale = build_sale([build_sale_line(product)], "balance", memberId=member["id"])
        return register.post_operation("/sales", sale).status_code

    statuses = run_concurrently(lambda: pay_by_balance(owner), lambda: pay_by_balance(cashier))

    assert (sorted(statuses), owner.get_member(member)["balance"]) == ([200, 409], 2000)
