from typing import Any

from marshmallow import fields, post_load, validate

from awning.languages import LanguageSchema
from awning.reports.breakdowns import BREAKDOWNS
from awning.reports.feasibility import Verdict
from awning.reports.forecasts import BreakEvenStatus, PaybackStatus
from awning.reports.models import ExpenseCategory
from awning.schemas import (
    MAX_TIME,
    MIN_TIME,
    CamelCaseSchema,
    IdSchema,
    MoneyField,
    PageQuerySchema,
    QuantityField,
    TextField,
    UnitCostField,
)
from awning.stores.context import Payload

SORT_COLUMNS = {"qty": "qty", "netSales": "net_sales", "grossProfit": "gross_profit"}
EXPORT_NAMES = (*BREAKDOWNS, "profit", "forecast")


class DayField(fields.Date):
    def __init__(self) -> None:
        super().__init__(required=True, validate=validate.Range(MIN_TIME.date(), MAX_TIME.date()))


class TotalField(fields.Integer):
    """A signed sum in minor currency units."""


class RangeQuerySchema(CamelCaseSchema):
    first_day = DayField()
    last_day = DayField()


class SortedQuerySchema(RangeQuerySchema):
    sort_by = fields.String(validate=validate.OneOf(list(SORT_COLUMNS)))

    @post_load
    def convert_sort_column(self, query: Payload, **_options: Any) -> Payload:
        return {**query, "sort_by": SORT_COLUMNS.get(query.get("sort_by", ""))}


class BreakdownQuerySchema(SortedQuerySchema):
    group_by = fields.String(required=True, validate=validate.OneOf(list(BREAKDOWNS)))


class ReportExportQuerySchema(SortedQuerySchema, LanguageSchema):
    report = fields.String(required=True, validate=validate.OneOf(EXPORT_NAMES))


class BreakdownFiguresSchema(CamelCaseSchema):
    """Each grouping fills some of these figures; `docs/reports.md` lists which."""

    qty = fields.Float()
    sale_count = fields.Integer()
    payment_count = fields.Integer()
    refund_count = fields.Integer()
    flag_count = fields.Integer()
    expense_count = fields.Integer()
    product_count = fields.Integer()
    costed_product_count = fields.Integer()
    uncosted_product_count = fields.Integer()
    amount = TotalField()
    sales_amount = TotalField()
    refund_amount = TotalField()
    net_sales = TotalField()
    uncosted_sales = TotalField()
    gross_profit = TotalField(allow_none=True, metadata={"description": "Null without any cost."})
    discount_amount = TotalField()
    tax_amount = TotalField()
    top_up_amount = TotalField()
    deducted_amount = TotalField()
    cost_value = TotalField(allow_none=True, metadata={"description": "Null without any cost."})
    shortfall_amount = TotalField()
    retail_value = TotalField()


class BreakdownRowSchema(BreakdownFiguresSchema):
    id = fields.String(required=True, allow_none=True)
    name = fields.String(allow_none=True)
    unit = fields.String(allow_none=True)
    offer = fields.String()


class BreakdownSchema(CamelCaseSchema):
    rows = fields.List(fields.Nested(BreakdownRowSchema), required=True)
    row_count = fields.Integer(required=True)
    totals = fields.Nested(BreakdownFiguresSchema, required=True)
    previous_totals = fields.Nested(BreakdownFiguresSchema, required=True, allow_none=True)


class ProfitStatementSchema(CamelCaseSchema):
    sales_amount = TotalField(required=True)
    refund_amount = TotalField(required=True)
    net_sales = TotalField(required=True)
    uncosted_sales = TotalField(required=True)
    cost_of_goods = TotalField(required=True)
    gross_profit = TotalField(required=True)
    fees = TotalField(required=True)
    waste = TotalField(required=True)
    expenses = TotalField(required=True)
    fixed_cost = TotalField(required=True)
    net_profit = TotalField(required=True)


class ProfitReportSchema(CamelCaseSchema):
    totals = fields.Nested(ProfitStatementSchema, required=True)
    previous_totals = fields.Nested(ProfitStatementSchema, required=True)


class MembershipReportSchema(CamelCaseSchema):
    member_count = fields.Integer(required=True)
    new_member_count = fields.Integer(required=True)
    top_up_amount = TotalField(required=True)
    paid_balance = TotalField(required=True)
    bonus_balance = TotalField(required=True)
    points = fields.Integer(required=True)


class BreakEvenSchema(CamelCaseSchema):
    status = fields.Enum(BreakEvenStatus, by_value=True, required=True)
    gross_profit = TotalField(required=True)
    uncosted_sales = TotalField(required=True)
    fixed_cost = TotalField(required=True)
    rate_pct = fields.Integer(required=True, allow_none=True)
    projected_profit = TotalField(required=True)
    expected_on = fields.Date(required=True, allow_none=True)


class PaybackSchema(CamelCaseSchema):
    status = fields.Enum(PaybackStatus, by_value=True, required=True)
    investment = TotalField(required=True)
    net_profit = TotalField(required=True)
    monthly_net_profit = TotalField(required=True)
    payback_months = fields.Float(required=True, allow_none=True)


class FeasibilityRequestSchema(CamelCaseSchema):
    cost = UnitCostField(required=True)
    price = MoneyField(minimum=1, required=True, metadata={"description": "Without tax."})
    monthly_qty = QuantityField(required=True)
    order_qty = QuantityField(required=True)
    category_id = fields.UUID(load_default=None)


class BaselineSchema(CamelCaseSchema):
    margin_pct = fields.Float(required=True)
    profit_per_product = TotalField(required=True)


class FeasibilitySchema(CamelCaseSchema):
    verdict = fields.Enum(Verdict, by_value=True, required=True)
    unit_profit = TotalField(required=True)
    margin_pct = fields.Float(required=True)
    monthly_profit = TotalField(required=True)
    order_cost = TotalField(required=True)
    recovery_qty = fields.Integer(required=True, allow_none=True)
    recovery_days = fields.Integer(required=True, allow_none=True)
    baseline = fields.Nested(BaselineSchema, required=True, allow_none=True)


class ExpenseChangeSchema(CamelCaseSchema):
    spent_on = DayField()
    category = fields.Enum(ExpenseCategory, by_value=True, required=True)
    amount = MoneyField(minimum=1, required=True)
    note = TextField(load_default="")
    is_fixed_cost = fields.Boolean(load_default=False)


class ExpenseSchema(IdSchema, ExpenseChangeSchema):
    pass


class ExpenseQuerySchema(RangeQuerySchema, PageQuerySchema):
    pass
