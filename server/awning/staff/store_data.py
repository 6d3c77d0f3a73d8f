"""Exports or deletes everything that a store holds. Each needs a new sign-in code."""

from tempfile import TemporaryFile
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from sqlalchemy import Table, Text, cast, delete, exists, func, select

from awning.auth.codes import consume_code
from awning.auth.models import User
from awning.auth.service import get_user
from awning.extensions import db
from awning.images.models import StoredImage
from awning.live_updates import schedule_pull_hint
from awning.revisions import RevisionCounter
from awning.stores.context import Actor
from awning.stores.models import StaffMember, Store

# Credentials and sync state. Images are exported as files instead of rows.
UNEXPORTED_TABLES = {
    "session_tokens",
    "sync_records",
    "operation_results",
    "revision_counters",
    "images",
}
# Support tables also hold the agents' internal notes.
SUPPORT_TABLE_PREFIX = "support_"


def export_store(actor: Actor, code: str) -> IO[bytes]:
    """Return a ZIP file with one JSON Lines file per table and every image, from one snapshot."""
    consume_code(get_user(actor).phone, code)
    db.session.commit()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    file = TemporaryFile()  # noqa: SIM115 - the response closes it
    with ZipFile(file, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        for table in db.metadata.sorted_tables:
            _write_table(archive, table, actor.store_id)
        images = select(StoredImage.id, StoredImage.content).filter_by(store_id=actor.store_id)
        for image_id, content in db.session.execute(images.execution_options(yield_per=10)):
            archive.writestr(f"images/{image_id}.jpg", content)
    file.seek(0)
    return file


def delete_store(actor: Actor, code: str) -> None:
    """Delete the store, and the account of each staff member who has no other store."""
    consume_code(get_user(actor).phone, code)
    db.session.get_one(RevisionCounter, actor.store_id, with_for_update=True)
    user_ids = db.session.scalars(
        select(StaffMember.user_id).filter_by(store_id=actor.store_id)
    ).all()
    db.session.execute(delete(Store).filter_by(id=actor.store_id))
    has_other_store = exists().where(StaffMember.user_id == User.id)
    db.session.execute(delete(User).where(User.id.in_(user_ids), ~has_other_store))
    db.session.commit()
    schedule_pull_hint(actor.store_id)


def _write_table(archive: ZipFile, table: Table, store_id: UUID) -> None:
    store_column = table.c.id if table.name == "stores" else table.c.get("store_id")
    is_withheld = table.name in UNEXPORTED_TABLES or table.name.startswith(SUPPORT_TABLE_PREFIX)
    if store_column is None or is_withheld:
        return
    query = select(cast(func.to_jsonb(table.table_valued()), Text)).where(store_column == store_id)
    with archive.open(f"{table.name}.jsonl", "w", force_zip64=True) as entry:
        for line in db.session.scalars(query.execution_options(yield_per=1000)):
            entry.write(f"{line}\n".encode())
