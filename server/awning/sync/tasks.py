from celery import shared_task
from sqlalchemy import delete, select

from awning.database import get_current_time
from awning.extensions import db
from awning.revisions import HISTORY_RETENTION, RevisionCounter, SyncRecord
from awning.sync.recovery import replay_failed_operations


@shared_task
def delete_expired_records() -> None:
    """Delete the synced form of sales and refunds that no register keeps any longer."""
    db.session.execute(delete(SyncRecord).where(SyncRecord.expires_at < get_current_time()))
    db.session.commit()


@shared_task
def replay_deferred_operations() -> None:
    """Apply the sales that waited in vain, after a restore, for another register's records."""
    was_restored = RevisionCounter.restored_at > get_current_time() - HISTORY_RETENTION
    for store_id in db.session.scalars(select(RevisionCounter.store_id).where(was_restored)).all():
        replay_failed_operations(store_id)
