from datetime import timedelta

from celery import shared_task
from sqlalchemy import any_, delete, exists

from awning.database import get_current_time
from awning.extensions import db
from awning.images.models import StoredImage

# The operation that refers to an upload can wait this long in an offline register's outbox.
UNUSED_IMAGE_RETENTION = timedelta(days=90)


@shared_task
def delete_unused_images() -> None:
    """Delete the old images that no `image_id` or `image_ids` column of any table refers to."""
    cutoff = get_current_time() - UNUSED_IMAGE_RETENTION
    statement = delete(StoredImage).where(StoredImage.created_at < cutoff)
    for table in db.metadata.sorted_tables:
        if "image_id" in table.c:
            is_reference = StoredImage.id == table.c.image_id
        elif "image_ids" in table.c:
            is_reference = StoredImage.id == any_(table.c.image_ids)
        else:
            continue
        is_same_store = table.c.store_id == StoredImage.store_id
        statement = statement.where(~exists().where(is_same_store, is_reference))
    db.session.execute(statement)
    db.session.commit()
