"""Turns a sheet into one row per variant, without reading the store's products."""

import re
from collections import defaultdict
from dataclasses import dataclass, field
from decimal import Decimal
from typing import Any

from awning.barcodes import get_barcode_key, is_valid_gtin
from awning.imports.cells import (
    Cell,
    CellError,
    parse_barcode,
    parse_barcodes,
    parse_boolean,
    parse_code,
    parse_text,
)
from awning.imports.sheets import NumberRule, Parser, Sheet
from awning.imports.unit_columns import (
    UNIT_FIELD_GROUPS,
    UnitFields,
    UnitValues,
    build_unit_title_patterns,
    extract_units,
    find_unit_problem,
)
from awning.intakes.recognition.vocabulary import UNITS_BY_WORD
from awning.limits import MAX_AMOUNT, MAX_NAME_LENGTH, MAX_QTY

OPTION_NUMBERS = (1, 2, 3)
TITLE_PATTERNS = {
    "name": (
        "(product|item|style)?(name|title)|(商品|产品|货品)?名称|品名",
        "product|item|description",
    ),
    "price": (
        "(variant|sales?|selling|retail)?price|(销|零)?售价|价格",
        "retail|rrp|m?srp|吊牌价|建议零?售价",
        # Beside one of the above, as on a supplier's list, these hold the cost.
        "unitprice|单价",
        "defaultprice|price(?!includ|per|level).+",
    ),
    "barcodes": (r"(variant)?barcodes?|(gtin|ean|upc)\d*|(商品|国际)?条形?码", "(variant)?sku"),
    "category": ("(reporting)?category|(商品)?(分类|类别)", "categories|department|(product)?type"),
    "cost": (
        "(unit|defaultunit)?cost(price|peritem)?|purchaseprice|进货?价|成本价?",
        "(wholesale|trade)(price)?|批发价|供货价",
    ),
    "stock": (
        "(in)?stock|(stock|variantinventory|inventory)?(qty|quantity)|onhand|库存数?量?|数量",
        "currentquantity.*",
    ),
    "main_unit": ("(main)?unit|主?单位",),
    "size": ("size|尺码|尺寸",),
    "color": ("colou?r(name|way)?|颜色",),
    "weighed": ("soldbyweight|weighed|(是否)?称重",),
    "scale_item_code": ("scaleitemcode|plu|秤码",),
    "tax_rate": ("(tax|vat)rate|税率",),
    "is_favorite": ("favou?rite",),
    "is_archived": ("archived",),
    "variation": ("(variation|variant)(name)?|规格",),
    "handle": ("(url)?handle",),
    **{
        f"option{number}_{part}": (f"option{number}{part}|option{part}{number}",)
        for number in OPTION_NUMBERS
        for part in ("name", "value")
    },
    **build_unit_title_patterns(),
    "variant_id": ("awningid",),
}
REQUIRED_FIELDS = ("name", "price")

OPTION_FIELDS = [(f"option{number}_name", f"option{number}_value") for number in OPTION_NUMBERS]
# Shopify and Loyverse write these only on a product's first row.
INHERITED_FIELDS = ("name", "category", *(name_field for name_field, _ in OPTION_FIELDS))
COLOR_OPTION = re.compile("colou?r|颜色", re.IGNORECASE)
# Square writes "Parent > Child (TOKEN)".
CATEGORY_DECORATION = re.compile(r"^.* > | \([A-Z0-9]{24}\)")

WEIGHT_UNITS = ("kg", "lb", "斤")


@dataclass(slots=True)
class ProductRow:
    """None means that the file gives no value. Amounts are in minor units."""

    row: int
    name: str
    attrs: dict[str, str]
    units: list[UnitValues]
    barcodes: list[str] = field(default_factory=list)
    price: int | None = None
    cost: Decimal | None = None
    stock: Decimal | None = None
    category: str | None = None
    main_unit: str | None = None
    weighed: bool | None = None
    scale_item_code: str | None = None
    tax_rate: Decimal | None = None
    is_favorite: bool | None = None
    handle: str | None = None
    variant_id: str | None = None

    @property
    def barcode(self) -> str | None:
        return self.barcodes[0] if self.barcodes else None


def read_product_rows(sheet: Sheet, currency_decimals: int) -> list[ProductRow]:
    unit_groups = [fields for fields in UNIT_FIELD_GROUPS if sheet.columns.keys() & fields]
    parsed_rows = list(sheet.parse_rows(_build_parsers(sheet, currency_decimals, unit_groups)))
    inherited_values = _collect_inherited_values(sheet)
    variations_by_name = defaultdict(set)
    for _, values in parsed_rows:
        variations_by_name[values.get("name")].add(values.get("variation"))

    rows = []
    for row_number, own_values in parsed_rows:
        # Shopify lists each further image on a row that has only the handle.
        if own_values.keys() == {"handle"}:
            continue
        values = {**inherited_values.get(own_values.get("handle", ""), {}), **own_values}
        if "name" not in values:
            sheet.add_problem(row_number, "name", CellError("missing_value"))
        elif values.keys() == {"name"}:
            # A section heading or a footnote must not become a product.
            sheet.add_problem(row_number, "price", CellError("missing_value"))
        elif values.pop("is_archived", False):
            sheet.add_problem(row_number, "is_archived", CellError("archived"))
        elif problem := find_unit_problem(values, unit_groups):
            field_name, code = problem
            sheet.add_problem(row_number, field_name, CellError(code))
        else:
            attrs = _extract_attrs(values, len(variations_by_name[values["name"]]) > 1)
            units = extract_units(values, unit_groups)
            values |= _infer_weighing(values)
            rows.append(ProductRow(row=row_number, attrs=attrs, units=units, **values))
            _restore_leading_zeros(sheet, rows[-1])
    return _remove_duplicates(sheet, rows)


def _build_parsers(
    sheet: Sheet, currency_decimals: int, unit_groups: list[UnitFields]
) -> dict[str, Parser]:
    price_rule = NumberRule(MAX_AMOUNT, exponent=currency_decimals)
    number_rules = {
        "price": price_rule,
        "cost": NumberRule(MAX_AMOUNT, exponent=currency_decimals, max_places=4),
        "stock": NumberRule(MAX_QTY, minimum=-MAX_QTY, max_places=3),
        "tax_rate": NumberRule(1, exponent=-2, max_places=6),
        **{fields.price: price_rule for fields in unit_groups},
        **{fields.factor: NumberRule(MAX_QTY) for fields in unit_groups},
    }
    number_parsers = sheet.build_number_parsers(number_rules)

    def parse_price(cell: Cell) -> Any:
        # Checkout asks for the price of a product whose price is 0.
        return 0 if str(cell).casefold() == "variable" else number_parsers["price"](cell)

    def parse_category(cell: Cell) -> str:
        is_own_export = "variant_id" in sheet.columns
        return parse_text(cell if is_own_export else CATEGORY_DECORATION.sub("", str(cell)))

    return {
        **dict.fromkeys(TITLE_PATTERNS, parse_text),
        **dict.fromkeys(("weighed", "is_favorite", "is_archived"), parse_boolean),
        **number_parsers,
        **{fields.barcode: parse_barcode for fields in unit_groups},
        "price": parse_price,
        "barcodes": parse_barcodes,
        "category": parse_category,
        "scale_item_code": _parse_scale_item_code,
    }


def _parse_scale_item_code(cell: Cell) -> str:
    code = parse_code(cell)
    if not re.fullmatch("[0-9]{1,6}", code):
        raise CellError("not_a_scale_code")
    return code


def _collect_inherited_values(sheet: Sheet) -> dict[str, dict[str, Any]]:
    """Map each handle to the first values of its rows, skipped rows included."""
    values_by_handle: dict[str, dict[str, Any]] = defaultdict(dict)
    handles = sheet.list_cells("handle")
    for field_name in INHERITED_FIELDS:
        for handle, cell in zip(handles, sheet.list_cells(field_name), strict=False):
            if handle and 0 < len(str(cell)) <= MAX_NAME_LENGTH:
                values_by_handle[str(handle)].setdefault(field_name, str(cell))
    return values_by_handle


def _infer_weighing(values: dict[str, Any]) -> dict[str, Any]:
    """A unit of weight, in any spelling, makes a product weighed unless the row says otherwise."""
    unit = UNITS_BY_WORD.get(values.get("main_unit", "").casefold())
    is_weighed = unit in WEIGHT_UNITS and values.get("weighed", True)
    return {"weighed": True, "main_unit": unit} if is_weighed else {}


def _extract_attrs(values: dict[str, Any], has_variations: bool) -> dict[str, str]:
    """Remove the option fields from `values`. Every option but the colour joins the size."""
    parts = {"size": [values.pop("size", "")], "color": [values.pop("color", "")]}
    for name_field, value_field in OPTION_FIELDS:
        name, value = values.pop(name_field, ""), values.pop(value_field, "")
        if value and value.casefold() != "default title":
            parts["color" if COLOR_OPTION.search(name) else "size"].append(value)
    attrs = {key: " / ".join(filter(None, texts)) for key, texts in parts.items() if any(texts)}
    variation = values.pop("variation", "")
    return attrs or ({"size": variation} if variation and has_variations else {})


def _restore_leading_zeros(sheet: Sheet, row: ProductRow) -> None:
    """Repair each UPC-A that a spreadsheet read as a number. Awning's own export needs none."""

    def restore_barcode(barcode: str, field_name: str) -> str:
        upc_a = barcode.zfill(12)
        if len(barcode) not in (10, 11) or row.variant_id or not is_valid_gtin(upc_a):
            return barcode
        error = CellError("leading_zero_restored", value=barcode, barcode=upc_a)
        sheet.add_problem(row.row, field_name, error, is_skipped=False)
        return upc_a

    row.barcodes = [restore_barcode(barcode, "barcodes") for barcode in row.barcodes]
    for unit in row.units:
        unit.barcode = unit.barcode and restore_barcode(unit.barcode, "")


def _remove_duplicates(sheet: Sheet, rows: list[ProductRow]) -> list[ProductRow]:
    """Skip a repeated row, and leave a barcode on the first of the products that share it."""
    rows_by_identity: dict[object, ProductRow] = {}
    rows_by_key: dict[str, ProductRow] = {}
    for row in rows:
        keys = {get_barcode_key(barcode): barcode for barcode in row.barcodes}
        identity = (row.variant_id, row.name.casefold(), *row.attrs.items(), *(keys or [row.price]))
        first_row = rows_by_identity.setdefault(identity, row)
        if first_row is not row:
            sheet.add_problem(row.row, "name", CellError("duplicate_row", otherRow=first_row.row))
            continue
        row.barcodes = []
        for key, barcode in keys.items():
            holder = rows_by_key.setdefault(key, row)
            if holder is row:
                row.barcodes.append(barcode)
            else:
                error = CellError("repeated_barcode", otherRow=holder.row, productName=holder.name)
                sheet.add_problem(row.row, "barcodes", error, is_skipped=False)
    return list(rows_by_identity.values())
