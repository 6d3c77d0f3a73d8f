"""The rules that exist on both sides, against the tables that the app's tests also run."""

import json
from decimal import Decimal
from pathlib import Path

import pytest

from awning.barcodes import get_barcode_key
from awning.members.ledger import calculate_earned_points
from awning.money import allocate_amount, round_amount
from awning.refunds.checks import calculate_refund_amount
from awning.sales.models import SaleLine

CASES_DIRECTORY = Path(__file__).parents[2] / "test" / "cases"
MONEY_CASES = json.loads((CASES_DIRECTORY / "money.json").read_text(), parse_float=Decimal)
BARCODE_CASES = json.loads((CASES_DIRECTORY / "barcodes.json").read_text())


@pytest.mark.parametrize("case", MONEY_CASES["rounding"])
def test_amount_is_rounded_half_up(case):
    assert round_amount(Decimal(case["value"])) == case["expected"]


@pytest.mark.parametrize("case", MONEY_CASES["allocation"])
def test_amount_is_allocated_by_largest_remainder(case):
    assert allocate_amount(case["amount"], case["weights"]) == case["expected"]


@pytest.mark.parametrize("case", MONEY_CASES["points"])
def test_earned_points_are_rounded_down(case):
    points = calculate_earned_points(case["amount"], Decimal(case["rate"]), case["decimals"])

    assert points == case["expected"]


@pytest.mark.parametrize("case", MONEY_CASES["refunds"])
def test_refund_amount_follows_the_cumulative_share(case):
    line = SaleLine(
        net_amount=case["netAmount"],
        qty=Decimal(case["soldQty"]),
        refunded_qty=Decimal(case["refundedQty"]),
        refunded_amount=case["refundedAmount"],
    )

    assert calculate_refund_amount(line, Decimal(case["qty"])) == case["expected"]


@pytest.mark.parametrize("case", BARCODE_CASES, ids=lambda case: case["name"])
def test_barcode_is_normalized_to_its_key(case):
    assert get_barcode_key(case["code"]) == case["expected"]
