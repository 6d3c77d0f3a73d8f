from typing import Any

from marshmallow import fields, validate

from awning.limits import MAX_BARCODE_LENGTH
from awning.revisions import Collection
from awning.schemas import (
    CamelCaseSchema,
    CountField,
    IdSchema,
    MoneyField,
    RateField,
    TextField,
    TimeField,
    UnitCostField,
)

MAX_VARIANTS = 400
MAX_BARCODES_PER_VARIANT = 20
MAX_UNIT_CONVERSIONS = 10


class BarcodeField(TextField):
    def __init__(self, **options: Any) -> None:
        super().__init__(min_length=1, max_length=MAX_BARCODE_LENGTH, **options)


class CategorySchema(IdSchema):
    name = TextField(min_length=1)
    icon = TextField(min_length=1)
    color = TextField(min_length=1)


class VariantAttrsSchema(CamelCaseSchema):
    size = TextField()
    color = TextField()


class VariantSchema(IdSchema):
    attrs = fields.Nested(VariantAttrsSchema)
    barcodes = fields.List(BarcodeField(), validate=validate.Length(max=MAX_BARCODES_PER_VARIANT))
    price = MoneyField(allow_none=True)
    is_archived = fields.Boolean()


class UnitConversionSchema(IdSchema):
    secondary_unit = TextField(min_length=1)
    factor = CountField(minimum=2)
    barcode = BarcodeField(allow_none=True)
    price = MoneyField(allow_none=True)
    is_archived = fields.Boolean()


class ProductFieldsSchema(IdSchema):
    name = TextField(min_length=1)
    category_id = fields.UUID(allow_none=True)
    main_unit = TextField(min_length=1)
    price = MoneyField()
    weighed = fields.Boolean()
    catalog_ref = TextField(allow_none=True)
    tax_rate = RateField()
    scale_item_code = TextField(max_length=6, allow_none=True)
    image_id = fields.UUID(allow_none=True)
    is_favorite = fields.Boolean()
    is_archived = fields.Boolean()
    variants = fields.List(fields.Nested(VariantSchema), validate=validate.Length(max=MAX_VARIANTS))
    unit_conversions = fields.List(
        fields.Nested(UnitConversionSchema), validate=validate.Length(max=MAX_UNIT_CONVERSIONS)
    )


class ProductChangeSchema(ProductFieldsSchema):
    """Only what changed. A new product needs `name`, `price` and a variant."""

    cost = UnitCostField(allow_none=True)


class ProductSchema(ProductFieldsSchema):
    name_initials = fields.String(required=True)
    created_at = TimeField(required=True)


class ProductIdsSchema(CamelCaseSchema):
    product_ids = fields.List(fields.UUID(), required=True, validate=validate.Length(max=5000))


class ProductCostSchema(IdSchema):
    cost = UnitCostField(required=True, allow_none=True)


CATEGORIES = Collection("categories", CategorySchema())
PRODUCTS = Collection("products", ProductSchema())
