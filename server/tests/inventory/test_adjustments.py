import pytest


def build_adjustment(product, qty, reason):
    return {"variantId": product["variants"][0]["id"], "qty": qty, "reason": reason}


def test_waste_lowers_stock(owner):
    product = owner.create_product(stock=8)

    owner.apply("stock.adjust", build_adjustment(product, -3, "expired"))

    assert owner.get_stock(product) == 5


def test_waste_is_recorded_with_its_reason_and_cost(owner):
    product = owner.create_product(stock=8, cost=120)

    owner.apply("stock.adjust", build_adjustment(product, -3, "expired"))

    move = owner.get("/stock-moves").json[0]
    assert (move["reason"], move["adjustmentReason"], move["unitCost"]) == (
        "adjust",
        "expired",
        120,
    )


@pytest.mark.parametrize(
    ("qty", "reason"), [(3, "expired"), (-3, "found"), (0, "lost"), (-1, "count")]
)
def test_quantity_must_suit_the_reason(owner, qty, reason):
    result = owner.push("stock.adjust", build_adjustment(owner.create_product(), qty, reason))

    assert result["error"]["code"] == "validation_failed"


def test_records_of_one_variant_are_listed_newest_first(owner):
    owner.create_product(stock=5)
    product = owner.create_product(stock=8)
    owner.sell_product(product, qty=2)

    moves = owner.get("/stock-moves", variantId=product["variants"][0]["id"]).json

    assert [move["qty"] for move in moves] == [-2, 8]
