from marshmallow import fields, validate

from awning.images.schemas import ImageSchema
from awning.languages import LanguageSchema
from awning.posters.holidays import HOLIDAY_DATES
from awning.posters.scenes import Scene
from awning.schemas import CamelCaseSchema, CountField, IdSchema, TextField, TimeField

MAX_HEADLINE_LENGTH = 80


class PosterRequestSchema(LanguageSchema):
    scene = fields.Enum(Scene, by_value=True, required=True)
    variation = CountField(load_default=0)
    product_id = fields.UUID(load_default=None)
    promotion_id = fields.UUID(load_default=None)
    holiday = fields.String(load_default=None, validate=validate.OneOf(list(HOLIDAY_DATES)))
    headline = TextField(max_length=MAX_HEADLINE_LENGTH, load_default="")


class PosterSchema(IdSchema):
    scene = fields.Enum(Scene, by_value=True, required=True)
    image = fields.Nested(ImageSchema, required=True)
    image_url = fields.String(required=True)
    headline = fields.String(required=True)
    copy = fields.String(required=True)
    promo_id = fields.UUID(required=True, allow_none=True)
    has_missing_characters = fields.Boolean(required=True)
    is_saved = fields.Boolean(required=True)
    created_at = TimeField(required=True)


class IncompleteTextsSchema(CamelCaseSchema):
    incomplete_texts = fields.List(
        fields.String(),
        required=True,
        metadata={"description": "The store's texts with characters that the fonts lack."},
    )


class GeneratedPosterSchema(PosterSchema, IncompleteTextsSchema):
    pass


class ScenePreviewSchema(CamelCaseSchema):
    scene = fields.Enum(Scene, by_value=True, required=True)
    preview_uri = fields.String(required=True)


class HolidaySchema(CamelCaseSchema):
    key = fields.String(required=True)
    day = fields.Date(required=True)
