"""Saves an import in one transaction that holds the store's lock as briefly as possible."""

from collections.abc import Callable, Iterable, Sequence
from uuid import UUID

from sqlalchemy import exists, select

from awning.extensions import db
from awning.imports.plans import ImportPlan, Step
from awning.live_updates import schedule_pull_hint
from awning.revisions import Collection, RevisionCounter, SyncRecord, write_transaction


class StalePlanError(Exception):
    """Another transaction has changed a record that the plan was built from."""


def commit_plan(
    store_id: UUID, build_plan: Callable[[], ImportPlan], collections: Sequence[Collection]
) -> ImportPlan:
    """Plan without the lock, and again under it if a record of `collections` changed meanwhile."""
    revision = db.session.scalars(
        select(RevisionCounter.revision).filter_by(store_id=store_id)
    ).one()
    try:
        plan = build_plan()
        _run_steps(plan.unlocked_steps)
        with write_transaction(store_id):
            _check_unchanged(store_id, collections, revision)
            _run_steps(plan.steps)
    except StalePlanError:
        with write_transaction(store_id):
            plan = build_plan()
            _run_steps(plan.unlocked_steps + plan.steps)
    schedule_pull_hint(store_id)
    return plan


def _run_steps(steps: Iterable[Step]) -> None:
    for run_step in steps:
        run_step()


def _check_unchanged(store_id: UUID, collections: Sequence[Collection], revision: int) -> None:
    has_changes = exists().where(
        SyncRecord.store_id == store_id,
        SyncRecord.revision > revision,
        SyncRecord.collection.in_([collection.name for collection in collections]),
    )
    if db.session.scalar(select(has_changes)):
        raise StalePlanError(f"store_id={store_id} has changes after revision={revision}")
