"""Operator actions after a bug fix or a database restore."""

from uuid import UUID

from flask import current_app
from sqlalchemy import func, select, update

from awning.database import get_current_time
from awning.errors import ApiError
from awning.extensions import db
from awning.revisions import RevisionCounter, write_transaction
from awning.stores.context import Actor
from awning.stores.flags import remove_flag
from awning.stores.models import Flag, Role
from awning.sync.models import OperationResult, Outcome
from awning.sync.preparation import prepare_operation
from awning.sync.schemas import OperationSchema


def rotate_epochs() -> None:
    db.session.execute(
        update(RevisionCounter).values(epoch=func.gen_random_uuid(), restored_at=get_current_time())
    )
    db.session.commit()


def replay_failed_operations(store_id: UUID | None = None) -> tuple[int, int]:
    """Apply the failed operations of one store or all. Return the applied and failed counts."""
    query = select(OperationResult).filter_by(outcome=Outcome.FAILED)
    if store_id:
        query = query.filter_by(store_id=store_id)
    results = list(db.session.scalars(query.order_by(OperationResult.received_at)))
    total_count = len(results)
    # One operation may depend on a later one, so passes repeat while any succeeds.
    while True:
        remaining_results = [result for result in results if not _try_replay(result)]
        if len(remaining_results) == len(results):
            return total_count - len(results), len(results)
        results = remaining_results


def _try_replay(result: OperationResult) -> bool:
    try:
        _replay_operation(result)
    except ApiError as error:
        current_app.logger.info("operation id=%s is still refused: %s", result.id, error.code)
        return False
    except Exception:
        current_app.logger.exception("replay of operation id=%s failed", result.id)
        return False
    return True


def _replay_operation(result: OperationResult) -> None:
    with write_transaction(result.store_id):
        if result.replay_data is None:
            return
        sender = result.replay_data["sender"]
        actor = Actor(
            store_id=result.store_id,
            staff_id=UUID(sender["staff_id"]),
            role=Role(sender["role"]),
            register_id=UUID(sender["register_id"]),
        )
        handle_operation = prepare_operation(
            actor, OperationSchema().load(result.replay_data["operation"])
        )
        handle_operation()
        result.outcome = Outcome.APPLIED
        result.error = None
        result.replay_data = None
        flag = db.session.scalars(
            select(Flag).filter_by(
                store_id=result.store_id, ref_id=result.id, code="operation_failed"
            )
        ).one()
        remove_flag(flag)
