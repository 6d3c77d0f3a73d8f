"""Rounding and allocation. `test/cases/money.json` keeps these equal to the app's versions."""

from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal


def round_amount(value: Decimal) -> int:
    """Round to a whole minor unit, half away from zero."""
    return int(value.to_integral_value(rounding=ROUND_HALF_UP))


def prorate_amount(amount: int, part: Decimal | int, whole: Decimal | int) -> int:
    """Return `amount * part / whole`, rounded; 0 when `whole` is 0."""
    return round_amount(Decimal(amount) * part / whole) if whole else 0


def allocate_amount(amount: int, weights: Sequence[int]) -> list[int]:
    """Split `amount` in proportion to `weights` by largest remainder, lower index first."""
    total_weight = sum(weights)
    if total_weight == 0:
        return [0] * len(weights)
    divisions = [divmod(amount * weight, total_weight) for weight in weights]
    shares = [quotient for quotient, _ in divisions]
    indexes_by_remainder = sorted(range(len(weights)), key=lambda index: -divisions[index][1])
    for index in indexes_by_remainder[: amount - sum(shares)]:
        shares[index] += 1
    return shares
