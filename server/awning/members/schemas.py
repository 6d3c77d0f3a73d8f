from marshmallow import fields

from awning.revisions import Collection
from awning.schemas import (
    IdSchema,
    MoneyField,
    PercentField,
    TextField,
    TimeField,
)


class MemberChangeSchema(IdSchema):
    name = TextField(min_length=1)
    phone = TextField(max_length=32)
    birthday = fields.Date(allow_none=True)


class MemberSchema(MemberChangeSchema):
    points = fields.Integer(required=True)
    balance = fields.Integer(required=True)
    bonus_balance = fields.Integer(required=True)
    lifetime_spend = fields.Integer(required=True)
    created_at = TimeField(required=True)


class MemberLevelSchema(IdSchema):
    name = TextField(min_length=1)
    min_spend = MoneyField()
    discount_pct = PercentField()


class LedgerEntrySchema(IdSchema):
    kind = fields.String(required=True)
    ref_id = fields.UUID(required=True)
    occurred_at = TimeField(required=True)


class BalanceTxnSchema(LedgerEntrySchema):
    amount = fields.Integer(required=True)


class PointsTxnSchema(LedgerEntrySchema):
    points = fields.Integer(required=True)


MEMBERS = Collection("members", MemberSchema())
MEMBER_LEVELS = Collection("memberLevels", MemberLevelSchema())
