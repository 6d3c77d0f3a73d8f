import pytest

from dev.intake_payloads import build_intake, build_intake_line


def receive_product(register, product, qty, cost=None, factor=1, **fields):
    intake = build_intake([build_intake_line(product, qty, cost, factor)], **fields)
    return register.apply("intake.confirm", intake)


def get_cost(register, product):
    return register.post("/products/costs", {"productIds": [product["id"]]}).json[0]["cost"]


def build_opening_counts(product, qty):
    return [{"variantId": product["variants"][0]["id"], "qty": qty}]


def save_purchase_item(register, product, qty):
    item = {"id": product["variants"][0]["id"], "supplierId": None, "qty": qty}
    return register.request("PATCH", "/purchase-items", json={"items": [item]})


def test_post_returns_the_confirmed_intake_with_its_total(owner, clerk):
    intake = build_intake([build_intake_line(owner.create_product(), 6, 520)])

    response = clerk.post_operation("/intakes", intake)

    assert (response.json["status"], response.json["total"]) == ("confirmed", 3120)


def test_boxes_are_stocked_and_costed_in_main_units(owner):
    product = owner.create_product(stock=0)

    receive_product(owner, product, 4, cost=600, factor=12)

    assert (owner.get_stock(product), get_cost(owner, product)) == (48, 50)


@pytest.mark.parametrize(
    ("stock", "cost", "expected_cost"), [(10, 200, 175), (0, 200, 200), (10, None, 100)]
)
def test_cost_is_the_weighted_average(owner, stock, cost, expected_cost):
    product = owner.create_product(stock=stock, cost=100)

    receive_product(owner, product, 30, cost)

    assert get_cost(owner, product) == expected_cost


def test_second_confirmation_moves_no_stock(owner):
    product = owner.create_product(stock=0)
    intake = receive_product(owner, product, 6)

    result = owner.push("intake.confirm", intake)

    assert (result["error"]["code"], owner.get_stock(product)) == ("intake_confirmed", 6)


def test_first_intake_starts_from_the_shelf_count(owner):
    product = owner.create_product()
    owner.sell_product(product, qty=9)

    receive_product(owner, product, 6, openingCounts=build_opening_counts(product, 3))

    assert owner.get_stock(product) == 9


def test_shelf_count_is_ignored_once_another_register_has_counted(owner):
    product = owner.create_product(stock=10)

    receive_product(owner, product, 6, openingCounts=build_opening_counts(product, 0))

    assert owner.get_stock(product) == 16


def test_split_that_does_not_add_up_is_refused(owner):
    line = {**build_intake_line(owner.create_product(), 6), "qty": 7}

    assert owner.push("intake.confirm", build_intake([line]))["error"]["status"] == 422


def test_variant_of_another_store_is_refused(owner, other_owner):
    intake = build_intake([build_intake_line(other_owner.create_product(), 6)])

    assert owner.push("intake.confirm", intake)["error"]["status"] == 404


def test_short_delivery_leaves_the_rest_on_the_purchase_list(owner):
    product = owner.create_product()
    save_purchase_item(owner, product, 10)

    receive_product(owner, product, 6)

    assert [item["qty"] for item in owner.get("/purchase-items").json] == [4]


def test_quantity_of_zero_removes_a_purchase_item(owner):
    product = owner.create_product()
    save_purchase_item(owner, product, 10)

    assert save_purchase_item(owner, product, 0).json == []
