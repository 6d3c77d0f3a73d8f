from decimal import Decimal
from typing import Any
from uuid import UUID

from babel.numbers import get_currency_precision
from flask import current_app
from sqlalchemy import and_, bindparam, inspect, select
from sqlalchemy.exc import OperationalError

from awning.barcodes import get_barcode_key, is_valid_gtin
from awning.catalog.models import CatalogItem, CatalogPrice
from awning.extensions import db
from awning.money import round_amount
from awning.stores.models import Store

LOOKUP_QUERY = (
    select(CatalogItem.__table__, CatalogPrice.ref_price, Store.currency, Store.currency_decimals)
    .join_from(CatalogItem, Store, Store.id == bindparam("store_id"))
    .outerjoin(
        CatalogPrice,
        and_(CatalogPrice.gtin == CatalogItem.gtin, CatalogPrice.currency == Store.currency),
    )
    .where(CatalogItem.gtin == bindparam("gtin"))
)


def find_catalog_item(store_id: UUID, barcode: str) -> dict[str, Any] | None:
    """Return the catalog entry with its reference price in the store's currency, if any."""
    key = get_barcode_key(barcode)
    if not is_valid_gtin(key):
        return None
    parameters = {"store_id": store_id, "gtin": int(key)}
    row = db.session.connection().execute(LOOKUP_QUERY, parameters).one_or_none()
    if row is None:
        return None
    # A store may count fewer decimals than CLDR gives its currency.
    exponent = row.currency_decimals - get_currency_precision(row.currency)
    ref_price = row.ref_price and round_amount(Decimal(row.ref_price).scaleb(exponent))
    return {**row._asdict(), "barcode": barcode, "ref_price": ref_price}


def warn_if_catalog_is_empty() -> None:
    """Log a warning at start-up, when the database may be unmigrated or unreachable."""
    try:
        with db.engine.connect() as connection:
            has_table = inspect(connection).has_table(CatalogItem.__tablename__)
            if has_table and connection.scalar(select(CatalogItem.gtin).limit(1)) is None:
                current_app.logger.warning(
                    "The barcode catalog is empty, so every new barcode opens quick-add. "
                    "Load it with `flask catalog import`."
                )
    except OperationalError as error:
        current_app.logger.warning("The barcode catalog cannot be checked: %s", error)
