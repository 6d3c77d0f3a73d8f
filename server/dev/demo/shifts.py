from collections import Counter
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import groupby
from random import Random

from awning.auth.service import Session
from awning.database import get_current_time
from dev.accounts import run_operation
from dev.payloads import Json, build_refund

OPENING_FLOAT = 15_000
SALES_PER_REFUND = 45
# Most drawers balance.
COUNT_DIFFERENCES = (0, 0, 0, 0, 0, 0, -25, -500, 100)


@dataclass
class ShiftRecorder:
    """Records one register's sales and a few refunds, in one shift a day."""

    seller: Session
    random: Random
    sale_count: int = 0

    def record_sales(self, sales: list[tuple[datetime, Json]]) -> None:
        for day, day_sales in groupby(sales, key=lambda item: _get_day_start(item[0])):
            opened_at, closed_at = day.replace(hour=7, minute=50), day.replace(hour=20, minute=10)
            run_operation(self.seller, "shift.open", {"openingFloat": OPENING_FLOAT}, opened_at)
            summary = self._record_day(list(day_sales))
            if closed_at < get_current_time():
                expected_cash = OPENING_FLOAT + summary["tenderTotals"]["cash"]
                counted_cash = expected_cash + self.random.choice(COUNT_DIFFERENCES)
                closing = {"countedCash": counted_cash, "salesSummary": summary}
                run_operation(self.seller, "shift.close", closing, closed_at)

    def _record_day(self, sales: list[tuple[datetime, Json]]) -> Json:
        """Return the day's sales summary."""
        tender_totals: Counter[str] = Counter()
        refund_count = 0
        for sold_at, sale in sales:
            self.sale_count += 1
            sale["number"] = f"{self.seller.register_number:02d}-{self.sale_count:06d}"
            run_operation(self.seller, "sale.create", sale, sold_at)
            [payment] = sale["payments"]
            tender_totals[payment["method"]] += payment["amount"]
            if self.sale_count % SALES_PER_REFUND == 0:
                line = sale["lines"][0]
                refund = build_refund(sale, line["qty"], line["netAmount"], reason="changedMind")
                run_operation(self.seller, "refund.create", refund, sold_at + timedelta(minutes=5))
                tender_totals[payment["method"]] -= refund["amount"]
                refund_count += 1
        return {"saleCount": len(sales), "refundCount": refund_count, "tenderTotals": tender_totals}


def _get_day_start(time: datetime) -> datetime:
    return time.replace(hour=0, minute=0, second=0, microsecond=0)
