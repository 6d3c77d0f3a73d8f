from marshmallow import fields, validate

from awning.payments.models import PaymentMethod
from awning.schemas import CamelCaseSchema, IdSchema, MoneyField


class TopUpSchema(IdSchema):
    member_id = fields.UUID(required=True)
    amount = MoneyField(minimum=1, required=True)
    bonus = MoneyField(load_default=0)
    method = fields.Enum(
        PaymentMethod,
        by_value=True,
        required=True,
        validate=validate.NoneOf([PaymentMethod.BALANCE]),
    )
    charge_id = fields.UUID(load_default=None)


class PayoutSchema(CamelCaseSchema):
    member_id = fields.UUID(required=True)
    amount = MoneyField(required=True, metadata={"description": "Must equal the paid balance."})
