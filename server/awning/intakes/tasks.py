from io import BytesIO
from typing import Any
from uuid import UUID

from celery import shared_task
from flask import current_app
from PIL import Image
from sqlalchemy import update

from awning.errors import ApiError
from awning.extensions import db
from awning.images.models import StoredImage
from awning.intakes.matching import find_supplier_id, match_lines
from awning.intakes.models import Intake, IntakeStatus
from awning.intakes.recognition.pipeline import recognise_note
from awning.intakes.schemas import IntakeLineSchema
from awning.records import find_record, get_record
from awning.stores.models import Store


@shared_task
def recognise_intake(store_id: UUID, intake_id: UUID) -> None:
    intake = find_record(Intake, store_id, intake_id)
    if intake is None or intake.status != IntakeStatus.RECOGNISING:
        return
    deadline = intake.recognition_deadline
    try:
        values = _read_intake(intake)
    except ApiError as error:
        values = {"status": IntakeStatus.FAILED, "error_code": error.code}
    except Exception:
        current_app.logger.exception("recognition of intake_id=%s failed", intake_id)
        db.session.rollback()
        values = {"status": IntakeStatus.FAILED, "error_code": "recognition_failed"}
    attempt = update(Intake).filter_by(
        store_id=store_id,
        id=intake_id,
        status=IntakeStatus.RECOGNISING,
        recognition_deadline=deadline,
    )
    db.session.execute(attempt.values(values))
    db.session.commit()


def _read_intake(intake: Intake) -> dict[str, Any]:
    store_id, deadline = intake.store_id, intake.recognition_deadline
    currency_decimals = db.session.get_one(Store, store_id).currency_decimals
    images = (get_record(StoredImage, store_id, image_id) for image_id in intake.image_ids)
    pages = [Image.open(BytesIO(image.content)) for image in images]
    # Releases the connection for the seconds that OCR takes.
    db.session.rollback()
    note = recognise_note(pages, currency_decimals, deadline)
    supplier_id = find_supplier_id(store_id, note.heading)
    return {
        "status": IntakeStatus.REVIEW,
        "supplier_id": supplier_id,
        "lines": IntakeLineSchema(many=True).dump(match_lines(store_id, supplier_id, note.lines)),
        "total": note.total,
        "unread_page_numbers": note.unread_page_numbers,
    }
