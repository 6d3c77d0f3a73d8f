from datetime import datetime

from dev.payloads import generate_id

JUNE = {"firstDay": "2026-06-01", "lastDay": "2026-06-10"}


def get_instant(month_day_time):
    return datetime.fromisoformat(f"2026-{month_day_time}Z")


def get_breakdown(owner, group_by, **query):
    return owner.get("/reports/breakdown", **{"groupBy": group_by, **JUNE, **query}).json


def list_figures(owner, group_by, *names, **query):
    rows = get_breakdown(owner, group_by, **query)["rows"]
    return [tuple(row[name] for name in names) for row in rows]


def get_profit(owner, **query):
    return owner.get("/reports/profit", **JUNE | query).json["totals"]


def save_expense(owner, amount, expense_id=None, **fields):
    expense = {"category": "supplies", "amount": amount, "spentOn": "2026-06-05", **fields}
    return owner.request("PUT", f"/expenses/{expense_id or generate_id()}", json=expense)


def adjust_stock(owner, product, qty, reason):
    variant_id = product["variants"][0]["id"]
    owner.apply("stock.adjust", {"variantId": variant_id, "qty": qty, "reason": reason})
