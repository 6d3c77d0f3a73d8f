"""Reads and writes CSV and xlsx files. Text that is written never becomes a formula."""

import csv
import re
import zlib
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import replace
from datetime import datetime
from decimal import Decimal
from io import BytesIO, StringIO
from pathlib import PurePath
from typing import Any
from zipfile import BadZipFile, ZipFile

from openpyxl import Workbook, load_workbook
from openpyxl.cell import WriteOnlyCell

from awning.errors import ApiError
from awning.imports.cells import Cell, clean_text, create_number
from awning.imports.tables import (
    DELIMITERS,
    Table,
    TitlePatterns,
    find_table,
    read_delimited_table,
    score_table,
)
from awning.limits import MAX_IMPORT_BYTES, MAX_IMPORT_COLUMNS

MIME_TYPES = {
    "csv": "text/csv",
    "xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}
UNSUPPORTED_SUFFIXES = (".xls", ".ods", ".numbers", ".pdf", ".zip", ".gz")
MAX_UNPACKED_BYTES = 15 * MAX_IMPORT_BYTES
# openpyxl has no error class of its own for a damaged file.
WORKBOOK_ERRORS = (BadZipFile, zlib.error, LookupError, ValueError, TypeError, SyntaxError, OSError)
FORMULA_START = re.compile(r"'*[=+\-@]")


def read_spreadsheet(file_name: str, content: bytes, patterns: TitlePatterns) -> Table:
    """Return the table of a CSV file, or of the workbook's sheet with the best header."""
    _check_size(len(content), MAX_IMPORT_BYTES)
    suffix = PurePath(file_name).suffix.lower()
    if suffix in UNSUPPORTED_SUFFIXES:
        raise ApiError(422, "unreadable_spreadsheet", f"suffix={suffix} is not .csv or .xlsx")
    return _read_workbook(content, patterns) if suffix == ".xlsx" else _read_csv(content, patterns)


def write_spreadsheet(file_format: str, rows: Iterable[Sequence[Cell | None]]) -> bytes:
    """`file_format` is a key of `MIME_TYPES`."""
    return _write_workbook(rows) if file_format == "xlsx" else _write_csv(rows)


def check_column_count(column_count: int) -> None:
    if column_count > MAX_IMPORT_COLUMNS:
        message = f"column count exceeds max_columns={MAX_IMPORT_COLUMNS}"
        raise ApiError(413, "too_many_columns", message, {"maxColumns": MAX_IMPORT_COLUMNS})


def _check_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        message = f"byte_count={byte_count} exceeds max_bytes={max_bytes}"
        raise ApiError(413, "body_too_large", message, {"maxMegabytes": max_bytes // 2**20})


def _read_csv(content: bytes, patterns: TitlePatterns) -> Table:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        message = f"file is not UTF-8 at byte offset={error.start}; save it as CSV UTF-8"
        raise ApiError(422, "file_not_utf8", message) from None
    table = read_delimited_table(_read_lines(text), patterns)
    rows = ((number, list(map(_unescape_formula, cells))) for number, cells in table.rows)
    return replace(table, rows=rows)


def _read_lines(text: str) -> Iterator[str]:
    """`csv` builds a whole row before its cells can be counted, so check a huge line first."""
    for line in StringIO(text, newline=""):
        if len(line) > csv.field_size_limit():
            check_column_count(max(map(line.count, DELIMITERS)))
        yield line


def _unescape_formula(cell: Cell) -> str:
    text = str(cell)
    return text[1:] if text.startswith("'") and FORMULA_START.match(text) else text


def _escape_formula(cell: Cell | None) -> Cell | None:
    if not isinstance(cell, str):
        return cell
    text = clean_text(cell)
    return f"'{text}" if FORMULA_START.match(text) else text


def _write_csv(rows: Iterable[Sequence[Cell | None]]) -> bytes:
    output = StringIO()
    csv.writer(output).writerows(map(_escape_formula, cells) for cells in rows)
    # Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark.
    return output.getvalue().encode("utf-8-sig")


def _read_workbook(content: bytes, patterns: TitlePatterns) -> Table:
    try:
        entries = ZipFile(BytesIO(content)).infolist()
        _check_size(sum(entry.file_size for entry in entries), MAX_UNPACKED_BYTES)
        sheets = load_workbook(BytesIO(content), read_only=True, data_only=True).worksheets
        return max((find_table(_read_sheet(sheet), patterns) for sheet in sheets), key=score_table)
    except WORKBOOK_ERRORS as error:
        raise _build_workbook_error(error) from error


def _read_sheet(sheet: Any) -> Iterator[list[Cell]]:
    # Some programs declare a smaller range than they fill.
    sheet.reset_dimensions()
    try:
        for cells in sheet.iter_rows():
            yield [_read_cell(cell) for cell in cells]
    except WORKBOOK_ERRORS as error:
        raise _build_workbook_error(error) from error


def _build_workbook_error(cause: Exception) -> ApiError:
    return ApiError(422, "unreadable_spreadsheet", f"file is not a valid xlsx workbook: {cause}")


def _read_cell(cell: Any) -> Cell:
    value = cell.value
    if isinstance(value, datetime):
        return value.date()
    if isinstance(value, float):
        number = create_number(str(value).removesuffix(".0"))
        return number * 100 if cell.number_format.endswith("0%") else number
    if type(value) is int:
        return Decimal(value)
    return "" if value is None else str(value)


def _write_workbook(rows: Iterable[Sequence[Cell | None]]) -> bytes:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet()
    sheet.freeze_panes = "A2"
    sheet.sheet_format.defaultColWidth = 18
    for cells in rows:
        sheet.append([_build_workbook_cell(sheet, cell) for cell in cells])
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def _build_workbook_cell(sheet: Any, value: Cell | None) -> object:
    if not isinstance(value, str):
        return value
    cell = WriteOnlyCell(sheet, clean_text(value))
    cell.data_type = "s"
    cell.number_format = "@"
    return cell
