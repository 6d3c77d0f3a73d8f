from uuid import UUID

from flask import Response
from flask_smorest import Blueprint

from awning.auth.access import get_current_actor, require_role
from awning.images import service
from awning.images.models import StoredImage
from awning.images.schemas import FileUploadSchema, ImageSchema
from awning.limits import MAX_IMAGE_BYTES
from awning.records import get_record
from awning.stores.context import ALL_ROLES, Payload
from awning.uploads import allow_upload

blueprint = Blueprint("images", __name__)


@blueprint.post("/images")
@require_role(*ALL_ROLES)
@allow_upload(MAX_IMAGE_BYTES)
@blueprint.arguments(FileUploadSchema, location="files")
@blueprint.response(201, ImageSchema)
def upload_image(files: Payload) -> StoredImage:
    """Decode, re-encode and store a JPEG, PNG or WebP image."""
    return service.save_upload(get_current_actor().store_id, files["file"].stream)


@blueprint.get("/images/<uuid:image_id>")
@require_role(*ALL_ROLES)
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def download_image(image_id: UUID) -> Response:
    """Return one of the store's images."""
    return service.send_image(get_record(StoredImage, get_current_actor().store_id, image_id))
