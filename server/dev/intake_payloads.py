"""Builds `intake.confirm` payloads as the app sends them, for demo data and tests."""

from typing import Any

from dev.payloads import Json, generate_id


def build_intake_line(
    product: Json, qty: float, cost: float | None = None, factor: int = 1, **fields: Any
) -> Json:
    return {
        "qty": qty,
        "unit": product.get("mainUnit", "piece"),
        "factor": factor,
        "cost": cost,
        "allocations": [{"variantId": product["variants"][0]["id"], "qty": qty * factor}],
        **fields,
    }


def build_intake(lines: list[Json], **fields: Any) -> Json:
    return {"id": generate_id(), "lines": lines, **fields}
