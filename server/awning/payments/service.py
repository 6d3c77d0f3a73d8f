"""Code payments. Each gateway call happens between two write transactions, never inside one."""

from collections.abc import Callable
from datetime import timedelta
from uuid import UUID, uuid5

from flask import current_app

from awning.database import get_current_time
from awning.errors import ApiError
from awning.extensions import db
from awning.payments.gateway import ChargeResult, ChargeStatus, GatewayError, PaymentGateway
from awning.payments.models import Charge, ChargeRefund
from awning.payments.unclaimed import remove_unclaimed_flag
from awning.records import find_record, get_record
from awning.revisions import write_transaction
from awning.stores.context import OperationContext
from awning.stores.restores import is_replay
from awning.stores.service import get_store

PENDING_TIMEOUT = timedelta(seconds=60)


def get_gateway() -> PaymentGateway:
    gateway: PaymentGateway | None = current_app.extensions["payment_gateway"]
    if gateway is None:
        raise ApiError(409, "no_payment_gateway", "PAYMENT_GATEWAY is not configured")
    return gateway


def build_order_number(store_id: UUID, charge_id: UUID) -> str:
    """Stores share the gateway and choose their own charge ids, so the number depends on both."""
    return uuid5(store_id, charge_id.hex).hex


def create_charge(store_id: UUID, charge_id: UUID, amount: int, code: str) -> Charge:
    """Charge `code`. A repeated `charge_id` only queries the first attempt."""
    gateway = get_gateway()
    with write_transaction(store_id):
        currency = get_store(store_id).currency
        is_new = find_record(Charge, store_id, charge_id) is None
        if is_new:
            db.session.add(
                Charge(store_id=store_id, id=charge_id, amount=amount, status=ChargeStatus.PENDING)
            )
    if not is_new:
        return settle_charge(store_id, charge_id)
    order_number = build_order_number(store_id, charge_id)
    return _record_gateway_call(
        store_id, charge_id, lambda: gateway.create_charge(order_number, amount, currency, code)
    )


def settle_charge(store_id: UUID, charge_id: UUID) -> Charge:
    """Advance a pending charge: query it, and reverse it once cancelled or past the timeout."""
    charge = get_record(Charge, store_id, charge_id)
    if charge.status == ChargeStatus.PENDING and not charge.is_reversal_requested:
        order_number = build_order_number(store_id, charge_id)
        _record_gateway_call(store_id, charge_id, lambda: get_gateway().query_charge(order_number))
    if charge.status == ChargeStatus.PENDING and charge.is_reversal_requested:
        _reverse_charge(charge)
    return charge


def cancel_charge(store_id: UUID, charge_id: UUID) -> Charge:
    """Return the customer's money, unless a sale or top-up has claimed the charge."""
    with write_transaction(store_id):
        charge = find_record(Charge, store_id, charge_id)
        if charge is None:
            # The failed row stops a delayed request with this id from charging.
            db.session.add(
                Charge(store_id=store_id, id=charge_id, amount=0, status=ChargeStatus.FAILED)
            )
        elif charge.claimed_by_id:
            message = f"charge_id={charge_id} is claimed by id={charge.claimed_by_id}"
            raise ApiError(409, "charge_claimed", message)
        elif charge.status == ChargeStatus.PAID:
            charge.status = ChargeStatus.FAILED
            queue_charge_refund(store_id, charge_id, charge.amount, refund_id=charge_id)
            remove_unclaimed_flag(charge)
        else:
            charge.is_reversal_requested = True
    return settle_charge(store_id, charge_id)


def claim_charge(
    context: OperationContext, charge_id: UUID | None, amount: int, claimant_id: UUID
) -> Charge:
    """Attach a paid charge of exactly `amount` to the sale or top-up `claimant_id`."""
    charge = find_record(Charge, context.store_id, charge_id) if charge_id else None
    if charge_id and is_replay(context):
        # The server accepted this claim before the restore lost the charge or its outcome.
        charge = charge or Charge(store_id=context.store_id, id=charge_id, amount=amount)
        charge.status = ChargeStatus.PAID
        db.session.add(charge)
    is_usable = charge and charge.status == ChargeStatus.PAID and not charge.claimed_by_id
    if charge is None or not is_usable or charge.amount != amount:
        message = f"charge_id={charge_id} is not an unclaimed paid charge of amount={amount}"
        raise ApiError(409, "charge_not_paid", message)
    charge.claimed_by_id = claimant_id
    remove_unclaimed_flag(charge)
    return charge


def queue_charge_refund(store_id: UUID, charge_id: UUID, amount: int, refund_id: UUID) -> None:
    # A derived refund number stays the same when a refund is replayed after a restore.
    refund_number = uuid5(refund_id, charge_id.hex)
    db.session.add(
        ChargeRefund(store_id=store_id, id=refund_number, charge_id=charge_id, amount=amount)
    )


def send_charge_refund(refund: ChargeRefund) -> None:
    order_number = build_order_number(refund.store_id, refund.charge_id)
    get_gateway().refund_charge(order_number, refund.id.hex, refund.amount)
    refund.completed_at = get_current_time()
    db.session.commit()


def _record_gateway_call(
    store_id: UUID, charge_id: UUID, call_gateway: Callable[[], ChargeResult]
) -> Charge:
    try:
        result = call_gateway()
    except GatewayError:
        result = ChargeResult(ChargeStatus.PENDING)
    with write_transaction(store_id):
        charge = get_record(Charge, store_id, charge_id)
        if charge.status == ChargeStatus.PENDING and not charge.is_reversal_requested:
            charge.status, charge.provider_ref = result.status, result.provider_ref
            is_timed_out = get_current_time() - charge.created_at >= PENDING_TIMEOUT
            charge.is_reversal_requested = result.status == ChargeStatus.PENDING and is_timed_out
    return charge


def _reverse_charge(charge: Charge) -> None:
    try:
        get_gateway().reverse_charge(build_order_number(charge.store_id, charge.id))
    except GatewayError:
        current_app.logger.warning("reversal of charge_id=%s will be repeated", charge.id)
        return
    with write_transaction(charge.store_id):
        charge.status = ChargeStatus.FAILED
