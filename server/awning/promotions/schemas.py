from typing import Any

from marshmallow import Schema, ValidationError, fields, validate, validates_schema

from awning.promotions.models import PromotionStatus, PromotionType
from awning.revisions import Collection
from awning.schemas import CountField, IdSchema, MoneyField, PercentField, TextField, TimeField

MAX_PROMOTION_PRODUCTS = 5000

PARAM_FIELDS: dict[str, fields.Field[Any]] = {
    "discountPct": PercentField(),
    "specialPrice": MoneyField(),
    "unitInterval": CountField(minimum=2),
    "buyQty": CountField(minimum=1),
    "freeQty": CountField(minimum=1),
    "minQty": CountField(minimum=2),
    "bundleQty": CountField(minimum=2),
    "bundlePrice": MoneyField(),
    "thresholdAmount": MoneyField(minimum=1),
    "discountAmount": MoneyField(minimum=1),
    "isRepeatable": fields.Boolean(),
}
PromotionParamsSchema = Schema.from_dict(PARAM_FIELDS, name="PromotionParamsSchema")

PARAM_NAME_SETS = {
    PromotionType.TIMED_DISCOUNT: [{"discountPct"}, {"specialPrice"}],
    PromotionType.NTH_ITEM: [{"unitInterval", "discountPct"}],
    PromotionType.BUY_X_GET_Y: [{"buyQty", "freeQty"}],
    PromotionType.MULTI_BUY: [{"minQty", "discountPct"}, {"bundleQty", "bundlePrice"}],
    PromotionType.SPEND_OFF: [{"thresholdAmount", "discountAmount", "isRepeatable"}],
}


class PromotionSchema(IdSchema):
    name = TextField()
    type = fields.Enum(PromotionType, by_value=True)
    params = fields.Nested(PromotionParamsSchema)
    product_ids = fields.List(fields.UUID(), validate=validate.Length(max=MAX_PROMOTION_PRODUCTS))
    starts_at = TimeField()
    ends_at = TimeField()
    is_daily = fields.Boolean()
    status = fields.Enum(PromotionStatus, by_value=True)
    ai_generated = fields.Boolean()

    @validates_schema
    def validate_params(self, values: dict[str, Any], **_options: Any) -> None:
        """`type` and `params` change together, so that last-write-wins cannot mix two types."""
        if "type" not in values and "params" not in values:
            return
        name_sets = PARAM_NAME_SETS[values["type"]] if "type" in values else []
        if set(values.get("params", ())) not in name_sets:
            raise ValidationError(f"Keys do not match type={values.get('type')}.", "params")


PROMOTIONS = Collection("promotions", PromotionSchema())
