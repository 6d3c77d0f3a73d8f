from collections import defaultdict
from typing import Any
from uuid import UUID

from flask import current_app
from sqlalchemy import ColumnElement, and_, func, or_, select

from awning.database import get_current_time
from awning.errors import ApiError
from awning.extensions import db
from awning.revisions import RevisionCounter, SyncRecord, read_counter
from awning.schemas import format_time
from awning.stores.context import Actor
from awning.stores.service import record_sync_time

PAGE_SIZE = 5000
# Counting every remaining row for every page would make a download quadratic.
MAX_REMAINING_COUNT = 100_000


def parse_cursor(counter: RevisionCounter, cursor: str) -> int:
    """Return the revision of `cursor`, or raise if a restore has outdated it."""
    if not cursor:
        return 0
    epoch, revision = cursor.split(".")
    if epoch != counter.epoch.hex or int(revision) > counter.revision:
        raise ApiError(409, "epoch_changed", f"cursor={cursor} predates a database restore")
    return int(revision)


def read_page(actor: Actor, cursor: str) -> dict[str, Any]:
    """Return the changes after `cursor` in wire form.

    One statement reads the page, so it is one snapshot and no commit can be skipped.
    """
    counter = read_counter(actor.store_id)
    revision = parse_cursor(counter, cursor)
    rows = db.session.execute(
        select(SyncRecord.collection, SyncRecord.record_id, SyncRecord.body, SyncRecord.revision)
        .where(_build_change_filter(actor.store_id, revision))
        .order_by(SyncRecord.revision)
        .limit(PAGE_SIZE)
    ).all()
    records: dict[str, list[Any]] = defaultdict(list)
    deleted_ids: dict[str, list[UUID]] = defaultdict(list)
    for collection, record_id, body, _ in rows:
        if body is None:
            deleted_ids[collection].append(record_id)
        else:
            records[collection].append(body)

    last_revision = rows[-1].revision if rows else revision
    remaining_count = _count_changes(actor.store_id, last_revision) if len(rows) == PAGE_SIZE else 0
    record_sync_time(actor)
    return {
        "records": records,
        "deletedIds": deleted_ids,
        "cursor": f"{counter.epoch.hex}.{last_revision}",
        "remainingCount": remaining_count,
        "serverTime": format_time(get_current_time()),
        "hasPaymentGateway": current_app.extensions["payment_gateway"] is not None,
    }


def _count_changes(store_id: UUID, after_revision: int) -> int:
    changes = (
        select(SyncRecord.revision)
        .where(_build_change_filter(store_id, after_revision))
        .order_by(SyncRecord.revision)
        .limit(MAX_REMAINING_COUNT)
    )
    return db.session.execute(select(func.count()).select_from(changes.subquery())).scalar_one()


def _build_change_filter(store_id: UUID, after_revision: int) -> ColumnElement[bool]:
    return and_(
        SyncRecord.store_id == store_id,
        SyncRecord.revision > after_revision,
        or_(SyncRecord.expires_at.is_(None), SyncRecord.expires_at > get_current_time()),
    )
