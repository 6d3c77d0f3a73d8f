"""Decides which of the store's products and variants each row of a file describes."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any

from awning.barcodes import get_barcode_key
from awning.imports.cells import CellError, clean_text, get_name_key, is_spelling_of_barcode
from awning.imports.product_rows import ProductRow
from awning.imports.sheets import Sheet
from awning.imports.unit_columns import UnitValues
from awning.imports.unit_matching import choose_units
from awning.products.barcode_keys import list_barcode_assignments
from awning.products.models import Product, Variant
from awning.products.schemas import MAX_BARCODES_PER_VARIANT, MAX_VARIANTS


@dataclass(slots=True)
class ProductMatch:
    """The rows of one product. A product or variant that the store lacks is None."""

    product: Product | None
    rows: list[tuple[ProductRow, Variant | None]] = field(default_factory=list)
    units: list[UnitValues] = field(default_factory=list)


class ProductIndex:
    def __init__(self, products: Sequence[Product]) -> None:
        self.variants_by_id: dict[str | None, Variant] = {}
        self.variants_by_label: dict[tuple[str, ...], list[Variant]] = defaultdict(list)
        # Only products with sizes or colours, which a new row of the same name joins.
        self.products_by_name: dict[str, Product] = {}
        # The variant is None for the barcode of a secondary unit.
        self.holders_by_key: dict[str, tuple[Product, Variant | None]] = {}
        for product in products:
            for variant in product.active_variants:
                self.variants_by_id[str(variant.id)] = variant
                self.variants_by_label[_get_label(product.name, variant.attrs)].append(variant)
                if variant.attrs:
                    self.products_by_name[get_name_key(product.name)] = product
            for barcode, variant_id in list_barcode_assignments(product):
                holder = (product, self.variants_by_id.get(str(variant_id)))
                self.holders_by_key[get_barcode_key(barcode)] = holder

    def list_holders(self, row: ProductRow) -> list[tuple[Product, Variant | None]]:
        keys = map(get_barcode_key, row.barcodes) if self.holders_by_key else ()
        return [self.holders_by_key[key] for key in keys if key in self.holders_by_key]


def match_rows(
    sheet: Sheet, rows: list[ProductRow], products: Sequence[Product]
) -> list[ProductMatch]:
    """Match by id, then barcode, then name and options. A row that conflicts is skipped."""
    index = ProductIndex(products)
    rows_by_variant: dict[Variant, ProductRow] = {}
    accepted_rows = []
    for row in rows:
        try:
            _match_identifiers(index, row, rows_by_variant)
            accepted_rows.append(row)
        except CellError as error:
            sheet.add_problem(row.row, "barcodes", error)

    variants_by_row = {row.row: variant for variant, row in rows_by_variant.items()}
    for row in accepted_rows:
        if row.row not in variants_by_row and (variant := _match_name(index, row, rows_by_variant)):
            rows_by_variant[variant] = row
            variants_by_row[row.row] = variant
    pairs = [(row, variants_by_row.get(row.row)) for row in accepted_rows]
    matches = _group_rows(sheet, index, pairs)
    for match in matches:
        _unify_option_spellings(match)
    if any(row.units for row in accepted_rows):
        _assign_units(sheet, index, matches)
    return matches


def list_new_barcodes(row: ProductRow, variant: Variant) -> list[str]:
    return [
        barcode
        for barcode in row.barcodes
        if not any(is_spelling_of_barcode(barcode, saved) for saved in variant.barcodes)
    ]


def _get_label(name: str, attrs: dict[str, Any]) -> tuple[str, ...]:
    return tuple(map(get_name_key, (name, attrs.get("size", ""), attrs.get("color", ""))))


def _match_identifiers(
    index: ProductIndex, row: ProductRow, rows_by_variant: dict[Variant, ProductRow]
) -> None:
    variant = index.variants_by_id.get(row.variant_id)
    for product, holder in index.list_holders(row):
        variant = variant or holder
        if holder is None or holder is not variant:
            raise CellError("barcode_in_use", productName=product.name)
    if variant is None:
        return
    if variant in rows_by_variant:
        raise CellError("duplicate_row", otherRow=rows_by_variant[variant].row)
    if len(variant.barcodes + list_new_barcodes(row, variant)) > MAX_BARCODES_PER_VARIANT:
        raise CellError("too_many_barcodes", limit=MAX_BARCODES_PER_VARIANT)
    rows_by_variant[variant] = row


def _match_name(
    index: ProductIndex, row: ProductRow, rows_by_variant: dict[Variant, ProductRow]
) -> Variant | None:
    """Two products of one name that both have barcodes, and share none, are different."""
    candidates = [
        variant
        for variant in index.variants_by_label.get(_get_label(row.name, row.attrs), [])
        if variant not in rows_by_variant and not (row.barcodes and variant.barcodes)
    ]
    return min(candidates, key=lambda variant: bool(variant.barcodes), default=None)


def _get_group_key(row: ProductRow) -> object:
    return (row.handle or get_name_key(row.name)) if row.attrs else row.row


def _group_rows(
    sheet: Sheet, index: ProductIndex, pairs: list[tuple[ProductRow, Variant | None]]
) -> list[ProductMatch]:
    products_by_group = {_get_group_key(row): variant.product for row, variant in pairs if variant}
    matches: dict[object, ProductMatch] = {}
    for row, variant in pairs:
        group_key = _get_group_key(row)
        product = variant.product if variant else products_by_group.get(group_key)
        if product is None and row.attrs:
            product = index.products_by_name.get(get_name_key(row.name))
        match = matches.setdefault(product or group_key, ProductMatch(product))
        if variant is None and _count_variants(match) >= MAX_VARIANTS:
            sheet.add_problem(row.row, "name", CellError("too_many_variants", limit=MAX_VARIANTS))
            continue
        if not match.rows and product is None and row.price is None:
            sheet.add_problem(row.row, "price", CellError("no_price"), is_skipped=False)
        if match.rows and row.cost not in (None, match.rows[0][0].cost):
            error = CellError("cost_differs", otherRow=match.rows[0][0].row)
            sheet.add_problem(row.row, "cost", error, is_skipped=False)
        match.rows.append((row, variant))
    return [match for match in matches.values() if match.rows]


def _unify_option_spellings(match: ProductMatch) -> None:
    """Keep "Navy" and "NAVY" one colour. A saved variant that the file omits sets the spelling."""
    rows = [row for row, _ in match.rows if row.attrs]
    if not rows:
        return
    saved_variants = set(match.product.active_variants) if match.product else set()
    spellings = {
        (name, get_name_key(text)): clean_text(text)
        for variant in saved_variants.difference(variant for _, variant in match.rows)
        for name, text in variant.attrs.items()
    }
    for row in rows:
        row.attrs = {
            name: spellings.setdefault((name, get_name_key(text)), text)
            for name, text in row.attrs.items()
        }


def _assign_units(sheet: Sheet, index: ProductIndex, matches: list[ProductMatch]) -> None:
    names_by_key = {key: product.name for key, (product, _) in index.holders_by_key.items()}
    for match in matches:
        for row, _ in match.rows:
            names_by_key.update(dict.fromkeys(map(get_barcode_key, row.barcodes), row.name))
    for match in matches:
        if rows := [row for row, _ in match.rows if row.units]:
            match.units = choose_units(sheet, rows, match.product, names_by_key)


def _count_variants(match: ProductMatch) -> int:
    new_count = sum(variant is None for _, variant in match.rows)
    return new_count + (len(match.product.active_variants) if match.product else 0)
