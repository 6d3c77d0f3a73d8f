from marshmallow import fields

from awning.schemas import CamelCaseSchema, MoneyField


class CatalogItemSchema(CamelCaseSchema):
    barcode = fields.String(required=True)
    name = fields.String(required=True)
    brand = fields.String(required=True)
    spec = fields.String(required=True)
    source = fields.String(required=True)
    ref_price = MoneyField(required=True, allow_none=True)


class CatalogLookupSchema(CamelCaseSchema):
    item = fields.Nested(CatalogItemSchema, required=True, allow_none=True)
