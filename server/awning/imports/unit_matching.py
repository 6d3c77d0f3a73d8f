"""Chooses each product's secondary units from its rows, and keeps their barcodes unique."""

from dataclasses import replace

from awning.barcodes import get_barcode_key
from awning.imports.cells import CellError, get_name_key, is_spelling_of_barcode
from awning.imports.product_rows import ProductRow
from awning.imports.sheets import Sheet
from awning.imports.unit_columns import UnitValues
from awning.products.models import Product, UnitConversion


def find_saved_unit(product: Product | None, unit: UnitValues) -> UnitConversion | None:
    saved_units = product.active_units if product else []
    key = get_name_key(unit.secondary_unit)
    return next((saved for saved in saved_units if get_name_key(saved.secondary_unit) == key), None)


def choose_units(
    sheet: Sheet, rows: list[ProductRow], product: Product | None, names_by_key: dict[str, str]
) -> list[UnitValues]:
    """Return the units of the first of `rows`, each with its barcode only if that is new.

    `names_by_key` maps each barcode key in use to its product's name, and gains the new keys.
    """
    first_row, *other_rows = rows
    for row in other_rows:
        if row.units != first_row.units:
            error = CellError("units_differ", otherRow=first_row.row)
            sheet.add_problem(row.row, "", error, is_skipped=False)
    return [
        replace(unit, barcode=_reserve_barcode(sheet, first_row, unit, product, names_by_key))
        for unit in first_row.units
    ]


def _reserve_barcode(
    sheet: Sheet,
    row: ProductRow,
    unit: UnitValues,
    product: Product | None,
    names_by_key: dict[str, str],
) -> str | None:
    saved_unit = find_saved_unit(product, unit)
    saved_barcode = saved_unit.barcode if saved_unit else None
    if not unit.barcode or (saved_barcode and is_spelling_of_barcode(unit.barcode, saved_barcode)):
        return None
    key = get_barcode_key(unit.barcode)
    if key in names_by_key:
        details = {"barcode": unit.barcode, "productName": names_by_key[key]}
        error = CellError("unit_barcode_in_use", **details)
        sheet.add_problem(row.row, "", error, is_skipped=False)
        return None
    names_by_key[key] = row.name
    return unit.barcode
