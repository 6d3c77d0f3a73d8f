from marshmallow import fields

from awning.revisions import Collection
from awning.schemas import IdSchema, MoneyField, TimeField


class ShiftSchema(IdSchema):
    register_id = fields.UUID(required=True)
    opened_by = fields.UUID(required=True)
    opened_at = TimeField(required=True)
    opening_float = MoneyField(required=True)
    cash_totals = fields.Dict(fields.String(), fields.Integer(), required=True)
    closed_at = TimeField(required=True, allow_none=True)


SHIFTS = Collection("shifts", ShiftSchema())
