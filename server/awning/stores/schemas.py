from functools import cache
from zoneinfo import available_timezones

from babel.numbers import is_currency
from marshmallow import ValidationError, fields, validate

from awning.revisions import Collection
from awning.schemas import (
    CamelCaseSchema,
    CountField,
    DecimalField,
    MoneyField,
    PatternField,
    PercentField,
    RateField,
    TextField,
    TimeField,
)
from awning.stores.models import Role

MAX_RECEIPT_TEXT_LENGTH = 500

get_time_zone_names = cache(available_timezones)


def validate_currency(value: str) -> None:
    if not is_currency(value):
        raise ValidationError("Must be an ISO 4217 currency code.")


def validate_time_zone(value: str) -> None:
    if value not in get_time_zone_names():
        raise ValidationError("Must be an IANA time zone name.")


class TopUpRuleSchema(CamelCaseSchema):
    amount = MoneyField(minimum=1, required=True)
    bonus = MoneyField(required=True)


class StoreSettingsSchema(CamelCaseSchema):
    name = TextField(min_length=1)
    category = TextField(min_length=1)
    opened_on = fields.Date(allow_none=True)
    currency = fields.String(validate=validate_currency)
    currency_decimals = fields.Integer(strict=True, validate=validate.OneOf([0, 2, 3]))
    time_zone = fields.String(validate=validate_time_zone)
    country = PatternField("^[A-Z]{2}$")
    receipt_header = TextField(max_length=MAX_RECEIPT_TEXT_LENGTH)
    receipt_footer = TextField(max_length=MAX_RECEIPT_TEXT_LENGTH)
    fee_rate = RateField()
    is_tax_included = fields.Boolean()
    cash_rounding_increment = CountField(minimum=1)
    cashier_discount_limit_pct = PercentField()
    points_per_currency_unit = DecimalField(maximum=1000, max_places=3)
    is_redemption_enabled = fields.Boolean()
    redemption_points_per_currency_unit = CountField(minimum=1)
    top_up_rules = fields.List(fields.Nested(TopUpRuleSchema), validate=validate.Length(max=20))
    slow_moving_days = CountField(minimum=1, maximum=365)
    lead_days = CountField(maximum=365)
    cover_days = CountField(maximum=365)
    scale_label_layout = PatternField("^[FWNEC]{13,18}$", allow_none=True)


class StoreFinancesSchema(CamelCaseSchema):
    monthly_fixed_cost = MoneyField()
    initial_investment = MoneyField()


class StoreChangeSchema(StoreSettingsSchema, StoreFinancesSchema):
    """Every field is optional: an update carries only the fields that changed."""


class StoreSchema(StoreSettingsSchema):
    # Empty until the store is set up.
    name = TextField()
    category = TextField()
    id = fields.UUID(required=True)
    owner_id = fields.UUID(required=True)
    is_set_up = fields.Boolean(required=True)
    first_sale_at = TimeField(required=True, allow_none=True)


class StaffMemberSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    role = fields.Enum(Role, by_value=True, required=True)
    active = fields.Boolean(required=True)


class FlagSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    code = fields.String(required=True)
    staff_id = fields.UUID(required=True, allow_none=True)
    ref_id = fields.UUID(required=True)
    details = fields.Dict(required=True)
    created_at = TimeField(required=True)


STORES = Collection("stores", StoreSchema())
STAFF_MEMBERS = Collection("staffMembers", StaffMemberSchema())
FLAGS = Collection("flags", FlagSchema())
