"""The values of spreadsheet cells, and the parsers that need nothing but the cell."""

import re
from datetime import date
from decimal import Context, Decimal
from typing import Any
from unicodedata import normalize

from awning.barcodes import get_barcode_key, is_valid_gtin
from awning.limits import MAX_BARCODE_LENGTH, MAX_NAME_LENGTH
from awning.products.schemas import MAX_BARCODES_PER_VARIANT

# A CSV file has only text. An empty cell is "".
Cell = str | Decimal | date

BLANK_CHARACTERS = re.compile(r"[\s\x00-\x1f\u200b\ufeff\ufffe\uffff\ud800-\udfff]+")
BARCODE_SEPARATOR = re.compile(r"[,;|、]|(?<=\d{8}) (?=\d{8})")
SPACED_DIGITS = re.compile(r"[\d ]+")
THOUSANDS_GROUPS = re.compile(r"\d{1,3}(?:[,.'’]\d{3}){2,}")
# Digits marked as text ('123 or ="123"), or formatted as a decimal number (123.00).
WRAPPED_DIGITS = re.compile(r"""(?:'|=")?(\d+)(?:"|[.,]0{1,2})?""")
SCIENTIFIC_NOTATION = re.compile(r"\d(?:[.,]\d+E\+?|E\+)\d+", re.IGNORECASE)
TRUE_WORDS = {"y", "yes", "true", "1", "x", "是"}
FALSE_WORDS = {"n", "no", "false", "0", "否"}


class CellError(Exception):
    """An unusable value. The app translates `code`, with `details` as interpolation values."""

    def __init__(self, code: str, **details: Any) -> None:
        super().__init__(code)
        self.code = code
        self.details = details


def create_number(text: str) -> Decimal:
    """Keep the 15 significant digits that spreadsheets show; further ones are binary error."""
    return Context(prec=15).create_decimal(text)


def clean_text(cell: object) -> str:
    """Return one trimmed line, with each run of blank or control characters as one space."""
    text = str(cell)
    is_clean = text.isascii() and text.isprintable() and "  " not in text
    return (text if is_clean else BLANK_CHARACTERS.sub(" ", text)).strip()


def get_name_key(name: str) -> str:
    return clean_text(name).casefold()


def parse_text(cell: Cell) -> str:
    text = str(cell)
    if len(text) > MAX_NAME_LENGTH:
        raise CellError("too_long", limit=MAX_NAME_LENGTH)
    return text


def parse_boolean(cell: Cell) -> bool:
    word = str(cell).casefold()
    if word not in TRUE_WORDS and word not in FALSE_WORDS:
        raise CellError("not_yes_or_no")
    return word in TRUE_WORDS


def parse_code(cell: Cell) -> str:
    """Return an identifier such as a barcode or a phone number, unless it has lost digits."""
    code = normalize("NFKC", str(cell))
    if code.isdecimal():
        return code
    if SCIENTIFIC_NOTATION.fullmatch(code):
        raise CellError("scientific_notation")
    if THOUSANDS_GROUPS.fullmatch(code):
        return re.sub(r"\D", "", code)
    wrapped_digits = WRAPPED_DIGITS.fullmatch(code)
    return wrapped_digits[1] if wrapped_digits else code


def parse_barcodes(cell: Cell) -> list[str]:
    parts = [part.strip() for part in BARCODE_SEPARATOR.split(parse_code(cell))]
    barcodes = list(dict.fromkeys(_clean_barcode(part) for part in parts if part))
    if len(barcodes) > MAX_BARCODES_PER_VARIANT:
        raise CellError("too_many_barcodes", limit=MAX_BARCODES_PER_VARIANT)
    return barcodes


def parse_barcode(cell: Cell) -> str:
    return _clean_barcode(parse_code(cell))


def is_spelling_of_barcode(barcode: str, saved_barcode: str) -> bool:
    """Tell whether `barcode` is `saved_barcode`, in any form that an export can come back in.

    A spreadsheet drops leading zeros, and `parse_barcodes` splits at separators and joins digits.
    """
    if barcode == saved_barcode or get_barcode_key(barcode) == get_barcode_key(saved_barcode):
        return True
    parts = BARCODE_SEPARATOR.split(saved_barcode)
    return barcode.replace(" ", "").lstrip("0") in {
        part.replace(" ", "").lstrip("0") for part in parts
    }


def _clean_barcode(text: str) -> str:
    if len(text) > MAX_BARCODE_LENGTH:
        raise CellError("too_long", limit=MAX_BARCODE_LENGTH)
    if not SPACED_DIGITS.fullmatch(text):
        return text
    digits = text.replace(" ", "")
    # 6.90123E+12, formatted as a number again, is 6901230000000.
    if len(digits) >= 12 and not digits[6:].strip("0") and not is_valid_gtin(digits):
        raise CellError("scientific_notation")
    return digits
