from sqlalchemy import func, select

from awning.members.models import Member
from awning.reports.facts import Figures, fetch_row, sum_column
from awning.reports.periods import Period
from awning.top_ups.models import TopUp


def summarize_membership(period: Period) -> Figures:
    """Return what the store owes its members now, and the sign-ups and top-ups of `period`."""
    top_ups = select(sum_column(TopUp.amount)).where(
        period.build_filter(TopUp.created_at), TopUp.reversed_at.is_(None)
    )
    query = select(
        func.count().label("member_count"),
        func.count().filter(period.build_filter(Member.created_at)).label("new_member_count"),
        top_ups.scalar_subquery().label("top_up_amount"),
        sum_column(Member.paid_balance),
        sum_column(Member.bonus_balance),
        sum_column(Member.points),
    ).where(Member.store_id == period.store.id, ~Member.is_deleted, Member.merged_into_id.is_(None))
    return fetch_row(query)
