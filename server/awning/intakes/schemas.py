from typing import Any

from flask_smorest.fields import Upload
from marshmallow import fields, validate

from awning.intakes.models import IntakeStatus
from awning.intakes.recognition.figures import LineFlag
from awning.inventory.schemas import CountLineSchema
from awning.limits import MAX_LINES
from awning.products.schemas import MAX_VARIANTS
from awning.revisions import Collection
from awning.schemas import (
    CamelCaseSchema,
    CountField,
    IdSchema,
    QuantityField,
    TextField,
    TimeField,
    UnitCostField,
)


class SupplierSchema(IdSchema):
    name = TextField(min_length=1)
    phone = TextField()
    note = TextField()


class VariantQuantitySchema(CamelCaseSchema):
    variant_id = fields.UUID(required=True)
    qty = QuantityField(required=True, metadata={"description": "In main units."})


class ReceivedLineSchema(CamelCaseSchema):
    qty = QuantityField(required=True)
    unit = TextField(min_length=1, required=True)
    factor = CountField(minimum=1, load_default=1)
    cost = UnitCostField(load_default=None, metadata={"description": "Per `unit`."})
    allocations = fields.List(
        fields.Nested(VariantQuantitySchema),
        required=True,
        validate=validate.Length(1, MAX_VARIANTS),
    )
    note_name = TextField(load_default="")
    note_unit = TextField(load_default=None)


class IntakeConfirmationSchema(IdSchema):
    supplier_id = fields.UUID(load_default=None)
    lines = fields.List(
        fields.Nested(ReceivedLineSchema), required=True, validate=validate.Length(1, MAX_LINES)
    )
    opening_counts = fields.List(
        fields.Nested(CountLineSchema), load_default=list, validate=validate.Length(max=MAX_LINES)
    )


class IntakeLineSchema(CamelCaseSchema):
    name = fields.String(required=True)
    qty = fields.Float(required=True, allow_none=True)
    unit = fields.String(required=True, allow_none=True)
    cost = fields.Float(required=True, allow_none=True)
    amount = fields.Integer(required=True, allow_none=True)
    product_id = fields.UUID(allow_none=True)
    variant_id = fields.UUID(allow_none=True)
    factor = fields.Integer(allow_none=True)
    code = fields.String(allow_none=True)
    size = fields.String(allow_none=True)
    flags = fields.List(fields.Enum(LineFlag, by_value=True))
    allocations = fields.List(fields.Nested(VariantQuantitySchema))


class IntakeSummarySchema(IdSchema):
    status = fields.Enum(IntakeStatus, by_value=True, required=True)
    staff_id = fields.UUID(required=True)
    supplier_id = fields.UUID(required=True, allow_none=True)
    created_at = TimeField(required=True)
    total = fields.Integer(required=True, allow_none=True)
    photo_url = fields.String(required=True, allow_none=True)
    line_count = fields.Function(lambda intake: len(intake.lines), metadata={"type": "integer"})


class StoredLinesField(fields.Nested):
    """Documents its schema and passes through lines that the schema has already dumped."""

    def _serialize(self, *args: Any, **_options: Any) -> Any:
        return args[0]


class IntakeSchema(IntakeSummarySchema):
    lines = StoredLinesField(IntakeLineSchema, many=True, required=True)
    image_ids = fields.List(fields.UUID(), required=True)
    unread_page_numbers = fields.List(fields.Integer(), required=True)
    error_code = fields.String(required=True, allow_none=True)


class NoteUploadSchema(CamelCaseSchema):
    files = fields.List(Upload(), required=True)


class PurchaseItemChangeSchema(IdSchema):
    supplier_id = fields.UUID(required=True, allow_none=True)
    qty = QuantityField(minimum=0, required=True, metadata={"description": "0 removes the item."})


class PurchaseItemSchema(PurchaseItemChangeSchema):
    product_id = fields.UUID(required=True)


class PurchaseChangesSchema(CamelCaseSchema):
    items = fields.List(
        fields.Nested(PurchaseItemChangeSchema),
        required=True,
        validate=validate.Length(1, MAX_LINES),
    )


SUPPLIERS = Collection("suppliers", SupplierSchema())
