"""Receives goods: moves stock, averages cost and remembers the supplier's wording."""

from collections import defaultdict
from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select

from awning.errors import ApiError, build_validation_error
from awning.extensions import db
from awning.intakes.matching import save_aliases
from awning.intakes.models import Intake, IntakeStatus, Supplier
from awning.intakes.purchases import deduct_received_items
from awning.intakes.schemas import IntakeLineSchema
from awning.inventory.ledger import build_move, get_stock_levels, record_counts, record_moves
from awning.inventory.models import MoveReason, StockLevel, StockMove
from awning.inventory.service import get_variants
from awning.limits import MAX_AMOUNT
from awning.money import round_amount
from awning.products.costs import set_product_cost
from awning.products.models import Product, Variant
from awning.records import find_record, get_record
from awning.stores.context import OperationContext, Payload

COST_PLACES = 4


def confirm_intake(context: OperationContext, payload: Payload) -> None:
    intake = _open_intake(context, payload)
    lines = payload["lines"]
    entries = [entry for line in lines for entry in line["allocations"]] + payload["opening_counts"]
    variants = get_variants(context.store_id, [entry["variant_id"] for entry in entries])
    _record_opening_counts(context, payload["opening_counts"], variants)

    moves_by_product: dict[Product, list[StockMove]] = defaultdict(list)
    for line in lines:
        product = _get_line_product(line, variants)
        moves_by_product[product] += _build_line_moves(context, intake, line, variants)
        amount = None if line["cost"] is None else round_amount(line["qty"] * line["cost"])
        line.update(name=product.name, product_id=product.id, amount=amount)
    save_aliases(context, intake.supplier_id, lines)
    stock_quantities = _sum_counted_stock(context.store_id, moves_by_product)
    for product, product_moves in moves_by_product.items():
        stock_qty = stock_quantities.get(product.id, Decimal(0))
        _update_average_cost(context, product, stock_qty, product_moves)
    moves = [move for product_moves in moves_by_product.values() for move in product_moves]
    record_moves(context.store_id, moves)
    deduct_received_items(context.store_id, moves)

    total = sum(line["amount"] or 0 for line in lines)
    if total > MAX_AMOUNT:
        raise build_validation_error({"lines": [f"total={total} exceeds {MAX_AMOUNT}."]})
    intake.lines = IntakeLineSchema(many=True).dump(lines)
    intake.total = total


def check_unconfirmed(intake: Intake) -> None:
    if intake.status == IntakeStatus.CONFIRMED:
        raise ApiError(409, "intake_confirmed", f"intake id={intake.id} is already confirmed")


def _open_intake(context: OperationContext, payload: Payload) -> Intake:
    if payload["supplier_id"]:
        get_record(Supplier, context.store_id, payload["supplier_id"])
    intake = find_record(Intake, context.store_id, payload["id"]) or Intake(
        store_id=context.store_id, id=payload["id"], created_at=context.occurred_at
    )
    check_unconfirmed(intake)
    intake.status = IntakeStatus.CONFIRMED
    intake.error_code = None
    intake.staff_id = context.staff_id
    intake.supplier_id = payload["supplier_id"]
    db.session.add(intake)
    return intake


def _record_opening_counts(
    context: OperationContext, counts: list[Payload], variants: dict[UUID, Variant]
) -> None:
    """Skip a variant that another register has stocked since this one asked for its count."""
    quantities = {variants[count["variant_id"]]: count["qty"] for count in counts}
    levels = get_stock_levels(context.store_id, [variant.id for variant in quantities])
    new_variants = [variant for variant in quantities if not levels[variant.id].first_stocked_at]
    record_counts(context, {variant: quantities[variant] for variant in new_variants})


def _get_line_product(line: Payload, variants: dict[UUID, Variant]) -> Product:
    products = {variants[entry["variant_id"]].product for entry in line["allocations"]}
    main_qty = line["qty"] * line["factor"]
    if len(products) > 1 or sum(entry["qty"] for entry in line["allocations"]) != main_qty:
        message = f"Must be variants of one product and sum to qty * factor = {main_qty}."
        raise build_validation_error({"allocations": [message]})
    return products.pop()


def _build_line_moves(
    context: OperationContext, intake: Intake, line: Payload, variants: dict[UUID, Variant]
) -> list[StockMove]:
    moves = []
    for allocation in line["allocations"]:
        variant = variants[allocation["variant_id"]]
        move = build_move(context, variant, allocation["qty"], MoveReason.INTAKE, intake.id)
        if line["cost"] is not None:
            move.unit_cost = round(line["cost"] / line["factor"], COST_PLACES)
        moves.append(move)
    return moves


def _sum_counted_stock(store_id: UUID, products: Iterable[Product]) -> dict[UUID, Decimal]:
    query = (
        select(Variant.product_id, func.sum(StockLevel.qty))
        .join(StockLevel, (StockLevel.store_id == store_id) & (StockLevel.id == Variant.id))
        .where(
            Variant.store_id == store_id,
            Variant.product_id.in_([product.id for product in products]),
            StockLevel.first_stocked_at.is_not(None),
        )
        .group_by(Variant.product_id)
    )
    return dict(db.session.execute(query).all())


def _update_average_cost(
    context: OperationContext, product: Product, stock_qty: Decimal, moves: list[StockMove]
) -> None:
    """Weight `stock_qty` on hand and `moves`, which are not yet recorded, by quantity."""
    lots = [(move.qty, move.unit_cost) for move in moves if move.unit_cost is not None]
    if product.cost is not None and stock_qty > 0:
        lots.append((stock_qty, product.cost))
    if lots:
        value = sum((qty * cost for qty, cost in lots), Decimal(0))
        average_cost = round(value / sum(qty for qty, _ in lots), COST_PLACES)
        set_product_cost(product, average_cost, context.occurred_at)
