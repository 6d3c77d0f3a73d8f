"""Breakdowns of goods: sales by product, category and tax rate, and stock by category."""

from sqlalchemy import ColumnElement, func, select

from awning.inventory.models import StockLevel
from awning.products.models import Category, Product, Variant
from awning.reports.facts import Query, match_record, select_line_facts, sum_column, sum_line_facts
from awning.reports.periods import Period


def select_products(period: Period) -> Query:
    """Custom amounts form one row without an id."""
    facts = select_line_facts(period)
    totals = (
        select(facts.c.product_id.label("id"), sum_column(facts.c.qty), *sum_line_facts(facts))
        .group_by(facts.c.product_id)
        .subquery()
    )
    return select(Product.name, Product.main_unit.label("unit"), totals).outerjoin_from(
        totals, Product, match_record(period, Product, totals.c.id)
    )


def select_categories(period: Period) -> Query:
    """Groups by each product's current category."""
    products = select_products(period).add_columns(Product.category_id).subquery()
    return (
        select(
            Category.id,
            Category.name,
            func.count(products.c.gross_profit).label("costed_product_count"),
            sum_column(products.c.net_sales),
            sum_column(products.c.uncosted_sales),
            func.sum(products.c.gross_profit).label("gross_profit"),
        )
        .outerjoin_from(products, Category, _match_category(period, products.c.category_id))
        .group_by(Category.id, Category.name)
    )


def select_tax_rates(period: Period) -> Query:
    facts = select_line_facts(period)
    return select(
        facts.c.tax_rate.label("id"),
        func.concat(func.trim_scale(facts.c.tax_rate * 100), "%").label("name"),
        sum_column(facts.c.net_sales),
        sum_column(facts.c.tax_amount),
    ).group_by(facts.c.tax_rate)


def select_stock_values(period: Period) -> Query:
    """Values the current stock by category, whatever the period. Negative stock counts as none."""
    price = func.coalesce(Variant.price, Product.price)
    product_count = func.count(Product.id.distinct())
    return (
        select(
            Category.id,
            Category.name,
            product_count.label("product_count"),
            product_count.filter(Product.cost.is_(None)).label("uncosted_product_count"),
            func.round(sum_column(StockLevel.qty * Product.cost, "cost")).label("cost_value"),
            func.round(func.sum(StockLevel.qty * price)).label("retail_value"),
        )
        .join_from(StockLevel, Variant, match_record(period, Variant, StockLevel.id))
        .join(Variant.product)
        .outerjoin(Category, _match_category(period, Product.category_id))
        .where(StockLevel.store_id == period.store.id, StockLevel.qty > 0)
        .where(~Product.is_archived, ~Variant.is_archived)
        .group_by(Category.id, Category.name)
    )


def _match_category(period: Period, category_id: object) -> ColumnElement[bool]:
    return match_record(period, Category, category_id) & ~Category.is_deleted
