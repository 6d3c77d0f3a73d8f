"""Maintains `BarcodeKey`, which keeps each barcode on one variant or unit of a store."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import delete, select

from awning.barcodes import get_barcode_key
from awning.errors import ApiError
from awning.extensions import db
from awning.products.models import BarcodeKey, Product
from awning.records import get_record


def find_barcode_holders(store_id: UUID, barcodes: Iterable[str]) -> dict[str, BarcodeKey]:
    """Map each of `barcodes` that is in use to its index row."""
    keys_by_barcode = {barcode: get_barcode_key(barcode) for barcode in barcodes}
    query = select(BarcodeKey).where(
        BarcodeKey.store_id == store_id, BarcodeKey.key.in_(keys_by_barcode.values())
    )
    holders = {holder.key: holder for holder in db.session.scalars(query)}
    return {barcode: holders[key] for barcode, key in keys_by_barcode.items() if key in holders}


def index_barcodes(product: Product) -> None:
    """Rewrite the product's index rows, or raise `barcode_in_use`. Archiving frees a barcode."""
    db.session.execute(
        delete(BarcodeKey).where(
            BarcodeKey.store_id == product.store_id, BarcodeKey.product_id == product.id
        )
    )
    assignments = list_barcode_assignments(product)
    holders = find_barcode_holders(product.store_id, [barcode for barcode, _ in assignments])
    for barcode, holder in holders.items():
        raise _build_conflict_error(
            barcode, get_record(Product, holder.store_id, holder.product_id)
        )

    variant_ids_by_key: dict[str, UUID | None] = {}
    for barcode, variant_id in assignments:
        if variant_ids_by_key.setdefault(get_barcode_key(barcode), variant_id) != variant_id:
            raise _build_conflict_error(barcode, product)
    db.session.add_all(
        BarcodeKey(store_id=product.store_id, key=key, product_id=product.id, variant_id=variant_id)
        for key, variant_id in variant_ids_by_key.items()
    )


def list_barcode_assignments(product: Product) -> list[tuple[str, UUID | None]]:
    if product.is_archived:
        return []
    assignments: list[tuple[str, UUID | None]] = []
    for variant in product.active_variants:
        assignments += [(barcode, variant.id) for barcode in variant.barcodes]
    assignments += [(unit.barcode, None) for unit in product.active_units if unit.barcode]
    return assignments


def _build_conflict_error(barcode: str, holder: Product) -> ApiError:
    message = f"barcode={barcode!r} belongs to product_id={holder.id}"
    details = {"barcode": barcode, "productName": holder.name}
    return ApiError(409, "barcode_in_use", message, details)
