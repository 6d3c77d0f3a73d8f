"""The numbered groups of columns that hold a product's secondary units."""

from dataclasses import dataclass
from typing import Any, NamedTuple

from awning.products.schemas import MAX_UNIT_CONVERSIONS


class UnitFields(NamedTuple):
    """The field names of one group."""

    name: str
    factor: str
    barcode: str
    price: str


@dataclass
class UnitValues:
    """None means that the file gives no value. `price` is in minor units."""

    secondary_unit: str
    factor: int
    barcode: str | None
    price: int | None


UNIT_FIELD_GROUPS = [
    UnitFields(*(f"unit{number}_{part}" for part in UnitFields._fields))
    for number in range(1, MAX_UNIT_CONVERSIONS + 1)
]
TITLE_PREFIX_PATTERN = "((bigger|secondary)unit|[大副]单位|辅助单位)"
# In the order of `UnitFields`.
TITLE_SUFFIX_PATTERNS = (
    "(name|名称)?",
    "(holds|factor|内含|换算率?)",
    "(barcode|条形?码)",
    "(price|售价)",
)
EXPORT_TITLE_SUFFIXES = ("", " holds", " barcode", " price")


def build_unit_title_patterns() -> dict[str, tuple[str]]:
    """Return the title pattern of each field. The first group's number is optional."""
    return {
        field_name: (f"{TITLE_PREFIX_PATTERN}{'1?' if number == 1 else number}{suffix}",)
        for number, fields in enumerate(UNIT_FIELD_GROUPS, start=1)
        for field_name, suffix in zip(fields, TITLE_SUFFIX_PATTERNS, strict=True)
    }


def list_unit_titles(group_count: int) -> list[str]:
    return [
        f"Bigger unit {number}{suffix}"
        for number in range(1, group_count + 1)
        for suffix in EXPORT_TITLE_SUFFIXES
    ]


def find_unit_problem(values: dict[str, Any], groups: list[UnitFields]) -> tuple[str, str] | None:
    """Return the field name and the error code of the first unusable unit in a row's `values`."""
    unit_names = {values.get("main_unit", "").casefold()}
    for fields in groups:
        given_fields = [field_name for field_name in fields if field_name in values]
        if not given_fields:
            continue
        if fields.name not in values or fields.factor not in values:
            return given_fields[0], "incomplete_unit"
        if values[fields.factor] < 2:
            return fields.factor, "factor_too_small"
        if values[fields.name].casefold() in unit_names:
            return fields.name, "repeated_unit"
        unit_names.add(values[fields.name].casefold())
    return None


def extract_units(values: dict[str, Any], groups: list[UnitFields]) -> list[UnitValues]:
    """Remove the unit fields from `values`, and return the units by ascending factor."""
    units = [
        UnitValues(*(values.pop(field_name, None) for field_name in fields))
        for fields in groups
        if fields.name in values
    ]
    return sorted(units, key=lambda unit: unit.factor)
