from awning.products.models import Product
from awning.sales.models import SaleLine
from dev.payloads import build_product, generate_id
from tests.times import get_past_time

UPC_A = "725272730706"
EAN_13 = "0725272730706"


def test_offline_edits_of_different_fields_both_apply(owner):
    product = owner.apply("product.save", build_product(), get_past_time(hours=3))

    owner.apply("product.save", {"id": product["id"], "name": "Tea"}, get_past_time(hours=1))
    owner.apply("product.save", {"id": product["id"], "price": 250}, get_past_time(hours=2))

    assert [(item["name"], item["price"]) for item in owner.pull("products")] == [("Tea", 250)]


def test_later_edit_of_a_field_wins_in_any_arrival_order(owner):
    product = owner.apply("product.save", build_product(), get_past_time(hours=3))

    owner.apply("product.save", {"id": product["id"], "price": 300}, get_past_time(hours=1))
    owner.apply("product.save", {"id": product["id"], "price": 200}, get_past_time(hours=2))

    assert owner.pull("products")[0]["price"] == 300


def test_same_barcode_from_two_registers_gives_one_product(owner, cashier):
    owner.create_product(barcodes=[UPC_A])

    cashier.apply("product.quickAdd", build_product([EAN_13]))

    assert len(owner.pull("products")) == 1


def test_sale_of_a_merged_duplicate_moves_the_stock_of_the_survivor(owner, cashier):
    survivor = owner.create_product(barcodes=[UPC_A], stock=10)
    duplicate = cashier.apply("product.quickAdd", build_product([UPC_A]))

    cashier.sell_product(duplicate, qty=3)

    assert owner.get_stock(survivor) == 7


def test_edit_of_a_merged_duplicate_changes_the_survivor(owner):
    survivor = owner.create_product(barcodes=[UPC_A])
    duplicate = owner.create_product(barcodes=[UPC_A])

    owner.apply("product.save", {"id": duplicate["id"], "name": "Renamed"})

    assert owner.pull_record("products", survivor["id"])["name"] == "Renamed"


def test_adding_a_barcode_in_use_names_its_product(owner):
    owner.create_product(name="Tea", barcodes=[UPC_A])
    product = owner.create_product()
    variant = {"id": product["variants"][0]["id"], "barcodes": [EAN_13]}

    result = owner.push("product.save", {"id": product["id"], "variants": [variant]})

    assert result["error"]["details"]["productName"] == "Tea"


def test_quick_add_does_not_edit_an_existing_product(owner, cashier):
    product = owner.create_product(price=1000, barcodes=[UPC_A])

    cashier.apply("product.quickAdd", {**product, "price": 1})
    cashier.apply("product.quickAdd", build_product([UPC_A], price=1))

    assert owner.pull("products")[0]["price"] == 1000


def test_cashier_cannot_set_a_cost(cashier):
    cashier.apply("product.quickAdd", build_product(cost=400))

    assert cashier.list_rows(Product)[0].cost is None


def test_cashier_cannot_read_costs(cashier):
    assert cashier.post("/products/costs", {"productIds": []}).status_code == 403


def test_first_cost_fills_earlier_sales(owner):
    product = owner.create_product()
    owner.sell_product(product)

    owner.apply("product.save", {"id": product["id"], "cost": 400})

    assert owner.list_rows(SaleLine)[0].cost_at_sale == 400


def test_cashier_sets_the_price_before_the_first_sale(owner, cashier):
    product = owner.create_product()

    cashier.apply("product.setInitialPrice", {"id": product["id"], "price": 250})

    assert owner.pull("products")[0]["price"] == 250


def test_cashier_cannot_set_the_price_after_the_first_sale(owner, cashier):
    product = owner.create_product()
    owner.sell_product(product)

    result = cashier.push("product.setInitialPrice", {"id": product["id"], "price": 250})

    assert result["error"]["code"] == "product_already_sold"


def test_deletion_wins_over_a_later_edit(owner):
    category = owner.apply("category.save", {"id": generate_id(), "name": "Fruit"})
    owner.apply("category.delete", {"id": category["id"]})

    owner.apply("category.save", {**category, "name": "Renamed"})

    assert owner.pull("categories") == []
