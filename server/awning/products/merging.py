"""Resolves a new product whose barcode another offline register has already used."""

from uuid import UUID

from awning.extensions import db
from awning.products.barcode_keys import find_barcode_holders
from awning.products.models import BarcodeKey, Product, Variant
from awning.records import get_record
from awning.stores.context import OperationContext, Payload
from awning.stores.flags import create_flag


def merge_duplicate(context: OperationContext, new_product: Product, payload: Payload) -> Product:
    """Return the product that `payload` applies to: `new_product`, or the one it duplicates.

    A duplicate and its matching variants become tombstones that later references follow.
    A barcode that a merge cannot reconcile is removed from `payload` and flagged, because
    rejecting the product would orphan the sales queued behind it.
    """
    variant_payloads = payload["variants"]
    unit_payloads = payload.get("unit_conversions", [])
    barcodes = [code for variant in variant_payloads for code in variant.get("barcodes", [])]
    unit_barcodes = [unit["barcode"] for unit in unit_payloads if unit.get("barcode")]
    holders = find_barcode_holders(context.store_id, barcodes + unit_barcodes)
    new_product.merged_into_id = next(
        (holder.product_id for holder in _list_variant_holders(barcodes, holders)), None
    )

    for variant_payload in variant_payloads:
        _merge_variant(new_product, variant_payload, holders)
    for unit_payload in unit_payloads:
        if unit_payload.get("barcode") in holders:
            unit_payload["barcode"] = None
    for barcode, holder in holders.items():
        if holder.product_id != new_product.merged_into_id:
            details = {"barcode": barcode, "productName": new_product.name}
            create_flag(context, "barcode_removed", new_product.id, details)
    db.session.flush()
    return get_record(Product, context.store_id, new_product.id)


def _merge_variant(
    new_product: Product, variant_payload: Payload, holders: dict[str, BarcodeKey]
) -> None:
    barcodes = variant_payload.get("barcodes", [])
    variant_payload["barcodes"] = [barcode for barcode in barcodes if barcode not in holders]
    survivor_id = _find_surviving_variant_id(new_product, barcodes, holders)
    if survivor_id:
        survivor = get_record(Variant, new_product.store_id, survivor_id)
        variant_payload["barcodes"] = survivor.barcodes + variant_payload["barcodes"]
        new_product.variants.append(Variant(id=variant_payload["id"], merged_into_id=survivor_id))


def _find_surviving_variant_id(
    new_product: Product, barcodes: list[str], holders: dict[str, BarcodeKey]
) -> UUID | None:
    for holder in _list_variant_holders(barcodes, holders):
        if holder.product_id == new_product.merged_into_id:
            return holder.variant_id
    return None


def _list_variant_holders(barcodes: list[str], holders: dict[str, BarcodeKey]) -> list[BarcodeKey]:
    return [holders[code] for code in barcodes if code in holders and holders[code].variant_id]
