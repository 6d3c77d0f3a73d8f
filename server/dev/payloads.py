"""Builds wire payloads as the app sends them, for demo data, tests and benchmarks."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import uuid4

from awning.barcodes import calculate_check_digit
from awning.database import get_current_time
from awning.money import allocate_amount, round_amount

Json = dict[str, Any]


def generate_id() -> str:
    return str(uuid4())


def build_barcode(item_number: int) -> str:
    """Return a valid EAN-13 under prefix 952, which GS1 reserves for demonstrations."""
    digits = f"952{item_number:09d}"
    return f"{digits}{calculate_check_digit(digits)}"


def build_operation(type_name: str, payload: Json, occurred_at: datetime | None = None) -> Json:
    time = (occurred_at or get_current_time()).isoformat()
    return {"id": generate_id(), "type": type_name, "payload": payload, "occurredAt": time}


def build_product(barcodes: Sequence[str] = (), **fields: Any) -> Json:
    variant = {"id": generate_id(), "barcodes": list(barcodes)}
    return {"id": generate_id(), "name": "Product", "price": 1000, "variants": [variant], **fields}


def build_sale_line(product: Json, qty: float = 1, **fields: Any) -> Json:
    amount = round_amount(product["price"] * Decimal(str(qty)))
    return {
        "id": generate_id(),
        "variantId": product["variants"][0]["id"],
        "name": product["name"],
        "qty": qty,
        "unit": product.get("mainUnit", "piece"),
        "weighed": product.get("weighed", False),
        "listPrice": product["price"],
        "unitPrice": product["price"],
        "amount": amount,
        "netAmount": amount,
        **fields,
    }


def build_payment(method: str, amount: int, **fields: Any) -> Json:
    return {"id": generate_id(), "method": method, "amount": amount, **fields}


def build_sale(
    lines: list[Json], method: str = "cash", savings: Sequence[Json] = (), **fields: Any
) -> Json:
    """Return a sale paid with one tender, with `savings` spread over all `lines`."""
    amounts = [line["amount"] for line in lines]
    discount = sum(saving["amount"] for saving in savings)
    total = sum(amounts) - discount
    net_amounts = allocate_amount(total, amounts)
    return {
        "id": generate_id(),
        "number": "01-000001",
        "lines": [{**line, "netAmount": net} for line, net in zip(lines, net_amounts, strict=True)],
        "payments": [build_payment(method, total)],
        "subtotal": sum(amounts),
        "discount": discount,
        "savings": list(savings),
        "total": total,
        **fields,
    }


def build_refund(sale: Json, qty: float, amount: int, line_index: int = 0, **fields: Any) -> Json:
    """Return a refund of one line to the sale's first tender."""
    payment = sale["payments"][0]
    return {
        "id": generate_id(),
        "saleId": sale["id"],
        "amount": amount,
        "lines": [{"saleLineId": sale["lines"][line_index]["id"], "qty": qty, "amount": amount}],
        "payments": [{"paymentId": payment["id"], "method": payment["method"], "amount": amount}],
        **fields,
    }
