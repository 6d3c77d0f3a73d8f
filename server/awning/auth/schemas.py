from marshmallow import fields

from awning.languages import LanguageSchema
from awning.schemas import CamelCaseSchema, TextField
from awning.stores.models import Role


class CodeRequestSchema(LanguageSchema):
    phone = TextField(max_length=32, required=True)


class VerificationSchema(CamelCaseSchema):
    phone = TextField(max_length=32, required=True)
    code = TextField(max_length=6, required=True)
    register_id = fields.UUID(metadata={"description": "Stable per device; generated if omitted."})
    register_name = TextField(load_default="")
    store_id = fields.UUID(metadata={"description": "Sign in to this store or not at all."})


class StoreIdSchema(CamelCaseSchema):
    store_id = fields.UUID(required=True)


class StoreChoiceSchema(StoreIdSchema):
    name = fields.String(required=True)
    role = fields.Enum(Role, by_value=True, required=True)
    is_invitation = fields.Boolean(required=True)


class SessionSchema(CamelCaseSchema):
    token = fields.String(required=True)
    store_id = fields.UUID(required=True)
    staff_id = fields.UUID(required=True)
    role = fields.Enum(Role, by_value=True, required=True)
    register_id = fields.UUID(required=True)
    register_number = fields.Integer(required=True)
    store_choices = fields.List(fields.Nested(StoreChoiceSchema), required=True)
