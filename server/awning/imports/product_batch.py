"""Collects new products and writes them through COPY, without the per-row cost of the ORM."""

from collections import defaultdict
from datetime import timedelta
from decimal import Decimal
from itertools import count
from types import SimpleNamespace
from typing import Any
from uuid import UUID, uuid4

from psycopg.types.json import Jsonb
from sqlalchemy.sql.schema import ColumnDefault

from awning.barcodes import get_barcode_key
from awning.catalog.copying import copy_rows
from awning.database import Base
from awning.extensions import db
from awning.imports.product_rows import ProductRow
from awning.inventory.models import MoveReason, StockLevel, StockMove
from awning.inventory.schemas import STOCK_LEVELS
from awning.products.models import BarcodeKey, Product, Variant
from awning.products.schemas import PRODUCTS
from awning.products.service import get_name_initials
from awning.revisions import Collection, RevisionCounter, SyncRecord
from awning.stores.context import OperationContext

# Parents come before their children.
MODELS = (Product, Variant, BarcodeKey, StockLevel, StockMove, SyncRecord)
COLLECTIONS_BY_MODEL: dict[type[Base], Collection] = {Product: PRODUCTS, StockLevel: STOCK_LEVELS}


class ProductBatch:
    def __init__(self, context: OperationContext) -> None:
        self.context = context
        self.records: dict[type[Base], list[SimpleNamespace]] = defaultdict(list)
        self.defaults: dict[type[Base], dict[str, Any]] = {
            model: _get_column_defaults(model) | {"store_id": context.store_id} for model in MODELS
        }

    def add_product(self, values: dict[str, Any], rows: list[ProductRow]) -> None:
        # Distinct times keep the file's order, by which a second import tells namesakes apart.
        time_offset = timedelta(microseconds=len(self.records[Product]))
        product = self._add_record(
            Product,
            id=uuid4(),
            name_initials=get_name_initials(values["name"]),
            price=rows[0].price or 0,
            created_at=self.context.occurred_at + time_offset,
            **values,
        )
        product.variants = [self._add_variant(product, *item) for item in enumerate(rows)]
        product.unit_conversions = []

    def write_records(self) -> None:
        """Call this inside a write transaction, and schedule a pull hint after its commit."""
        self._add_sync_records()
        for model, defaults in self.defaults.items():
            rows = (
                [_adapt_value(getattr(record, name)) for name in defaults]
                for record in self.records[model]
            )
            copy_rows(model.__tablename__, defaults, rows)

    def _add_record(self, model: type[Base], **values: Any) -> SimpleNamespace:
        record = SimpleNamespace(**self.defaults[model] | values)
        self.records[model].append(record)
        return record

    def _add_sync_records(self) -> None:
        """New records cannot conflict, so they skip the upsert of `Collection.publish`."""
        counter = db.session.get_one(RevisionCounter, self.context.store_id)
        revisions = count(counter.revision + 1)
        for model, collection in COLLECTIONS_BY_MODEL.items():
            for record in self.records[model]:
                self._add_record(
                    SyncRecord,
                    collection=collection.name,
                    record_id=record.id,
                    revision=next(revisions),
                    body=collection.schema.dump(record),
                )
        counter.revision += len(self.records[SyncRecord])

    def _add_variant(
        self, product: SimpleNamespace, position: int, row: ProductRow
    ) -> SimpleNamespace:
        variant_id = uuid4()
        for key in map(get_barcode_key, row.barcodes):
            self._add_record(BarcodeKey, key=key, product_id=product.id, variant_id=variant_id)
        if row.stock is not None:
            self._add_opening_stock(variant_id, row.stock, product.cost)
        return self._add_record(
            Variant,
            id=variant_id,
            product_id=product.id,
            position=position,
            attrs=row.attrs,
            barcodes=row.barcodes,
            price=None if row.price == product.price else row.price,
        )

    def _add_opening_stock(self, variant_id: UUID, qty: Decimal, unit_cost: Decimal | None) -> None:
        time = self.context.occurred_at
        self._add_record(
            StockLevel, id=variant_id, qty=qty, first_stocked_at=time, last_counted_at=time
        )
        self._add_record(
            StockMove,
            id=uuid4(),
            variant_id=variant_id,
            qty=qty,
            counted_qty=qty,
            reason=MoveReason.ADJUST.value,
            adjustment_reason="opening",
            ref_id=self.context.operation_id,
            staff_id=self.context.staff_id,
            occurred_at=time,
            unit_cost=unit_cost,
        )


def _get_column_defaults(model: type[Base]) -> dict[str, Any]:
    """Return the values that the ORM would give the columns, since COPY bypasses it."""
    defaults = dict.fromkeys(model.__table__.columns.keys())
    for column in model.__table__.columns:
        default = column.default
        if isinstance(default, ColumnDefault):
            defaults[column.name] = default.arg(None) if default.is_callable else default.arg
    return defaults


def _adapt_value(value: Any) -> Any:
    return Jsonb(value) if isinstance(value, dict) else value
