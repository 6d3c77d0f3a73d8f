"""Stand-ins for the SMTP relay and the payment gateway."""

import re
from dataclasses import dataclass, field
from threading import Condition

from awning.payments.gateway import ChargeResult, ChargeStatus, GatewayError

# The last two digits of a payment code select its script; any other code is paid at once.
DECLINED = "01"
PENDING_THEN_PAID = "02"
PENDING_FOREVER = "03"
REPLY_LOST = "04"
REVERSAL_REPEATED = "05"
PAID_BEFORE_REVERSAL = "06"


class FakeMailer:
    def __init__(self) -> None:
        self.codes_by_phone: dict[str, str] = {}
        self.condition = Condition()

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        with self.condition:
            self.codes_by_phone[f"+{recipient.partition('@')[0]}"] = re.findall(r"\d{6}", body)[0]
            self.condition.notify_all()

    def pop_code(self, phone: str | None) -> str | None:
        """Wait for an unread code of `phone`, or of any phone if it is None."""

        def list_unread_phones() -> list[str]:
            return [key for key in self.codes_by_phone if phone in (None, key)]

        with self.condition:
            phones = self.condition.wait_for(list_unread_phones, timeout=5)
            return self.codes_by_phone.pop(phones[-1]) if phones else None


@dataclass
class FakeOrder:
    amount: int
    script: str
    status: ChargeStatus = ChargeStatus.PENDING
    query_count: int = 0
    reversal_count: int = 0
    refund_amounts: dict[str, int] = field(default_factory=dict)


class FakePaymentGateway:
    def __init__(self) -> None:
        self.orders: dict[str, FakeOrder] = {}

    def create_charge(
        self, order_number: str, amount: int, currency: str, code: str
    ) -> ChargeResult:
        if order_number in self.orders:
            raise AssertionError(f"order_number={order_number} was charged twice")
        order = self.orders[order_number] = FakeOrder(amount, script=code[-2:])
        pending = (PENDING_THEN_PAID, PENDING_FOREVER, REVERSAL_REPEATED, PAID_BEFORE_REVERSAL)
        if order.script == DECLINED:
            order.status = ChargeStatus.FAILED
        elif order.script not in pending:
            order.status = ChargeStatus.PAID
        if order.script == REPLY_LOST:
            raise GatewayError("timeout")
        return ChargeResult(order.status, f"FAKE-{order_number[:8]}")

    def query_charge(self, order_number: str) -> ChargeResult:
        order = self.orders.get(order_number)
        if order is None:
            raise GatewayError(f"order_number={order_number} is unknown")
        order.query_count += 1
        is_confirmed = order.script == PENDING_THEN_PAID and order.query_count >= 2
        if is_confirmed and order.status == ChargeStatus.PENDING:
            order.status = ChargeStatus.PAID
        return ChargeResult(order.status, f"FAKE-{order_number[:8]}")

    def reverse_charge(self, order_number: str) -> None:
        order = self.orders.setdefault(order_number, FakeOrder(0, DECLINED))
        order.reversal_count += 1
        if order.script == REVERSAL_REPEATED and order.reversal_count == 1:
            raise GatewayError("repeat the reversal")
        if order.script == PAID_BEFORE_REVERSAL or order.status == ChargeStatus.PAID:
            order.status = ChargeStatus.PAID
            order.refund_amounts["reversal"] = order.amount
        else:
            order.status = ChargeStatus.FAILED

    def refund_charge(self, order_number: str, refund_number: str, amount: int) -> None:
        # An order from before a restart of the development server is no longer in memory.
        if order_number in self.orders:
            self.orders[order_number].refund_amounts[refund_number] = amount

    def get_collected_amount(self) -> int:
        return sum(
            order.amount - sum(order.refund_amounts.values())
            for order in self.orders.values()
            if order.status == ChargeStatus.PAID
        )
