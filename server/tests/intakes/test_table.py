"""The table reader, on words laid out as fixed-width text."""

from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from awning.intakes.recognition.note import build_note
from awning.intakes.recognition.table import read_table
from tests.note_words import lay_out_words, read_note

HEADER = "Description           Qty    Price    Amount"
TEA = "Tea                     2     1.50      3.00"


def read_lines(*rows):
    return [(line.name, line.qty, line.cost, *line.flags) for line in read_note(*rows).lines]


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        ("Coffee 250g             6     5.20     31.20", ("Coffee 250g", 6, 520)),
        ("Colgate Total           6     5.20     31.20", ("Colgate Total", 6, 520)),
        ("Coffee                300    $5.20 $1,560.00", ("Coffee", 300, 520)),
        ("Coffee                  9     5.20     31.20", ("Coffee", 9, 520, "amountMismatch")),
        ("Coffee                        5.20     31.20", ("Coffee", 6, 520, "qtyDerived")),
        ("Coffee                  6              31.20", ("Coffee", 6, 520, "costDerived")),
        ("Coffee                  6      520     31.20", ("Coffee", 6, 520, "costDerived")),
        ("Coffee                  6", ("Coffee", 6, None, "cellMissing")),
    ],
)
def test_line_is_checked_against_its_amount(row, expected):
    assert read_lines(HEADER, TEA, row)[1] == expected


def test_discount_column_gives_the_net_cost():
    lines = read_lines(
        "Item      Qty    Price    Disc    Amount",
        "Oil         2    10.00     10%     18.00",
    )

    assert lines == [("Oil", 2, 900, "costDerived")]


def test_delivered_quantity_wins_over_the_ordered_one():
    lines = read_lines("Product     Ordered    Delivered", "Tea              12           10")

    assert lines == [("Tea", 10, None)]


def test_header_tells_a_price_before_the_quantity():
    assert read_lines("品名      单价    数量    金额", "苹果      5     3     15") == [
        ("苹果", 3, 500)
    ]


def test_slip_without_a_header_takes_names_from_the_row_above():
    lines = read_lines("Eggs 12", "2 x 3.50      7.00", "Milk", "6 x 1.10      6.60")

    assert lines == [("Eggs 12", 2, 350), ("Milk", 6, 110)]


def test_wrapped_name_joins_its_item():
    note = read_note(HEADER, TEA, "with jasmine", "Milk                    6     1.10      6.60")

    assert [line.name for line in note.lines] == ["Tea with jasmine", "Milk"]


def test_decimal_commas_are_read():
    lines = read_lines(HEADER, "Cheese                2,5   480,00  1.200,00")

    assert lines == [("Cheese", Decimal("2.5"), 48000)]


def test_unit_and_barcode_are_separated_from_the_name():
    [line] = read_note(
        "No.  Barcode         Item    Unit    Qty    Price    Amount",
        "1    725272730706    Tea     ctn       2     1.50      3.00",
    ).lines

    assert (line.name, line.unit, line.code) == ("Tea", "carton", "725272730706")


def test_cost_follows_the_currency_decimals():
    note = read_note(HEADER, "Tea                     2      150       300", currency_decimals=0)

    assert note.lines[0].cost == 150


def test_total_of_the_goods_is_preferred_to_the_total_with_tax():
    assert read_note(HEADER, TEA, "Subtotal  3.00", "VAT  0.60", "Total  3.60").total == 300


def test_wrong_total_flags_lines_that_have_no_amount():
    lines = read_lines("Item     Qty    Price", "Tea        2     1.50", "Total  4.50")

    assert lines == [("Tea", 2, 150, "lowConfidence")]


def test_figures_after_the_total_are_not_lines():
    lines = read_lines(HEADER, TEA, "Total  3.00", "SR                      6     2.83      0.17")

    assert lines == [("Tea", 2, 150)]


def test_menu_has_no_lines():
    assert read_lines("Lunch menu", "Soup       4.50", "Salad      6.00") == []


def test_page_without_a_table_is_reported():
    tables = [read_table(lay_out_words(rows)) for rows in ([HEADER, TEA], ["Terms of sale"])]

    assert build_note(tables, 2).unread_page_numbers == [2]


CELLS = ["Qty", "Price", "Amount", "Total", "Tea", "0", "1", "2", "1.50", "3.00", "9" * 16, "@", ""]


@settings(deadline=None)
@given(st.lists(st.lists(st.sampled_from(CELLS), max_size=5), max_size=6))
def test_any_arrangement_of_cells_gives_quantities_within_the_limit(rows):
    note = read_note(HEADER, *("".join(cell.rjust(11) for cell in row) for row in rows))

    assert all(0 <= (line.qty or 0) <= 99_999 for line in note.lines)


def test_amount_beside_the_name_joins_the_multiplication_below_it():
    lines = read_lines("Milk            1.10", "Eggs            7.00", "2 @ 3.50")

    assert lines == [("Milk", 1, 110, "qtyDerived"), ("Eggs", 2, 350)]


def test_supplier_name_above_the_header_is_not_part_of_it():
    assert read_lines("Northside Wholesale", HEADER, TEA) == [("Tea", 2, 150)]


def test_numbers_that_sag_by_a_row_follow_their_header():
    lines = read_lines(
        "Description",
        "Tea                   Qty    Price    Amount",
        "Milk                    2     1.50      3.00",
        "                        6     1.10      6.60",
    )

    assert lines == [("Tea", 2, 150), ("Milk", 6, 110)]


def test_nutrition_label_has_no_lines():
    assert read_lines("Item       Quantity", "Protein          3g", "Sugar            8g") == []


def test_price_times_quantity_is_read_without_spaces():
    assert read_lines("雪饼", "2.29*5      ¥11.45") == [("雪饼", 5, 229)]
