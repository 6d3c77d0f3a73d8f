import re
from collections.abc import Iterable
from uuid import UUID

from pypinyin import Style, lazy_pinyin
from sqlalchemy.orm import joinedload

from awning.errors import ApiError, require_fields
from awning.extensions import db
from awning.products.barcode_keys import index_barcodes
from awning.products.costs import set_product_cost
from awning.products.merging import merge_duplicate
from awning.products.models import Product, UnitConversion, Variant
from awning.products.schemas import PRODUCTS
from awning.records import find_record, get_record, select_by_ids
from awning.stores.context import STOCK_ROLES, OperationContext, Payload

SELECT_VARIANTS = select_by_ids(Variant).options(joinedload(Variant.product, innerjoin=True))
CHINESE_CHARACTER = re.compile("[\u3400-\u9fff]")


def get_name_initials(name: str) -> str:
    if not CHINESE_CHARACTER.search(name):
        return ""
    return "".join(lazy_pinyin(name, style=Style.FIRST_LETTER)).lower()


def save_product(context: OperationContext, payload: Payload) -> Product:
    """Create the product, or apply the changed fields by last-write-wins."""
    product = find_record(Product, context.store_id, payload["id"])
    product = product or _create_product(context, payload)
    _apply_changes(context, product, payload)
    return product


def quick_add_product(context: OperationContext, payload: Payload) -> None:
    """Create a product at checkout. Cashiers may do this, so it never edits an existing one."""
    if find_record(Product, context.store_id, payload["id"]):
        return
    if context.role not in STOCK_ROLES:
        payload.pop("cost", None)
    product = _create_product(context, payload)
    if product.id == payload["id"]:
        _apply_changes(context, product, payload)
    elif product.cost is None and "cost" in payload:
        set_product_cost(product, payload["cost"], context.occurred_at)


def apply_product_fields(context: OperationContext, product: Product, values: Payload) -> None:
    """Set the product's own fields, which exclude its variants and units, and publish it."""
    if "cost" in values:
        set_product_cost(product, values.pop("cost"), context.occurred_at)
    product.apply_fields(values, context.occurred_at)
    product.name_initials = get_name_initials(product.name)
    PRODUCTS.publish(product)


def find_variants(store_id: UUID, variant_ids: Iterable[UUID]) -> dict[UUID, Variant]:
    """Map each known id to its variant, following merges, with `product` loaded."""
    parameters = {"store_id": store_id, "ids": list(set(variant_ids))}
    return {
        variant.id: get_record(Variant, store_id, variant.id) if variant.merged_into_id else variant
        for variant in db.session.scalars(SELECT_VARIANTS, parameters).all()
    }


def _create_product(context: OperationContext, payload: Payload) -> Product:
    require_fields(payload, "name", "price", "variants")
    product = Product(
        store_id=context.store_id,
        id=payload["id"],
        name=payload["name"],
        price=payload["price"],
        created_at=context.occurred_at,
        variants=[],
        unit_conversions=[],
    )
    db.session.add(product)
    return merge_duplicate(context, product, payload)


def _apply_changes(context: OperationContext, product: Product, payload: Payload) -> None:
    values = {name: value for name, value in payload.items() if name != "id"}
    for variant_values in values.pop("variants", []):
        _save_variant(context, product, dict(variant_values))
    for unit_values in values.pop("unit_conversions", []):
        _save_unit_conversion(context, product, dict(unit_values))
    apply_product_fields(context, product, values)
    db.session.flush()
    index_barcodes(product)


def _save_variant(context: OperationContext, product: Product, values: Payload) -> None:
    variant_id = values.pop("id")
    variant = find_record(Variant, context.store_id, variant_id)
    if variant is None:
        variant = Variant(id=variant_id, product_id=product.id, position=len(product.variants))
        product.variants.append(variant)
    _check_parent(variant, product)
    variant.apply_fields(values, context.occurred_at)


def _save_unit_conversion(context: OperationContext, product: Product, values: Payload) -> None:
    unit_id = values.pop("id")
    unit = find_record(UnitConversion, context.store_id, unit_id)
    if unit is None:
        require_fields(values, "secondary_unit", "factor")
        unit = UnitConversion(id=unit_id, product_id=product.id)
        product.unit_conversions.append(unit)
    _check_parent(unit, product)
    unit.apply_fields(values, context.occurred_at)


def _check_parent(child: Variant | UnitConversion, product: Product) -> None:
    if child.product_id != product.id:
        message = f"id={child.id} belongs to product_id={child.product_id}, not {product.id}"
        raise ApiError(409, "id_in_use", message)
