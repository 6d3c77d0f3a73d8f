"""Dumps many records through a marshmallow schema, serialising each repeated value only once."""

from collections.abc import Callable
from functools import lru_cache
from typing import Any

from marshmallow import Schema, fields

Serializer = Callable[[Any], Any]

CACHED_VALUE_COUNT = 4096


def build_serializer(schema: Schema) -> Serializer:
    """Return the equivalent of `schema.dump` for a dict. `schema` must have no dump hooks."""
    field_serializers = [
        (name, field.data_key, _build_field_serializer(field))
        for name, field in schema.dump_fields.items()
    ]
    return lambda record: {
        key: serialize(record[name]) for name, key, serialize in field_serializers if name in record
    }


def _build_field_serializer(field: fields.Field[Any]) -> Serializer:
    if isinstance(field, fields.Nested):
        return build_serializer(field.schema)
    if isinstance(field, fields.List):
        serialize_item = _build_field_serializer(field.inner)
        return lambda items: list(map(serialize_item, items))

    @lru_cache(CACHED_VALUE_COUNT)
    def serialize_value(value: Any) -> Any:
        return field.serialize("value", {"value": value})

    return serialize_value
