from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from awning.database import Money, StoreRecord, get_current_time


class ExpenseCategory(StrEnum):
    RENT = auto()
    WAGES = auto()
    UTILITIES = auto()
    SUPPLIES = auto()
    TRANSPORT = auto()
    MARKETING = auto()
    REPAIRS = auto()
    STOCK = auto()
    OTHER = auto()


class Expense(StoreRecord):
    __tablename__ = "expenses"
    __table_args__ = (Index(None, "store_id", "spent_on"),)

    category: Mapped[ExpenseCategory]
    amount: Mapped[Money]
    spent_on: Mapped[date]
    note: Mapped[str]
    # True if `Store.monthly_fixed_cost` already covers it.
    is_fixed_cost: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
