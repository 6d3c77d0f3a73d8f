"""The interface that an operator implements to connect an acquirer. See docs/payments.md."""

from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Protocol

from werkzeug.utils import import_string


class ChargeStatus(StrEnum):
    PENDING = auto()
    PAID = auto()
    FAILED = auto()


@dataclass(frozen=True)
class ChargeResult:
    status: ChargeStatus
    provider_ref: str | None = None


class GatewayError(Exception):
    """The outcome of a call is unknown, as after a timeout. The server queries or repeats it."""


class PaymentGateway(Protocol):
    def create_charge(
        self, order_number: str, amount: int, currency: str, code: str
    ) -> ChargeResult:
        """Charge the customer's payment `code`. Called at most once per `order_number`."""

    def query_charge(self, order_number: str) -> ChargeResult: ...

    def reverse_charge(self, order_number: str) -> None:
        """Close an unpaid order, or refund a paid one in full. Must be safe to repeat."""

    def refund_charge(self, order_number: str, refund_number: str, amount: int) -> None:
        """Refund `amount` of a paid order. Must be safe to repeat per `refund_number`."""


def load_payment_gateway(factory_path: str | None) -> PaymentGateway | None:
    """Call the factory at `factory_path` (`package.module:function`), if one is configured."""
    return import_string(factory_path)() if factory_path else None
