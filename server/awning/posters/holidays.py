from collections.abc import Callable
from datetime import date

from dateutil.easter import easter
from dateutil.relativedelta import SU, TH, relativedelta
from lunardate import LunarDate  # type: ignore[import-untyped]

CHINESE_REGIONS = {"CN", "HK", "MO", "TW", "SG", "MY"}
# The regions that keep Mother's Day on the second Sunday of May and Father's Day on the third
# Sunday of June.
PARENTS_DAY_REGIONS = {"US", "CA", "CN", "HK", "MO", "SG", "MY", "IN", "JP", "PH", "ZA", "NL"}


def _convert_lunar_date(year: int, month: int, day: int) -> date:
    solar_date: date = LunarDate(year, month, day).to_solar_date()
    return solar_date


def _get_thanksgiving(year: int) -> date:
    return date(year, 11, 1) + relativedelta(weekday=TH(4))


# Each takes a year.
HOLIDAY_DATES: dict[str, Callable[[int], date]] = {
    "new_year": lambda year: date(year, 1, 1),
    "lunar_new_year": lambda year: _convert_lunar_date(year, 1, 1),
    "valentines_day": lambda year: date(year, 2, 14),
    "easter": easter,
    "mothers_day": lambda year: date(year, 5, 1) + relativedelta(weekday=SU(2)),
    "dragon_boat": lambda year: _convert_lunar_date(year, 5, 5),
    "fathers_day": lambda year: date(year, 6, 1) + relativedelta(weekday=SU(3)),
    "qixi": lambda year: _convert_lunar_date(year, 7, 7),
    "mid_autumn": lambda year: _convert_lunar_date(year, 8, 15),
    "halloween": lambda year: date(year, 10, 31),
    "singles_day": lambda year: date(year, 11, 11),
    "thanksgiving": _get_thanksgiving,
    "black_friday": lambda year: _get_thanksgiving(year) + relativedelta(days=1),
    "christmas": lambda year: date(year, 12, 25),
}
# A holiday that is absent here is offered in every region.
HOLIDAY_REGIONS = {
    "mothers_day": PARENTS_DAY_REGIONS,
    "fathers_day": PARENTS_DAY_REGIONS,
    "dragon_boat": CHINESE_REGIONS,
    "qixi": CHINESE_REGIONS,
    "singles_day": CHINESE_REGIONS,
    "thanksgiving": {"US"},
}


def get_next_date(holiday: str, today: date) -> date:
    this_year_date = HOLIDAY_DATES[holiday](today.year)
    return this_year_date if this_year_date >= today else HOLIDAY_DATES[holiday](today.year + 1)


def list_upcoming_holidays(country: str, today: date) -> list[str]:
    """Return the holidays of `country`, soonest first."""
    holidays = [key for key in HOLIDAY_DATES if country in HOLIDAY_REGIONS.get(key, {country})]
    return sorted(holidays, key=lambda holiday: get_next_date(holiday, today))
