from marshmallow import fields, validate

from awning.limits import MAX_AMOUNT, MAX_LINES
from awning.payments.models import PaymentMethod
from awning.refunds.models import RefundStatus
from awning.revisions import HISTORY_RETENTION, Collection
from awning.sales.schemas import MAX_PAYMENTS, NewSaleSchema
from awning.schemas import (
    CamelCaseSchema,
    IdSchema,
    MoneyField,
    QuantityField,
    TextField,
    TimeField,
)


class RefundLineSchema(CamelCaseSchema):
    sale_line_id = fields.UUID(required=True)
    qty = QuantityField(required=True)
    amount = MoneyField(required=True)
    is_restocked = fields.Boolean(load_default=True)


class RefundPaymentSchema(CamelCaseSchema):
    payment_id = fields.UUID(required=True)
    method = fields.Enum(PaymentMethod, by_value=True, required=True)
    amount = MoneyField(required=True)
    credited_amount = MoneyField(load_default=0)


class NewRefundSchema(IdSchema):
    sale_id = fields.UUID(required=True)
    amount = MoneyField(required=True)
    cash_rounding = MoneyField(minimum=-MAX_AMOUNT, load_default=0)
    reason = TextField(load_default="")
    lines = fields.List(
        fields.Nested(RefundLineSchema), required=True, validate=validate.Length(1, MAX_LINES)
    )
    payments = fields.List(
        fields.Nested(RefundPaymentSchema),
        required=True,
        validate=validate.Length(max=MAX_PAYMENTS),
    )


class RefundSchema(NewRefundSchema):
    status = fields.Enum(RefundStatus, by_value=True, required=True)
    staff_id = fields.UUID(required=True)
    shift_id = fields.UUID(required=True)
    created_at = TimeField(required=True)
    voided_by = fields.UUID(required=True, allow_none=True)
    voided_at = TimeField(required=True, allow_none=True)
    exchange_sale_id = fields.UUID(required=True, allow_none=True)
    points_reversed = fields.Integer(required=True)
    points_returned = fields.Integer(required=True)


class ExchangeSchema(CamelCaseSchema):
    refund = fields.Nested(NewRefundSchema, required=True)
    sale = fields.Nested(NewSaleSchema, required=True)
    swapped_amount = MoneyField(
        load_default=0, metadata={"description": "Net amount of the like-for-like lines."}
    )


class RefundQuerySchema(CamelCaseSchema):
    sale_id = fields.UUID(required=True)


class VoidRequestSchema(CamelCaseSchema):
    id = fields.UUID(metadata={"description": "The operation's id; generated if omitted."})


REFUNDS = Collection("refunds", RefundSchema(), retention=HISTORY_RETENTION)
