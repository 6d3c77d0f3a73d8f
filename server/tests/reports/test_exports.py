from io import BytesIO

import pytest
from openpyxl import load_workbook

from awning.reports.breakdowns import BREAKDOWNS
from tests.reports.queries import JUNE, save_expense


def export_sheet(owner, report):
    return load_workbook(BytesIO(owner.get("/reports/export", report=report, **JUNE).data)).active


@pytest.mark.parametrize("report", BREAKDOWNS)
def test_every_breakdown_exports_its_rows_under_its_own_title(owner, tea, report):
    owner.count_stock(tea, 5)
    savings = [{"kind": "promotion", "name": "Sale", "amount": 1}, {"kind": "manual", "amount": 1}]
    owner.sell_product(tea, savings=savings, memberId=owner.create_member()["id"])
    save_expense(owner, 500)

    sheet = export_sheet(owner, report)

    assert sheet["A1"].value == report.capitalize()
    assert sheet["A2"].value is not None


def test_amounts_are_numbers_in_major_units(owner, tea):
    owner.sell_product(tea, 3)

    assert list(export_sheet(owner, "product").values)[:2] == [
        ("Product", "Unit", "Qty", "Net sales", "Uncosted sales", "Gross profit"),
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
