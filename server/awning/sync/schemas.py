from marshmallow import Schema, fields, validate

from awning.limits import MAX_PUSH_OPERATIONS
from awning.schemas import CamelCaseSchema, IdSchema, PatternField, TextField, TimeField
from awning.sync.models import Outcome
from awning.sync.registry import COLLECTIONS, OPERATION_TYPES

CURSOR_PATTERN = r"^([0-9a-f]{32}\.[0-9]{1,18})?$"

# Documents the payload of each operation type in the OpenAPI file.
OperationPayloadsSchema = Schema.from_dict(
    {
        name.replace(".", "_"): fields.Nested(operation_type.schema, data_key=name)
        for name, operation_type in OPERATION_TYPES.items()
    },
    name="OperationPayloadsSchema",
)

RecordsSchema = Schema.from_dict(
    {collection.name: fields.List(fields.Nested(collection.schema)) for collection in COLLECTIONS},
    name="RecordsSchema",
)


class DirectOperationSchema(IdSchema):
    """An operation sent to its own route, which implies the type."""

    payload = fields.Dict(required=True, metadata={"description": "See OperationPayloads."})
    staff_id = fields.UUID(metadata={"description": "The author; defaults to the token's."})
    occurred_at = TimeField(required=True)


class OperationSchema(DirectOperationSchema):
    type = TextField(required=True)
    is_direct = fields.Boolean(
        load_default=False, metadata={"description": "The register waits for the result."}
    )


class PushSchema(CamelCaseSchema):
    operations = fields.List(
        fields.Nested(OperationSchema),
        required=True,
        validate=validate.Length(max=MAX_PUSH_OPERATIONS),
    )
    cursor = PatternField(
        CURSOR_PATTERN,
        load_default="",
        metadata={"description": "If given, nothing is applied when its epoch is outdated."},
    )


class OperationErrorSchema(CamelCaseSchema):
    status = fields.Integer(required=True)
    code = fields.String(required=True)
    message = fields.String(required=True)
    details = fields.Dict(required=True)


class OperationResultSchema(IdSchema):
    outcome = fields.Enum(Outcome, by_value=True, required=True)
    error = fields.Nested(OperationErrorSchema, required=True, allow_none=True)


class PushResultSchema(CamelCaseSchema):
    results = fields.List(fields.Nested(OperationResultSchema), required=True)


class PullQuerySchema(CamelCaseSchema):
    since = PatternField(CURSOR_PATTERN, load_default="")


class PullPageSchema(CamelCaseSchema):
    records = fields.Nested(RecordsSchema, required=True)
    deleted_ids = fields.Dict(fields.String(), fields.List(fields.UUID()), required=True)
    cursor = fields.String(required=True)
    remaining_count = fields.Integer(required=True)
    server_time = TimeField(required=True)
    has_payment_gateway = fields.Boolean(required=True)
