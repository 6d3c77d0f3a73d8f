"""Streams the Open Food Facts, USDA, Open Prices and plain CSV formats as catalog entries."""

import gzip
import json
import re
from collections import Counter
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from decimal import Decimal
from io import TextIOWrapper
from itertools import chain
from typing import Any
from urllib.parse import urlsplit
from urllib.request import urlopen

from babel.numbers import get_currency_precision, list_currencies

from awning.catalog.loading import OPEN_PRICES_SOURCE, CatalogEntry, parse_public_gtin
from awning.errors import ApiError
from awning.imports.cells import CellError, clean_text, parse_code
from awning.imports.numbers import parse_number
from awning.imports.tables import Table, find_table, read_delimited_table
from awning.limits import MAX_AMOUNT, MAX_NAME_LENGTH
from awning.money import round_amount

Record = dict[str, Any]

DOWNLOAD_TIMEOUT_SECONDS = 60
CURRENCIES = list_currencies()
TITLE_PATTERNS = {
    "code": (r"gtin\d*|gtinupc|barcode|ean\d*|upc|条形?码", "code"),
    "name": ("name|productname|(商品)?名称", "description|labelname"),
    "brand": ("brands?|brandname|品牌", "brandowner"),
    "spec": ("spec|size|quantity|packageweight|规格",),
    "currency": ("currency",),
    "price": ("(ref|reference|median)?price",),
    "name_id": ("fdcid",),
}


@dataclass(frozen=True)
class CatalogFile:
    source: str
    records: Iterable[Record]
    # Pairs of `CatalogEntry.name_id` and name.
    names: Iterable[tuple[str, str]] = ()


def open_catalog_file(location: str) -> CatalogFile:
    """Recognise the format of the path or URL `location` by its first line."""
    lines = _read_lines(location)
    first_line = next((line for line in lines if line.strip()), "")
    lines = chain([first_line], lines)
    if first_line.lstrip().startswith("{"):
        return CatalogFile(OPEN_PRICES_SOURCE, _read_open_prices(lines))
    if first_line.startswith("code\turl\t"):
        # This export does not quote its fields, so a quote in it is an ordinary character.
        table = find_table((line.split("\t") for line in lines), TITLE_PATTERNS)
        return CatalogFile("open_food_facts", _read_records(table, "code", "name"))

    table = read_delimited_table(lines, TITLE_PATTERNS)
    fields = table.candidate_columns
    if "name_id" in fields and "name" not in fields:
        return CatalogFile("usda", _read_records(table, "code"), _read_usda_names(location))
    required_field = "currency" if "price" in fields else "name"
    return CatalogFile("custom", _read_records(table, "code", required_field))


def convert_records(records: Iterable[Record], skip_counts: Counter[str]) -> Iterator[CatalogEntry]:
    """Yield the usable `records`, and count the others in `skip_counts` by cause."""
    for record in records:
        try:
            yield _build_entry(record)
        except CellError as error:
            skip_counts[error.code] += 1


def _build_entry(record: Record) -> CatalogEntry:
    if record.get("has_extra_cells"):
        raise CellError("extra_cells")
    gtin = parse_public_gtin(parse_code(record.get("code", "")))
    if gtin is None:
        raise CellError("invalid_or_in_store_code")
    name, brand, spec = (record.get(key, "")[:MAX_NAME_LENGTH] for key in ("name", "brand", "spec"))
    currency = record.get("currency", "").upper()
    price = _parse_price(record["price"], currency) if record.get("price") else None
    if not (name or price or "name_id" in record):
        raise CellError("no_name_or_price")
    return CatalogEntry(gtin, name, brand, spec, currency, price, record.get("name_id", ""))


def _parse_price(cell: Any, currency: str) -> int | None:
    if currency not in CURRENCIES:
        raise CellError("unknown_currency")
    amount = parse_number(cell, None).scaleb(get_currency_precision(currency))
    if not 0 <= amount <= MAX_AMOUNT:
        raise CellError("price_out_of_range")
    return round_amount(amount) or None


def _read_lines(location: str) -> Iterator[str]:
    url = urlsplit(location)
    with (
        urlopen(location, timeout=DOWNLOAD_TIMEOUT_SECONDS)
        if url.scheme in ("http", "https")
        else open(location, "rb")
    ) as stream:
        content = gzip.GzipFile(fileobj=stream) if url.path.endswith(".gz") else stream
        yield from TextIOWrapper(content, encoding="utf-8-sig", newline="")


def _read_records(table: Table, *required_fields: str) -> Iterator[Record]:
    missing_fields = [field for field in required_fields if field not in table.candidate_columns]
    if missing_fields:
        raise ApiError(422, "missing_columns", f"no column holds fields={missing_fields}")
    # The best column of a field comes last, so that its value replaces the others.
    columns = [
        (field, index)
        for field, indexes in table.candidate_columns.items()
        for index in reversed(indexes)
    ]
    for _, cells in table.rows:
        record: Record = {
            field: text
            for field, index in columns
            if index < len(cells) and (text := clean_text(cells[index]))
        }
        if record:
            record["has_extra_cells"] = any(map(clean_text, cells[len(table.titles) :]))
            yield record


def _read_usda_names(branded_food_location: str) -> Iterator[tuple[str, str]]:
    location = re.sub(r"[^/\\]*?(\.gz)?$", r"food.csv\1", branded_food_location, count=1)
    table = read_delimited_table(_read_lines(location), TITLE_PATTERNS)
    for record in _read_records(table, "name_id", "name"):
        if "name_id" in record:
            yield record["name_id"], record.get("name", "")[:MAX_NAME_LENGTH]


def _read_open_prices(lines: Iterable[str]) -> Iterator[Record]:
    for line_number, line in enumerate(lines, start=1):
        if not line.strip():
            continue
        try:
            item = json.loads(line, parse_float=Decimal)
            is_discounted = item.get("price_is_discounted")
            yield {
                "code": item["product_code"] or "",
                "name": clean_text(item.get("product_name") or ""),
                "currency": str(item["currency"]),
                "price": item.get("price_without_discount" if is_discounted else "price"),
            }
        except (ValueError, KeyError, AttributeError) as error:
            message = f"line={line_number} is not an Open Prices JSON object: {error!r}"
            raise ApiError(422, "invalid_line", message) from None
