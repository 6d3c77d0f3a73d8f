"""Ranges of days in a store's time zone."""

from calendar import monthrange
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from fractions import Fraction
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_
from sqlalchemy.orm import InstrumentedAttribute

from awning.database import get_current_time
from awning.errors import ApiError
from awning.stores.models import Store
from awning.stores.service import get_store

# `src/domain/reports.js` enforces the same value at entry.
MAX_RANGE_DAYS = 731
ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Period:
    """Includes both `first_day` and `last_day`."""

    store: Store
    first_day: date
    last_day: date

    @property
    def day_count(self) -> int:
        return (self.last_day - self.first_day).days + 1

    @property
    def month_count(self) -> Fraction:
        """Each day counts as its share of its own calendar month."""
        days = (self.first_day + index * ONE_DAY for index in range(self.day_count))
        return sum((Fraction(1, count_month_days(day)) for day in days), Fraction(0))

    @property
    def previous(self) -> "Period":
        first_day = self.first_day - self.day_count * ONE_DAY
        return Period(self.store, first_day, self.first_day - ONE_DAY)

    def build_filter(self, time_column: InstrumentedAttribute[datetime]) -> ColumnElement[bool]:
        """Match the store's rows whose `time_column` is in the period."""
        time_zone = ZoneInfo(self.store.time_zone)
        return and_(
            time_column.table.c.store_id == self.store.id,
            time_column >= datetime.combine(self.first_day, time.min, time_zone),
            time_column < datetime.combine(self.last_day + ONE_DAY, time.min, time_zone),
        )


def build_period(store_id: UUID, first_day: date, last_day: date) -> Period:
    """Return the period that a request names, or raise if it is reversed or too long."""
    period = Period(get_store(store_id), first_day, last_day)
    if last_day < first_day:
        raise ApiError(422, "range_reversed", f"last_day={last_day} precedes first_day={first_day}")
    if period.day_count > MAX_RANGE_DAYS:
        message = f"day_count={period.day_count} exceeds max_days={MAX_RANGE_DAYS}"
        raise ApiError(422, "range_too_long", message, {"maxDays": MAX_RANGE_DAYS})
    return period


def get_store_day(store: Store, instant: datetime) -> date:
    return instant.astimezone(ZoneInfo(store.time_zone)).date()


def get_today(store: Store) -> date:
    return get_store_day(store, get_current_time())


def get_first_sale_day(store: Store) -> date | None:
    return get_store_day(store, store.first_sale_at) if store.first_sale_at else None


def count_month_days(day: date) -> int:
    return monthrange(day.year, day.month)[1]
