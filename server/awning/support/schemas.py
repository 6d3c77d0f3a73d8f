from base64 import b64decode
from typing import Any

from marshmallow import ValidationError, fields, validate

from awning.limits import MAX_MESSAGE_LENGTH
from awning.schemas import CamelCaseSchema, CountField, IdSchema, TextField, TimeField
from awning.support.links import GUIDE_TITLES, SCREEN_TITLES
from awning.support.models import MessageKind

MAX_INTEGER = 2**31 - 1
MAX_ERROR_CODE_COUNT = 10
STEP_STATES = ("pending", "done", "skipped")


class SequenceField(fields.Integer):
    def __init__(self, *, minimum: int = 0, **options: Any) -> None:
        super().__init__(validate=validate.Range(minimum, MAX_INTEGER), **options)


class Base64Field(fields.String):
    def _deserialize(self, value: Any, *args: Any, **options: Any) -> Any:
        try:
            return b64decode(super()._deserialize(value, *args, **options), validate=True)
        except ValueError:
            raise ValidationError("Must be Base64.") from None


class ChecklistSchema(CamelCaseSchema):
    product = fields.String(required=True, validate=validate.OneOf(STEP_STATES))
    printer = fields.String(required=True, validate=validate.OneOf(STEP_STATES))
    scale = fields.String(required=True, validate=validate.OneOf(STEP_STATES))


class PeripheralDetailsSchema(CamelCaseSchema):
    status = TextField(required=True)
    settings = TextField(required=True)


class DeviceDetailsSchema(CamelCaseSchema):
    """Any other field is refused, so that no record of the store can travel with these."""

    app_version = TextField()
    system = TextField()
    language = TextField()
    register_number = CountField()
    is_online = fields.Boolean()
    minutes_since_sync = CountField(maximum=MAX_INTEGER)
    unsynced_count = CountField(maximum=MAX_INTEGER)
    rejected_count = CountField(maximum=MAX_INTEGER)
    receipt_printer = fields.Nested(PeripheralDetailsSchema)
    label_printer = fields.Nested(PeripheralDetailsSchema)
    scale = fields.Nested(PeripheralDetailsSchema)
    error_codes = fields.List(TextField(), validate=validate.Length(max=MAX_ERROR_CODE_COUNT))


class MessageContentSchema(IdSchema):
    text = TextField(max_length=MAX_MESSAGE_LENGTH, load_default="")
    device_details = fields.Nested(DeviceDetailsSchema, load_default=None)
    rating = CountField(minimum=1, maximum=5, load_default=None)


class NewSupportMessageSchema(MessageContentSchema):
    photo = Base64Field(load_default=None, metadata={"description": "JPEG, PNG or WebP in Base64"})


class SupportMessageSchema(MessageContentSchema):
    sequence = fields.Integer(required=True)
    kind = fields.Enum(MessageKind, by_value=True, required=True)
    agent_name = fields.String(allow_none=True)
    image_id = fields.UUID(allow_none=True)
    guide_id = fields.String(allow_none=True, validate=validate.OneOf(list(GUIDE_TITLES)))
    screen_id = fields.String(allow_none=True, validate=validate.OneOf(list(SCREEN_TITLES)))
    created_at = TimeField(required=True)


class SupportThreadSchema(IdSchema):
    last_sequence = fields.Integer(required=True)
    staff_read_sequence = fields.Integer(required=True)
    agent_read_sequence = fields.Integer(required=True)
    agent_read_at = TimeField(required=True, allow_none=True)


class SupportPageSchema(CamelCaseSchema):
    thread = fields.Nested(SupportThreadSchema, required=True, allow_none=True)
    messages = fields.List(fields.Nested(SupportMessageSchema), required=True)


class SupportPageQuerySchema(CamelCaseSchema):
    after = SequenceField(load_default=0)
    before = SequenceField(load_default=None)


class SupportActivitySchema(CamelCaseSchema):
    read_sequence = SequenceField(load_default=0)
    checklist = fields.Nested(ChecklistSchema, load_default=None)
    is_typing = fields.Boolean(load_default=False)
