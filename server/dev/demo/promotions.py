from datetime import datetime, timedelta

from awning.auth.service import Session
from dev.accounts import run_operation
from dev.demo.products import DemoProduct
from dev.payloads import Json, generate_id

SPEND_OFF_PARAMS = {"thresholdAmount": 4000, "discountAmount": 400, "isRepeatable": False}

# Name, type, params, product names, and the first and last day relative to today.
PROMOTION_ROWS: list[tuple[str, str, Json, list[str], int, int]] = [
    ("Big shop saver", "spend_off", SPEND_OFF_PARAMS, [], -40, -12),
    ("Yogurt week", "buy_x_get_y", {"buyQty": 2, "freeQty": 1}, ["Greek yogurt"], 0, 30),
    ("Crisp bundle", "multi_buy", {"bundleQty": 3, "bundlePrice": 550}, ["Sea salt crisps"], 0, 14),
    ("Tea time", "timed_discount", {"discountPct": 20}, ["Jasmine tea", "Shortbread"], 5, 12),
]


def seed_promotions(owner: Session, products: list[DemoProduct], today: datetime) -> list[Json]:
    product_ids = {product.payload["name"]: product.payload["id"] for product in products}
    promotions = [
        {
            "id": generate_id(),
            "name": name,
            "type": type_name,
            "params": params,
            "productIds": [product_ids[product_name] for product_name in product_names],
            "startsAt": (today + timedelta(days=first_day)).isoformat(),
            "endsAt": (today + timedelta(days=last_day + 1)).isoformat(),
            "status": "active",
        }
        for name, type_name, params, product_names, first_day, last_day in PROMOTION_ROWS
    ]
    for promotion in promotions:
        run_operation(owner, "promotion.save", promotion, today)
    return promotions
