"""Money that enters or leaves a member's balance without a sale."""

from awning.errors import ApiError
from awning.extensions import db
from awning.members.ledger import record_balance
from awning.members.models import BalanceKind, Member
from awning.money import round_amount
from awning.payments.models import FEE_METHODS, PaymentMethod
from awning.payments.service import claim_charge, queue_charge_refund
from awning.records import get_record
from awning.shifts.ledger import get_or_open_shift, record_cash
from awning.shifts.models import CashKind
from awning.stores.context import OperationContext, Payload
from awning.stores.flags import create_flag
from awning.stores.service import get_store
from awning.top_ups.models import TopUp


def create_top_up(context: OperationContext, payload: Payload) -> None:
    """Record a top-up with the bonus that the register promised; flag what no longer fits."""
    store = get_store(context.store_id)
    member = get_record(Member, context.store_id, payload.pop("member_id"))
    shift = get_or_open_shift(context)
    top_up = TopUp(
        **payload,
        store_id=store.id,
        member_id=member.id,
        staff_id=context.staff_id,
        shift_id=shift.id,
        created_at=context.occurred_at,
    )
    top_up.fee = round_amount(top_up.amount * store.fee_rate) if top_up.method in FEE_METHODS else 0
    db.session.add(top_up)

    if top_up.method == PaymentMethod.CODE:
        claim_charge(context, top_up.charge_id, top_up.amount, top_up.id)
    if top_up.method == PaymentMethod.CASH:
        record_cash(context, shift, CashKind.TOP_UP, top_up.amount, top_up.id)
    amount, bonus = top_up.amount, top_up.bonus
    record_balance(context, member, BalanceKind.TOPUP, top_up.id, amount=amount, bonus_amount=0)
    if bonus:
        record_balance(
            context, member, BalanceKind.BONUS, top_up.id, amount=bonus, bonus_amount=bonus
        )

    rules = store.top_up_rules
    if bonus and not any(amount >= rule["amount"] and bonus <= rule["bonus"] for rule in rules):
        create_flag(context, "bonus_above_rule", top_up.id, {"amount": bonus})
    if member.is_deleted:
        create_flag(context, "top_up_for_deleted_member", top_up.id, {"amount": amount})


def reverse_top_up(context: OperationContext, payload: Payload) -> None:
    """Return an unspent top-up to its tender and take back its bonus."""
    top_up = get_record(TopUp, context.store_id, payload["id"])
    member = get_record(Member, context.store_id, top_up.member_id)
    if top_up.reversed_at:
        raise ApiError(409, "top_up_reversed", f"top_up_id={top_up.id} is already reversed")
    if member.paid_balance < top_up.amount or member.bonus_balance < top_up.bonus:
        message = f"balance={member.balance} no longer covers top_up_id={top_up.id}"
        raise ApiError(409, "top_up_spent", message)

    top_up.reversed_at = context.occurred_at
    record_balance(
        context,
        member,
        BalanceKind.REVERSAL,
        top_up.id,
        amount=-(top_up.amount + top_up.bonus),
        bonus_amount=-top_up.bonus,
    )
    if top_up.method == PaymentMethod.CASH:
        record_cash(context, get_or_open_shift(context), CashKind.TOP_UP, -top_up.amount, top_up.id)
    if top_up.method == PaymentMethod.CODE and top_up.charge_id:
        queue_charge_refund(context.store_id, top_up.charge_id, top_up.amount, top_up.id)


def pay_out_balance(context: OperationContext, payload: Payload) -> None:
    """Pay the paid part of the balance in cash and forfeit the bonus part."""
    member = get_record(Member, context.store_id, payload["member_id"])
    amount = payload["amount"]
    if amount != member.paid_balance:
        message = f"amount={amount} differs from paid_balance={member.paid_balance}"
        raise ApiError(409, "balance_changed", message)
    shift = get_or_open_shift(context)
    record_cash(context, shift, CashKind.MEMBER_PAYOUT, -amount, context.operation_id)
    record_balance(
        context,
        member,
        BalanceKind.PAYOUT,
        context.operation_id,
        amount=-member.balance,
        bonus_amount=-member.bonus_balance,
    )
