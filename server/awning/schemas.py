"""The camelCase base schema and the field types that carry the input limits."""

import re
from datetime import UTC, datetime
from decimal import Decimal
from functools import partial
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate

from awning.limits import MAX_AMOUNT, MAX_NAME_LENGTH, MAX_QTY

# PostgreSQL text cannot hold NUL or an unpaired surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
MIN_TIME = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIME = datetime(2200, 1, 1, tzinfo=UTC)


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class CamelCaseSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)
        if isinstance(field_obj, fields.List):
            field_obj.pre_load = [partial(validate_list_length, field_obj), *field_obj.pre_load]


def validate_list_length(field: fields.List[Any], value: object) -> object:
    """marshmallow checks the length last, after loading what may be a million items."""
    for validator in field.validators:
        if isinstance(validator, validate.Length) and isinstance(value, list):
            validator(value)
    return value


class IdSchema(CamelCaseSchema):
    id = fields.UUID(required=True)


class PageQuerySchema(CamelCaseSchema):
    offset = fields.Integer(load_default=0, validate=validate.Range(0, 10**7))


def validate_storable_text(value: str) -> None:
    if UNSTORABLE_CHARACTERS.search(value):
        raise ValidationError("Must not contain NUL or an unpaired surrogate.")


def validate_single_line(value: str) -> None:
    if "\n" in value:
        raise ValidationError("Must not contain a newline.")


class TextField(fields.String):
    def __init__(
        self, *, min_length: int = 0, max_length: int = MAX_NAME_LENGTH, **options: Any
    ) -> None:
        validators: list[Any] = [validate.Length(min_length, max_length), validate_storable_text]
        super().__init__(validate=validators, **options)


class PatternField(fields.String):
    """Text that matches `pattern`. In Python, `$` alone also matches before a final newline."""

    def __init__(self, pattern: str, **options: Any) -> None:
        super().__init__(validate=[validate.Regexp(pattern), validate_single_line], **options)


class MoneyField(fields.Integer):
    """An amount in minor currency units."""

    def __init__(self, *, minimum: int = 0, **options: Any) -> None:
        super().__init__(strict=True, validate=validate.Range(minimum, MAX_AMOUNT), **options)


class CountField(fields.Integer):
    def __init__(self, *, minimum: int = 0, maximum: int = MAX_QTY, **options: Any) -> None:
        super().__init__(strict=True, validate=validate.Range(minimum, maximum), **options)


class DecimalField(fields.Decimal):
    """A `Decimal` in Python and a number in JSON, with at most `max_places` decimal places."""

    def __init__(
        self, *, minimum: float = 0, maximum: float, max_places: int, **options: Any
    ) -> None:
        def validate_places(value: Decimal) -> None:
            if value.copy_abs() <= max(maximum, -minimum) and value != round(value, max_places):
                raise ValidationError(f"Must have at most {max_places} decimal places.")

        value_range = validate.Range(Decimal(str(minimum)), Decimal(str(maximum)))
        super().__init__(validate=[value_range, validate_places], **options)

    def _serialize(self, value: Decimal | None, *_args: Any, **_options: Any) -> Any:
        return None if value is None else float(value)


class QuantityField(DecimalField):
    def __init__(self, *, minimum: float = 0.001, **options: Any) -> None:
        super().__init__(minimum=minimum, maximum=MAX_QTY, max_places=3, **options)


class UnitCostField(DecimalField):
    def __init__(self, **options: Any) -> None:
        super().__init__(maximum=MAX_AMOUNT, max_places=4, **options)


class RateField(DecimalField):
    """A fraction from 0 to 1: 0.0025 is 0.25%."""

    def __init__(self, **options: Any) -> None:
        super().__init__(maximum=1, max_places=6, **options)


class PercentField(DecimalField):
    def __init__(self, **options: Any) -> None:
        super().__init__(maximum=100, max_places=2, **options)


class TimeField(fields.AwareDateTime):
    """An instant. Dumped like JavaScript's `toISOString()`, so that the strings sort by time."""

    def __init__(self, **options: Any) -> None:
        super().__init__(validate=validate_time_range, **options)

    def _serialize(self, value: datetime | None, *_args: Any, **_options: Any) -> str | None:
        return None if value is None else format_time(value)


def validate_time_range(value: datetime) -> None:
    if not MIN_TIME <= value <= MAX_TIME:
        raise ValidationError(f"Must be between {MIN_TIME.year} and {MAX_TIME.year}.")


def format_time(value: datetime) -> str:
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
