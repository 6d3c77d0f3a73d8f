from decimal import Decimal

from hypothesis import given, settings
from hypothesis import strategies as st

from awning.money import prorate_amount
from dev.payloads import build_refund
from tests.times import get_past_time


def create_refund(owner, occurred_at=None):
    sale = owner.sell_product(owner.create_product(price=1000), occurred_at=occurred_at)
    return owner.apply("refund.create", build_refund(sale, 1, 1000), occurred_at)


def void_refund(register, refund):
    return register.post(f"/refunds/{refund['id']}/void")


def test_cashier_gets_403(owner, cashier):
    assert void_refund(cashier, create_refund(owner)).status_code == 403


def test_void_is_rejected_after_30_days(owner):
    refund = create_refund(owner, get_past_time(days=31))

    assert void_refund(owner, refund).json["code"] == "void_window_expired"


def test_second_void_is_rejected(owner):
    refund = create_refund(owner)
    void_refund(owner, refund)

    assert void_refund(owner, refund).json["code"] == "refund_voided"


def test_collected_cash_enters_the_shift(owner):
    void_refund(owner, create_refund(owner))

    assert owner.get_cash_totals() == {"sale": 1000, "refund": -1000, "void": 1000}


def test_void_restores_only_the_points_that_the_refund_took(owner):
    member = owner.create_member()
    sale = owner.sell_product(owner.create_product(price=5740), memberId=member["id"])
    owner.sell_product(owner.create_product(price=50), memberId=member["id"], pointsRedeemed=47)
    refund = owner.apply("refund.create", build_refund(sale, 1, 5740))
    points_after_refund = owner.get_member(member)["points"]

    void_refund(owner, refund)

    assert (points_after_refund, owner.get_member(member)["points"]) == (0, 10)


def test_void_is_rejected_once_the_refunded_balance_is_spent(owner):
    member = owner.create_member()
    owner.top_up_member(member, 1000)
    product = owner.create_product(price=1000)
    sale = owner.sell_product(product, method="balance", memberId=member["id"])
    refund = owner.apply("refund.create", build_refund(sale, 1, 1000))
    owner.sell_product(product, method="balance", memberId=member["id"])

    assert void_refund(owner, refund).json["code"] == "refunded_balance_spent"


def read_ledgers(owner):
    records = owner.get("/sync").json["records"]
    drawer_amount = sum(owner.get_cash_totals().values())
    return records["members"], records["stockLevels"], records["sales"], drawer_amount


@settings(max_examples=25, deadline=None, derandomize=True, database=None)
@given(
    price=st.integers(2, 9999),
    sold_qty=st.integers(1, 7),
    method=st.sampled_from(["cash", "card", "balance"]),
    data=st.data(),
)
def test_refund_then_void_restores_every_ledger(create_store, price, sold_qty, method, data):
    owner = create_store()
    member = owner.create_member()
    owner.top_up_member(member, 70_000, bonus=3333)
    savings = [{"kind": "manual", "amount": data.draw(st.integers(0, price))}]
    product = owner.create_product(price=price, stock=9)
    sale = owner.sell_product(
        product, sold_qty, method=method, savings=savings, memberId=member["id"]
    )
    expected = read_ledgers(owner)
    qty = data.draw(st.integers(1, sold_qty))
    amount = prorate_amount(sale["total"], Decimal(qty), sold_qty)

    void_refund(owner, owner.apply("refund.create", build_refund(sale, qty, amount)))

    assert read_ledgers(owner) == expected
