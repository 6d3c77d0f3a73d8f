from collections.abc import Sequence
from datetime import date
from io import BytesIO
from uuid import UUID

from flask import Response, send_file
from flask_smorest import Blueprint

from awning.auth.access import get_current_actor, require_role
from awning.imports.spreadsheets import MIME_TYPES
from awning.reports import expenses, exports, forecasts, schemas
from awning.reports.breakdowns import build_breakdown
from awning.reports.facts import Figures
from awning.reports.feasibility import assess_product
from awning.reports.membership import summarize_membership
from awning.reports.models import Expense
from awning.reports.periods import build_period
from awning.reports.profit import compare_profit
from awning.stores.context import OWNER_ROLES, Payload
from awning.stores.service import get_store

blueprint = Blueprint("reports", __name__)


@blueprint.get("/reports/breakdown")
@require_role(*OWNER_ROLES)
@blueprint.arguments(schemas.BreakdownQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.BreakdownSchema)
def get_breakdown(group_by: str, sort_by: str | None, **days: date) -> Figures:
    """Return a whole time series or the top 100 rows, with the totals of both periods."""
    return build_breakdown(build_period(get_current_actor().store_id, **days), group_by, sort_by)


@blueprint.get("/reports/profit")
@require_role(*OWNER_ROLES)
@blueprint.arguments(schemas.RangeQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ProfitReportSchema)
def get_profit(**days: date) -> Figures:
    """Return the profit statement of the period and of the one before it."""
    return compare_profit(build_period(get_current_actor().store_id, **days))


@blueprint.get("/reports/membership")
@require_role(*OWNER_ROLES)
@blueprint.arguments(schemas.RangeQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.MembershipReportSchema)
def get_membership(**days: date) -> Figures:
    """Return the balances owed to members now, and the period's sign-ups and top-ups."""
    return summarize_membership(build_period(get_current_actor().store_id, **days))


@blueprint.get("/reports/break-even")
@require_role(*OWNER_ROLES)
@blueprint.response(200, schemas.BreakEvenSchema)
def get_break_even() -> Figures:
    """Compare this month's gross profit with the monthly fixed cost."""
    return forecasts.calculate_break_even(get_store(get_current_actor().store_id))


@blueprint.get("/reports/payback")
@require_role(*OWNER_ROLES)
@blueprint.response(200, schemas.PaybackSchema)
def get_payback() -> Figures:
    """Compare the net profit since the first sale with the initial investment."""
    return forecasts.calculate_payback(get_store(get_current_actor().store_id))


@blueprint.post("/reports/feasibility")
@require_role(*OWNER_ROLES)
@blueprint.arguments(schemas.FeasibilityRequestSchema)
@blueprint.response(200, schemas.FeasibilitySchema)
def assess_feasibility(plan: Payload) -> Figures:
    """Assess a planned product against a category, or the whole store. Nothing is stored."""
    return assess_product(get_store(get_current_actor().store_id), plan)


@blueprint.get("/reports/export")
@require_role(*OWNER_ROLES)
@blueprint.arguments(schemas.ReportExportQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type=MIME_TYPES["xlsx"])
def export_report(report: str, sort_by: str | None, language: str, **days: date) -> Response:
    """Return every row of a report as an xlsx file, with its titles in `language`."""
    period = build_period(get_current_actor().store_id, **days)
    content = BytesIO(exports.export_report(period, report, sort_by, language))
    return send_file(
        content, MIME_TYPES["xlsx"], as_attachment=True, download_name=f"{report}.xlsx"
    )


@blueprint.get("/expenses")
@require_role(*OWNER_ROLES)
@blueprint.arguments(schemas.ExpenseQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ExpenseSchema(many=True))
def list_expenses(offset: int, **days: date) -> Sequence[Expense]:
    """Return up to 50 expenses of the period, newest first."""
    return expenses.list_expenses(build_period(get_current_actor().store_id, **days), offset)


@blueprint.put("/expenses/<uuid:expense_id>")
@require_role(*OWNER_ROLES)
@blueprint.arguments(schemas.ExpenseChangeSchema)
@blueprint.response(200, schemas.ExpenseSchema)
def save_expense(values: Payload, expense_id: UUID) -> Expense:
    """Create or replace an expense. Repeating the request changes nothing."""
    return expenses.save_expense(get_current_actor().store_id, expense_id, values)


@blueprint.delete("/expenses/<uuid:expense_id>")
@require_role(*OWNER_ROLES)
@blueprint.response(204)
def delete_expense(expense_id: UUID) -> None:
    expenses.delete_expense(get_current_actor().store_id, expense_id)
