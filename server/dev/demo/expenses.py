from datetime import date, timedelta
from uuid import UUID

from awning.extensions import db
from awning.reports.models import Expense, ExpenseCategory

# Day of the month, category, amount, note, and whether the monthly fixed cost covers it.
MONTHLY_EXPENSES = (
    (1, ExpenseCategory.RENT, 140_000, "Shop rent", True),
    (3, ExpenseCategory.SUPPLIES, 3_850, "Paper bags", False),
    (5, ExpenseCategory.UTILITIES, 20_000, "Electricity and internet", True),
    (7, ExpenseCategory.TRANSPORT, 4_200, "Fuel for the van", False),
    (12, ExpenseCategory.STOCK, 18_600, "Farmers' market", False),
    (16, ExpenseCategory.MARKETING, 2_500, "Flyers", False),
    (22, ExpenseCategory.REPAIRS, 6_500, "Fridge service", False),
    (28, ExpenseCategory.WAGES, 160_000, "Part-time wages", True),
)


def seed_expenses(store_id: UUID, first_day: date, day_count: int) -> None:
    days = [first_day + timedelta(days=index) for index in range(day_count)]
    db.session.add_all(
        Expense(
            store_id=store_id,
            category=category,
            amount=amount,
            spent_on=day,
            note=note,
            is_fixed_cost=is_fixed_cost,
        )
        for day in days
        for day_of_month, category, amount, note, is_fixed_cost in MONTHLY_EXPENSES
        if day.day == day_of_month
    )
