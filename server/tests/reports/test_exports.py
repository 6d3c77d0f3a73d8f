import re
from io import BytesIO

import pytest
from openpyxl import load_workbook

from awning.payments.models import PaymentMethod
from awning.reports.export_cells import MESSAGES
from awning.reports.forecasts import BreakEvenStatus, PaybackStatus
from awning.reports.models import ExpenseCategory
from awning.reports.schemas import EXPORT_NAMES
from tests.reports.queries import JUNE, adjust_stock, save_expense


def export_sheet(owner, report, **query):
    response = owner.get("/reports/export", report=report, **JUNE, **query)
    return load_workbook(BytesIO(response.data)).active


@pytest.mark.parametrize("report", EXPORT_NAMES)
def test_chinese_export_holds_no_english_word(owner, report):
    tea = owner.create_product(name="绿茶", cost=600, stock=5)
    savings = [{"kind": "promotion", "name": "特价", "amount": 1}, {"kind": "manual", "amount": 1}]
    owner.sell_product(tea, savings=savings, memberId=owner.create_member(name="小林")["id"])
    owner.request("PATCH", f"/staff/{owner.pull('staffMembers')[0]['id']}", json={"name": "老王"})
    adjust_stock(owner, tea, -1, "expired")
    save_expense(owner, 500)

    rows = list(export_sheet(owner, report, language="zh").values)

    assert rows[1][0] is not None
    assert [cell for row in rows for cell in row if re.search("[a-z]", str(cell or ""))] == []


def test_languages_have_the_same_message_keys():
    def list_keys(messages):
        return {name: isinstance(value, dict) and set(value) for name, value in messages.items()}

    assert list_keys(MESSAGES["en"]) == list_keys(MESSAGES["zh"])


def test_every_code_has_a_title():
    codes = {*PaymentMethod, *ExpenseCategory, *BreakEvenStatus, *PaybackStatus}

    assert set(MESSAGES["en"]["codes"]) == codes


def test_amounts_are_numbers_in_major_units(owner, tea):
    owner.sell_product(tea, 3)

    assert list(export_sheet(owner, "product").values)[:2] == [
        ("Product", "Unit", "Quantity", "Net sales", "Sales with no cost", "Gross profit"),
        ("Tea", "piece", 3, 30, 0, 12),
    ]


def test_profit_exports_beside_the_previous_period(owner, tea):
    owner.sell_product(tea)

    assert ("Net profit", 4, 0) in export_sheet(owner, "profit").values


def test_forecast_exports_the_break_even_rate(owner, tea):
    owner.apply("store.update", {"monthlyFixedCost": 500})
    owner.sell_product(tea)

    assert ("Rate (%)", 80) in export_sheet(owner, "forecast").values


def test_expense_note_is_exported_as_text(owner):
    save_expense(owner, 500, note="=1+1")

    cell = export_sheet(owner, "expense")["D5"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")
