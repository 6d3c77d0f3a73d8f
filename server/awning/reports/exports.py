"""Writes a report as one xlsx sheet."""

from collections.abc import Iterator, Sequence
from typing import Any

from marshmallow import Schema

from awning.extensions import db
from awning.imports.spreadsheets import write_spreadsheet
from awning.reports import schemas
from awning.reports.breakdowns import BREAKDOWNS, list_rows
from awning.reports.expenses import select_expenses
from awning.reports.export_cells import CellFormatter
from awning.reports.facts import Figures
from awning.reports.forecasts import calculate_break_even, calculate_payback
from awning.reports.membership import summarize_membership
from awning.reports.periods import Period
from awning.reports.profit import calculate_profit

Rows = Iterator[Sequence[Any]]


def export_report(period: Period, report: str, sort_by: str | None, language: str) -> bytes:
    formatter = CellFormatter(language, period.store.currency_decimals)
    return write_spreadsheet("xlsx", _list_report_rows(formatter, period, report, sort_by))


def _list_report_rows(
    formatter: CellFormatter, period: Period, report: str, sort_by: str | None
) -> Rows:
    messages = formatter.messages
    if report in BREAKDOWNS:
        yield from _list_breakdown_rows(formatter, period, report, sort_by)

    if report == "profit":
        statements = {
            formatter.format_period(part): calculate_profit(part)
            for part in (period, period.previous)
        }
        yield from _list_statement_rows(formatter, schemas.ProfitStatementSchema(), statements)
    elif report == "forecast":
        break_even = {messages["break_even"]: calculate_break_even(period.store)}
        payback = {messages["payback"]: calculate_payback(period.store)}
        yield from _list_statement_rows(formatter, schemas.BreakEvenSchema(), break_even)
        yield from _list_statement_rows(formatter, schemas.PaybackSchema(), payback)
    elif report == "member":
        membership = {messages["membership"]: summarize_membership(period)}
        yield from _list_statement_rows(formatter, schemas.MembershipReportSchema(), membership)
    elif report == "expense":
        yield from _list_expense_rows(formatter, period)


def _list_breakdown_rows(
    formatter: CellFormatter, period: Period, group_by: str, sort_by: str | None
) -> Rows:
    columns, rows = list_rows(period, group_by, sort_by)
    names = [name for name in columns if name not in ("id", "name")]
    fields = schemas.BreakdownRowSchema().fields
    yield [formatter.messages["groupings"][group_by], *map(formatter.get_field_title, names)]
    for row in rows:
        cells = [formatter.format_value(fields[name], row[name]) for name in names]
        yield [formatter.get_row_title(group_by, row), *cells]
    yield []


def _list_expense_rows(formatter: CellFormatter, period: Period) -> Rows:
    fields = schemas.ExpenseChangeSchema().fields
    yield [formatter.get_field_title(name) for name in fields]
    for expense in db.session.scalars(select_expenses(period)):
        yield [formatter.format_value(fields[name], getattr(expense, name)) for name in fields]


def _list_statement_rows(
    formatter: CellFormatter, schema: Schema, columns: dict[str, Figures]
) -> Rows:
    """Write a row for each field of `schema`. `columns` maps a column title to its figures."""
    yield [formatter.messages["figure"], *columns]
    for name, field in schema.fields.items():
        cells = [formatter.format_value(field, figures[name]) for figures in columns.values()]
        yield [formatter.get_field_title(name), *cells]
    yield []
