"""Loads catalog entries. PostgreSQL does the joins and medians, so memory use is constant."""

from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy import text

from awning.barcodes import get_barcode_key, is_valid_gtin
from awning.catalog.copying import copy_rows
from awning.extensions import db

OPEN_PRICES_SOURCE = "open_prices"

# In 13-digit form: restricted EAN-8 codes, in-store ranges, refund receipts and coupons.
RESTRICTED_PREFIXES = ("000000", "000002", "02", "04", "2", "98", "99")

CREATE_STAGING_TABLES = """
    CREATE TEMPORARY TABLE staged_entries (
        position bigserial, gtin bigint, name text, brand text, spec text,
        currency text, price bigint, name_id text
    ) ON COMMIT DROP;
    CREATE TEMPORARY TABLE staged_names (id text, name text) ON COMMIT DROP
"""

MERGE_ITEMS = """
    INSERT INTO catalog_items AS item (gtin, name, brand, spec, source)
    SELECT DISTINCT ON (gtin) gtin, coalesce(staged_names.name, entry.name), brand, spec, :source
    FROM staged_entries AS entry LEFT JOIN staged_names ON staged_names.id = entry.name_id
    WHERE coalesce(staged_names.name, entry.name) <> ''
    ORDER BY gtin, position DESC
    ON CONFLICT (gtin) DO UPDATE
    SET name = excluded.name, brand = excluded.brand, spec = excluded.spec, source = excluded.source
    WHERE :replaces_items AND item IS DISTINCT FROM excluded
"""

MERGE_PRICES = """
    INSERT INTO catalog_prices AS saved (gtin, currency, ref_price, source)
    SELECT gtin, currency, percentile_disc(0.5) WITHIN GROUP (ORDER BY price), :source
    FROM staged_entries WHERE price IS NOT NULL GROUP BY gtin, currency
    ON CONFLICT (gtin, currency) DO UPDATE
    SET ref_price = excluded.ref_price, source = excluded.source
    WHERE saved IS DISTINCT FROM excluded
"""


class CatalogEntry(NamedTuple):
    gtin: int
    name: str
    brand: str
    spec: str
    currency: str
    # Minor units, by CLDR's decimals for `currency`.
    price: int | None
    # The key of the name in a separate file, as in USDA's format.
    name_id: str


def parse_public_gtin(code: str) -> int | None:
    """Return the GTIN, or None if `code` is invalid or has a meaning only inside one business."""
    # Publishers and spreadsheets drop the leading zeros of UPC-A codes.
    key = get_barcode_key(code.zfill(12) if len(code) > 8 else code)
    return int(key) if is_valid_gtin(key) and not key[1:].startswith(RESTRICTED_PREFIXES) else None


def load_entries(
    entries: Iterable[CatalogEntry], names: Iterable[tuple[str, str]], source: str
) -> tuple[int, int]:
    """Merge `entries` in one transaction and return the counts of changed items and prices."""
    connection = db.session.connection()
    connection.execute(text(CREATE_STAGING_TABLES))
    copy_rows("staged_names", ("id", "name"), names)
    copy_rows("staged_entries", CatalogEntry._fields, entries)
    connection.execute(text("ANALYZE staged_entries, staged_names"))
    # Open Prices names are abbreviations from receipts, so they only fill gaps.
    parameters = {"source": source, "replaces_items": source != OPEN_PRICES_SOURCE}
    item_count = connection.execute(text(MERGE_ITEMS), parameters).rowcount
    price_count = connection.execute(text(MERGE_PRICES), parameters).rowcount
    db.session.commit()
    return item_count, price_count
