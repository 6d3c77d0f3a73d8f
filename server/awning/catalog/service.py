from typing import Any
from uuid import UUID

from sqlalchemy import select

from awning.barcodes import get_barcode_key, is_valid_gtin
from awning.catalog.models import CatalogItem, CatalogPrice
from awning.extensions import db
from awning.stores.models import Store


def find_catalog_item(store_id: UUID, barcode: str) -> dict[str, Any] | None:
    """Return the catalog entry with its reference price in the store's currency, if any."""
    key = get_barcode_key(barcode)
    if not is_valid_gtin(key):
        return None
    ref_price = select(CatalogPrice.ref_price).where(
        CatalogPrice.gtin == int(key), CatalogPrice.currency == Store.currency, Store.id == store_id
    )
    row = db.session.execute(
        select(
            CatalogItem.name,
            CatalogItem.brand,
            CatalogItem.spec,
            CatalogItem.source,
            ref_price.label("ref_price"),
        ).where(CatalogItem.gtin == int(key))
    ).one_or_none()
    return None if row is None else {"barcode": barcode, **row._asdict()}
