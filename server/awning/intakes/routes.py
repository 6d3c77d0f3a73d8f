from collections.abc import Sequence
from uuid import UUID

from flask_smorest import Blueprint

from awning.auth.access import get_current_actor, require_role
from awning.intakes import purchases, service
from awning.intakes.models import Intake, PurchaseItem
from awning.intakes.pages import MAX_PAGE_COUNT
from awning.intakes.schemas import (
    IntakeSchema,
    IntakeSummarySchema,
    NoteUploadSchema,
    PurchaseChangesSchema,
    PurchaseItemSchema,
)
from awning.limits import MAX_IMAGE_BYTES
from awning.schemas import PageQuerySchema
from awning.stores.context import STOCK_ROLES, Payload
from awning.sync.push import apply_direct_operation
from awning.sync.schemas import DirectOperationSchema
from awning.uploads import allow_upload

blueprint = Blueprint("intakes", __name__)


@blueprint.post("/intakes")
@require_role(*STOCK_ROLES)
@blueprint.arguments(DirectOperationSchema)
@blueprint.response(200, IntakeSchema)
def confirm_intake(operation: Payload) -> Intake:
    """Apply one `intake.confirm` operation."""
    actor = get_current_actor()
    apply_direct_operation(actor, "intake.confirm", operation)
    return service.get_intake(actor.store_id, UUID(operation["payload"]["id"]))


@blueprint.get("/intakes")
@require_role(*STOCK_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, IntakeSummarySchema(many=True))
def list_intakes(page: Payload) -> Sequence[Intake]:
    """Return up to 50 intakes, newest first."""
    return service.list_intakes(get_current_actor().store_id, page["offset"])


@blueprint.post("/intakes/recognise")
@require_role(*STOCK_ROLES)
@allow_upload(MAX_PAGE_COUNT * MAX_IMAGE_BYTES)
@blueprint.arguments(NoteUploadSchema, location="files")
@blueprint.response(202, IntakeSchema)
def recognise_note(upload: Payload) -> Intake:
    """Store the photos or PDF files of one delivery note and start reading them."""
    streams = [file.stream for file in upload["files"]]
    return service.create_photo_intake(get_current_actor(), streams)


@blueprint.get("/intakes/<uuid:intake_id>")
@require_role(*STOCK_ROLES)
@blueprint.response(200, IntakeSchema)
def get_intake(intake_id: UUID) -> Intake:
    """Return one intake. Poll this while its status is `recognising`."""
    return service.get_intake(get_current_actor().store_id, intake_id)


@blueprint.post("/intakes/<uuid:intake_id>/retry")
@require_role(*STOCK_ROLES)
@blueprint.response(202, IntakeSchema)
def retry_recognition(intake_id: UUID) -> Intake:
    """Read the stored pages of a failed intake again."""
    return service.retry_recognition(get_current_actor().store_id, intake_id)


@blueprint.delete("/intakes/<uuid:intake_id>")
@require_role(*STOCK_ROLES)
@blueprint.response(204)
def discard_intake(intake_id: UUID) -> None:
    """Delete an unconfirmed intake and its pages."""
    service.discard_intake(get_current_actor().store_id, intake_id)


@blueprint.get("/purchase-items")
@require_role(*STOCK_ROLES)
@blueprint.response(200, PurchaseItemSchema(many=True))
def list_purchase_items() -> Sequence[PurchaseItem]:
    """Return the items of every purchase list."""
    return purchases.list_purchase_items(get_current_actor().store_id)


@blueprint.patch("/purchase-items")
@require_role(*STOCK_ROLES)
@blueprint.arguments(PurchaseChangesSchema)
@blueprint.response(200, PurchaseItemSchema(many=True))
def save_purchase_items(body: Payload) -> Sequence[PurchaseItem]:
    """Add, change or remove items by variant id, and return the items of every list."""
    return purchases.save_purchase_items(get_current_actor().store_id, body["items"])
