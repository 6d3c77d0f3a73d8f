from marshmallow import fields, validate

from awning.limits import MAX_LINES
from awning.revisions import Collection
from awning.schemas import CamelCaseSchema, IdSchema, QuantityField, TimeField


class StockLevelSchema(IdSchema):
    qty = fields.Float(required=True)
    first_stocked_at = TimeField(required=True, allow_none=True)
    last_sold_at = TimeField(required=True, allow_none=True)


class CountLineSchema(CamelCaseSchema):
    variant_id = fields.UUID(required=True)
    qty = QuantityField(minimum=0, required=True)


class StockCountSchema(CamelCaseSchema):
    lines = fields.List(
        fields.Nested(CountLineSchema), required=True, validate=validate.Length(1, MAX_LINES)
    )


STOCK_LEVELS = Collection("stockLevels", StockLevelSchema())
