"""Writes a report as one xlsx sheet, with amounts in major currency units."""

from collections.abc import Iterable, Iterator, Sequence
from decimal import Decimal
from enum import StrEnum
from typing import Any

from marshmallow import Schema

from awning.extensions import db
from awning.imports.spreadsheets import write_spreadsheet
from awning.reports import schemas
from awning.reports.breakdowns import BREAKDOWNS, list_rows
from awning.reports.expenses import select_expenses
from awning.reports.facts import Figures
from awning.reports.forecasts import calculate_break_even, calculate_payback
from awning.reports.membership import summarize_membership
from awning.reports.periods import Period
from awning.reports.profit import calculate_profit
from awning.schemas import MoneyField
from awning.stores.models import Store

Rows = Iterator[Sequence[Any]]


def export_report(period: Period, report: str, sort_by: str | None) -> bytes:
    return write_spreadsheet("xlsx", _list_report_rows(period, report, sort_by))


def _list_report_rows(period: Period, report: str, sort_by: str | None) -> Rows:
    store = period.store
    if report in BREAKDOWNS:
        yield from _list_breakdown_rows(period, report, sort_by)
    if report == "profit":
        statements = {
            f"{part.first_day} to {part.last_day}": calculate_profit(part)
            for part in (period, period.previous)
        }
        yield from _list_statement_rows(store, schemas.ProfitStatementSchema(), statements)
    elif report == "forecast":
        break_even = {"Break-even": calculate_break_even(store)}
        payback = {"Payback": calculate_payback(store)}
        yield from _list_statement_rows(store, schemas.BreakEvenSchema(), break_even)
        yield from _list_statement_rows(store, schemas.PaybackSchema(), payback)
    elif report == "member":
        membership = {"All members": summarize_membership(period)}
        yield from _list_statement_rows(store, schemas.MembershipReportSchema(), membership)
    elif report == "expense":
        schema = schemas.ExpenseChangeSchema()
        titles = {name: name for name in schema.fields}
        expenses = map(vars, db.session.scalars(select_expenses(period)))
        yield from _list_table_rows(store, schema, titles, expenses)


def _list_breakdown_rows(period: Period, group_by: str, sort_by: str | None) -> Rows:
    columns, rows = list_rows(period, group_by, sort_by)
    titles = {"name" if "name" in columns else "id": group_by}
    titles |= {name: name for name in columns if name not in ("id", "name")}
    named_rows = ({**row, "name": row.get("name") or "(none)"} for row in rows)
    return _list_table_rows(period.store, schemas.BreakdownRowSchema(), titles, named_rows)


def _list_table_rows(
    store: Store, schema: Schema, titles: dict[str, str], rows: Iterable[Figures]
) -> Rows:
    """`titles` maps each field to write to its column title."""
    yield [_convert_to_words(title) for title in titles.values()]
    for row in rows:
        yield [_convert_cell(store, schema.fields[name], row[name]) for name in titles]
    yield []


def _list_statement_rows(store: Store, schema: Schema, columns: dict[str, Figures]) -> Rows:
    """Write a row for each field of `schema`. `columns` maps a column title to its figures."""
    yield ["Figure", *columns]
    for name, field in schema.fields.items():
        cells = [_convert_cell(store, field, figures[name]) for figures in columns.values()]
        yield [_convert_to_words(name), *cells]
    yield []


def _convert_cell(store: Store, field: object, value: Any) -> Any:
    if isinstance(field, schemas.TotalField | MoneyField) and value is not None:
        return Decimal(value).scaleb(-store.currency_decimals)
    return _convert_to_words(value) if isinstance(value, StrEnum) else value


def _convert_to_words(name: str) -> str:
    return name.replace("_pct", " (%)").replace("_", " ").capitalize()
