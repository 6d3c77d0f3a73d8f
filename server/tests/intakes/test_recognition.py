"""Uploads that run the real OCR models."""

import json
from decimal import Decimal
from io import BytesIO
from random import Random

import pytest
from PIL import Image, ImageFilter

from awning.errors import ApiError
from awning.intakes.pages import decode_pages
from awning.intakes.recognition.pipeline import recognise_note
from dev.notes.camera import photograph_page
from dev.notes.drawing import ExpectedLine, draw_note
from dev.notes.layouts import TUNING_LAYOUTS, Layout

LINES = [
    ExpectedLine("Ground Coffee", Decimal(6), 520),
    ExpectedLine("Gala Apples", Decimal(9), 185),
]
PAGE = draw_note(TUNING_LAYOUTS["ruled"], LINES)


def read_figures(content):
    note = recognise_note(decode_pages([BytesIO(content)]), 2)
    return [(line.qty, line.cost) for line in note.lines]


@pytest.mark.parametrize("quarter_turn_count", [1, 2, 3])
def test_skewed_photo_is_read_any_way_up(quarter_turn_count):
    photo = photograph_page(PAGE, Random(1), quarter_turn_count)

    assert read_figures(photo) == [(6, 520), (9, 185)]


def test_photo_with_size_columns_gives_a_line_per_size():
    layout = Layout(
        "Description|{name}|10|l;S|1|3|m;M|3|3|m;L||3|m;XL|2|3|m;Total|{qty}|4|m;"
        "Price|{cost}|5|r;Amount|{amount}|6|r",
        is_ruled=True,
    )
    photo = photograph_page(draw_note(layout, [ExpectedLine("Tee", Decimal(6), 520)]), Random(1))

    note = recognise_note(decode_pages([BytesIO(photo)]), 2)

    assert [(line.size, line.qty) for line in note.lines] == [("S", 1), ("M", 3), ("XL", 2)]


def test_pdf_gives_the_lines_of_every_page():
    buffer = BytesIO()
    PAGE.save(buffer, "PDF", save_all=True, append_images=[PAGE])

    assert read_figures(buffer.getvalue()) == [(6, 520), (9, 185), (6, 520), (9, 185)]


@pytest.mark.parametrize(
    ("page", "expected_code"),
    [
        (PAGE.filter(ImageFilter.GaussianBlur(8)), "note_blurred"),
        (Image.effect_mandelbrot((900, 700), (-2, -1, 1, 1), 60), "note_without_table"),
        (Image.new("RGB", (2600, 1)), "note_without_table"),
    ],
)
def test_unreadable_picture_gives_a_reason_and_no_lines(page, expected_code):
    with pytest.raises(ApiError) as error:
        recognise_note([page], 2)

    assert error.value.code == expected_code


def test_command_prints_lines_as_json(app, tmp_path):
    PAGE.save(tmp_path / "note.png")

    result = app.test_cli_runner().invoke(args=["intakes", "recognise", f"{tmp_path}/note.png"])

    assert json.loads(result.stdout)["lines"][0] == {
        "name": "Ground Coffee",
        "qty": 6,
        "unit": "box",
        "cost": 520,
        "needsReview": False,
    }
