"""Reads numbers with either decimal separator, and refuses to guess between the two."""

import re
from collections.abc import Iterable
from decimal import Decimal
from functools import lru_cache
from unicodedata import category, normalize

from awning.imports.cells import Cell, CellError, create_number

AFFIXES = re.compile(r"^(?:[A-Z]{2,3}|R|Rp|Rs\.?|kr\.?)|(?:[A-Z]{3}|kr\.?|zł|Kč|元|%)$")
EXPONENT = r"([eE][+-]?\d\d?)?"
# The groups are the sign, the whole part, the fraction and the exponent.
PATTERNS_BY_SEPARATOR = {
    ".": re.compile(r"([+-]?)(\d*|[1-9]\d{0,2}(?:[, ']\d{2,3})*[, ']\d{3})(?:\.(\d*))?" + EXPONENT),
    ",": re.compile(r"([+-]?)(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d*))?" + EXPONENT),
}
MAX_NUMBER_LENGTH = 40


def infer_decimal_separator(cells: Iterable[Cell]) -> str | None:
    """Return the separator on which all the unambiguous text `cells` agree."""
    readings = (_list_readings(cell) for cell in set(cells) if isinstance(cell, str))
    separators = {next(iter(reading)) for reading in readings if len(reading) == 1}
    return separators.pop() if len(separators) == 1 else None


def parse_number(cell: Cell, decimal_separator: str | None) -> Decimal:
    """`decimal_separator` decides only a value that has two readings, such as "1,234"."""
    if isinstance(cell, Decimal):
        return cell
    readings = _list_readings(str(cell))
    if decimal_separator in readings:
        return readings[decimal_separator]
    values = set(readings.values())
    if len(values) != 1:
        raise CellError("ambiguous_number" if values else "not_a_number")
    return values.pop()


@lru_cache(maxsize=2**14)
def _list_readings(text: str) -> dict[str, Decimal]:
    """Map each decimal separator under which `text` is a number to that number."""
    if len(text) > MAX_NUMBER_LENGTH:
        return {}
    text = "".join(char for char in normalize("NFKC", text) if category(char) != "Sc")
    text = AFFIXES.sub("", text).strip().replace("−", "-").replace("’", "'")
    text = re.sub(r"^\((.*)\)$", r"-\1", text)
    readings = {}
    for separator, pattern in PATTERNS_BY_SEPARATOR.items():
        match = pattern.fullmatch(text)
        if match and (match[2] or match[3]):
            sign, whole, fraction, exponent = match.groups("")
            digits = re.sub(r"\D", "", whole)
            readings[separator] = create_number(f"{sign}{digits}.{fraction}{exponent}")
    return readings
