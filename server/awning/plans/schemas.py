from marshmallow import fields

from awning.posters.schemas import IncompleteTextsSchema
from awning.promotions.schemas import PromotionSchema
from awning.schemas import CamelCaseSchema


class EvidenceSchema(CamelCaseSchema):
    """The figures behind a plan. Its `kind` decides which are present; the app words them."""

    count = fields.Integer()
    day_count = fields.Integer()
    amount = fields.Integer()
    reference_amount = fields.Integer()
    percent = fields.Integer()
    ratio = fields.Float()


class PlanSchema(IncompleteTextsSchema):
    kind = fields.String(required=True)
    promotion = fields.Nested(PromotionSchema, required=True)
    evidence = fields.Nested(EvidenceSchema, required=True)
    extra_sales_pct = fields.Integer(required=True, allow_none=True)
    is_below_cost = fields.Boolean(required=True)
    copy = fields.String(required=True)
    poster_variation = fields.Integer(required=True)
    preview_uri = fields.String(required=True)


class PlanListSchema(CamelCaseSchema):
    sale_count = fields.Integer(required=True)
    history_days = fields.Integer(required=True)
    has_history = fields.Boolean(required=True)
    plans = fields.List(fields.Nested(PlanSchema), required=True)
