import pytest

from dev.payloads import build_payment, build_refund, build_sale, build_sale_line
from tests.concurrency import run_concurrently


@pytest.fixture
def product(owner):
    return owner.create_product(price=2870, stock=10)


@pytest.fixture
def member(owner):
    return owner.create_member()


@pytest.fixture
def sale(owner, product, member):
    """Two units for 57.40, which earn 57 points."""
    return owner.sell_product(product, qty=2, memberId=member["id"])


def refund_units(register, sale, qty):
    return register.post_operation("/refunds", build_refund(sale, qty, 2870 * qty))


def test_refund_restocks(owner, product, sale):
    refund_units(owner, sale, 1)

    assert owner.get_stock(product) == 9


def test_damaged_item_is_not_restocked(owner, product, sale):
    refund = build_refund(sale, 1, 2870)
    refund["lines"][0]["isRestocked"] = False

    owner.apply("refund.create", refund)

    assert owner.get_stock(product) == 8


@pytest.mark.parametrize(("qty", "expected"), [(1, "partially_refunded"), (2, "refunded")])
def test_status_follows_the_refunded_quantity(owner, sale, qty, expected):
    refund_units(owner, sale, qty)

    assert owner.pull("sales")[0]["status"] == expected


def test_third_return_of_two_units_is_refused(owner, sale):
    statuses = [refund_units(owner, sale, 1).status_code for _ in range(3)]

    assert statuses == [200, 200, 409]


def test_refund_after_a_double_refund_returns_what_is_left_of_the_payment(owner, product):
    cheap_product = owner.create_product(price=100)
    lines = [build_sale_line(cheap_product), build_sale_line(product)]
    sale = owner.apply("sale.create", build_sale(lines))
    for _ in range(2):
        owner.apply("refund.create", build_refund(sale, 1, 100))

    response = owner.post_operation("/refunds", build_refund(sale, 1, 2770, line_index=1))

    assert response.status_code == 200


def test_wrong_amount_is_refused(owner, sale):
    response = owner.post_operation("/refunds", build_refund(sale, 1, 2871))

    assert response.json["code"] == "refund_outdated"


def test_one_of_two_concurrent_full_refunds_succeeds(owner, cashier, sale):
    responses = run_concurrently(
        lambda: refund_units(owner, sale, 2), lambda: refund_units(cashier, sale, 2)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_two_half_refunds_reverse_all_points(owner, member, sale):
    refund_units(owner, sale, 1)
    refund_units(owner, sale, 1)

    assert owner.get_member(member)["points"] == 0


def test_duplicate_offline_refund_is_kept_and_flagged(owner, cashier, sale):
    owner.apply("refund.create", build_refund(sale, 2, 5740))

    cashier.apply("refund.create", build_refund(sale, 2, 5740))

    assert owner.list_flag_codes() == ["excess_refund"]


def test_duplicate_offline_refund_moves_stock_and_points_once(owner, product, member, sale):
    owner.sell_product(owner.create_product(price=10_000), memberId=member["id"])

    for _ in range(2):
        owner.apply("refund.create", build_refund(sale, 2, 5740))

    assert (owner.get_stock(product), owner.get_member(member)["points"]) == (10, 100)


def test_balance_returns_to_its_paid_and_bonus_parts(owner, product, member):
    owner.top_up_member(member, 50_000, bonus=5000)
    sale = owner.sell_product(product, qty=2, method="balance", memberId=member["id"])

    refund_units(owner, sale, 1)
    refund_units(owner, sale, 1)

    record = owner.get_member(member)
    assert (record["balance"], record["bonusBalance"]) == (55_000, 5000)


def build_swap(sale, product):
    refund = build_refund(sale, 1, 2870)
    refund["payments"][0]["creditedAmount"] = 2870
    credit = build_payment("cash", 2870, sourcePaymentId=sale["payments"][0]["id"])
    new_sale = build_sale([build_sale_line(product)], payments=[credit])
    return {"refund": refund, "sale": new_sale, "swappedAmount": 2870}


def test_like_for_like_exchange_keeps_the_points(owner, product, member, sale):
    owner.apply("exchange.create", build_swap(sale, product))

    assert owner.get_member(member)["points"] == 57


def test_like_for_like_exchange_leaves_the_drawer_unchanged(owner, product, sale):
    owner.apply("exchange.create", build_swap(sale, product))

    assert sum(owner.get_cash_totals().values()) == 5740


def test_exchange_sale_is_linked_to_its_refund(owner, product, sale):
    exchange = owner.apply("exchange.create", build_swap(sale, product))

    new_sale = owner.get(f"/sales/{exchange['sale']['id']}").json

    assert new_sale["exchangeRefundId"] == exchange["refund"]["id"]


def test_exchange_credit_must_match_the_refund(owner, product, sale):
    exchange = build_swap(sale, product)
    exchange["refund"]["payments"][0]["creditedAmount"] = 100

    owner.push("exchange.create", exchange)

    assert owner.pull("refunds") == []


def test_exchange_refund_cannot_be_voided(owner, product, sale):
    refund = owner.apply("exchange.create", build_swap(sale, product))["refund"]

    assert owner.post(f"/refunds/{refund['id']}/void").json["code"] == "refund_in_exchange"
