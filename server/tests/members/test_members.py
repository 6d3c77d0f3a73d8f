from awning.members.models import Member
from awning.top_ups.models import TopUp
from dev.payloads import generate_id


def test_same_phone_in_another_spelling_gives_one_member(owner, cashier):
    owner.create_member(phone="+14155550110")

    cashier.create_member(phone="(415) 555-0110")

    assert len(owner.pull("members")) == 1


def test_top_up_of_a_merged_duplicate_reaches_the_survivor(owner, cashier):
    survivor = owner.create_member()

    cashier.top_up_member(cashier.create_member(), 5000)

    assert owner.get_member(survivor)["balance"] == 5000


def test_edit_to_a_phone_in_use_is_rejected(owner):
    owner.create_member(phone="+14155550110")
    member = owner.create_member(phone="+14155550111")

    result = owner.push("member.save", {"id": member["id"], "phone": "+14155550110"})

    assert result["error"]["code"] == "phone_in_use"


def test_deletion_erases_personal_data(owner):
    member = owner.create_member(birthday="1990-02-03")

    owner.apply("member.delete", {"id": member["id"]})

    [row] = owner.list_rows(Member)
    assert (row.name, row.phone, row.birthday) == ("", None, None)


def test_balance_blocks_deletion(owner):
    member = owner.create_member()
    owner.top_up_member(member, 100)

    result = owner.push("member.delete", {"id": member["id"]})

    assert result["error"]["code"] == "member_has_balance"


def pay_out_partly_spent_balance(owner):
    member = owner.create_member()
    owner.top_up_member(member, 50_000, bonus=5000)
    owner.sell_product(owner.create_product(price=11_000), method="balance", memberId=member["id"])
    owner.apply("member.payOut", {"memberId": member["id"], "amount": 40_000})
    return member


def test_payout_takes_the_unspent_paid_part_from_the_drawer(owner):
    pay_out_partly_spent_balance(owner)

    assert owner.get_cash_totals()["member_payout"] == -40_000


def test_payout_forfeits_the_bonus(owner):
    member = pay_out_partly_spent_balance(owner)

    assert owner.get_member(member)["balance"] == 0


def test_payout_of_an_outdated_amount_is_rejected(owner):
    member = owner.create_member()
    owner.top_up_member(member, 1000)

    result = owner.push("member.payOut", {"memberId": member["id"], "amount": 2000})

    assert result["error"]["code"] == "balance_changed"


def test_card_top_up_bears_the_fee(owner):
    owner.top_up_member(owner.create_member(), 50_000, method="card")

    assert owner.list_rows(TopUp)[0].fee == 125


def test_top_up_cannot_be_paid_from_balance(owner):
    top_up = {"memberId": owner.create_member()["id"], "amount": 100, "method": "balance"}

    assert owner.push("topUp.create", {"id": generate_id(), **top_up})["outcome"] == "rejected"


def test_bonus_above_the_rules_is_flagged(create_store):
    owner = create_store(topUpRules=[{"amount": 50_000, "bonus": 5000}])

    owner.top_up_member(owner.create_member(), 49_999, bonus=5000)

    assert owner.list_flag_codes() == ["bonus_above_rule"]


def test_reversal_removes_a_top_up_with_its_bonus(owner):
    member = owner.create_member()
    top_up = owner.top_up_member(member, 50_000, bonus=5000)

    owner.apply("topUp.reverse", {"id": top_up["id"]})

    assert owner.get_member(member)["balance"] == 0


def test_spent_top_up_cannot_be_reversed(owner):
    member = owner.create_member()
    top_up = owner.top_up_member(member, 50_000)
    owner.sell_product(owner.create_product(), method="balance", memberId=member["id"])

    assert owner.push("topUp.reverse", {"id": top_up["id"]})["error"]["code"] == "top_up_spent"


def test_balance_ledger_lists_the_top_up_and_its_bonus(owner):
    member = owner.create_member()
    owner.top_up_member(member, 50_000, bonus=5000)

    txns = owner.get(f"/members/{member['id']}/balance-txns", offset=0).json

    assert [(txn["kind"], txn["amount"]) for txn in txns] == [("bonus", 5000), ("topup", 50_000)]
