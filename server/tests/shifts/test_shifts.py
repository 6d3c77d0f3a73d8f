from dev.payloads import build_operation, build_refund
from tests.times import get_past_time


def get_expected_cash(shift):
    return shift["openingFloat"] + sum(shift["cashTotals"].values())


def test_expected_cash_is_the_float_plus_sales_net_of_change(owner):
    owner.apply("shift.open", {"openingFloat": 50_000})

    owner.sell_product(owner.create_product(price=74_900), change=25_100)

    assert get_expected_cash(*owner.pull("shifts")) == 124_900


def test_short_drawer_closes_with_its_count(cashier):
    cashier.apply("shift.open", {"openingFloat": 20_000})

    cashier.apply("shift.close", {"countedCash": 19_500})

    [shift] = cashier.pull("shifts")
    assert shift["countedCash"] - get_expected_cash(shift) == -500


def test_close_records_its_staff_member(cashier):
    cashier.apply("shift.close", {"countedCash": 0})

    assert cashier.pull("shifts")[0]["closedBy"] == str(cashier.session.staff_id)


def test_cash_in_cash_out_and_refunds_move_the_drawer(owner):
    sale = owner.sell_product(owner.create_product(price=1000), qty=2)
    owner.apply("refund.create", build_refund(sale, 1, 1000))
    owner.apply("shift.moveCash", {"kind": "paid_in", "amount": 500})

    owner.apply("shift.moveCash", {"kind": "paid_out", "amount": 300})

    expected = {"sale": 2000, "refund": -1000, "paid_in": 500, "paid_out": -300}
    assert owner.get_cash_totals() == expected


def test_repeated_cash_entry_is_kept_once_with_its_note(owner):
    operation = build_operation("shift.moveCash", {"kind": "paid_out", "amount": 3, "note": "Milk"})

    owner.push_operations(operation, operation)

    assert [entry["note"] for entry in owner.pull("shifts")[0]["cashEntries"]] == ["Milk"]


def test_cash_entry_of_kind_sale_is_rejected(owner):
    result = owner.push("shift.moveCash", {"kind": "sale", "amount": 300})

    assert result["error"]["code"] == "validation_failed"


def test_float_joins_the_shift_that_a_sale_opened(owner):
    owner.sell_product(owner.create_product(price=1000))

    owner.apply("shift.open", {"openingFloat": 5000})

    assert list(map(get_expected_cash, owner.pull("shifts"))) == [6000]


def test_sale_after_a_close_opens_the_next_shift(owner):
    owner.apply("shift.close", {"countedCash": 0})

    owner.sell_product(owner.create_product(price=1000))

    assert list(map(get_expected_cash, owner.pull("shifts"))) == [0, 1000]


def test_sale_replayed_after_its_close_joins_the_closed_shift(owner):
    owner.apply("shift.close", {"countedCash": 1000})

    owner.sell_product(owner.create_product(price=1000), occurred_at=get_past_time(hours=1))

    assert list(map(get_expected_cash, owner.pull("shifts"))) == [1000]


def test_closes_in_reverse_order_keep_both_counts(owner):
    owner.apply("shift.close", {"countedCash": 200})

    owner.apply("shift.close", {"countedCash": 100}, get_past_time(hours=1))

    assert [shift["countedCash"] for shift in owner.get("/shifts").json] == [200, 100]


def test_only_the_last_ten_closed_shifts_stay_on_registers(owner):
    for counted_cash in range(12):
        owner.apply("shift.close", {"countedCash": counted_cash})

    assert [shift["countedCash"] for shift in owner.pull("shifts")] == list(range(2, 12))


def test_shifts_that_left_the_registers_are_still_listed(owner):
    for counted_cash in range(12):
        owner.apply("shift.close", {"countedCash": counted_cash})

    assert len(owner.get("/shifts").json) == 12


def test_cashier_lists_only_the_shifts_of_their_register(owner, cashier):
    owner.apply("shift.open", {"openingFloat": 100})
    cashier.apply("shift.open", {"openingFloat": 200})

    assert [shift["registerNumber"] for shift in cashier.get("/shifts").json] == [2]


def test_owner_lists_the_shifts_of_every_register(owner, cashier):
    owner.apply("shift.open", {"openingFloat": 100})
    cashier.apply("shift.open", {"openingFloat": 200})

    assert [shift["registerNumber"] for shift in owner.get("/shifts").json] == [2, 1]
