import pytest

from awning.imports.product_batch import ProductBatch
from awning.inventory.models import StockMove
from dev.payloads import build_product, generate_id

BARCODE = "036000291452"
PRODUCT_LIST = f"""Name,Size,Barcode,Category,Price,Cost,Stock
Tea,,{BARCODE},Drinks,2.50,1.20,8
Tee,S,,Clothes,14.00,,3
Tee,M,,Clothes,15.00,,-2
Bun,,,,1.00,,
Bun,,,,1.50,,
"""


def test_rows_with_sizes_become_one_product(owner, post_file):
    post_file(PRODUCT_LIST)

    assert [(item["name"], len(item["variants"])) for item in owner.pull("products")] == [
        ("Tea", 1),
        ("Tee", 2),
        ("Bun", 1),
        ("Bun", 1),
    ]


def test_stock_becomes_an_opening_count(owner, post_file):
    post_file("Name,Price,Stock\nTea,2.50,8")

    moves = owner.list_rows(StockMove)
    assert [(move.qty, move.adjustment_reason) for move in moves] == [(8, "opening")]


@pytest.mark.parametrize(("unit", "expected"), [("斤", "斤"), ("公斤", "kg"), ("LBS", "lb")])
def test_unit_of_weight_makes_a_product_weighed(owner, post_file, unit, expected):
    post_file(f"Name,Price,Unit\nPlums,2.50,{unit}")

    [product] = owner.pull("products")
    assert (product["weighed"], product["mainUnit"]) == (True, expected)


def test_product_that_becomes_weighed_is_priced_per_kilogram(owner, post_file):
    post_file("Name,Price\nPlums,2.50")

    post_file("Name,Price,Sold by weight\nPlums,2.50,Y")

    assert [product["mainUnit"] for product in owner.pull("products")] == ["kg"]


def test_imported_product_sells(owner, post_file):
    post_file(PRODUCT_LIST)
    product = owner.pull("products")[0]

    owner.sell_product(product, qty=3)

    assert owner.get_stock(product) == 5


def test_imported_barcode_is_reserved(owner, post_file):
    post_file(f"Name,Price,Barcode\nTea,2.50,{BARCODE}")

    owner.apply("product.quickAdd", build_product([BARCODE]))

    assert len(owner.pull("products")) == 1


def test_register_that_is_up_to_date_pulls_the_new_records(owner, post_file):
    cursor = owner.get("/sync").json["cursor"]

    post_file(PRODUCT_LIST)

    records = owner.get("/sync", since=cursor).json["records"]
    counts = {collection: len(items) for collection, items in records.items()}
    assert counts == {"products": 4, "stockLevels": 3, "categories": 2}


def test_imported_records_equal_those_that_an_edit_publishes(owner, post_file):
    post_file(
        "Name,Size,Barcode,Category,Price,Stock,Tax rate,Bigger unit,Bigger unit holds\n"
        f"绿茶,S,{BARCODE},Drinks,2.50,8,5,box,12"
    )
    [product] = owner.pull("products")

    owner.apply("product.save", {"id": product["id"]})

    assert owner.pull("products") == [product]


def test_second_import_changes_nothing(owner, post_file):
    post_file(PRODUCT_LIST)
    cursor = owner.get("/sync").json["cursor"]

    post_file(PRODUCT_LIST)

    assert owner.get("/sync", since=cursor).json["records"] == {}


def test_known_barcode_updates_its_product(owner, post_file):
    product = owner.create_product(barcodes=[f"0{BARCODE}"], stock=1)

    post_file(f"Name,Price,Barcode,Stock\nTea,3.00,{BARCODE},6")

    assert [(item["name"], item["price"]) for item in owner.pull("products")] == [("Tea", 300)]
    assert owner.get_stock(product) == 6


def test_barcode_that_is_a_substring_of_a_saved_one_is_added(owner, post_file):
    owner.create_product(barcodes=["TEE-S-RED"])

    post_file("Name,Price,Barcode\nTee,14,TEE-S-RED | TEE-S")

    assert owner.pull("products")[0]["variants"][0]["barcodes"] == ["TEE-S-RED", "TEE-S"]


def test_new_size_joins_its_product(owner, post_file):
    post_file("Name,Size,Price\nTee,S,14")

    post_file(f"Name,Size,Price,Barcode,Stock\nTee,XL,16,{BARCODE},4")

    variant = owner.pull("products")[0]["variants"][1]
    assert (variant["attrs"], variant["price"]) == ({"size": "XL"}, 1600)


def test_colour_in_another_letter_case_is_the_same_colour(owner, post_file):
    post_file("Name,Size,Colour,Price\nTee,S,Navy,14\nTee,M,navy,14")

    post_file("Name,Size,Colour,Price\nTee,L,NAVY,14")

    variants = owner.pull("products")[0]["variants"]
    assert [variant["attrs"]["color"] for variant in variants] == ["Navy", "Navy", "Navy"]


def test_barcode_of_a_box_names_its_product(owner, post_file):
    box = {"id": generate_id(), "secondaryUnit": "box", "factor": 12, "barcode": BARCODE}
    owner.create_product(name="Water", unitConversions=[box])

    report = post_file(f"Name,Price,Barcode\nTea,2.50,{BARCODE}").json

    assert report["errors"][0]["details"] == {"productName": "Water"}


def test_preview_saves_nothing(owner, post_file):
    owner.create_product(name="Old", barcodes=[BARCODE])

    post_file(PRODUCT_LIST, "/imports/preview")

    assert [item["name"] for item in owner.pull("products")] == ["Old"]


def test_preview_lists_the_missing_fields(post_file):
    report = post_file("Artikel,Preis\nTee,2", "/imports/preview").json

    assert report["missingFields"] == ["name", "price"]


def test_chosen_columns_replace_the_recognised_ones(post_file):
    report = post_file("Artikel,Name,Preis\nTee,x,2", columnFields="name,,price").json

    assert (report["rows"][0]["name"], report["rows"][0]["price"]) == ("Tee", 200)


@pytest.mark.parametrize("method_name", ["insert_records", "publish_records"])
def test_failure_saves_no_row(owner, post_file, monkeypatch, method_name):
    write_records = getattr(ProductBatch, method_name)

    def fail_after_writing(batch):
        write_records(batch)
        raise RuntimeError("injected failure")

    monkeypatch.setattr(ProductBatch, method_name, fail_after_writing)

    post_file(PRODUCT_LIST)

    assert owner.list_rows(StockMove) == []


@pytest.mark.parametrize(
    ("role", "kind", "expected_status"),
    [("cashier", "products", 403), ("clerk", "products", 200), ("clerk", "members", 403)],
)
def test_import_follows_the_role_table(request, post_file, role, kind, expected_status):
    response = post_file(PRODUCT_LIST, client=request.getfixturevalue(role), kind=kind)

    assert response.status_code == expected_status
