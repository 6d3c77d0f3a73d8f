"""Per-store write transactions, and the change log that registers pull."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from itertools import islice
from typing import Any
from uuid import UUID, uuid4

from marshmallow import Schema
from sqlalchemy import JSON, BigInteger, Index, bindparam, select
from sqlalchemy.dialects.postgresql import Insert
from sqlalchemy.orm import Mapped, mapped_column

from awning.bulk_inserts import Row, build_bulk_insert, encode_rows
from awning.database import StoreOwnedModel
from awning.extensions import db
from awning.live_updates import schedule_pull_hint

# Registers keep 14 days of history; the extra day covers every time zone.
HISTORY_RETENTION = timedelta(days=15)
UPSERT_BATCH_SIZE = 2000


class RevisionCounter(StoreOwnedModel):
    __tablename__ = "revision_counters"

    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # Replaced after a backup is restored, which invalidates every cursor.
    epoch: Mapped[UUID] = mapped_column(default=uuid4)
    restored_at: Mapped[datetime | None]


class SyncRecord(StoreOwnedModel):
    """The latest serialised form of one record. A null `body` is a tombstone."""

    __tablename__ = "sync_records"
    __table_args__ = (Index(None, "store_id", "revision"),)

    collection: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    body: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    expires_at: Mapped[datetime | None]


SELECT_COUNTER = select(RevisionCounter).filter_by(store_id=bindparam("store_id"))
LOCK_COUNTER = SELECT_COUNTER.with_for_update()


@dataclass(frozen=True)
class Collection:
    """A kind of record that every register of a store holds. `schema` must not expose cost.

    With `retention`, registers stop receiving a record that long after its `created_at`.
    """

    name: str
    schema: Schema
    retention: timedelta | None = None

    def publish(self, record: Any) -> None:
        """Send `record` to the registers, as it is when the current write transaction commits."""
        db.session.info["changes"][self, record.id] = record

    def publish_deletion(self, record_id: UUID) -> None:
        db.session.info["changes"][self, record_id] = None


# The record is None for a deletion.
Changes = dict[tuple[Collection, UUID], Any]


def read_counter(store_id: UUID) -> RevisionCounter:
    return db.session.scalars(SELECT_COUNTER, {"store_id": store_id}).one()


@contextmanager
def write_transaction(store_id: UUID) -> Iterator[None]:
    """Run the block under the store's lock, then commit. Make no network call inside it.

    The lock makes commit order equal revision order and serialises balance and refund checks.
    """
    # Rows loaded before the lock may have been changed by the previous lock holder.
    db.session.flush()
    db.session.expire_all()
    db.session.info["changes"] = {}
    try:
        counter = db.session.scalars(LOCK_COUNTER, {"store_id": store_id}).one()
        yield
        _write_sync_records(counter, db.session.info["changes"])
        db.session.commit()
    except BaseException:
        db.session.rollback()
        raise
    finally:
        changes = db.session.info.pop("changes")
    if changes:
        schedule_pull_hint(store_id)


def _write_sync_records(counter: RevisionCounter, changes: Changes) -> None:
    first_revision = counter.revision + 1
    counter.revision += len(changes)
    # The flush sets the column defaults of new records, which their bodies include.
    db.session.flush()
    rows = (
        _build_sync_row(counter.store_id, collection, record_id, record, revision)
        for revision, ((collection, record_id), record) in enumerate(
            changes.items(), first_revision
        )
    )
    while batch := list(islice(rows, UPSERT_BATCH_SIZE)):
        db.session.connection().execute(_build_upsert(), {"sync_records": encode_rows(batch)})


def _build_sync_row(
    store_id: UUID, collection: Collection, record_id: UUID, record: Any, revision: int
) -> Row:
    is_expiring = record is not None and collection.retention is not None
    return {
        "store_id": store_id,
        "collection": collection.name,
        "record_id": record_id,
        "revision": revision,
        "body": None if record is None else collection.schema.dump(record),
        "expires_at": record.created_at + collection.retention if is_expiring else None,
    }


@cache
def _build_upsert() -> Insert:
    statement = build_bulk_insert(SyncRecord)
    return statement.on_conflict_do_update(
        constraint="pk_sync_records",
        set_={name: statement.excluded[name] for name in ("revision", "body", "expires_at")},
    )
