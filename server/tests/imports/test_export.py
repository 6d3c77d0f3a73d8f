from io import BytesIO

import pytest
from openpyxl import load_workbook

from dev.payloads import generate_id


@pytest.fixture
def export_file(owner):
    return lambda kind, file_format: owner.get("/exports", kind=kind, fileFormat=file_format).data


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
def test_exported_products_import_unchanged(owner, post_file, export_file, file_format):
    category = owner.apply("category.save", {"id": generate_id(), "name": "Tea > Green"})
    owner.create_product(
        name="=1+1", barcodes=["00123", "A,1", "036000291452"], cost=33.3333, stock=0
    )
    owner.create_product(name="'-5\"\n绿茶\x07", categoryId=category["id"], taxRate=0.08875)
    owner.create_product(name="Plums", weighed=True, scaleItemCode="00042", stock=1.125)
    variants = [
        {"id": generate_id(), "attrs": {"size": "08", "color": ""}},
        {"id": generate_id(), "attrs": {"size": "M", "color": "Red"}, "price": 1500},
    ]
    owner.create_product(name="Total", variants=variants)

    report = post_file(export_file("products", file_format), name=f"list.{file_format}").json

    assert (report["unchangedCount"], report["errors"]) == (4, [])


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
def test_exported_members_import_unchanged(owner, post_file, export_file, file_format):
    owner.top_up_member(owner.create_member(name="@Mei", birthday="1990-02-01"), 5000)
    content = export_file("members", file_format)

    report = post_file(content, name=f"list.{file_format}", kind="members").json

    assert (report["unchangedCount"], report["errors"]) == (1, [])


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
def test_leading_zeros_reach_another_store(owner, other_owner, post_file, export_file, file_format):
    owner.create_product(barcodes=["00123"])

    post_file(export_file("products", file_format), name=f"list.{file_format}", client=other_owner)

    assert other_owner.pull("products")[0]["variants"][0]["barcodes"] == ["00123"]


def test_formula_name_is_a_text_cell_in_a_workbook(owner, export_file):
    owner.create_product(name="=1+1")

    cell = load_workbook(BytesIO(export_file("products", "xlsx"))).active["A2"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


def test_formula_name_is_escaped_in_csv(owner, export_file):
    owner.create_product(name="=1+1")

    assert export_file("products", "csv").splitlines()[1].startswith(b"'=1+1,")


def test_csv_numbers_have_no_padding_zeros(owner, export_file):
    owner.create_product(price=250, cost=120, stock=300)

    assert b",2.50,1.20,300," in export_file("products", "csv")


def test_clerk_cannot_export(clerk):
    assert clerk.get("/exports", kind="products", fileFormat="csv").status_code == 403
