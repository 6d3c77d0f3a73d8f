"""Plans the changes that make a store's products agree with a file."""

from decimal import Decimal
from functools import partial
from typing import Any
from uuid import UUID, uuid4

from awning.extensions import db
from awning.imports import store_records
from awning.imports.cells import clean_text, get_name_key
from awning.imports.plans import ImportPlan, Step, pick_changed_values
from awning.imports.product_batch import ProductBatch
from awning.imports.product_matching import ProductMatch, list_new_barcodes, match_rows
from awning.imports.product_rows import ProductRow, read_product_rows
from awning.imports.sheets import Sheet
from awning.imports.unit_columns import UnitValues
from awning.imports.unit_matching import find_saved_unit
from awning.inventory.ledger import record_counts
from awning.limits import MAX_LINES
from awning.products.barcode_keys import index_barcodes
from awning.products.models import Product, UnitConversion, Variant
from awning.products.operations import category_editor
from awning.products.service import apply_product_fields
from awning.stores.context import OperationContext
from awning.stores.models import Store

# A product takes these from its first row.
PRODUCT_FIELDS = (
    "name",
    "cost",
    "main_unit",
    "weighed",
    "scale_item_code",
    "tax_rate",
    "is_favorite",
)


def plan_products(context: OperationContext, store: Store, sheet: Sheet) -> ImportPlan:
    rows = read_product_rows(sheet, store.currency_decimals)
    matches = match_rows(sheet, rows, store_records.list_active_products(store.id))
    planner = ProductPlanner(context)
    for match in matches:
        if match.product:
            planner.plan_update(match.product, match)
        else:
            planner.plan_creation(match)
    plan = planner.plan
    plan.rows = [row for match in matches for row, _ in match.rows]
    plan.unlocked_steps.append(planner.batch.insert_records)
    plan.steps = [planner.reload_updated_products, *plan.steps, planner.write_batches]
    return plan


class ProductPlanner:
    def __init__(self, context: OperationContext) -> None:
        self.context = context
        self.plan = ImportPlan()
        self.batch = ProductBatch(context)
        self.updated_product_ids: list[UUID] = []
        self.counted_quantities: list[tuple[Variant, Decimal]] = []
        self.saved_stock = store_records.get_counted_stock(context.store_id)
        self.category_ids = {
            get_name_key(name): category_id
            for category_id, name in store_records.get_category_names(context.store_id).items()
        }

    def plan_creation(self, match: ProductMatch) -> None:
        rows = [row for row, _ in match.rows]
        values = self._get_product_values(rows[0])
        if rows[0].weighed:
            values.setdefault("main_unit", "kg")
        self.plan.unlocked_steps.append(partial(self.batch.add_product, values, rows, match.units))
        self.plan.new_count += 1

    def plan_update(self, product: Product, match: ProductMatch) -> None:
        rows = match.rows
        values = self._get_product_values(rows[0][0])
        if values.get("weighed") and not product.weighed:
            values.setdefault("main_unit", "kg")
        values["price"] = _choose_product_price(product, rows)
        steps = [
            step
            for row, variant in rows
            for step in self._plan_variant(product, values["price"], row, variant)
        ]
        steps += [step for unit in match.units for step in self._plan_unit(product, unit)]
        changes = pick_changed_values(product, values)
        if changes or steps:
            self.updated_product_ids.append(product.id)
            steps.append(partial(apply_product_fields, self.context, product, changes))
        self.plan.add_update(steps)

    def reload_updated_products(self) -> None:
        """Taking the lock expires the loaded products, which would each reload by themselves."""
        store_records.list_active_products(self.context.store_id, self.updated_product_ids)

    def write_batches(self) -> None:
        db.session.flush()
        self.batch.publish_records()
        for start in range(0, len(self.counted_quantities), MAX_LINES):
            record_counts(self.context, dict(self.counted_quantities[start : start + MAX_LINES]))

    def _plan_variant(
        self, product: Product, product_price: int, row: ProductRow, variant: Variant | None
    ) -> list[Step]:
        steps: list[Step] = []
        if variant is None:
            variant = Variant(id=uuid4(), attrs={}, barcodes=[])
            steps.append(partial(_append_variant, product, variant))
        barcodes = variant.barcodes + list_new_barcodes(row, variant)
        changes = pick_changed_values(variant, {"barcodes": barcodes})
        if any(clean_text(variant.attrs.get(name, "")) != text for name, text in row.attrs.items()):
            changes["attrs"] = variant.attrs | row.attrs
        if row.price not in (None, product_price if variant.price is None else variant.price):
            changes["price"] = None if row.price == product_price else row.price
        if changes:
            steps.append(partial(variant.apply_fields, changes, self.context.occurred_at))
        if "barcodes" in changes:
            steps.append(partial(index_barcodes, product))
        if row.stock is not None and row.stock != self.saved_stock.get(variant.id):
            steps.append(partial(self.counted_quantities.append, (variant, row.stock)))
        return steps

    def _plan_unit(self, product: Product, values: UnitValues) -> list[Step]:
        steps: list[Step] = []
        unit = find_saved_unit(product, values)
        if unit is None:
            unit = UnitConversion(id=uuid4(), secondary_unit=values.secondary_unit)
            steps.append(partial(_append_unit, product, unit))
        changes = pick_changed_values(
            unit, {"factor": values.factor, "barcode": values.barcode, "price": values.price}
        )
        if changes:
            steps.append(partial(unit.apply_fields, changes, self.context.occurred_at))
        if "barcode" in changes:
            steps.append(partial(index_barcodes, product))
        return steps

    def _get_product_values(self, row: ProductRow) -> dict[str, Any]:
        values = {name: getattr(row, name) for name in PRODUCT_FIELDS}
        if row.category:
            values["category_id"] = self._get_category_id(row.category)
        return {name: value for name, value in values.items() if value is not None}

    def _get_category_id(self, name: str) -> UUID:
        key = get_name_key(name)
        if key not in self.category_ids:
            self.category_ids[key] = uuid4()
            payload = {"id": self.category_ids[key], "name": name}
            self.plan.steps.append(partial(category_editor.save_record, self.context, payload))
        return self.category_ids[key]


def _choose_product_price(product: Product, rows: list[tuple[ProductRow, Variant | None]]) -> int:
    """The product's price moves only if every variant that inherits it gets the same new price."""
    new_prices = {variant: row.price for row, variant in rows if row.price is not None}
    prices = {
        new_prices.get(variant, product.price)
        for variant in product.active_variants
        if variant.price is None
    }
    return prices.pop() if len(prices) == 1 else product.price


def _append_variant(product: Product, variant: Variant) -> None:
    variant.position = len(product.variants)
    product.variants.append(variant)


def _append_unit(product: Product, unit: UnitConversion) -> None:
    product.unit_conversions.append(unit)
