"""Writes that another register commits while an import is under way."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from awning.imports.product_batch import ProductBatch
from awning.products.models import Product

BARCODE = "036000291452"
WRITE_TIMEOUT_SECONDS = 20


@pytest.fixture
def write_during_import(monkeypatch):
    """Return a function that makes the next import wait for `write` after inserting its rows."""
    insert_records = ProductBatch.insert_records

    def schedule_write(write):
        def insert_and_wait(batch):
            monkeypatch.setattr(ProductBatch, "insert_records", insert_records)
            insert_records(batch)
            executor.submit(write).result(WRITE_TIMEOUT_SECONDS)

        monkeypatch.setattr(ProductBatch, "insert_records", insert_and_wait)

    with ThreadPoolExecutor() as executor:
        yield schedule_write


def test_sale_during_an_import_is_deducted_from_its_stock(
    owner, cashier, post_file, write_during_import
):
    product = owner.create_product(name="Tea", stock=5)
    write_during_import(lambda: cashier.sell_product(product, qty=2))

    post_file("Name,Price,Stock\nTea,10,20\nJam,3,1")

    assert owner.get_stock(product) == 18


def test_product_created_during_an_import_is_not_duplicated(
    owner, clerk, post_file, write_during_import
):
    write_during_import(lambda: clerk.create_product(barcodes=[BARCODE]))

    post_file(f"Name,Price,Barcode\nTea,2.50,{BARCODE}")

    assert len(owner.list_rows(Product)) == 1


def test_second_plan_reports_each_problem_once(clerk, post_file, write_during_import):
    write_during_import(clerk.create_product)

    assert post_file("Name,Price\nTea,2.50\nJam,abc").json["errorCount"] == 1
