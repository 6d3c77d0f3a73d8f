from typing import Any
from uuid import UUID, uuid4

from awning.extensions import db
from awning.records import get_record
from awning.stores.context import OperationContext, Payload
from awning.stores.models import Flag
from awning.stores.schemas import FLAGS


def create_flag(
    context: OperationContext, code: str, ref_id: UUID, details: dict[str, Any]
) -> None:
    """List the record `ref_id` for review. Every register receives `details`: include no cost."""
    flag = Flag(
        store_id=context.store_id,
        id=uuid4(),
        code=code,
        staff_id=context.staff_id,
        ref_id=ref_id,
        details=details,
        created_at=context.occurred_at,
    )
    db.session.add(flag)
    FLAGS.publish(flag)


def dismiss_flag(context: OperationContext, payload: Payload) -> None:
    remove_flag(get_record(Flag, context.store_id, payload["id"]))


def remove_flag(flag: Flag) -> None:
    flag.is_dismissed = True
    FLAGS.publish_deletion(flag.id)
