from dataclasses import dataclass

from sqlalchemy import update

from awning.bulk_inserts import insert_records
from awning.errors import ApiError
from awning.extensions import db
from awning.inventory.ledger import build_move, get_stock_levels, record_moves
from awning.inventory.models import MoveReason
from awning.members.ledger import calculate_earned_points, record_points
from awning.members.models import Member, PointsKind
from awning.members.service import find_active_member
from awning.products.costs import first_cost_entered
from awning.products.models import Product, Variant
from awning.products.schemas import PRODUCTS
from awning.products.service import find_variants
from awning.records import get_record
from awning.sales.checks import check_sale_amounts, flag_policy_breaches
from awning.sales.models import Payment, Sale, SaleLine
from awning.sales.schemas import SALES
from awning.sales.tenders import calculate_fee, collect_payments
from awning.shifts.ledger import get_or_open_shift
from awning.stores.context import OperationContext, Payload
from awning.stores.flags import create_flag
from awning.stores.models import Store
from awning.stores.restores import is_recovering, is_replay
from awning.stores.schemas import STORES
from awning.stores.service import get_store


@dataclass(frozen=True)
class Carryover:
    """The part of an exchange sale that swaps like for like, and the points that it keeps."""

    amount: int = 0
    points_earned: int = 0
    points_redeemed: int = 0


def create_sale(context: OperationContext, payload: Payload) -> Sale:
    if any(payment["source_payment_id"] for payment in payload["payments"]):
        raise ApiError(422, "amount_mismatch", "source_payment_id is only valid in an exchange")
    return record_sale(context, payload, Carryover())


def record_sale(context: OperationContext, payload: Payload, carryover: Carryover) -> Sale:
    """Store a sale at the register's prices, and add its cost, fee and ledger rows."""
    sale = _build_sale(context, payload)
    check_sale_amounts(sale)
    if is_recovering(context.store_id):
        _require_references(sale)
    db.session.flush()
    # One flush at commit writes each table with one statement, for any number of lines.
    with db.session.no_autoflush:
        store = get_store(context.store_id)
        member = find_active_member(store.id, sale.member_id)
        shift = get_or_open_shift(context)
        sale.member_id = member.id if member else None
        sale.shift_id = shift.id
        sale.fee = calculate_fee(store, sale.payments)
        flag_policy_breaches(context, store, sale)
        _deduct_stock(context, sale)
        collect_payments(context, sale, member, shift)
        _settle_points(context, store, sale, member, carryover)
    if store.first_sale_at is None or sale.created_at < store.first_sale_at:
        store.first_sale_at = sale.created_at
        STORES.publish(store)
    insert_records([sale, *sale.lines, *sale.payments])
    SALES.publish(sale)
    return sale


def set_initial_price(context: OperationContext, payload: Payload) -> None:
    """Let any seller correct a product's price until its first sale."""
    product = get_record(Product, context.store_id, payload["id"])
    levels = get_stock_levels(context.store_id, [variant.id for variant in product.variants])
    if any(level.last_sold_at for level in levels.values()):
        raise ApiError(409, "product_already_sold", f"product_id={product.id} has a sale")
    product.apply_fields({"price": payload["price"]}, context.occurred_at)
    PRODUCTS.publish(product)


@first_cost_entered.connect
def fill_unknown_costs(product: Product) -> None:
    db.session.execute(
        update(SaleLine)
        .filter_by(store_id=product.store_id, product_id=product.id, cost_at_sale=None)
        .values(cost_at_sale=product.cost)
    )


def _build_sale(context: OperationContext, payload: Payload) -> Sale:
    parent_key = {"store_id": context.store_id, "sale_id": payload["id"]}
    lines = [
        SaleLine(**values, **parent_key, position=position, created_at=context.occurred_at)
        for position, values in enumerate(payload["lines"])
    ]
    payments = [
        Payment(**values, **parent_key, position=position)
        for position, values in enumerate(payload["payments"])
    ]
    return Sale(
        **{**payload, "lines": lines, "payments": payments},
        store_id=context.store_id,
        register_id=context.register_id,
        cashier_id=context.staff_id,
        created_at=context.occurred_at,
    )


def _require_references(sale: Sale) -> None:
    """Raise 404, which defers the sale until another register replays its member or product."""
    if sale.member_id:
        get_record(Member, sale.store_id, sale.member_id)
    for line in sale.lines:
        if line.variant_id:
            get_record(Variant, sale.store_id, line.variant_id)


def _deduct_stock(context: OperationContext, sale: Sale) -> None:
    variant_ids = [line.variant_id for line in sale.lines if line.variant_id]
    variants = find_variants(context.store_id, variant_ids)
    moves = []
    for line in sale.lines:
        variant = variants.get(line.variant_id) if line.variant_id else None
        if variant is None:
            if line.variant_id:
                details = {"saleNumber": sale.number, "productName": line.name}
                create_flag(context, "unknown_product", sale.id, details)
            line.variant_id = line.product_id = None
            continue
        line.variant_id, line.product_id = variant.id, variant.product_id
        line.cost_at_sale = variant.product.cost
        moves.append(
            build_move(context, variant, -line.qty * line.factor, MoveReason.SALE, sale.id)
        )
    record_moves(context.store_id, moves)


def _settle_points(
    context: OperationContext, store: Store, sale: Sale, member: Member | None, carryover: Carryover
) -> None:
    available_points = member.points if member else 0
    is_covered = sale.points_redeemed <= max(available_points, 0)
    if not is_covered and not is_replay(context):
        message = f"points_redeemed={sale.points_redeemed} exceeds points={available_points}"
        raise ApiError(409, "insufficient_points", message, {"points": available_points})
    if member is None:
        return
    sale.points_redeemed += carryover.points_redeemed
    sale.points_earned = carryover.points_earned + calculate_earned_points(
        sale.total - carryover.amount, store.points_per_currency_unit, store.currency_decimals
    )
    points = sale.points_earned - sale.points_redeemed
    record_points(context, member, PointsKind.SALE, sale.id, points=points, spend_amount=sale.total)
