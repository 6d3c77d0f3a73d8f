from marshmallow import fields, validate
from webargs.fields import DelimitedList

from awning.imports.dates import DATE_ORDERS
from awning.imports.service import IMPORTERS
from awning.imports.spreadsheets import MIME_TYPES
from awning.products.schemas import VariantAttrsSchema
from awning.schemas import CamelCaseSchema


class KindQuerySchema(CamelCaseSchema):
    kind = fields.String(required=True, validate=validate.OneOf(list(IMPORTERS)))


class ExportQuerySchema(KindQuerySchema):
    file_format = fields.String(required=True, validate=validate.OneOf(list(MIME_TYPES)))


class ImportQuerySchema(KindQuerySchema):
    column_fields = DelimitedList(fields.String())
    decimal_separator = fields.String(validate=validate.OneOf([".", ","]))
    date_order = fields.String(validate=validate.OneOf(DATE_ORDERS))


class ImportColumnSchema(CamelCaseSchema):
    title = fields.String(required=True)
    sample = fields.String(required=True)
    field = fields.String(required=True)


class ImportRowSchema(CamelCaseSchema):
    """A variant or a member. Amounts are in minor units."""

    row = fields.Integer(required=True)
    name = fields.String(required=True)
    attrs = fields.Nested(VariantAttrsSchema)
    barcode = fields.String(allow_none=True)
    barcodes = fields.List(fields.String())
    price = fields.Integer(allow_none=True)
    cost = fields.Float(allow_none=True)
    stock = fields.Float(allow_none=True)
    category = fields.String(allow_none=True)
    main_unit = fields.String(allow_none=True)
    weighed = fields.Boolean(allow_none=True)
    tax_rate = fields.Float(allow_none=True)
    phone = fields.String()
    birthday = fields.Date(allow_none=True)
    points = fields.Integer()
    balance = fields.Integer()


class ImportProblemSchema(CamelCaseSchema):
    row = fields.Integer(required=True)
    column = fields.String(required=True)
    code = fields.String(required=True)
    value = fields.String(required=True)
    is_skipped = fields.Boolean(required=True)
    details = fields.Dict(required=True)


class ImportRowsSchema(CamelCaseSchema):
    rows = fields.List(fields.Nested(ImportRowSchema), required=True)
    errors = fields.List(fields.Nested(ImportProblemSchema), required=True)


class ImportReportSchema(ImportRowsSchema):
    """`rows` holds the first 5 accepted rows, and `errors` the first 1,000 problems."""

    columns = fields.List(fields.Nested(ImportColumnSchema), required=True)
    available_fields = fields.List(fields.String(), required=True)
    missing_fields = fields.List(fields.String(), required=True)
    error_count = fields.Integer(required=True)
    skipped_row_count = fields.Integer(required=True)
    new_count = fields.Integer(required=True)
    updated_count = fields.Integer(required=True)
    unchanged_count = fields.Integer(required=True)
