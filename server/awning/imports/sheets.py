"""An uploaded table with its column mapping, and the problems found in it."""

from collections.abc import Callable, Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from itertools import islice
from typing import Any

from awning.errors import ApiError
from awning.imports.cells import Cell, CellError, clean_text
from awning.imports.numbers import infer_decimal_separator, parse_number
from awning.imports.spreadsheets import check_column_count, read_spreadsheet
from awning.imports.tables import NumberedRow, Table, TitlePatterns
from awning.limits import MAX_IMPORT_ROWS

Parser = Callable[[Cell], Any]

EMPTY_MARKERS = {"", "-", "–", "—", "N/A", "n/a", "#N/A", "NULL", "null"}
TOTAL_LABELS = {"total", "totals", "grandtotal", "合计", "总计"}
# Excel's limit, which bounds the blank rows that `MAX_IMPORT_ROWS` does not count.
LAST_SPREADSHEET_ROW = 1_048_576


@dataclass(frozen=True)
class Upload:
    file_name: str
    content: bytes
    # The field of each column, with "" for an unused one. None recognises the titles.
    column_fields: Sequence[str] | None = None
    decimal_separator: str | None = None
    date_order: str | None = None


@dataclass(frozen=True)
class Problem:
    row: int
    column: str
    code: str
    value: str
    # False when the row is imported in spite of the problem.
    is_skipped: bool
    details: dict[str, Any] = field(default_factory=dict)


@dataclass(frozen=True)
class NumberRule:
    """A number is multiplied by `10 ** exponent`; the other limits apply to the result."""

    maximum: int
    exponent: int = 0
    max_places: int = 0
    minimum: int = 0

    def convert_number(self, number: Decimal) -> Decimal | int:
        value = number.scaleb(self.exponent)
        if not self.minimum <= value <= self.maximum:
            raise CellError("negative" if value < self.minimum == 0 else "too_large")
        if value != round(value, self.max_places):
            raise CellError("too_many_decimals", limit=self.exponent + self.max_places)
        return value if self.max_places else int(value)


class Sheet:
    def __init__(self, upload: Upload, patterns: TitlePatterns) -> None:
        table = read_spreadsheet(upload.file_name, upload.content, patterns)
        self.upload = upload
        self.titles = [clean_text(title) for title in table.titles]
        self.rows = _read_data_rows(table, self.titles)
        self.problems: list[Problem] = []
        if upload.column_fields is None:
            self.columns = {
                name: next(filter(self.find_sample, indexes), indexes[0])
                for name, indexes in table.candidate_columns.items()
            }
        else:
            names = upload.column_fields[: len(self.titles)]
            self.columns = {name: index for index, name in enumerate(names) if name in patterns}

    def find_sample(self, column_index: int) -> str:
        """Return the column's first value, or "" if it has none."""
        values = (cells[column_index] for cells in self.rows.values())
        return next((str(value) for value in values if value != ""), "")

    def list_cells(self, *field_names: str) -> list[Cell]:
        indexes = [self.columns[name] for name in field_names if name in self.columns]
        return [cells[index] for index in indexes for cells in self.rows.values()]

    def add_problem(
        self, row_number: int, field_name: str, error: CellError, *, is_skipped: bool = True
    ) -> None:
        index = self.columns.get(field_name)
        column = "" if index is None else self.titles[index]
        value = "" if index is None else str(self.rows[row_number][index])
        self.problems.append(
            Problem(row_number, column, error.code, value, is_skipped, error.details)
        )

    def build_number_parsers(self, rules: Mapping[str, NumberRule]) -> dict[str, Parser]:
        """A column's own values decide its decimal separator, and failing that the file's."""
        file_separator = infer_decimal_separator(self.list_cells(*rules))

        def build_parser(field_name: str) -> Parser:
            column_separator = infer_decimal_separator(self.list_cells(field_name))
            separator = self.upload.decimal_separator or column_separator or file_separator
            return lambda cell: rules[field_name].convert_number(parse_number(cell, separator))

        return {field_name: build_parser(field_name) for field_name in rules}

    def parse_rows(self, parsers: Mapping[str, Parser]) -> Iterator[tuple[int, dict[str, Any]]]:
        """Yield each valid row's number and non-empty values. Record the problems of the others."""
        for row_number, cells in self.rows.items():
            if any(cells[len(self.titles) :]):
                self.add_problem(row_number, "", CellError("extra_cells"))
                continue
            problem_count = len(self.problems)
            values = {}
            for field_name, index in self.columns.items():
                try:
                    if cells[index] not in EMPTY_MARKERS:
                        values[field_name] = parsers[field_name](cells[index])
                except CellError as error:
                    self.add_problem(row_number, field_name, error)
            if values and len(self.problems) == problem_count:
                yield row_number, values


def _read_data_rows(table: Table, titles: list[str]) -> dict[int, Sequence[Cell]]:
    rows = dict(islice(_clean_rows(table, titles), MAX_IMPORT_ROWS + 1))
    if len(rows) > MAX_IMPORT_ROWS:
        raise _build_row_limit_error()
    if not rows:
        raise ApiError(422, "no_rows", "file has no row below its header")
    if _is_total_row(rows[max(rows)]):
        rows.popitem()
    return rows


def _build_row_limit_error() -> ApiError:
    message = f"row count exceeds max_rows={MAX_IMPORT_ROWS}"
    return ApiError(413, "too_many_rows", message, {"maxRows": MAX_IMPORT_ROWS})


def _is_total_row(cells: Sequence[Cell]) -> bool:
    letters = "".join(filter(str.isalpha, "".join(map(str, cells))))
    return letters.casefold() in TOTAL_LABELS


def _clean_rows(table: Table, titles: list[str]) -> Iterator[NumberedRow]:
    """Pad each row to the header's width, and drop empty rows and repeats of the header."""
    check_column_count(len(titles))
    for row_number, raw_cells in table.rows:
        if row_number > LAST_SPREADSHEET_ROW:
            raise _build_row_limit_error()
        check_column_count(len(raw_cells))
        cells = [clean_text(cell) if cell and isinstance(cell, str) else cell for cell in raw_cells]
        if any(cells) and cells != titles:
            yield row_number, cells + [""] * (len(titles) - len(cells))
