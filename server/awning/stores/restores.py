"""After a backup is restored, registers push their lost operations again, in any order."""

from datetime import datetime, timedelta
from uuid import UUID

from awning.database import get_current_time
from awning.extensions import db
from awning.revisions import RevisionCounter
from awning.stores.context import OperationContext

RECOVERY_WINDOW = timedelta(hours=24)


def is_recovering(store_id: UUID) -> bool:
    """Tell whether a missing record may still arrive from another register."""
    restored_at = _get_restore_time(store_id)
    return restored_at is not None and get_current_time() < restored_at + RECOVERY_WINDOW


def is_replay(context: OperationContext) -> bool:
    """Tell whether the server may have approved the operation before the restore lost it."""
    restored_at = _get_restore_time(context.store_id)
    if context.is_direct or restored_at is None:
        return False
    # A register whose clock was ahead has stamped times after the restore.
    return context.occurred_at < restored_at + RECOVERY_WINDOW


def _get_restore_time(store_id: UUID) -> datetime | None:
    return db.session.get_one(RevisionCounter, store_id).restored_at
