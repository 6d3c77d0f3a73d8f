from marshmallow import fields

from awning.payments.gateway import ChargeStatus
from awning.schemas import IdSchema, MoneyField, TextField


class ChargeRequestSchema(IdSchema):
    amount = MoneyField(minimum=1, required=True)
    code = TextField(min_length=1, required=True)


class ChargeSchema(IdSchema):
    amount = MoneyField(required=True)
    status = fields.Enum(ChargeStatus, by_value=True, required=True)
    provider_ref = fields.String(required=True, allow_none=True)
