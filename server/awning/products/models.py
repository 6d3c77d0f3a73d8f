from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from awning.database import (
    EditableRecord,
    LastWriteWins,
    Money,
    Rate,
    StoreOwnedModel,
    StoreRecord,
    UnitCost,
    build_parent_reference,
)


class Category(EditableRecord):
    __tablename__ = "categories"

    name: Mapped[str] = mapped_column(default="")
    icon: Mapped[str] = mapped_column(default="pricetag")
    color: Mapped[str] = mapped_column(default="brand")


class Product(StoreRecord, LastWriteWins):
    """Always has at least one variant, unless it is the tombstone of a merge."""

    __tablename__ = "products"

    name: Mapped[str]
    # Pinyin initials of a Chinese name, for search on the register.
    name_initials: Mapped[str] = mapped_column(default="")
    category_id: Mapped[UUID | None]
    main_unit: Mapped[str] = mapped_column(default="piece")
    price: Mapped[Money]
    cost: Mapped[UnitCost | None]
    weighed: Mapped[bool] = mapped_column(default=False)
    catalog_ref: Mapped[str | None]
    tax_rate: Mapped[Rate] = mapped_column(default=Decimal(0))
    scale_item_code: Mapped[str | None]
    image_id: Mapped[UUID | None]
    is_favorite: Mapped[bool] = mapped_column(default=False)
    is_archived: Mapped[bool] = mapped_column(default=False)
    merged_into_id: Mapped[UUID | None]
    created_at: Mapped[datetime]

    variants: Mapped[list["Variant"]] = relationship(
        back_populates="product", order_by="Variant.position"
    )
    unit_conversions: Mapped[list["UnitConversion"]] = relationship(
        order_by="UnitConversion.factor"
    )

    @property
    def active_variants(self) -> list["Variant"]:
        return [variant for variant in self.variants if not variant.is_archived]

    @property
    def active_units(self) -> list["UnitConversion"]:
        return [unit for unit in self.unit_conversions if not unit.is_archived]


class Variant(StoreRecord, LastWriteWins):
    __tablename__ = "variants"
    __table_args__ = build_parent_reference("product_id", "products")

    product_id: Mapped[UUID]
    position: Mapped[int] = mapped_column(default=0)
    attrs: Mapped[dict[str, Any]] = mapped_column(default=dict)
    # As typed or scanned; `BarcodeKey` holds the normalised forms.
    barcodes: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    price: Mapped[Money | None]
    is_archived: Mapped[bool] = mapped_column(default=False)
    merged_into_id: Mapped[UUID | None]

    product: Mapped[Product] = relationship(back_populates="variants")


class UnitConversion(StoreRecord, LastWriteWins):
    __tablename__ = "unit_conversions"
    __table_args__ = build_parent_reference("product_id", "products")

    product_id: Mapped[UUID]
    secondary_unit: Mapped[str]
    factor: Mapped[int]
    barcode: Mapped[str | None]
    price: Mapped[Money | None]
    is_archived: Mapped[bool] = mapped_column(default=False)


class BarcodeKey(StoreOwnedModel):
    """The uniqueness index over the barcodes of all active variants and secondary units."""

    __tablename__ = "barcode_keys"
    __table_args__ = build_parent_reference("product_id", "products")

    key: Mapped[str] = mapped_column(primary_key=True)
    product_id: Mapped[UUID]
    # Null for the barcode of a secondary unit.
    variant_id: Mapped[UUID | None]
