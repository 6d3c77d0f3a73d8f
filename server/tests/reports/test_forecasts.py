import pytest

from dev.payloads import generate_id
from tests.reports.queries import get_instant


def earn_gross_profit(owner, amount, occurred_at=None):
    owner.sell_product(owner.create_product(price=amount + 100, cost=100), 1, occurred_at)


def assess_product(owner, **fields):
    plan = {"cost": 600, "price": 1000, "monthlyQty": 60, "orderQty": 100, **fields}
    return owner.post("/reports/feasibility", plan).json


@pytest.mark.parametrize(
    ("gross_profit", "expected"),
    [
        (800_000, (80, "on_pace", "2026-06-13")),
        (999_999, (99, "on_pace", "2026-06-11")),
        (333_334, (33, "on_pace", "2026-06-30")),
        (333_333, (33, "behind", None)),
        (1_200_000, (120, "reached", None)),
    ],
)
def test_break_even_rate_and_day_follow_the_pace(owner, gross_profit, expected):
    owner.apply("store.update", {"monthlyFixedCost": 1_000_000})
    earn_gross_profit(owner, 500_000, get_instant("05-31T23:59"))
    earn_gross_profit(owner, gross_profit)

    report = owner.get("/reports/break-even").json

    assert (report["ratePct"], report["status"], report["expectedOn"]) == expected


def test_pace_of_a_new_store_starts_at_its_first_sale(create_store):
    owner = create_store(monthlyFixedCost=1_000_000)
    earn_gross_profit(owner, 200_000, get_instant("06-09T10:00"))

    report = owner.get("/reports/break-even").json

    assert (report["projectedProfit"], report["expectedOn"]) == (2_200_000, "2026-06-18")


def test_zero_fixed_cost_gives_no_rate(owner):
    report = owner.get("/reports/break-even").json

    assert (report["status"], report["ratePct"]) == ("no_fixed_cost", None)


@pytest.mark.parametrize(
    ("settings", "expected"),
    [
        ({"initialInvestment": 1_000_000, "monthlyFixedCost": 100_000}, ("recovering", 5)),
        ({"initialInvestment": 1_000_000, "monthlyFixedCost": 300_000}, ("not_reached", None)),
        ({"initialInvestment": 150_000}, ("recovered", 0.5)),
        ({}, ("no_investment", None)),
    ],
)
def test_payback_averages_a_month_and_a_third(create_store, settings, expected):
    owner = create_store(**settings)
    earn_gross_profit(owner, 400_000, get_instant("05-01T10:00"))

    report = owner.get("/reports/payback").json

    assert (report["status"], report["paybackMonths"]) == expected


def test_payback_is_not_reached_before_the_first_sale(create_store):
    owner = create_store(initialInvestment=100)

    assert owner.get("/reports/payback").json["status"] == "not_reached"


def test_feasibility_gives_margin_profit_and_recovery_after_fees(create_store):
    assert assess_product(create_store(feeRate=0.02)) == {
        "verdict": "no_baseline",
        "unitProfit": 380,
        "marginPct": 38,
        "monthlyProfit": 22_800,
        "orderCost": 60_000,
        "recoveryQty": 62,
        "recoveryDays": 31,
        "baseline": None,
    }


@pytest.mark.parametrize(
    ("fields", "verdict"),
    [
        ({"cost": 500}, "meets_baseline"),
        ({"cost": 600}, "below_baseline"),
        ({"cost": 500, "orderQty": 1000}, "slow_recovery"),
        ({"cost": 998}, "loss"),
    ],
)
def test_feasibility_verdict_compares_with_the_category(owner, fields, verdict):
    category_id = owner.apply("category.save", {"id": generate_id(), "name": "Drinks"})["id"]
    owner.sell_product(owner.create_product(price=1000, cost=500, categoryId=category_id))
    owner.sell_product(owner.create_product(price=1000, cost=990))

    assert assess_product(owner, categoryId=category_id, **fields)["verdict"] == verdict


@pytest.mark.parametrize("field", ["price", "monthlyQty", "orderQty"])
def test_feasibility_refuses_zero(owner, field):
    assert assess_product(owner, **{field: 0})["code"] == "validation_failed"
