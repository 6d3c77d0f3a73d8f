from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime, timedelta
from math import ceil
from random import Random

from awning.database import get_current_time
from dev.demo.products import DemoProduct
from dev.payloads import Json, build_sale, build_sale_line

# Monday first.
DAILY_SALE_COUNTS = (11, 8, 11, 13, 17, 22, 15)
# From 08:00 to 19:00.
HOUR_WEIGHTS = (3, 4, 4, 5, 8, 7, 4, 4, 6, 9, 8, 4)
OPENING_HOUR = 8


@dataclass
class SaleGenerator:
    products: list[DemoProduct]
    member_ids: list[str]
    spend_off: Json
    random: Random

    def generate_sales(self, first_day: datetime, day_count: int) -> list[tuple[datetime, Json]]:
        times = []
        for day in (first_day + timedelta(days=index) for index in range(day_count)):
            sale_count = DAILY_SALE_COUNTS[day.weekday()] + self.random.randint(-2, 3)
            hours = self.random.choices(range(len(HOUR_WEIGHTS)), HOUR_WEIGHTS, k=sale_count)
            times += [
                day + timedelta(hours=OPENING_HOUR + hour + self.random.random()) for hour in hours
            ]
        now = get_current_time()
        return [(time, self._generate_sale(time)) for time in sorted(times) if time < now]

    def _generate_sale(self, time: datetime) -> Json:
        weights = [product.popularity for product in self.products]
        picks = self.random.choices(self.products, weights, k=self.random.randint(2, 11))
        payloads = {product.payload["id"]: product.payload for product in picks}
        lines = [self._generate_line(payload) for payload in payloads.values()]
        method = self.random.choice(("cash", "card", "card"))
        sale = build_sale(lines, method, self._list_savings(lines, time))
        if self.random.random() < 0.3:
            member_index = int(self.random.triangular(0, len(self.member_ids), 0))
            sale["memberId"] = self.member_ids[member_index]
        return sale

    def _generate_line(self, product: Json) -> Json:
        weight = self.random.randint(300, 1500) / 1000
        qty = weight if product["weighed"] else self.random.choice((1, 1, 1, 2, 2))
        variant = self.random.choice(product["variants"])
        return build_sale_line(product, qty, variantId=variant["id"])

    def _list_savings(self, lines: list[Json], time: datetime) -> list[Json]:
        promotion, params = self.spend_off, self.spend_off["params"]
        starts_at, ends_at = (
            datetime.fromisoformat(promotion[key]) for key in ("startsAt", "endsAt")
        )
        subtotal = sum(line["amount"] for line in lines)
        if not starts_at <= time < ends_at or subtotal < params["thresholdAmount"]:
            return []
        saving = {"kind": "promotion", "promoId": promotion["id"], "name": promotion["name"]}
        return [{**saving, "amount": params["discountAmount"]}]


def build_opening_count(products: list[DemoProduct], sales: list[Json], random: Random) -> Json:
    """Return a count that covers `sales` and leaves some stock levels high and some near zero."""
    sold_quantities: dict[str, float] = defaultdict(float)
    for sale in sales:
        for line in sale["lines"]:
            sold_quantities[line["variantId"]] += line["qty"]
    variant_ids = [variant["id"] for item in products for variant in item.payload["variants"]]
    remaining_quantities = (0, 3, 19, 28, 36, 42, 48, 54, 60, 66, 72, 80)
    return {
        "lines": [
            {
                "variantId": variant_id,
                "qty": ceil(sold_quantities[variant_id]) + random.choice(remaining_quantities),
            }
            for variant_id in variant_ids
        ]
    }
