"""Collects new products and writes them through COPY, without the per-row cost of the ORM."""

import json
from collections import defaultdict
from datetime import timedelta
from decimal import Decimal
from itertools import count
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.sql.schema import ColumnDefault

from awning.barcodes import get_barcode_key
from awning.bulk_inserts import evaluate_default
from awning.catalog.copying import copy_rows
from awning.database import Base
from awning.extensions import db
from awning.imports.product_rows import ProductRow
from awning.imports.unit_columns import UnitValues
from awning.inventory.models import MoveReason, StockLevel, StockMove
from awning.inventory.schemas import STOCK_LEVELS
from awning.products.models import BarcodeKey, Product, UnitConversion, Variant
from awning.products.schemas import PRODUCTS
from awning.products.service import get_name_initials
from awning.revisions import Collection, RevisionCounter, SyncRecord
from awning.stores.context import OperationContext

Record = dict[str, Any]

# These rows are keyed by new ids, so they conflict with no other transaction. Parents come first.
ID_KEYED_MODELS = (Product, Variant, UnitConversion, StockLevel, StockMove)
SYNC_COLUMNS = ("store_id", "revision", "collection", "record_id", "body")


class ProductBatch:
    """Rows hold ids as text, which the garbage collector does not track."""

    def __init__(self, context: OperationContext) -> None:
        self.context = context
        self.defaults: dict[type[Base], Record] = {
            model: _get_column_defaults(model) | {"store_id": str(context.store_id)}
            for model in (*ID_KEYED_MODELS, BarcodeKey)
        }
        self.defaults[StockMove] |= {
            "reason": MoveReason.ADJUST.value,
            "adjustment_reason": "opening",
            "ref_id": str(context.operation_id),
            "staff_id": str(context.staff_id),
            "occurred_at": context.occurred_at.isoformat(),
        }
        self.rows: dict[type[Base], list[tuple[Any, ...]]] = defaultdict(list)
        self.sync_rows: list[tuple[str, str, str]] = []
        # Consecutive ids share index pages, so PostgreSQL inserts them faster than random ones.
        self.new_ids = (str(UUID(int=number)) for number in count(uuid4().int))

    def add_product(self, values: Record, rows: list[ProductRow], units: list[UnitValues]) -> None:
        # Distinct times keep the file's order, by which a second import matches equal names.
        time_offset = timedelta(microseconds=len(self.rows[Product]))
        product = self._add_record(
            Product,
            id=next(self.new_ids),
            name_initials=get_name_initials(values["name"]),
            price=rows[0].price or 0,
            created_at=self.context.occurred_at + time_offset,
            **values,
        )
        product["variants"] = [self._add_variant(product, *item) for item in enumerate(rows)]
        product["unit_conversions"] = [self._add_unit(product, unit) for unit in units]
        self._add_sync_row(PRODUCTS, product)

    def insert_records(self) -> None:
        """Write the rows that need no lock."""
        for model in ID_KEYED_MODELS:
            self._copy_table(model)

    def publish_records(self) -> None:
        """Write the barcode index and the change log. Call this inside a write transaction."""
        self._copy_table(BarcodeKey)
        store_id = self.context.store_id
        counter = db.session.get_one(RevisionCounter, store_id)
        # New records cannot conflict, so they skip the upsert of `Collection.publish`.
        numbered_rows = enumerate(self.sync_rows, start=counter.revision + 1)
        rows = ((store_id, revision, *row) for revision, row in numbered_rows)
        copy_rows(SyncRecord.__tablename__, SYNC_COLUMNS, rows)
        counter.revision += len(self.sync_rows)

    def _copy_table(self, model: type[Base]) -> None:
        copy_rows(model.__tablename__, self.defaults[model], self.rows[model])

    def _add_record(self, model: type[Base], **values: Any) -> Record:
        record = self.defaults[model] | values
        self.rows[model].append(tuple(record.values()))
        return record

    def _add_sync_row(self, collection: Collection, record: Record) -> None:
        body = json.dumps(collection.schema.dump(record))
        self.sync_rows.append((collection.name, record["id"], body))

    def _add_variant(self, product: Record, position: int, row: ProductRow) -> Record:
        variant_id = next(self.new_ids)
        for key in map(get_barcode_key, row.barcodes):
            self._add_record(BarcodeKey, key=key, product_id=product["id"], variant_id=variant_id)
        if row.stock is not None:
            self._add_opening_stock(variant_id, row.stock, product["cost"])
        variant = self._add_record(
            Variant,
            id=variant_id,
            product_id=product["id"],
            position=position,
            attrs=json.dumps(row.attrs),
            barcodes=row.barcodes,
            price=None if row.price == product["price"] else row.price,
        )
        return variant | {"attrs": row.attrs}

    def _add_unit(self, product: Record, unit: UnitValues) -> Record:
        if unit.barcode:
            key = get_barcode_key(unit.barcode)
            self._add_record(BarcodeKey, key=key, product_id=product["id"])
        return self._add_record(
            UnitConversion, id=next(self.new_ids), product_id=product["id"], **vars(unit)
        )

    def _add_opening_stock(self, variant_id: str, qty: Decimal, unit_cost: Decimal | None) -> None:
        time = self.context.occurred_at
        level = self._add_record(
            StockLevel, id=variant_id, qty=qty, first_stocked_at=time, last_counted_at=time
        )
        self._add_sync_row(STOCK_LEVELS, level)
        self._add_record(
            StockMove,
            id=next(self.new_ids),
            variant_id=variant_id,
            qty=qty,
            counted_qty=qty,
            unit_cost=unit_cost,
        )


def _get_column_defaults(model: type[Base]) -> Record:
    """Return the values that the ORM would give the columns, since COPY bypasses it."""
    defaults = dict.fromkeys(model.__table__.columns.keys())
    for column in model.__table__.columns:
        default = column.default
        if isinstance(default, ColumnDefault):
            value = evaluate_default(default)
            defaults[column.name] = json.dumps(value) if isinstance(value, dict) else value
    return defaults
