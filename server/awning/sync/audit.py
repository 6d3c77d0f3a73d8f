"""Compares every cached total with its ledger, and every synced record with its row."""

from collections.abc import Iterator
from typing import Any

from sqlalchemy import BigInteger, ColumnElement, Select, SQLColumnExpression, func, select

from awning.database import StoreRecord
from awning.extensions import db
from awning.inventory.models import MoveReason, StockLevel, StockMove
from awning.inventory.schemas import STOCK_LEVELS
from awning.members.models import BalanceTxn, Member, PointsTxn
from awning.members.schemas import MEMBERS
from awning.products.models import Product
from awning.products.schemas import PRODUCTS
from awning.refunds.models import Refund
from awning.refunds.schemas import REFUNDS
from awning.revisions import Collection, SyncRecord
from awning.sales.models import Payment, Sale, SaleLine
from awning.sales.schemas import SALES
from awning.shifts.models import CashKind, CashMovement, Shift
from awning.shifts.schemas import SHIFTS

SYNCED_MODELS: dict[Collection, type[StoreRecord]] = {
    PRODUCTS: Product,
    STOCK_LEVELS: StockLevel,
    MEMBERS: Member,
    SHIFTS: Shift,
    SALES: Sale,
    REFUNDS: Refund,
}


def find_discrepancies() -> Iterator[str]:
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    for name, query in _build_ledger_queries().items():
        for record_id in db.session.scalars(query):
            yield f"{name} of id={record_id} differs from its ledger"
    for collection, model in SYNCED_MODELS.items():
        rows = select(model, SyncRecord.body).where(
            SyncRecord.store_id == model.store_id,
            SyncRecord.collection == collection.name,
            SyncRecord.record_id == model.id,
            SyncRecord.body.is_not(None),
        )
        for record, body in db.session.execute(rows.execution_options(yield_per=1000)):
            if collection.schema.dump(record) != body:
                yield f"synced {collection.name} record id={record.id} differs from its row"


def _build_ledger_queries() -> dict[str, Select[Any]]:
    sold_qty = _sum_rows(Sale, SaleLine.sale_id, SaleLine.qty * SaleLine.factor)
    is_sale_move = StockMove.reason == MoveReason.SALE
    paid_amount = BalanceTxn.amount - BalanceTxn.bonus_amount
    # Name -> the model, its total, and the key, value and filters of the rows that add up to it.
    checks: dict[str, tuple[Any, ...]] = {
        "stock": (StockLevel, StockLevel.qty, StockMove.variant_id, StockMove.qty),
        "points": (Member, Member.points, PointsTxn.member_id, PointsTxn.points),
        "spend": (Member, Member.lifetime_spend, PointsTxn.member_id, PointsTxn.spend_amount),
        "paid balance": (Member, Member.paid_balance, BalanceTxn.member_id, paid_amount),
        "bonus": (Member, Member.bonus_balance, BalanceTxn.member_id, BalanceTxn.bonus_amount),
        "sale total": (Sale, Sale.total, Payment.sale_id, Payment.amount),
        "sold qty": (Sale, sold_qty, StockMove.ref_id, -StockMove.qty, is_sale_move),
    }
    for kind in CashKind:
        total = func.coalesce(Shift.cash_totals[kind.value].astext.cast(BigInteger), 0)
        ledger = (CashMovement.shift_id, CashMovement.amount, CashMovement.kind == kind)
        checks[f"{kind} cash"] = (Shift, total, *ledger)
    return {name: _select_mismatches(*check) for name, check in checks.items()}


def _sum_rows(model: type[StoreRecord], key: Any, value: ColumnElement[Any]) -> ColumnElement[Any]:
    query = select(func.sum(value)).where(key.class_.store_id == model.store_id, key == model.id)
    return query.scalar_subquery()


def _select_mismatches(
    model: type[StoreRecord],
    total: ColumnElement[Any],
    key: Any,
    value: SQLColumnExpression[Any],
    *conditions: ColumnElement[bool],
) -> Select[Any]:
    store_id = key.class_.store_id
    sums = (
        select(store_id, key.label("id"), func.sum(value).label("total"))
        .where(*conditions)
        .group_by(store_id, key)
        .subquery()
    )
    return (
        select(model.id)
        .outerjoin(sums, (sums.c.store_id == model.store_id) & (sums.c.id == model.id))
        .where(total != func.coalesce(sums.c.total, 0))
    )
