from decimal import Decimal
from io import BytesIO

import pytest
from openpyxl import Workbook

from awning.errors import ApiError
from awning.imports.service import preview_product_file
from awning.imports.sheets import Upload


def preview_file(content, name="list.csv", **options):
    body = content.encode() if isinstance(content, str) else content
    return preview_product_file(Upload(name, body, **options), currency_decimals=2)


def list_values(preview, *names):
    return [tuple(getattr(row, name) for name in names) for row in preview["rows"]]


def list_problems(preview):
    return [(problem.row, problem.column, problem.code) for problem in preview["errors"]]


def build_workbook(*rows):
    workbook = Workbook()
    workbook.active.append(["Notes"])
    sheet = workbook.create_sheet()
    for row in rows:
        sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


@pytest.mark.parametrize(
    "content",
    [
        "Barcode,Name,Price\n036000291452,Tea,1234.50",
        "\ufeffBarcode,Name,Price\r\n036000291452,Tea,1234.50\r\n",
        "BARCODE;NAME;PRICE\n036000291452;Tea;1.234,50",
        "barcode\tname\tprice\n 036000291452 \t Tea \t1 234,5 €",
        'Price list, May\n\nBarcode,Name,Price\n,,\n\'036000291452,Tea,"$1,234.50"\nTotal,,1234.50',
        "Barcode,Name,Price\n36000291452,Tea,1234.5000000000002",
        'Barcode,Name,Price\n"36,000,291,452",Tea,1.2345E+03',
    ],
)
def test_file_as_people_save_it_reads_like_a_clean_one(content):
    preview = preview_file(content)

    assert list_values(preview, "name", "barcode", "price") == [("Tea", "036000291452", 123450)]


def test_invalid_price_names_its_row_and_column():
    preview = preview_file("Name,Price,Cost\nTea,2.50,0\n\nJam,abc,1")

    assert list_problems(preview) == [(4, "Price", "not_a_number")]


def test_cost_of_zero_is_a_value():
    assert list_values(preview_file("Name,Price,Cost\nTea,2.50,0"), "cost") == [(0,)]


@pytest.mark.parametrize(
    ("line", "expected_code"),
    [
        ("Tea,2.50,6.9E+12", "scientific_notation"),
        ("Tea,2.50,6901230000000", "scientific_notation"),
        ('Tea,"1,250",', "ambiguous_number"),
        ("Tea,2,50,036000291452", "extra_cells"),
        ("Tea,-1,", "negative"),
        ("Tea,0.125,", "too_many_decimals"),
        ("Tea,99999999999999,", "too_large"),
        (",2.50,", "missing_value"),
        ("Drinks and snacks,,", "missing_value"),
        (f"{'x' * 201},2.50,", "too_long"),
    ],
)
def test_unusable_row_names_the_cause(line, expected_code):
    preview = preview_file(f"Name,Price,Barcode\n{line}")

    assert [problem.code for problem in preview["errors"]] == [expected_code]


def test_other_values_decide_an_ambiguous_number():
    preview = preview_file("Name;Price\nSofa;1.250\nTea;2,50")

    assert list_values(preview, "price") == [(125000,), (250,)]


def test_decimal_separator_option_decides_an_ambiguous_number():
    preview = preview_file("Name;Price\nTea;1.250", decimal_separator=".")

    assert list_values(preview, "price") == [(125,)]


@pytest.mark.parametrize(
    ("name", "content", "expected_code"),
    [
        ("list.csv", "名称,售价\n绿茶,3".encode("gbk"), "file_not_utf8"),
        ("list.csv", b'Name,Price\n"Tea,1\nJam,2', "unbalanced_quote"),
        ("list.csv", b"Name,Price\n", "no_rows"),
        ("list.csv", b"", "no_rows"),
        ("list.csv", b"Name,Notes\nTea,green", "missing_columns"),
        ("list.csv", b"Name,Price\n" + b"Tea,1\n" * 100_001, "too_many_rows"),
        ("list.xlsx", b"Name,Price", "unreadable_spreadsheet"),
        ("list.xls", b"", "unreadable_spreadsheet"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_unusable_file_names_the_cause(name, content, expected_code):
    with pytest.raises(ApiError) as error:
        preview_file(content, name)

    assert error.value.code == expected_code


def test_shopify_variant_rows_take_the_title_of_their_handle():
    preview = preview_file(
        "Handle,Title,Option1 Name,Option1 Value,Option2 Name,Option2 Value,Variant Price\n"
        "tee,Tee,Color,Red,Size,S,14\ntee,,,Blue,,M,15\ntee,,,,,,\ncap,Cap,Title,Default Title,,,9"
    )

    assert list_values(preview, "name", "attrs") == [
        ("Tee", {"size": "S", "color": "Red"}),
        ("Tee", {"size": "M", "color": "Blue"}),
        ("Cap", {}),
    ]


def test_square_variation_counts_only_when_the_item_has_several():
    preview = preview_file(
        "Item Name,Variation Name,Price\nTea,Regular,2\nTea,Large,3\nBun,Regular,1"
    )

    assert list_values(preview, "attrs") == [({"size": "Regular"},), ({"size": "Large"},), ({},)]


def test_square_category_loses_its_token():
    preview = preview_file(f"Item Name,Reporting Category,Price\nTea,Drinks ({'A1' * 12}),2")

    assert list_values(preview, "category") == [("Drinks",)]


@pytest.mark.parametrize("titles", ["Style name,Wholesale,RRP", "品名,批发价,吊牌价"])
def test_supplier_titles_give_cost_and_price(titles):
    assert list_values(preview_file(f"{titles}\nTee,6,14"), "cost", "price") == [(600, 1400)]


def test_retail_price_wins_over_a_supplier_unit_price():
    preview = preview_file("Item,Unit price,Retail price\nTee,6,14")

    assert list_values(preview, "price") == [(1400,)]


def test_loyverse_variable_price_is_zero():
    preview = preview_file("Name,Cost,Price [Main],In stock [Main]\nMisc,0.00,variable,8.000")

    assert list_values(preview, "price", "stock") == [(0, 8)]


def test_shared_barcode_stays_on_the_first_product():
    preview = preview_file("Name,Price,Barcode\nPack,9,036000291452\nStick,1,0036000291452")

    assert list_values(preview, "name", "barcode") == [("Pack", "036000291452"), ("Stick", None)]


def test_workbook_is_read_from_the_sheet_that_has_the_header():
    content = build_workbook(
        ["名称（必填）", "条码", "进货价（必填）", "销售价（必填）"],
        ["绿茶", 6901234567892, 9.800000000000001, 13.5],
    )

    assert list_values(preview_file(content, "list.xlsx"), "barcode", "cost", "price") == [
        ("6901234567892", Decimal(980), 1350)
    ]


def test_command_prints_rows_as_json(app, tmp_path):
    path = tmp_path / "list.csv"
    path.write_text("Name,Price\nTea,2.50")

    result = app.test_cli_runner().invoke(args=["products", "preview-import", str(path)])

    assert '"price": 250' in result.output
