"""Matches note lines to products: by barcode, then by remembered wording, then by name."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid5

from rapidfuzz import fuzz, process
from rapidfuzz.utils import default_process
from sqlalchemy import delete, select

from awning.barcodes import get_barcode_key
from awning.extensions import db
from awning.intakes.models import ProductAlias, Supplier
from awning.intakes.recognition.descriptions import CHINESE_SPACE_PATTERN
from awning.intakes.recognition.figures import LineFlag
from awning.intakes.recognition.note import NoteLine
from awning.products.models import BarcodeKey, Product, Variant
from awning.records import find_record, get_record
from awning.stores.context import OperationContext, Payload

EXACT_SCORE = 100
MIN_NAME_SCORE = 68
MIN_SUPPLIER_SCORE = 88


@dataclass(frozen=True)
class Match:
    product_id: UUID | None = None
    variant_id: UUID | None = None
    # Main units in one of the line's units, where a barcode or an earlier intake tells.
    factor: int | None = None
    is_uncertain: bool = False


def find_supplier_id(store_id: UUID, heading: str) -> UUID | None:
    """Return the supplier with the longest name that appears in `heading`."""
    text = _normalize_wording(heading)
    suppliers = db.session.scalars(select(Supplier).filter_by(store_id=store_id, is_deleted=False))
    for supplier in sorted(suppliers, key=lambda supplier: -len(supplier.name)):
        name = _normalize_wording(supplier.name)
        if len(name) <= len(text) and fuzz.partial_ratio(name, text) >= MIN_SUPPLIER_SCORE:
            return supplier.id
    return None


def match_lines(
    store_id: UUID, supplier_id: UUID | None, lines: Sequence[NoteLine]
) -> list[Payload]:
    product_ids = _index_product_names(store_id)
    matched_lines = []
    for line in lines:
        match = (
            _match_barcode(store_id, line)
            or _match_alias(store_id, supplier_id, line)
            or _match_name(product_ids, line)
        )
        flags = line.flags + ([LineFlag.SIMILAR_NAME] if match.is_uncertain else [])
        matched_lines.append({**vars(line), **vars(match), "flags": flags})
    return matched_lines


def save_aliases(context: OperationContext, supplier_id: UUID | None, lines: list[Payload]) -> None:
    """Remember the product and pack size of each wording. Of equal wordings the last one wins."""
    lines_by_wording = {_normalize_wording(line["note_name"]): line for line in lines}
    aliases = [
        ProductAlias(
            store_id=context.store_id,
            id=uuid5(supplier_id or context.store_id, wording),
            supplier_id=supplier_id,
            wording=wording,
            product_id=line["product_id"],
            factor=line["factor"],
            note_unit=line["note_unit"],
            confirmed_at=context.occurred_at,
        )
        for wording, line in lines_by_wording.items()
        if wording
    ]
    db.session.execute(
        delete(ProductAlias).where(
            ProductAlias.store_id == context.store_id,
            ProductAlias.id.in_([alias.id for alias in aliases]),
        )
    )
    db.session.add_all(aliases)


def _normalize_wording(text: str) -> str:
    """Keep only letters and digits, because OCR varies in the spaces and marks that it reads."""
    return "".join(filter(str.isalnum, text.casefold()))


def _match_barcode(store_id: UUID, line: NoteLine) -> Match | None:
    holder = line.code and db.session.get(BarcodeKey, (store_id, get_barcode_key(line.code)))
    if not holder:
        return None
    factors = (
        unit.factor
        for unit in get_record(Product, store_id, holder.product_id).active_units
        if unit.barcode and get_barcode_key(unit.barcode) == holder.key
    )
    return Match(holder.product_id, holder.variant_id, next(factors, None))


def _match_alias(store_id: UUID, supplier_id: UUID | None, line: NoteLine) -> Match | None:
    """Prefer this supplier's wording. Another supplier's gives an uncertain match."""
    alias = db.session.scalar(
        select(ProductAlias)
        .filter_by(store_id=store_id, wording=_normalize_wording(line.name))
        .order_by(
            ProductAlias.supplier_id.is_distinct_from(supplier_id), ProductAlias.confirmed_at.desc()
        )
    )
    product = find_record(Product, store_id, alias.product_id) if alias else None
    if alias is None or product is None or product.is_archived:
        return None
    return Match(
        product.id,
        factor=alias.factor if alias.note_unit == line.unit else None,
        is_uncertain=supplier_id not in (None, alias.supplier_id),
    )


def _index_product_names(store_id: UUID) -> dict[str, UUID]:
    """Map each product's name, alone and followed by a variant's colour and size, to its id."""
    query = (
        select(Product.id, Product.name, Variant.attrs)
        .join(Product.variants)
        .where(Product.store_id == store_id, Product.merged_into_id.is_(None))
        .where(~Product.is_archived, ~Variant.is_archived)
    )
    product_ids: dict[str, UUID] = {}
    for product_id, name, attrs in db.session.execute(query):
        product_ids[_normalize_name(name)] = product_id
        color, size = attrs.get("color", ""), attrs.get("size", "")
        for options in (color, size, f"{color} {size}") if attrs else ():
            product_ids.setdefault(_normalize_name(f"{name} {options}"), product_id)
    return product_ids


def _normalize_name(name: str) -> str:
    return CHINESE_SPACE_PATTERN.sub("", " ".join(default_process(name).split()))


def _match_name(product_ids: dict[str, UUID], line: NoteLine) -> Match:
    result = process.extractOne(
        _normalize_name(line.name),
        product_ids.keys(),
        scorer=fuzz.token_sort_ratio,
        score_cutoff=MIN_NAME_SCORE,
    )
    if result is None or not line.name:
        return Match()
    name, score, _index = result
    is_exact = score == EXACT_SCORE or _normalize_wording(name) == _normalize_wording(line.name)
    return Match(product_ids[name], is_uncertain=not is_exact)
