"""The status transitions of a photo intake, from its upload to its confirmation or deletion."""

from collections.abc import Iterable, Sequence
from datetime import timedelta
from typing import IO
from uuid import UUID, uuid4

from celery.exceptions import OperationalError as BrokerError
from flask import current_app
from sqlalchemy import delete, select, update

from awning.database import get_current_time
from awning.errors import ApiError
from awning.extensions import db
from awning.images.models import StoredImage
from awning.images.service import add_image
from awning.intakes.confirmation import check_unconfirmed
from awning.intakes.models import Intake, IntakeStatus
from awning.intakes.pages import decode_pages
from awning.intakes.tasks import recognise_intake
from awning.limits import PAGE_SIZE
from awning.records import get_record
from awning.revisions import write_transaction
from awning.stores.context import Actor

RECOGNITION_TIMEOUT = timedelta(seconds=20)


def create_photo_intake(actor: Actor, streams: Iterable[IO[bytes]]) -> Intake:
    intake = Intake(
        store_id=actor.store_id,
        id=uuid4(),
        staff_id=actor.staff_id,
        created_at=get_current_time(),
        image_ids=[add_image(actor.store_id, page).id for page in decode_pages(streams)],
    )
    _begin_attempt(intake)
    db.session.add(intake)
    db.session.commit()
    _queue_attempt(intake)
    return get_intake(intake.store_id, intake.id)


def retry_recognition(store_id: UUID, intake_id: UUID) -> Intake:
    with write_transaction(store_id):
        intake = get_record(Intake, store_id, intake_id)
        if intake.status != IntakeStatus.FAILED:
            message = f"intake id={intake_id} has status={intake.status}"
            raise ApiError(409, "intake_not_failed", message)
        _begin_attempt(intake)
    _queue_attempt(intake)
    return get_intake(store_id, intake_id)


def get_intake(store_id: UUID, intake_id: UUID) -> Intake:
    _fail_overdue_intakes(store_id)
    return get_record(Intake, store_id, intake_id)


def list_intakes(store_id: UUID, offset: int) -> Sequence[Intake]:
    _fail_overdue_intakes(store_id)
    query = select(Intake).filter_by(store_id=store_id)
    query = query.order_by(Intake.created_at.desc(), Intake.id)
    return db.session.scalars(query.offset(offset).limit(PAGE_SIZE)).all()


def discard_intake(store_id: UUID, intake_id: UUID) -> None:
    with write_transaction(store_id):
        intake = get_record(Intake, store_id, intake_id)
        check_unconfirmed(intake)
        images = delete(StoredImage).filter_by(store_id=store_id)
        db.session.execute(images.where(StoredImage.id.in_(intake.image_ids)))
        db.session.delete(intake)


def _begin_attempt(intake: Intake) -> None:
    intake.status = IntakeStatus.RECOGNISING
    intake.error_code = None
    intake.recognition_deadline = get_current_time() + RECOGNITION_TIMEOUT


def _queue_attempt(intake: Intake) -> None:
    try:
        arguments = (intake.store_id, intake.id)
        recognise_intake.apply_async(arguments, expires=intake.recognition_deadline)
    except BrokerError:
        # The pages are stored, so the attempt times out and can be retried.
        current_app.logger.warning("broker is unreachable; intake_id=%s is not queued", intake.id)


def _fail_overdue_intakes(store_id: UUID) -> None:
    """Apply the timeout when intakes are read, so that it also holds when no worker is running."""
    db.session.execute(
        update(Intake)
        .filter_by(store_id=store_id, status=IntakeStatus.RECOGNISING)
        .where(Intake.recognition_deadline < get_current_time())
        .values(status=IntakeStatus.FAILED, error_code="recognition_timeout")
    )
    db.session.commit()
    db.session.expire_all()
