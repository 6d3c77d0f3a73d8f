from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, and_, case, cast, func, select

from awning.extensions import db
from awning.limits import PAGE_SIZE
from awning.records import get_record
from awning.reports.facts import Query, sum_column
from awning.reports.models import Expense, ExpenseCategory
from awning.reports.periods import Period
from awning.revisions import write_transaction
from awning.stores.context import Payload

# Net profit already bears the fixed cost, and bears stock as cost of goods when it is sold.
IS_DEDUCTED = and_(~Expense.is_fixed_cost, Expense.category != ExpenseCategory.STOCK)


def save_expense(store_id: UUID, expense_id: UUID, values: Payload) -> Expense:
    with write_transaction(store_id):
        return db.session.merge(Expense(store_id=store_id, id=expense_id, **values))


def delete_expense(store_id: UUID, expense_id: UUID) -> None:
    with write_transaction(store_id):
        db.session.delete(get_record(Expense, store_id, expense_id))


def list_expenses(period: Period, offset: int) -> Sequence[Expense]:
    return db.session.scalars(select_expenses(period).offset(offset).limit(PAGE_SIZE)).all()


def select_expenses(period: Period) -> Select[Expense]:
    newest_first = (Expense.spent_on.desc(), Expense.created_at.desc(), Expense.id)
    return select(Expense).where(match_expenses(period)).order_by(*newest_first)


def select_expense_categories(period: Period) -> Query:
    return (
        select(
            cast(Expense.category, Text).label("id"),
            func.count().label("expense_count"),
            sum_column(Expense.amount),
            sum_column(case((IS_DEDUCTED, Expense.amount)), "deducted_amount"),
        )
        .where(match_expenses(period))
        .group_by(Expense.category)
    )


def match_expenses(period: Period) -> ColumnElement[bool]:
    return and_(
        Expense.store_id == period.store.id,
        Expense.spent_on.between(period.first_day, period.last_day),
    )
