from marshmallow import fields

from awning.schemas import CamelCaseSchema, IdSchema, TextField, TimeField
from awning.stores.models import Role
from awning.stores.schemas import StaffMemberSchema


class NewInvitationSchema(CamelCaseSchema):
    name = TextField(min_length=1, required=True)
    phone = TextField(max_length=32, required=True)
    role = fields.Enum(Role, by_value=True, required=True)


class InvitationSchema(NewInvitationSchema, IdSchema):
    pass


class StaffChangeSchema(CamelCaseSchema):
    name = TextField(min_length=1)
    role = fields.Enum(Role, by_value=True)
    active = fields.Boolean()


class StaffContactSchema(StaffMemberSchema):
    phone = fields.String(required=True)


class SignedInRegisterSchema(IdSchema):
    number = fields.Integer(required=True)
    name = fields.String(required=True)
    last_synced_at = TimeField(required=True, allow_none=True)
    staff_ids = fields.List(fields.UUID(), required=True)


class TeamSchema(CamelCaseSchema):
    staff_members = fields.List(fields.Nested(StaffContactSchema), required=True)
    invitations = fields.List(fields.Nested(InvitationSchema), required=True)
    registers = fields.List(fields.Nested(SignedInRegisterSchema), required=True)


class ConfirmationSchema(CamelCaseSchema):
    code = TextField(max_length=6, required=True, metadata={"description": "A new sign-in code."})
