from awning.inventory.models import StockMove
from tests.times import get_past_time


def test_sale_synced_after_a_later_count_keeps_the_counted_level(owner):
    product = owner.create_product(stock=8)

    owner.sell_product(product, qty=2, occurred_at=get_past_time(hours=1))

    assert owner.get_stock(product) == 8


def test_count_synced_after_a_later_sale_keeps_that_sale(owner):
    product = owner.create_product()
    owner.sell_product(product, qty=2)

    owner.count_stock(product, 8, get_past_time(hours=1))

    assert owner.get_stock(product) == 6


def test_level_equals_the_sum_of_moves_that_arrive_out_of_order(owner):
    product = owner.create_product()
    owner.count_stock(product, 8, get_past_time(hours=2))
    owner.sell_product(product, qty=1, occurred_at=get_past_time(hours=1))
    owner.count_stock(product, 20, get_past_time(hours=4))
    owner.sell_product(product, qty=5, occurred_at=get_past_time(hours=3))

    assert owner.get_stock(product) == sum(move.qty for move in owner.list_rows(StockMove)) == 7
