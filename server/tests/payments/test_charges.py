from datetime import timedelta

import pytest
import time_machine

from awning.payments.tasks import (
    flag_unclaimed_charges,
    send_pending_refunds,
    settle_pending_charges,
)
from dev import fakes
from dev.payloads import build_payment, build_refund, build_sale, build_sale_line, generate_id

pytestmark = pytest.mark.usefixtures("gateway")


def charge_code(register, script="00", charge_id=None):
    body = {"id": charge_id or generate_id(), "amount": 1000, "code": f"1300000000000000{script}"}
    return register.post("/payments/charges", body).json


def query_status(register, charge):
    return register.get(f"/payments/charges/{charge['id']}").json["status"]


def cancel_charge(register, charge):
    return register.post(f"/payments/charges/{charge['id']}/cancel").json


def post_code_sale(register, charge):
    lines = [build_sale_line(register.create_product(price=1000))]
    payments = [build_payment("code", 1000, chargeId=charge["id"])]
    return register.post_operation("/sales", build_sale(lines, payments=payments)).json


def run_flag_job_after(**duration):
    with time_machine.travel(timedelta(**duration)):
        flag_unclaimed_charges.delay()


def test_sale_keeps_the_provider_reference(owner):
    charge = charge_code(owner)

    assert post_code_sale(owner, charge)["payments"][0]["providerRef"] == charge["providerRef"]


def test_cancelling_the_same_charge_id_in_another_store_refunds_nothing(
    owner, other_owner, gateway
):
    charge = charge_code(owner)
    charge_code(other_owner, fakes.PENDING_FOREVER, charge["id"])

    cancel_charge(other_owner, charge)

    assert (len(gateway.orders), gateway.get_collected_amount()) == (2, 1000)


def test_declined_charge_pays_for_no_sale(owner):
    assert post_code_sale(owner, charge_code(owner, fakes.DECLINED))["code"] == "charge_not_paid"


def test_charge_pays_for_one_sale_only(owner):
    charge = charge_code(owner)
    post_code_sale(owner, charge)

    assert post_code_sale(owner, charge)["code"] == "charge_not_paid"


def test_pending_charge_becomes_paid_by_polling(owner):
    charge = charge_code(owner, fakes.PENDING_THEN_PAID)

    assert [query_status(owner, charge) for _ in range(2)] == ["pending", "paid"]


def test_retry_after_a_lost_reply_charges_once(owner, gateway):
    charge = charge_code(owner, fakes.REPLY_LOST)

    retry = charge_code(owner, fakes.REPLY_LOST, charge["id"])

    assert (retry["status"], gateway.get_collected_amount()) == ("paid", 1000)


@pytest.mark.parametrize("script", [fakes.PENDING_FOREVER, fakes.PAID_BEFORE_REVERSAL])
def test_server_reverses_a_charge_pending_for_60_seconds(owner, gateway, script):
    charge = charge_code(owner, script)

    with time_machine.travel(timedelta(seconds=60)):
        settle_pending_charges.delay()

    assert (query_status(owner, charge), gateway.get_collected_amount()) == ("failed", 0)


def test_failed_reversal_is_repeated(owner):
    charge = charge_code(owner, fakes.REVERSAL_REPEATED)

    statuses = [cancel_charge(owner, charge)["status"], query_status(owner, charge)]

    assert statuses == ["pending", "failed"]


def test_abandoning_a_paid_charge_refunds_it(owner, gateway):
    cancel_charge(owner, charge_code(owner))

    send_pending_refunds.delay()

    assert gateway.get_collected_amount() == 0


def test_charge_held_by_a_sale_cannot_be_cancelled(owner):
    charge = charge_code(owner)
    post_code_sale(owner, charge)

    assert cancel_charge(owner, charge)["code"] == "charge_claimed"


def test_request_that_arrives_after_its_cancellation_charges_nothing(owner, gateway):
    charge = cancel_charge(owner, {"id": generate_id()})

    charge_code(owner, charge_id=charge["id"])

    assert gateway.get_collected_amount() == 0


def test_refund_of_a_code_sale_goes_through_the_gateway(owner, gateway):
    sale = post_code_sale(owner, charge_code(owner))
    owner.post_operation("/refunds", build_refund(sale, 1, 1000))

    send_pending_refunds.delay()

    assert gateway.get_collected_amount() == 0


def test_void_turns_refunded_code_money_into_cash(owner):
    sale = post_code_sale(owner, charge_code(owner))
    refund = owner.post_operation("/refunds", build_refund(sale, 1, 1000)).json

    owner.post(f"/refunds/{refund['id']}/void")

    payments = owner.pull("sales")[0]["payments"]
    assert [(item["method"], item["amount"]) for item in payments] == [("code", 0), ("cash", 1000)]


def test_server_without_a_gateway_charges_nothing(app, owner, monkeypatch):
    monkeypatch.setitem(app.extensions, "payment_gateway", None)

    assert charge_code(owner)["code"] == "no_payment_gateway"


@pytest.mark.parametrize(("minutes", "expected"), [(59, []), (61, ["unclaimed_charge"])])
def test_paid_charge_without_a_sale_is_flagged_after_an_hour(owner, minutes, expected):
    charge_code(owner)

    run_flag_job_after(minutes=minutes)

    assert owner.list_flag_codes() == expected


def test_charge_held_by_a_sale_is_not_flagged(owner):
    post_code_sale(owner, charge_code(owner))

    run_flag_job_after(hours=2)

    assert owner.list_flag_codes() == []


@pytest.mark.parametrize("resolve_charge", [post_code_sale, cancel_charge])
def test_late_sale_or_cancellation_removes_the_flag(owner, resolve_charge):
    charge = charge_code(owner)
    run_flag_job_after(hours=2)

    resolve_charge(owner, charge)

    assert owner.list_flag_codes() == []


def test_dismissed_flag_is_not_raised_again(owner):
    charge = charge_code(owner)
    run_flag_job_after(hours=2)
    owner.apply("flag.dismiss", {"id": charge["id"]})

    run_flag_job_after(hours=3)

    assert owner.list_flag_codes() == []
