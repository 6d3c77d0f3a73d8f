"""What a strategy receives and returns, and the arithmetic that the strategies share."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from itertools import islice
from math import ceil
from typing import Any

from awning.plans.candidates import Candidate
from awning.promotions.models import Promotion, PromotionType
from awning.stores.models import Store

HISTORY_DAYS = 84
MONTH_DAYS = 28
MIN_DISCOUNT_PCT = 10
DISCOUNT_STEP_PCT = 5
FEATURED_PRODUCT_COUNT = 3


@dataclass(frozen=True)
class DailySales:
    day: date
    sale_count: int
    total: int


@dataclass(frozen=True)
class PlanningInput:
    store: Store
    today: date
    # The start of the `HISTORY_DAYS` that `daily_sales` and the candidates' sales cover.
    since: datetime
    daily_sales: list[DailySales]
    # Drafts included.
    unexpired_promotions: list[Promotion]
    # Without the products that a promotion or an earlier proposal already discounts.
    candidates: list[Candidate]

    @property
    def sale_count(self) -> int:
        return sum(day.sale_count for day in self.daily_sales)

    @property
    def sales_total(self) -> int:
        return sum(day.total for day in self.daily_sales)

    def scale_to_month(self, history_amount: float) -> float:
        return history_amount * MONTH_DAYS / ((self.today - self.daily_sales[0].day).days + 1)


@dataclass(frozen=True)
class Proposal:
    kind: str
    products: list[Candidate]
    # The largest share of the price that the promotion takes off.
    discount_pct: Decimal | int
    first_day: date
    day_count: int
    # The keys are those of `EvidenceSchema`.
    evidence: dict[str, Any]
    # An estimate of the monthly revenue at stake, in minor units. It only orders the proposals.
    priority: float
    type: PromotionType = PromotionType.TIMED_DISCOUNT
    # Defaults to `discount_pct` alone.
    params: dict[str, Any] | None = None
    is_storewide: bool = False

    @property
    def is_below_cost(self) -> bool:
        return any(self.discount_pct > product.max_discount_pct for product in self.products)

    def calculate_extra_sales_pct(self) -> int | None:
        """Return the rise in units that keeps the gross profit, or None when selling below cost."""
        if self.is_below_cost:
            return None
        revenue = sum(item.net_price * max(item.sold_qty, Decimal(1)) for item in self.products)
        cost = sum(item.cost * max(item.sold_qty, Decimal(1)) for item in self.products)
        discount = Decimal(revenue * self.discount_pct) / 100
        return ceil(100 * discount / (revenue - cost - discount))


def pick_featured_products(candidates: Iterable[Candidate]) -> list[Candidate]:
    """Return the first few of `candidates` whose margin bears the minimum discount."""
    affordable = (item for item in candidates if item.max_discount_pct >= MIN_DISCOUNT_PCT)
    return list(islice(affordable, FEATURED_PRODUCT_COUNT))


def choose_discount_pct(products: list[Candidate], max_pct: int, margin_share: float = 0.5) -> int:
    """Return a round discount of about `margin_share` of the thinnest margin, up to `max_pct`."""
    target_pct = float(min(product.max_discount_pct for product in products)) * margin_share
    round_pct = int(target_pct // DISCOUNT_STEP_PCT) * DISCOUNT_STEP_PCT
    return min(max(round_pct, MIN_DISCOUNT_PCT), max_pct)
