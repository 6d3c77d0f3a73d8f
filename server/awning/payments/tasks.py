from celery import shared_task
from flask import current_app
from sqlalchemy import select

from awning.extensions import db
from awning.payments.gateway import ChargeStatus, GatewayError
from awning.payments.models import Charge, ChargeRefund
from awning.payments.service import send_charge_refund, settle_charge
from awning.payments.unclaimed import create_unclaimed_flags


@shared_task
def settle_pending_charges() -> None:
    """Poll every pending charge, so that a register that died leaves none open."""
    query = select(Charge.store_id, Charge.id).where(Charge.status == ChargeStatus.PENDING)
    for store_id, charge_id in db.session.execute(query).all():
        settle_charge(store_id, charge_id)


@shared_task
def send_pending_refunds() -> None:
    query = select(ChargeRefund).where(ChargeRefund.completed_at.is_(None))
    for refund in db.session.scalars(query).all():
        try:
            send_charge_refund(refund)
        except GatewayError:
            current_app.logger.warning("refund of charge_id=%s will be repeated", refund.charge_id)


@shared_task
def flag_unclaimed_charges() -> None:
    create_unclaimed_flags()
