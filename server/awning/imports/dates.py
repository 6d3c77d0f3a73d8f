"""Reads past dates in any common spelling, and refuses to guess between day and month."""

import re
from collections.abc import Iterable
from datetime import date
from functools import lru_cache
from unicodedata import normalize

from dateutil import parser
from dateutil.relativedelta import relativedelta

from awning.imports.cells import Cell, CellError

DATE_ORDERS = ("dmy", "mdy")
MIN_YEAR = 1900
# A date cell that has lost its format shows the count of days since this one.
SPREADSHEET_EPOCH = date(1899, 12, 30)
# dateutil fills a missing part from its default, so two defaults expose an incomplete date.
DEFAULT_TIMES = (parser.isoparse("2000-01-01"), parser.isoparse("2004-03-03"))


def infer_date_order(cells: Iterable[Cell]) -> str | None:
    """Return the order on which all `cells` with a day above 12 agree."""
    matches = (re.match(r"(\d\d?)\D+(\d\d?)\D", str(cell)) for cell in cells)
    orders = {
        order
        for match in matches
        if match
        for order, day in zip(DATE_ORDERS, match.groups(), strict=True)
        if int(day) > 12
    }
    return orders.pop() if len(orders) == 1 else None


def parse_past_date(cell: Cell, date_order: str | None, today: date) -> date:
    text = str(cell)
    readings = {_read_date(text, order) for order in DATE_ORDERS if date_order in (None, order)}
    if len(readings) > 1:
        raise CellError("ambiguous_date")
    value = readings.pop()
    if value > today and str(value.year) not in text:
        value -= relativedelta(years=100)
    if value > today:
        raise CellError("future_date")
    return value


@lru_cache(maxsize=2**16)
def _read_date(text: str, date_order: str) -> date:
    if re.fullmatch(r"\d{5}", text):
        return SPREADSHEET_EPOCH + relativedelta(days=int(text))
    text = re.sub("[年月]", "-", normalize("NFKC", text)).replace("日", "")
    is_day_first = date_order == "dmy" and not re.match(r"\d{4}", text)
    try:
        first_date, second_date = (
            parser.parse(text, dayfirst=is_day_first, default=default, ignoretz=True).date()
            for default in DEFAULT_TIMES
        )
    except (ValueError, ArithmeticError):
        raise CellError("not_a_date") from None
    if first_date != second_date or first_date.year < MIN_YEAR:
        raise CellError("not_a_date")
    return first_date
