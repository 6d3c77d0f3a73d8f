"""Plans the changes that make a store's members agree with a file. The phone is the identity."""

from dataclasses import dataclass
from datetime import date
from functools import partial
from uuid import uuid4
from zoneinfo import ZoneInfo

from awning.errors import ApiError
from awning.extensions import db
from awning.imports.cells import Cell, CellError, parse_code, parse_text
from awning.imports.dates import infer_date_order, parse_past_date
from awning.imports.plans import ImportPlan, pick_changed_values
from awning.imports.sheets import NumberRule, Parser, Sheet
from awning.imports.store_records import list_active_members
from awning.limits import MAX_AMOUNT, MAX_NAME_LENGTH
from awning.members.ledger import publish_member, record_balance, record_points
from awning.members.models import BalanceKind, Member, PointsKind
from awning.phones import normalize_phone
from awning.stores.context import OperationContext, Payload
from awning.stores.models import Store

TITLE_PATTERNS = {
    "name": ("(customer|member|full)?name|(会员|客户)?(姓名|名称)", "(first|given)name"),
    "phone": (
        "(mobile|cell|phone|mobilephone|telephone|tel)(number|no)?|(手机|(联系)?电话)号?码?",
    ),
    "last_name": ("(last|family|sur)name",),
    "birthday": ("birthday|birthdate|dateofbirth|dob|(会员)?生日|出生日期",),
    "points": ("(loyalty)?points(balance)?|(会员|剩余)?积分",),
    "balance": ("balance|storecredit|(会员|储值)?余额",),
    "lifetime_spend": ("(total|lifetime)spen[dt]|累计消费",),
}
REQUIRED_FIELDS = ("name", "phone")


@dataclass(slots=True)
class MemberRow:
    row: int
    name: str
    phone: str
    birthday: date | None = None
    points: int = 0
    balance: int = 0
    lifetime_spend: int = 0


def plan_members(context: OperationContext, store: Store, sheet: Sheet) -> ImportPlan:
    """Points, balance and spend open a new member's ledgers, and never alter an existing one's."""
    today = context.occurred_at.astimezone(ZoneInfo(store.time_zone)).date()
    plan = ImportPlan(rows=_read_member_rows(sheet, _build_parsers(sheet, store, today)))
    members_by_phone = {member.phone: member for member in list_active_members(store.id)}
    for row in plan.rows:
        member = members_by_phone.get(row.phone)
        if member is None:
            plan.steps.append(partial(_create_member, context, row))
            plan.new_count += 1
            continue
        changes = pick_changed_values(member, {"name": row.name, "birthday": row.birthday})
        plan.add_update([partial(_update_member, context, member, changes)] if changes else [])
        for field_name in ("points", "balance"):
            if getattr(row, field_name) not in (0, getattr(member, field_name)):
                sheet.add_problem(row.row, field_name, CellError("ledger_kept"), is_skipped=False)
    if plan.updated_count:
        # Taking the lock expires the loaded members. One query reloads them, instead of one each.
        plan.steps.insert(0, partial(list_active_members, store.id))
    return plan


def _build_parsers(sheet: Sheet, store: Store, today: date) -> dict[str, Parser]:
    amount_rule = NumberRule(MAX_AMOUNT, exponent=store.currency_decimals)
    number_rules = {
        "points": NumberRule(MAX_AMOUNT),
        "balance": amount_rule,
        "lifetime_spend": amount_rule,
    }
    date_order = sheet.upload.date_order or infer_date_order(sheet.list_cells("birthday"))
    return {
        "name": parse_text,
        "last_name": parse_text,
        "phone": partial(_parse_phone, country=store.country),
        "birthday": partial(parse_past_date, date_order=date_order, today=today),
        **sheet.build_number_parsers(number_rules),
    }


def _parse_phone(cell: Cell, country: str) -> str:
    try:
        return normalize_phone(parse_code(cell), country)
    except ApiError as error:
        raise CellError(error.code) from None


def _read_member_rows(sheet: Sheet, parsers: dict[str, Parser]) -> list[MemberRow]:
    rows_by_phone: dict[str, MemberRow] = {}
    for row_number, values in sheet.parse_rows(parsers):
        name = f"{values.pop('name', '')} {values.pop('last_name', '')}".strip()
        if not name or "phone" not in values:
            sheet.add_problem(row_number, "phone" if name else "name", CellError("missing_value"))
        elif len(name) > MAX_NAME_LENGTH:
            sheet.add_problem(row_number, "name", CellError("too_long", limit=MAX_NAME_LENGTH))
        elif first_row := rows_by_phone.get(values["phone"]):
            error = CellError("duplicate_row", otherRow=first_row.row)
            sheet.add_problem(row_number, "phone", error)
        else:
            rows_by_phone[values["phone"]] = MemberRow(row=row_number, name=name, **values)
    return list(rows_by_phone.values())


def _create_member(context: OperationContext, row: MemberRow) -> None:
    member = Member(
        store_id=context.store_id,
        id=uuid4(),
        name=row.name,
        phone=row.phone,
        birthday=row.birthday,
        created_at=context.occurred_at,
        points=0,
        lifetime_spend=0,
        paid_balance=0,
        bonus_balance=0,
    )
    db.session.add(member)
    publish_member(member)
    ref_id = context.operation_id
    if row.balance:
        record_balance(
            context, member, BalanceKind.OPENING, ref_id, amount=row.balance, bonus_amount=0
        )
    if row.points or row.lifetime_spend:
        amounts = {"points": row.points, "spend_amount": row.lifetime_spend}
        record_points(context, member, PointsKind.OPENING, ref_id, **amounts)


def _update_member(context: OperationContext, member: Member, changes: Payload) -> None:
    member.apply_fields(changes, context.occurred_at)
    publish_member(member)
