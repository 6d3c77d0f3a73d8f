import pytest

from dev.payloads import generate_id

BARCODE = "036000291452"
HEADER = "Name,Size,Price,Bigger unit,Bigger unit holds,Bigger unit barcode,Bigger unit price"


def list_units(register):
    return [
        (unit["secondaryUnit"], unit["factor"], unit["barcode"], unit["price"])
        for product in register.pull("products")
        for unit in product["unitConversions"]
    ]


def list_codes(report):
    return [error["code"] for error in report["errors"]]


@pytest.fixture(params=["csv", "xlsx"])
def exported_file(request, owner):
    units = [
        {"id": generate_id(), "secondaryUnit": "pack", "factor": 3},
        {"id": generate_id(), "secondaryUnit": "box", "factor": 12, "barcode": "007", "price": 950},
    ]
    variants = [{"id": generate_id(), "attrs": {"size": size}} for size in ("S", "M")]
    owner.create_product(name="Socks", variants=variants, unitConversions=units)
    content = owner.get("/exports", kind="products", fileFormat=request.param).data
    return {"content": content, "name": f"list.{request.param}"}


def test_exported_units_reach_another_store(other_owner, post_file, exported_file):
    post_file(**exported_file, client=other_owner)

    assert list_units(other_owner) == [("pack", 3, None, None), ("box", 12, "007", 950)]


def test_exported_units_import_unchanged(post_file, exported_file):
    report = post_file(**exported_file).json

    assert (report["unchangedCount"], report["errors"]) == (1, [])


def test_unit_joins_a_saved_product(owner, post_file):
    owner.create_product(name="Socks")

    post_file(f"{HEADER}\nSocks,,1,box,12,{BARCODE},10")

    assert list_units(owner) == [("box", 12, BARCODE, 1000)]


def test_unit_of_the_same_name_is_updated(owner, post_file):
    post_file(f"{HEADER}\nSocks,,1,box,12,{BARCODE},10")

    post_file(f"{HEADER}\nSocks,,1,Box,24,,")

    assert list_units(owner) == [("box", 24, BARCODE, 1000)]


def test_imported_unit_barcode_is_reserved(post_file):
    post_file(f"{HEADER}\nSocks,,1,box,12,{BARCODE},")

    report = post_file(f"Name,Price,Barcode\nTea,2,{BARCODE}").json

    assert list_codes(report) == ["barcode_in_use"]


def test_unit_is_imported_without_the_barcode_of_another_product(owner, post_file):
    owner.create_product(name="Tea", barcodes=[BARCODE])

    post_file(f"{HEADER}\nSocks,,1,box,12,{BARCODE},")

    assert list_units(owner) == [("box", 12, None, None)]


def test_unit_barcode_regains_its_leading_zero(owner, post_file):
    post_file(f"{HEADER}\nSocks,,1,box,12,36000291452,")

    assert list_units(owner) == [("box", 12, BARCODE, None)]


@pytest.mark.parametrize(
    ("lines", "expected_code"),
    [
        ("Socks,,1,box,,,", "incomplete_unit"),
        ("Socks,,1,,,,10", "incomplete_unit"),
        ("Socks,,1,box,1,,", "factor_too_small"),
        ("Socks,,1,box,2.5,,", "too_many_decimals"),
        ("Socks,,1,box,12,6.9E+12,", "scientific_notation"),
        ("Socks,S,1,box,12,,\nSocks,M,1,box,6,,", "units_differ"),
        (f"Socks,,1,box,12,{BARCODE},\nTights,,1,box,6,{BARCODE},", "unit_barcode_in_use"),
    ],
)
def test_unit_problem_names_the_cause(post_file, lines, expected_code):
    assert list_codes(post_file(f"{HEADER}\n{lines}").json) == [expected_code]


def test_unit_cannot_repeat_the_main_unit(post_file):
    report = post_file("名称,售价,单位,大单位,大单位内含\n袜子,1,盒,盒,12").json

    assert list_codes(report) == ["repeated_unit"]
