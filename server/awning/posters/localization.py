"""Poster copy, prices, dates and offers in one language and one store's currency."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from typing import Any
from zoneinfo import ZoneInfo

from babel import Locale
from babel.dates import format_date, format_datetime
from babel.localedata import exists as has_locale_data
from babel.numbers import format_currency, format_decimal

from awning.languages import load_messages
from awning.posters.line_breaking import MAX_UNBROKEN_WORD_LENGTH
from awning.promotions.models import Promotion, PromotionType
from awning.stores.models import Store

MESSAGES = load_messages("awning.posters")


@dataclass(frozen=True)
class Offer:
    # The few words that are set largest, such as "20% off".
    figure: str
    condition: str
    dates: str


def prevent_line_breaks(text: str) -> str:
    """Keep `text` on one line, if it is short enough."""
    is_short = len(text) < MAX_UNBROKEN_WORD_LENGTH
    return text.replace(" ", "\N{NO-BREAK SPACE}") if is_short else text


class Localizer:
    def __init__(self, store: Store, language: str) -> None:
        self.store = store
        self.language = language
        self.messages: dict[str, Any] = MESSAGES[language]

    def format_money(self, amount: int) -> str:
        """Format as on a shelf: with the local symbol, and without a zero fraction."""
        store = self.store
        locales = (f"en_{store.country}", f"zh_Hans_{store.country}", "en")
        has_fraction = amount % 10**store.currency_decimals != 0
        return format_currency(
            Decimal(amount).scaleb(-store.currency_decimals),
            store.currency,
            f"¤#,##0.{'0' * store.currency_decimals}" if has_fraction else "¤#,##0",
            locale=next(filter(has_locale_data, locales)),
            currency_digits=False,
        )

    def format_day(self, day: date, pattern_name: str = "short") -> str:
        return format_date(day, self.messages["date_patterns"][pattern_name], self.language)

    def describe_offer(self, promotion: Promotion) -> Offer:
        params = promotion.params
        percent = Decimal(str(params.get("discountPct", 0)))
        money_names = [name for name in params if name.endswith(("Price", "Amount"))]
        ordinal_form = Locale(self.language).ordinal_form(params.get("unitInterval", 0))
        reduction = self.messages["free" if percent == 100 else "reduction"].format(
            percent=format_decimal(percent, locale=self.language),
            # Chinese states the share that is paid, in tenths: 20% off is 8折.
            paid_tenths=format_decimal((100 - percent) / 10, locale=self.language),
        )
        values = {
            **params,
            **{name: self.format_money(params[name]) for name in money_names},
            "reduction": reduction,
            "suffix": self.messages["ordinal_suffixes"][ordinal_form],
        }
        figure, condition = self.messages["offers"][_get_offer_key(promotion)]
        dates = self._format_window(promotion)
        return Offer(figure.format(**values), condition.format(**values), dates)

    def _format_window(self, promotion: Promotion) -> str:
        """Give the days of the promotion, and its hours unless it covers whole days."""
        time_zone = ZoneInfo(self.store.time_zone)
        start = promotion.starts_at.astimezone(time_zone)
        end = promotion.ends_at.astimezone(time_zone)
        has_hours = start.time() != time.min or end.time() != time.min
        if end.time() == time.min:
            # The window excludes `ends_at`.
            end -= timedelta(minutes=1)

        if promotion.is_daily:
            days = _join_range(self.format_day(moment.date()) for moment in (start, end))
            hours = _join_range(self._format_time(moment, "time") for moment in (start, end))
            template: str = self.messages["daily_window"]
            return template.format(days=days, hours=hours)
        if has_hours:
            end_pattern_name = "time" if end.date() == start.date() else "day_and_time"
            texts = [self._format_time(start), self._format_time(end, end_pattern_name)]
        else:
            texts = [self.format_day(day) for day in dict.fromkeys([start.date(), end.date()])]
        return _join_range(texts)

    def _format_time(self, local_time: datetime, pattern_name: str = "day_and_time") -> str:
        pattern = self.messages["time_patterns"][pattern_name]
        return format_datetime(local_time, pattern, locale=self.language)


def _get_offer_key(promotion: Promotion) -> str:
    if "specialPrice" in promotion.params:
        return "special_price"
    if "bundleQty" in promotion.params:
        return "bundle"
    if promotion.type == PromotionType.SPEND_OFF and promotion.params["isRepeatable"]:
        return "repeated_spend_off"
    return promotion.type


def _join_range(texts: Iterable[str]) -> str:
    return prevent_line_breaks(" – ".join(map(prevent_line_breaks, texts)))
