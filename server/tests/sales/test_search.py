import pytest

from tests.times import get_past_time


@pytest.fixture
def old_sale(owner):
    owner.sell_product(owner.create_product(name="Bread"), number="01-000002")
    return owner.sell_product(
        owner.create_product(name="Green tea", barcodes=["725272730706"]),
        occurred_at=get_past_time(days=400),
        number="02-000148",
        method="card",
        memberId=owner.create_member(name="Mei Lin", phone="+14155550110")["id"],
    )


@pytest.mark.parametrize("text", ["02-000148", "GREEN", "mei", "555-0110", "0725272730706"])
def test_old_sale_is_found_by_receipt_product_or_member(owner, old_sale, text):
    assert [sale["id"] for sale in owner.get("/sales", search=text).json] == [old_sale["id"]]


@pytest.mark.parametrize(("offset", "expected"), [(0, "01-000002"), (1, "02-000148")])
def test_search_pages_continue_from_recent_sales_to_old_ones(
    owner, old_sale, monkeypatch, offset, expected
):
    monkeypatch.setattr("awning.sales.search.PAGE_SIZE", 1)

    sales = owner.get("/sales", search="e", offset=offset).json

    assert [sale["number"] for sale in sales] == [expected]


def test_sales_are_filtered_by_tender(owner, old_sale):
    assert [sale["id"] for sale in owner.get("/sales", method="card").json] == [old_sale["id"]]


def test_offset_skips_the_newest_sales(owner, old_sale):
    assert [sale["id"] for sale in owner.get("/sales", offset=1).json] == [old_sale["id"]]


def test_wildcard_in_the_search_is_text(owner, old_sale):
    assert owner.get("/sales", search="%").json == []


def test_another_store_cannot_read_a_sale(other_owner, old_sale):
    assert other_owner.get(f"/sales/{old_sale['id']}").status_code == 404
