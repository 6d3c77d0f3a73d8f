from datetime import datetime, timedelta

from awning.auth.service import Session
from awning.database import get_current_time
from dev.accounts import run_operation
from dev.payloads import generate_id

MEMBER_NAMES = (
    *("Mei Lin", "Oliver Grant", "Priya Nair", "Tomás Rivera", "Hannah Okafor", "Jonas Weber"),
    *("Aiko Tanaka", "Daniel Cohen", "Fatima Zahra", "Luca Bianchi", "Grace Kim", "Noah Bennett"),
    *("Elena Petrova", "Marcus Hale", "Sofia Duarte", "Wei Zhang", "Amara Diallo", "Ben Foster"),
)
LEVELS = (("Silver", 20_000, 2), ("Gold", 60_000, 5))


def seed_members(owner: Session, created_at: datetime) -> list[str]:
    for name, min_spend, discount_pct in LEVELS:
        level = {"name": name, "minSpend": min_spend, "discountPct": discount_pct}
        run_operation(owner, "memberLevel.save", {"id": generate_id(), **level}, created_at)
    member_ids = []
    for index, name in enumerate(MEMBER_NAMES):
        birthday = get_current_time().date() - timedelta(days=10_950 + index * 402)
        member_id = generate_id()
        member = {"name": name, "phone": f"+1415555{110 + index:04d}", "birthday": str(birthday)}
        run_operation(owner, "member.save", {"id": member_id, **member}, created_at)
        if index % 4 == 0:
            top_up = {"memberId": member_id, "amount": 10_000, "bonus": 500, "method": "card"}
            run_operation(owner, "topUp.create", {"id": generate_id(), **top_up}, created_at)
        member_ids.append(member_id)
    return member_ids
