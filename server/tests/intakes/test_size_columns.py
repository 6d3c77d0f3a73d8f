import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.note_words import read_note

HEADER = "Description     S    M    L    Total    Price    Amount"
TEE = "Tee Navy        2    3    -        5     4.00     20.00"
TEE_LINES = [("Tee Navy", "S", 2, 400), ("Tee Navy", "M", 3, 400)]


def read_lines(*rows):
    lines = read_note(*rows).lines
    return [(line.name, line.size, line.qty, line.cost, *line.flags) for line in lines]


@pytest.mark.parametrize(
    "rows",
    [
        [HEADER, TEE],
        [HEADER, TEE, "Total           2    3    0        5              20.00"],
        [
            "Item   Colour     S    M    L    Price    Total",
            "Tee    Navy       2    3    0     4.00    20.00",
        ],
        [
            "Description       Size         Qty    Price",
            "                S    M    L",
            "Tee Navy        2    3           5     4.00",
        ],
        [
            "品名              S    M    L    合计    单价    金额",
            "Tee Navy        2    3          5   4.00  20.00",
        ],
    ],
)
def test_each_size_with_a_quantity_is_a_line(rows):
    assert read_lines(*rows) == TEE_LINES


def test_numeric_sizes_are_read():
    lines = read_lines(
        "Description    36   38   40    Qty    Price    Amount",
        "Jeans 501       1         2      3    30.00     90.00",
    )

    assert lines == [("Jeans 501", "36", 1, 3000), ("Jeans 501", "40", 2, 3000)]


def test_total_on_a_packing_list_is_a_quantity():
    lines = read_lines("Description     S    M    Total", "Tee             2    3        5")

    assert lines == [("Tee", "S", 2, None), ("Tee", "M", 3, None)]


def test_amounts_of_the_sizes_sum_to_the_row_amount():
    assert [line.amount for line in read_note(HEADER, TEE).lines] == [800, 1200]


def test_row_whose_sizes_miss_its_total_is_not_split():
    lines = read_lines(HEADER, TEE, "Polo            1         1        6     5.00     30.00")

    assert lines[2:] == [("Polo", None, 6, 500)]


def test_sizes_that_no_total_or_amount_confirms_are_flagged():
    lines = read_lines("Description     S    M    Price", "Tee             2          4.00")

    assert lines == [("Tee", "S", 2, 400, "lowConfidence")]


def test_figures_above_their_name_are_not_size_labels():
    lines = read_lines("Item    Qty    Price    Amount", "          2        3         6", "Tea")

    assert lines == [("Tea", None, 2, 300)]


CELLS = ["Tee", "Total", "S", "0", "1", "2", "38", "4.00", "9" * 16, "-", ""]


@settings(deadline=None)
@given(st.lists(st.lists(st.sampled_from(CELLS), max_size=9), max_size=5))
def test_any_arrangement_of_size_cells_gives_quantities_within_the_limit(rows):
    note = read_note(HEADER, *("  " + "".join(f" {cell:>4}" for cell in row) for row in rows))

    assert all(0 <= (line.qty or 0) <= 99_999 for line in note.lines)
