from datetime import UTC, datetime

import pytest

from awning.promotions.models import Promotion
from dev.payloads import build_operation, build_sale, build_sale_line, generate_id
from tests.times import get_past_time

# A Friday.
NOW = datetime(2027, 1, 8, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to(NOW)


def list_plans(owner, **query):
    return owner.get("/promotion-plans", **query).json["plans"]


def list_kinds(owner):
    return [plan["kind"] for plan in list_plans(owner)]


def create_product(owner, cost=400, **fields):
    return owner.create_product(price=1000, cost=cost, **fields)


def create_idle_product(owner, days, **fields):
    product = create_product(owner, **fields)
    owner.count_stock(product, 20, get_past_time(days=days))
    return product


def sell_products(owner, products, ages_in_days, **fields):
    operations = [
        build_operation(
            "sale.create",
            build_sale([build_sale_line(product) for product in products], **fields),
            get_past_time(days=days),
        )
        for days in ages_in_days
    ]
    assert {result["outcome"] for result in owner.push_operations(*operations)} == {"applied"}


def seed_steady_sales(owner, sales_per_day=3, **fields):
    product = create_product(owner, **fields)
    sell_products(owner, [product], [*range(1, 15)] * sales_per_day)
    return product


def seed_pair(owner):
    products = [create_product(owner), create_product(owner)]
    sell_products(owner, products, range(1, 15))
    return products


def seed_members(owner, ages_in_days, **fields):
    product = create_product(owner)
    for index in range(3):
        member = owner.create_member(phone=f"+1415555011{index}", **fields)
        sell_products(owner, [product], ages_in_days, memberId=member["id"])
    return product


def test_slow_stock_gets_a_clearance(owner):
    product = create_idle_product(owner, 40)

    [plan] = list_plans(owner)

    assert (plan["kind"], plan["evidence"]) == ("clearance", {"dayCount": 40, "amount": 8000})
    assert plan["promotion"]["productIds"] == [product["id"]]


@pytest.mark.parametrize(
    ("days", "cost", "expected"),
    [(40, 400, (30, False, 100)), (40, 780, (20, False, 1000)), (95, 780, (40, True, None))],
)
def test_only_dead_stock_is_cleared_below_cost(owner, days, cost, expected):
    create_idle_product(owner, days, cost=cost)

    [plan] = list_plans(owner)

    discount_pct = plan["promotion"]["params"]["discountPct"]
    assert (discount_pct, plan["isBelowCost"], plan["extraSalesPct"]) == expected


def test_steady_store_gets_a_threshold_above_its_average_sale(owner):
    seed_steady_sales(owner)

    [plan] = list_plans(owner)

    expected = {"thresholdAmount": 1200, "discountAmount": 120, "isRepeatable": False}
    assert (plan["promotion"]["params"], plan["promotion"]["productIds"]) == (expected, [])


@pytest.mark.parametrize("cost", [950, None])
def test_threshold_leaves_out_a_product_that_it_could_sell_below_cost(owner, cost):
    product = seed_steady_sales(owner)
    create_product(owner, cost=cost)

    assert list_plans(owner)[0]["promotion"]["productIds"] == [product["id"]]


def test_products_bought_together_get_a_bundle(owner):
    seed_steady_sales(owner)
    products = seed_pair(owner)

    plan = list_plans(owner)[0]

    assert (plan["kind"], plan["evidence"]) == ("bundle", {"count": 14, "ratio": 4})
    assert set(plan["promotion"]["productIds"]) == {product["id"] for product in products}


def test_quiet_tuesday_gets_an_offer_for_next_tuesday_in_the_store_zone(create_store):
    owner = create_store(timeZone="America/Chicago")
    other_days = [days for days in range(1, 15) if days not in (3, 10)]
    sell_products(owner, [create_product(owner)], [3, 10, *other_days * 3])

    [plan] = list_plans(owner)

    assert plan["evidence"] == {"amount": 1000, "referenceAmount": 3000}
    assert plan["promotion"]["startsAt"] == "2027-01-12T06:00:00.000Z"
    assert plan["promotion"]["endsAt"] == "2027-01-13T06:00:00.000Z"


def test_closing_day_is_not_a_quiet_day(owner):
    open_days = [days for days in range(1, 15) if days not in (3, 10)]
    sell_products(owner, [create_product(owner)], open_days * 3)

    assert list_kinds(owner) == ["threshold"]


def test_lapsed_members_get_an_offer_on_what_they_bought(owner):
    seed_steady_sales(owner)
    product = seed_members(owner, [100, 120])

    plan = list_plans(owner)[0]

    assert (plan["kind"], plan["promotion"]["productIds"]) == ("win_back", [product["id"]])


def test_birthdays_get_an_offer_until_the_end_of_the_month(owner):
    seed_steady_sales(owner, sales_per_day=6)
    product = seed_members(owner, [2], birthday="1990-01-20")

    [plan] = [plan for plan in list_plans(owner) if plan["kind"] == "birthday"]

    assert plan["promotion"]["productIds"] == [product["id"]]
    assert plan["promotion"]["endsAt"] == "2027-02-01T00:00:00.000Z"


@pytest.mark.parametrize(
    ("kind", "ages_in_days", "fields", "expected"),
    [
        ("win_back", [100, 120], {}, "Old favorites"),
        ("birthday", [2], {"birthday": "1990-01-20"}, "January treats"),
    ],
)
def test_member_plan_is_worded_as_an_offer_for_everyone(
    owner, kind, ages_in_days, fields, expected
):
    seed_steady_sales(owner, sales_per_day=6)
    seed_members(owner, ages_in_days, **fields)

    [copy] = [plan["copy"] for plan in list_plans(owner) if plan["kind"] == kind]

    assert copy.splitlines()[0] == expected
    assert "for everyone" in copy


def test_plan_names_the_texts_that_its_poster_cannot_draw(owner):
    create_product(owner, name="ทุเรียน")

    assert list_plans(owner)[0]["incompleteTexts"] == ["ทุเรียน"]


def test_store_with_many_problems_gets_the_three_largest(owner):
    seed_steady_sales(owner)
    seed_pair(owner)
    seed_members(owner, [100, 120])
    create_idle_product(owner, 40)

    assert list_kinds(owner) == ["bundle", "clearance", "win_back"]


def test_new_store_gets_a_starter_plan(owner):
    create_product(owner)

    result = owner.get("/promotion-plans").json

    assert result["hasHistory"] is False
    assert [(plan["kind"], plan["extraSalesPct"]) for plan in result["plans"]] == [("starter", 20)]


@pytest.mark.parametrize(
    "fields",
    [
        {"cost": None},
        {"cost": 920},
        {"cost": 800, "taxRate": 0.2},
        {"stock": 0},
        {
            "unitConversions": [
                {"id": generate_id(), "secondaryUnit": "box", "factor": 10, "price": 4200}
            ]
        },
    ],
    ids=["no cost", "thin margin", "included tax", "sold out", "cheap box"],
)
def test_unsafe_product_is_not_discounted(owner, fields):
    create_product(owner, **fields)

    assert list_plans(owner) == []


def test_member_discount_counts_against_the_margin(owner):
    create_product(owner, cost=800)
    level = {"id": generate_id(), "name": "Gold", "minSpend": 0, "discountPct": 15}
    owner.apply("memberLevel.save", level)

    assert list_plans(owner) == []


def test_planning_stores_no_promotion(owner):
    create_product(owner)

    list_plans(owner)

    assert owner.list_rows(Promotion) == []


def test_accepted_plan_is_a_generated_draft(owner):
    create_product(owner)

    owner.apply("promotion.save", list_plans(owner)[0]["promotion"])

    [promotion] = owner.pull("promotions")
    assert (promotion["status"], promotion["aiGenerated"]) == ("draft", True)


def test_accepted_plan_is_not_proposed_again(owner):
    create_product(owner)

    owner.apply("promotion.save", list_plans(owner)[0]["promotion"])

    assert list_plans(owner) == []


def test_copy_is_in_the_requested_language(owner):
    create_product(owner, name="绿茶")

    copy = list_plans(owner, language="zh")[0]["copy"]

    assert copy.splitlines()[2:4] == ["限时 9折 · 绿茶 · 1月8日 – 1月14日", "• 绿茶 $9 (原价 $10)"]


def test_cashier_cannot_plan(cashier):
    assert cashier.get("/promotion-plans").status_code == 403
