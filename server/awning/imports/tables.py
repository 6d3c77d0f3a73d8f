"""Finds the header of a table and recognises its columns."""

import csv
import re
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import chain, islice
from unicodedata import normalize

from awning.errors import ApiError
from awning.imports.cells import Cell
from awning.limits import MAX_IMPORT_COLUMNS

# Field name -> regular expressions for its normalised column title, best first.
TitlePatterns = Mapping[str, Sequence[str]]
# The row number that a spreadsheet shows, and the row's cells.
NumberedRow = tuple[int, Sequence[Cell]]

DELIMITERS = ",;\t|"
HEADER_SEARCH_ROW_COUNT = 30
TITLE_QUALIFIER = re.compile(r"\(.*?\)|\[.*?\]")
MAX_TITLE_LENGTH = 200
# One more than an import accepts, so that it can detect the excess.
MAX_TITLE_COUNT = MAX_IMPORT_COLUMNS + 1


@dataclass(frozen=True)
class Table:
    titles: list[str]
    rows: Iterator[NumberedRow]
    # Field name -> the indexes of the columns that may hold it, best first.
    candidate_columns: dict[str, list[int]]


def score_table(table: Table) -> tuple[int, int]:
    return len(table.candidate_columns), sum(map(bool, table.titles))


def find_table(rows: Iterable[Sequence[Cell]], patterns: TitlePatterns) -> Table:
    """Take the first row with the most recognised titles as the header."""
    numbered_rows = enumerate(rows, start=1)
    leading_rows = list(islice(numbered_rows, HEADER_SEARCH_ROW_COUNT)) or [(1, [])]
    tables = []
    for row_number, cells in leading_rows:
        titles = [str(cell).strip()[:MAX_TITLE_LENGTH] for cell in cells[:MAX_TITLE_COUNT]]
        data_rows = chain(leading_rows[row_number:], numbered_rows)
        tables.append(Table(titles, data_rows, _match_titles(titles, patterns)))
    return max(tables, key=score_table)


def read_delimited_table(lines: Iterator[str], patterns: TitlePatterns) -> Table:
    """Stream `lines` with the delimiter that gives the best header."""
    leading_lines = list(islice(lines, HEADER_SEARCH_ROW_COUNT))

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        rows = (line.split(delimiter, MAX_TITLE_COUNT) for line in leading_lines)
        return score_table(find_table(rows, patterns))

    delimiter = max(DELIMITERS, key=score_delimiter)
    return find_table(_split_lines(chain(leading_lines, lines), delimiter), patterns)


def _split_lines(lines: Iterable[str], delimiter: str) -> Iterator[list[str]]:
    # Without `strict`, an unclosed quote would silently swallow the rows after it.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    line_number = 1
    try:
        for cells in reader:
            yield cells
            line_number = reader.line_num + 1
    except csv.Error as error:
        message = f"unbalanced quote in the row at line={line_number}: {error}"
        raise ApiError(422, "unbalanced_quote", message, {"line": line_number}) from None


def _match_titles(titles: list[str], patterns: TitlePatterns) -> dict[str, list[int]]:
    keys = {index: _normalize_title(title) for index, title in enumerate(titles) if title}
    candidates = {
        field: [
            index
            for pattern in map(re.compile, field_patterns)
            for index, key in keys.items()
            if pattern.fullmatch(key)
        ]
        for field, field_patterns in patterns.items()
    }
    return {field: indexes for field, indexes in candidates.items() if indexes}


def _normalize_title(title: str) -> str:
    """Reduce "Price [Main St]" to "price" and "Option 1 Name" to "option1name"."""
    return re.sub(r"[\W_]", "", TITLE_QUALIFIER.sub("", normalize("NFKC", title).casefold()))
