from decimal import Decimal

from marshmallow import fields, validate

from awning.limits import MAX_AMOUNT, MAX_LINES, MAX_NAME_LENGTH
from awning.payments.models import PaymentMethod
from awning.revisions import HISTORY_RETENTION, Collection
from awning.sales.models import SaleStatus
from awning.schemas import (
    CamelCaseSchema,
    CountField,
    IdSchema,
    MoneyField,
    PageQuerySchema,
    QuantityField,
    RateField,
    TextField,
    TimeField,
)

MAX_PAYMENTS = 50
# A product name followed by the variant's size and colour.
MAX_LINE_NAME_LENGTH = 3 * MAX_NAME_LENGTH + 10
SAVING_KINDS = ("promotion", "member", "manual", "points", "exchange")


class NewSaleLineSchema(IdSchema):
    variant_id = fields.UUID(load_default=None)
    product_id = fields.UUID(load_default=None)
    name = TextField(required=True, max_length=MAX_LINE_NAME_LENGTH)
    qty = QuantityField(required=True)
    unit = TextField(load_default="piece")
    factor = CountField(minimum=1, load_default=1)
    weighed = fields.Boolean(load_default=False)
    list_price = MoneyField(required=True)
    unit_price = MoneyField(required=True)
    amount = MoneyField(required=True)
    promo_id = fields.UUID(load_default=None)
    line_discount = MoneyField(load_default=0)
    net_amount = MoneyField(required=True)
    tax_rate = RateField(load_default=Decimal(0))
    tax_amount = MoneyField(load_default=0)


class SaleLineSchema(NewSaleLineSchema):
    refunded_qty = fields.Float(required=True)
    refunded_amount = MoneyField(required=True)
    restocked_qty = fields.Float(required=True)


class NewPaymentSchema(IdSchema):
    method = fields.Enum(PaymentMethod, by_value=True, required=True)
    amount = MoneyField(required=True)
    charge_id = fields.UUID(load_default=None)
    source_payment_id = fields.UUID(load_default=None)


class PaymentSchema(NewPaymentSchema):
    provider_ref = fields.String(required=True, allow_none=True)
    refunded_amount = MoneyField(required=True)


class SavingSchema(CamelCaseSchema):
    kind = fields.String(required=True, validate=validate.OneOf(SAVING_KINDS))
    promo_id = TextField(load_default=None)
    name = TextField(load_default="", metadata={"description": "Promotion, level or reason."})
    amount = MoneyField(required=True)


class NewSaleSchema(IdSchema):
    number = TextField(min_length=1, max_length=20, required=True)
    member_id = fields.UUID(load_default=None)
    lines = fields.List(
        fields.Nested(NewSaleLineSchema), required=True, validate=validate.Length(1, MAX_LINES)
    )
    payments = fields.List(
        fields.Nested(NewPaymentSchema), required=True, validate=validate.Length(max=MAX_PAYMENTS)
    )
    subtotal = MoneyField(required=True)
    discount = MoneyField(load_default=0)
    savings = fields.List(
        fields.Nested(SavingSchema), load_default=list, validate=validate.Length(max=2 * MAX_LINES)
    )
    tax = MoneyField(load_default=0)
    is_tax_included = fields.Boolean(load_default=True)
    total = MoneyField(required=True)
    cash_rounding = MoneyField(minimum=-MAX_AMOUNT, load_default=0)
    change = MoneyField(load_default=0)
    points_redeemed = CountField(maximum=MAX_AMOUNT, load_default=0)
    approved_by = fields.UUID(load_default=None)


class SaleSchema(NewSaleSchema):
    lines = fields.List(fields.Nested(SaleLineSchema), required=True)
    payments = fields.List(fields.Nested(PaymentSchema), required=True)
    register_id = fields.UUID(required=True)
    shift_id = fields.UUID(required=True)
    cashier_id = fields.UUID(required=True)
    status = fields.Enum(SaleStatus, by_value=True, required=True)
    points_earned = fields.Integer(required=True)
    exchange_refund_id = fields.UUID(required=True, allow_none=True)
    refunded_cash_rounding = fields.Integer(required=True)
    created_at = TimeField(required=True)


class SaleQuerySchema(PageQuerySchema):
    search = TextField(metadata={"description": "Part of a number, product name or member."})
    starts_at = TimeField()
    ends_at = TimeField()
    status = fields.Enum(SaleStatus, by_value=True)
    method = fields.Enum(PaymentMethod, by_value=True)
    cashier_id = fields.UUID()
    member_id = fields.UUID()


class InitialPriceSchema(IdSchema):
    price = MoneyField(required=True)


SALES = Collection("sales", SaleSchema(), retention=HISTORY_RETENTION)
