"""The titles and values of a report's workbook, in one language and in major currency units."""

from decimal import Decimal
from enum import StrEnum
from typing import Any

from marshmallow.fields import Field

from awning.languages import load_messages
from awning.reports.facts import Figures
from awning.reports.periods import Period
from awning.reports.schemas import TotalField
from awning.schemas import MoneyField

MESSAGES = load_messages("awning.reports")


class CellFormatter:
    def __init__(self, language: str, currency_decimals: int) -> None:
        self.messages = MESSAGES[language]
        self.currency_decimals = currency_decimals

    def get_field_title(self, name: str) -> str:
        titles: dict[str, str] = self.messages["fields"]
        return titles[name]

    def get_row_title(self, group_by: str, row: Figures) -> Any:
        if "name" in row:
            return row["name"] or self.messages["unnamed_rows"][group_by]
        # The id of a time series is an hour or a date, which stays a number or a date.
        return self.messages["codes"].get(row["id"], row["id"])

    def format_period(self, period: Period) -> str:
        template: str = self.messages["period"]
        return template.format(first_day=period.first_day, last_day=period.last_day)

    def format_value(self, field: Field[Any], value: Any) -> Any:
        if isinstance(field, TotalField | MoneyField) and value is not None:
            return Decimal(value).scaleb(-self.currency_decimals)
        if isinstance(value, bool):
            return self.messages["yes" if value else "no"]
        if isinstance(value, StrEnum):
            return self.messages["codes"][value]
        return self.messages["units"].get(value, value) if field.name == "unit" else value
