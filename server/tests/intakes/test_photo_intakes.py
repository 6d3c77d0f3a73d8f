"""Statuses and product matching, with the recogniser replaced."""

from datetime import timedelta
from decimal import Decimal
from io import BytesIO

import pytest
import time_machine
from PIL import Image

from awning.images.models import StoredImage
from awning.intakes import tasks
from awning.intakes.recognition.note import Note, NoteLine
from dev.intake_payloads import build_intake, build_intake_line
from dev.payloads import generate_id


def encode_blank_page():
    buffer = BytesIO()
    Image.new("RGB", (8, 8)).save(buffer, "PNG")
    return buffer.getvalue()


def upload_files(register, contents):
    files = [(BytesIO(content), "note") for content in contents]
    return register.request("POST", "/intakes/recognise", data={"files": files})


@pytest.fixture
def upload_note(owner, monkeypatch):
    def upload(name="Tea", code=None, unit=None, heading=""):
        line = NoteLine(name, unit, code, Decimal(2), Decimal(150), 300, [])
        monkeypatch.setattr(tasks, "recognise_note", lambda *_: Note([line], 300, heading, []))
        return upload_files(owner, [encode_blank_page()]).json

    return upload


@pytest.fixture
def overdue_intake(owner, upload_note):
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(tasks.recognise_intake, "apply_async", lambda *_, **_options: None)
        intake = upload_note()
    with time_machine.travel(timedelta(seconds=21)):
        return owner.get(f"/intakes/{intake['id']}").json


def test_recognised_note_waits_for_review_without_moving_stock(owner, upload_note):
    product = owner.create_product(name="Tea", stock=4)

    assert (upload_note()["status"], owner.get_stock(product)) == ("review", 4)


def test_recognition_fails_after_20_seconds(overdue_intake):
    assert (overdue_intake["status"], overdue_intake["errorCode"]) == (
        "failed",
        "recognition_timeout",
    )


def test_retry_reads_the_stored_pages(owner, overdue_intake):
    assert owner.post(f"/intakes/{overdue_intake['id']}/retry").json["status"] == "review"


def test_barcode_wins_over_the_name(owner, upload_note):
    owner.create_product(name="Tea")
    coffee = owner.create_product(name="Coffee", barcodes=["725272730706"])

    assert upload_note("Tea", code="0725272730706")["lines"][0]["productId"] == coffee["id"]


def test_confirmed_wording_and_pack_size_are_remembered_for_the_supplier(owner, upload_note):
    supplier = owner.apply("supplier.save", {"id": generate_id(), "name": "Northside"})
    water = owner.create_product(name="Sparkling water")
    line = build_intake_line(water, 1, factor=24, noteName="H2O GAS", noteUnit="case")
    owner.apply("intake.confirm", build_intake([line], supplierId=supplier["id"]))

    [match] = upload_note("H2O-GAS", unit="case", heading="NORTHSIDE LTD No. 7")["lines"]

    assert (match["productId"], match["factor"], match["flags"]) == (water["id"], 24, [])


def test_similar_name_is_matched_with_a_flag(owner, upload_note):
    coffee = owner.create_product(name="Ground coffee")

    [line] = upload_note("GRND COFFEE 250G")["lines"]

    assert (line["productId"], line["flags"]) == (coffee["id"], ["similarName"])


@pytest.mark.parametrize(
    ("name", "color", "note_name"),
    [
        ("Tee", "Navy blue", "TEE Navy Blue"),
        ("Tee", "Navy", "Tee M/Navy"),
        ("衬衫", "白色", "衬衫白色"),
    ],
)
def test_name_with_a_variant_colour_is_an_exact_match(owner, upload_note, name, color, note_name):
    variants = [{"id": generate_id(), "attrs": {"size": "M", "color": color}}]
    product = owner.create_product(name=name, variants=variants)

    [line] = upload_note(note_name)["lines"]

    assert (line["productId"], line["flags"]) == (product["id"], [])


def test_product_of_another_store_is_not_matched(other_owner, upload_note):
    other_owner.create_product(name="Tea")

    assert upload_note("Tea")["lines"][0]["productId"] is None


def test_intake_is_hidden_from_another_store(other_owner, upload_note):
    assert other_owner.get(f"/intakes/{upload_note()['id']}").status_code == 404


def test_discarding_an_intake_deletes_its_pages(owner, upload_note):
    owner.request("DELETE", f"/intakes/{upload_note()['id']}")

    assert owner.list_rows(StoredImage) == []


@pytest.mark.parametrize(
    ("contents", "expected_code"),
    [
        ([], "validation_failed"),
        ([b"text"], "invalid_image"),
        ([b"%PDF-1.7 truncated"], "invalid_pdf"),
        ([bytes(15 * 2**20 + 1)], "body_too_large"),
        ([encode_blank_page()] * 6, "too_many_pages"),
    ],
)
def test_bad_upload_is_refused(owner, contents, expected_code):
    assert upload_files(owner, contents).json["code"] == expected_code


@pytest.mark.parametrize("path", ["/intakes", "/purchase-items", "/stock-moves", "/stock-alerts"])
def test_cashier_cannot_read_stock_figures(cashier, path):
    assert cashier.get(path).status_code == 403
