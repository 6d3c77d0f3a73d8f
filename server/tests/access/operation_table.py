"""Every operation type: who may send it, a valid payload, and the answer to another store."""

from collections.abc import Callable
from dataclasses import dataclass

from dev.intake_payloads import build_intake, build_intake_line
from dev.payloads import build_product, build_refund, build_sale, build_sale_line, generate_id

OWNER = ("owner",)
SELLERS = ("owner", "cashier")
STOCK_STAFF = ("owner", "clerk")
ALL_STAFF = ("owner", "cashier", "clerk")


@dataclass(frozen=True)
class OperationCase:
    roles: tuple[str, ...]
    # Takes a `SampleStore`.
    build_payload: Callable
    # 200 if the payload is also valid in the sender's own store.
    other_store_status: int = 404


def build_sample_sale(store):
    return build_sale([build_sale_line(store.product)], memberId=store.member["id"])


def build_sample_refund(store):
    return build_refund(store.sale, 1, 1000)


def build_sample_intake(store):
    line = build_intake_line(store.product, 6, 500, noteName="Tea")
    return build_intake([line], supplierId=store.supplier["id"])


def select_id(record_name):
    return lambda store: {"id": getattr(store, record_name)["id"]}


def build_save_case(roles, record_name):
    """Ids are per store, so another store that saves this id creates a record of its own."""
    return OperationCase(
        roles,
        lambda store: {**getattr(store, record_name), "name": "Renamed"},
        other_store_status=200,
    )


def build_fixed_case(roles, payload):
    return OperationCase(roles, lambda _store: payload, other_store_status=200)


OPERATION_CASES = {
    "category.delete": OperationCase(STOCK_STAFF, select_id("category")),
    "category.save": build_save_case(STOCK_STAFF, "category"),
    "exchange.create": OperationCase(
        SELLERS,
        lambda store: {"refund": build_sample_refund(store), "sale": build_sample_sale(store)},
    ),
    "flag.dismiss": OperationCase(OWNER, select_id("flag")),
    "intake.confirm": OperationCase(STOCK_STAFF, build_sample_intake),
    "member.delete": OperationCase(OWNER, select_id("member")),
    "member.payOut": OperationCase(
        OWNER, lambda store: {"memberId": store.member["id"], "amount": store.top_up["amount"]}
    ),
    "member.save": build_save_case(SELLERS, "member"),
    "memberLevel.delete": OperationCase(OWNER, select_id("member_level")),
    "memberLevel.save": build_save_case(OWNER, "member_level"),
    "product.quickAdd": OperationCase(ALL_STAFF, lambda _: build_product(), other_store_status=200),
    "product.save": build_save_case(STOCK_STAFF, "unsold_product"),
    "product.setInitialPrice": OperationCase(
        SELLERS, lambda store: {"id": store.unsold_product["id"], "price": 1}
    ),
    "promotion.delete": OperationCase(OWNER, select_id("promotion")),
    "promotion.save": build_save_case(OWNER, "promotion"),
    "refund.create": OperationCase(SELLERS, build_sample_refund),
    "refund.void": OperationCase(OWNER, select_id("refund")),
    "sale.create": OperationCase(SELLERS, build_sample_sale, other_store_status=200),
    "shift.close": build_fixed_case(SELLERS, {"countedCash": 100}),
    "shift.moveCash": build_fixed_case(SELLERS, {"kind": "paid_out", "amount": 100}),
    "shift.open": build_fixed_case(SELLERS, {"openingFloat": 100}),
    "stock.adjust": OperationCase(
        STOCK_STAFF, lambda store: {"variantId": store.variant_id, "qty": -1, "reason": "lost"}
    ),
    "stock.count": OperationCase(
        STOCK_STAFF, lambda store: {"lines": [{"variantId": store.variant_id, "qty": 9}]}
    ),
    "store.update": build_fixed_case(OWNER, {"name": "Renamed"}),
    "supplier.delete": OperationCase(STOCK_STAFF, select_id("supplier")),
    "supplier.save": build_save_case(STOCK_STAFF, "supplier"),
    "topUp.create": OperationCase(SELLERS, lambda store: {**store.top_up, "id": generate_id()}),
    "topUp.reverse": OperationCase(OWNER, select_id("top_up")),
}
