from decimal import Decimal

import pytest

from awning.sales.models import SaleLine
from tests.times import get_past_time


@pytest.mark.parametrize("name", ['Tea "\\u0000" \\', "null", "绿茶 🍵", "'); --", "{1,2}\n"])
def test_text_is_stored_unchanged(owner, name):
    owner.sell_product(owner.create_product(name=name))

    assert owner.list_rows(SaleLine)[0].name == name


def test_decimal_keeps_all_its_digits(owner):
    owner.sell_product(owner.create_product(cost="99999999999.9999"))

    assert owner.list_rows(SaleLine)[0].cost_at_sale == Decimal("99999999999.9999")


def test_time_keeps_its_microseconds(owner):
    sold_at = get_past_time(hours=1).replace(microsecond=123_457)

    owner.sell_product(owner.create_product(), occurred_at=sold_at)

    assert owner.list_rows(SaleLine)[0].created_at == sold_at


def test_published_record_has_the_column_defaults_of_its_row(owner):
    sale = owner.sell_product(owner.create_product())

    assert owner.pull("sales") == [owner.get(f"/sales/{sale['id']}").json]
