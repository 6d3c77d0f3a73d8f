"""Lists products and members under titles that the import recognises."""

from collections.abc import Iterator, Sequence
from decimal import Decimal
from uuid import UUID

from awning.imports import store_records
from awning.imports.cells import Cell
from awning.imports.spreadsheets import write_spreadsheet
from awning.imports.unit_columns import list_unit_titles
from awning.products.models import Product
from awning.stores.models import Store
from awning.stores.service import get_store

Rows = Iterator[Sequence[Cell | None]]

PRODUCT_TITLES = (
    *("Name", "Size", "Colour", "Barcode", "Category", "Price", "Cost", "Stock", "Unit"),
    *("Sold by weight", "Scale item code", "Tax rate (%)", "Favourite"),
)
ID_TITLE = "Awning ID"
MEMBER_TITLES = ("Name", "Phone", "Birthday", "Points", "Balance", "Total spent")


def export_records(store_id: UUID, kind: str, file_format: str) -> bytes:
    list_rows = _list_product_rows if kind == "products" else _list_member_rows
    return write_spreadsheet(file_format, list_rows(get_store(store_id)))


def _list_product_rows(store: Store) -> Rows:
    category_names = store_records.get_category_names(store.id)
    stock = store_records.get_counted_stock(store.id)
    products = store_records.list_active_products(store.id)
    # One empty group shows how to add a unit in the file.
    unit_group_count = max([1, *(len(product.active_units) for product in products)])
    unit_titles = list_unit_titles(unit_group_count)
    yield (*PRODUCT_TITLES, *unit_titles, ID_TITLE)
    for product in products:
        unit_cells = _list_unit_cells(store, product, len(unit_titles))
        for variant in product.active_variants:
            yield (
                product.name,
                variant.attrs.get("size"),
                variant.attrs.get("color"),
                " | ".join(variant.barcodes),
                category_names.get(product.category_id) if product.category_id else None,
                _convert_amount(store, product.price if variant.price is None else variant.price),
                _trim_zeros(_convert_amount(store, product.cost), store.currency_decimals),
                _trim_zeros(stock.get(variant.id), 0),
                product.main_unit,
                "Y" if product.weighed else "N",
                product.scale_item_code,
                # Two places tell an import the file's decimal separator, in any currency.
                _trim_zeros(product.tax_rate.scaleb(2), 2),
                "Y" if product.is_favorite else "N",
                *unit_cells,
                str(variant.id),
            )


def _list_unit_cells(store: Store, product: Product, cell_count: int) -> list[Cell | None]:
    cells: list[Cell | None] = []
    for unit in product.active_units:
        price = _convert_amount(store, unit.price)
        cells += [unit.secondary_unit, Decimal(unit.factor), unit.barcode, price]
    return cells + [None] * (cell_count - len(cells))


def _list_member_rows(store: Store) -> Rows:
    yield MEMBER_TITLES
    for member in store_records.list_active_members(store.id):
        balance = _convert_amount(store, member.balance)
        lifetime_spend = _convert_amount(store, member.lifetime_spend)
        yield (
            member.name,
            member.phone,
            member.birthday,
            Decimal(member.points),
            balance,
            lifetime_spend,
        )


def _convert_amount(store: Store, amount: Decimal | int | None) -> Decimal | None:
    return None if amount is None else Decimal(amount).scaleb(-store.currency_decimals)


def _trim_zeros(number: Decimal | None, min_places: int) -> Decimal | None:
    """A spreadsheet with decimal commas would read a stock of 3.000 as 3000."""
    if number is None:
        return None
    return round(number, max(min_places, -int(number.normalize().as_tuple().exponent)))
