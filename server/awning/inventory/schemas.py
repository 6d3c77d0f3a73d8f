from marshmallow import fields, validate

from awning.inventory.models import MoveReason
from awning.limits import MAX_LINES, MAX_QTY
from awning.revisions import Collection
from awning.schemas import (
    CamelCaseSchema,
    IdSchema,
    PageQuerySchema,
    QuantityField,
    TextField,
    TimeField,
)

ADJUSTMENT_REASONS = ("expired", "damaged", "lost", "ownUse", "supplierReturn", "found")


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


class StockAdjustmentSchema(CamelCaseSchema):
    variant_id = fields.UUID(required=True)
    qty = QuantityField(minimum=-MAX_QTY, required=True, metadata={"description": "Signed."})
    reason = fields.String(required=True, validate=validate.OneOf(ADJUSTMENT_REASONS))
    note = TextField(load_default="")


class MoveQuerySchema(PageQuerySchema):
    variant_id = fields.UUID()
    reason = fields.Enum(MoveReason, by_value=True)


class StockMoveSchema(IdSchema):
    product_id = fields.UUID(required=True)
    variant_id = fields.UUID(required=True)
    qty = fields.Float(required=True)
    reason = fields.Enum(MoveReason, by_value=True, required=True)
    ref_id = fields.UUID(required=True)
    staff_id = fields.UUID(required=True)
    occurred_at = TimeField(required=True)
    unit_cost = fields.Float(required=True, allow_none=True)
    adjustment_reason = fields.String(required=True, allow_none=True)
    counted_qty = fields.Float(required=True, allow_none=True)
    note = fields.String(required=True)


STOCK_LEVELS = Collection("stockLevels", StockLevelSchema())
