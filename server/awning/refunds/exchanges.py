from awning.errors import ApiError
from awning.members.service import find_active_member
from awning.money import prorate_amount
from awning.records import get_record
from awning.refunds.models import Refund
from awning.refunds.service import record_refund
from awning.sales.models import Sale
from awning.sales.service import Carryover, record_sale
from awning.stores.context import OperationContext, Payload


def create_exchange(context: OperationContext, payload: Payload) -> None:
    """Record a refund and a linked sale. Credited money stays on its original tender."""
    refund = record_refund(context, payload["refund"])
    returned_sale = get_record(Sale, context.store_id, refund.sale_id)
    sale_payload = {**payload["sale"], "exchange_refund_id": refund.id}
    _link_credits(refund, returned_sale, sale_payload["payments"])
    if find_active_member(context.store_id, returned_sale.member_id):
        sale_payload["member_id"] = returned_sale.member_id

    swapped_amount = min(payload["swapped_amount"], refund.amount, sale_payload["total"])
    carryover = Carryover(
        amount=swapped_amount,
        points_earned=prorate_amount(refund.points_reversed, swapped_amount, refund.amount),
        points_redeemed=prorate_amount(refund.points_returned, swapped_amount, refund.amount),
    )
    sale = record_sale(context, sale_payload, carryover)
    refund.exchange_sale_id = sale.id


def _link_credits(refund: Refund, returned_sale: Sale, payments: list[Payload]) -> None:
    credits = [payment for payment in payments if payment["source_payment_id"]]
    used = [(credit["source_payment_id"], credit["method"], credit["amount"]) for credit in credits]
    granted = [
        (payment.payment_id, payment.method, payment.credited_amount)
        for payment in refund.payments
        if payment.credited_amount
    ]
    is_overcredited = any(payment.credited_amount > payment.amount for payment in refund.payments)
    if is_overcredited or sorted(used) != sorted(granted):
        raise ApiError(422, "amount_mismatch", "credit payments differ from credited_amount values")
    source_payments = {payment.id: payment for payment in returned_sale.payments}
    for credit in credits:
        source = source_payments[credit["source_payment_id"]]
        credit.update(charge_id=source.charge_id, provider_ref=source.provider_ref)
