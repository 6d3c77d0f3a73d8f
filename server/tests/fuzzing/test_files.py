"""Damaged and strange uploads get a result or a refusal, never a server error."""

import csv
from contextlib import suppress
from io import BytesIO, StringIO

import pytest
from hypothesis import given
from hypothesis import strategies as st

from awning.errors import ApiError
from awning.imports.service import IMPORTERS
from awning.imports.spreadsheets import write_spreadsheet
from awning.intakes.recognition.note import build_note
from awning.intakes.recognition.rows import Word
from awning.intakes.recognition.table import read_table
from tests.files import build_image_file
from tests.fuzzing.strategies import configure_fuzzing, mutate_bytes
from tests.sample_store import fail_recognition

EDGE_CELLS = [
    *["", "0", "1", "-1", "2.50", "1,234", "1.234,5", "(3)", "5%", "100%", "¥9", "99999", "1e99"],
    *["1e-99", "9" * 40, "9" * 5000, "٣", "²", "①", "yes", "=1+1", "ﷺ" * 200, "\x00", "Size"],
    *["725272730706", "6.9E+12", "+14155550110", "29/02/04", "0001-01-01", "9999年12月31日"],
]
CELLS = st.sampled_from(EDGE_CELLS) | st.text(max_size=12)
VALID_CELLS = {"name": "Tea", "price": "2.50", "phone": "+14155550110"}
WORKBOOK = write_spreadsheet("xlsx", [["Name", "Price"], ["Tea", "2.50"]])

NOTE_TITLES = ["Description", "Qty", "Price", "Disc", "Amount"]
NOTE_TEXTS = st.sampled_from(["Tea", "Total", "合计", "数量", "2 @ 1.50", "6x", "@", "箱"]) | CELLS


def upload_file(owner, path, content, name, field="file", **query):
    data = {field: (BytesIO(content), name)}
    return owner.request("POST", path, query_string=query, data=data)


@st.composite
def generate_table(draw, kind):
    """Return the field of each column, and a CSV file whose required cells are often valid."""
    importer = IMPORTERS[kind]
    optional_fields = sorted(set(importer.patterns) - set(importer.required_fields))
    fields = draw(st.lists(st.sampled_from(optional_fields), max_size=3, unique=True))
    columns = [st.just(VALID_CELLS[name]) | CELLS for name in importer.required_fields]
    rows = draw(st.lists(st.tuples(*columns, *[CELLS] * len(fields)), min_size=1, max_size=20))
    header = [*importer.required_fields, *fields]
    stream = StringIO()
    csv.writer(stream).writerows([header, *rows])
    return ",".join(header), stream.getvalue().encode()


@pytest.mark.parametrize("kind", IMPORTERS)
@configure_fuzzing(example_count=40)
@given(data=st.data())
def test_import_accepts_or_reports_any_cells(owner, kind, data):
    fields, content = data.draw(generate_table(kind))

    response = upload_file(owner, "/imports", content, "a.csv", kind=kind, columnFields=fields)

    assert response.status_code in (200, 422)


@pytest.mark.parametrize(
    ("name", "content"),
    [("a.csv", b'Name;Price\r\n"Tea; green";2,50\r\n'), ("a.xlsx", WORKBOOK)],
    ids=["csv", "xlsx"],
)
@configure_fuzzing(example_count=60)
@given(data=st.data())
def test_damaged_spreadsheet_is_read_or_refused(owner, name, content, data):
    damaged_content = data.draw(mutate_bytes(content))

    response = upload_file(owner, "/imports/preview", damaged_content, name, kind="products")

    assert response.status_code in (200, 413, 422)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@configure_fuzzing(example_count=40)
@given(data=st.data())
def test_damaged_image_is_stored_or_refused(owner, image_format, data):
    content = data.draw(mutate_bytes(build_image_file(image_format=image_format)))

    assert upload_file(owner, "/images", content, "photo").status_code in (201, 413, 422)


@configure_fuzzing(example_count=10)
@given(content=mutate_bytes(build_image_file((400, 20), "PDF")))
def test_damaged_pdf_is_stored_or_refused(owner, content):
    with fail_recognition():
        response = upload_file(owner, "/intakes/recognise", content, "note.pdf", field="files")

    assert response.status_code in (202, 422)


@configure_fuzzing(example_count=150)
@given(
    rows=st.lists(st.lists(st.tuples(NOTE_TEXTS, st.integers(-60, 60)), max_size=6), max_size=8),
    has_header=st.booleans(),
)
def test_note_table_of_any_words_gives_figures_within_the_limits(rows, has_header):
    header = [(title, 0) for title in NOTE_TITLES if has_header]
    words = [
        Word(left, left + 18 * len(text), text, row_index * 44 + offset / 4, 40, 1.0)
        for row_index, row in enumerate([header, *rows])
        for column_index, (text, offset) in enumerate(row)
        for left in [column_index * 220 + offset]
        if text.strip()
    ]

    with suppress(ApiError):
        for line in build_note([read_table(words)], 2).lines:
            assert 0 <= (line.qty or 0) <= 99_999
            assert 0 <= (line.cost or 0) <= 10**11
