from marshmallow import fields, validate

from awning.limits import MAX_AMOUNT
from awning.payments.models import PaymentMethod
from awning.revisions import Collection
from awning.schemas import (
    CamelCaseSchema,
    CountField,
    IdSchema,
    MoneyField,
    TextField,
    TimeField,
)
from awning.shifts.models import CashKind

MANUAL_KINDS = (CashKind.PAID_IN.value, CashKind.PAID_OUT.value)


class ShiftOpeningSchema(CamelCaseSchema):
    opening_float = MoneyField(required=True)


class NewCashEntrySchema(CamelCaseSchema):
    kind = fields.String(required=True, validate=validate.OneOf(MANUAL_KINDS))
    amount = MoneyField(minimum=1, required=True)
    note = TextField(load_default="")


class CashEntrySchema(IdSchema, NewCashEntrySchema):
    staff_id = fields.UUID(required=True)
    occurred_at = TimeField(required=True)


class SalesSummarySchema(CamelCaseSchema):
    sale_count = CountField(maximum=MAX_AMOUNT, required=True)
    refund_count = CountField(maximum=MAX_AMOUNT, required=True)
    tender_totals = fields.Dict(
        fields.String(validate=validate.OneOf([method.value for method in PaymentMethod])),
        fields.Integer(strict=True),
        required=True,
        metadata={"description": "Payment method -> sales less refunds."},
    )


class ShiftClosingSchema(CamelCaseSchema):
    counted_cash = MoneyField(required=True)
    note = TextField(load_default="")
    sales_summary = fields.Nested(SalesSummarySchema, load_default=None)


class ShiftSchema(IdSchema, ShiftOpeningSchema, ShiftClosingSchema):
    register_id = fields.UUID(required=True)
    opened_by = fields.UUID(required=True)
    opened_at = TimeField(required=True)
    cash_totals = fields.Dict(fields.String(), fields.Integer(), required=True)
    cash_entries = fields.List(fields.Dict(), required=True)
    closed_at = TimeField(required=True, allow_none=True)
    closed_by = fields.UUID(required=True, allow_none=True)
    counted_cash = MoneyField(required=True, allow_none=True)


class ListedShiftSchema(ShiftSchema):
    register_number = fields.Integer(required=True)


SHIFTS = Collection("shifts", ShiftSchema())
