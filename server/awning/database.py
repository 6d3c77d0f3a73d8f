"""Declarative bases and column types that the feature packages share."""

import enum
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    DateTime,
    Enum,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    MetaData,
    Numeric,
    Text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

# Minor currency units.
Money = Annotated[int, mapped_column(BigInteger)]
# Minor currency units per main unit; the only money value that may hold a fraction.
UnitCost = Annotated[Decimal, mapped_column(Numeric(20, 4))]
Quantity = Annotated[Decimal, mapped_column(Numeric(20, 3))]
Rate = Annotated[Decimal, mapped_column(Numeric(12, 6))]


def get_current_time() -> datetime:
    return datetime.now(UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        list[dict[str, Any]]: JSONB,
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class StoreOwnedModel(Base):
    """A table whose primary key leads with `store_id`."""

    __abstract__ = True

    store_id: Mapped[UUID] = mapped_column(
        ForeignKey("stores.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )


class StoreRecord(StoreOwnedModel):
    """A store-owned row with the primary key `(store_id, id)`."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


class LastWriteWins:
    """Mixin for rows whose fields several offline registers may edit."""

    # Field name -> POSIX timestamp of the edit that set its current value.
    field_times: Mapped[dict[str, Any]] = mapped_column(default=dict)

    def apply_fields(self, values: dict[str, Any], occurred_at: datetime) -> None:
        """Set each field in `values` unless an edit later than `occurred_at` has set it."""
        timestamp = occurred_at.timestamp()
        field_times = dict(self.field_times or {})
        for name, value in values.items():
            if timestamp >= field_times.get(name, timestamp):
                setattr(self, name, value)
                field_times[name] = timestamp
        self.field_times = field_times


class EditableRecord(StoreRecord, LastWriteWins):
    """A descriptive record that stays as a tombstone, so that a late edit cannot revive it."""

    __abstract__ = True

    is_deleted: Mapped[bool] = mapped_column(default=False)


def build_parent_reference(column: str, parent_table: str) -> tuple[ForeignKeyConstraint, Index]:
    """Return the foreign key and index of `(store_id, column)`, for `__table_args__`."""
    parent_columns = (f"{parent_table}.store_id", f"{parent_table}.id")
    foreign_key = ForeignKeyConstraint(("store_id", column), parent_columns, ondelete="CASCADE")
    return foreign_key, Index(None, "store_id", column)
