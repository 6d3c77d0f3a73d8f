from io import BytesIO
from typing import Any

from flask import Response, send_file
from flask_smorest import Blueprint

from awning.auth.access import get_current_actor, require_role
from awning.images.schemas import FileUploadSchema
from awning.imports import exports, service
from awning.imports.schemas import ExportQuerySchema, ImportQuerySchema, ImportReportSchema
from awning.imports.sheets import Upload
from awning.imports.spreadsheets import MIME_TYPES
from awning.limits import MAX_IMPORT_BYTES
from awning.stores.context import OWNER_ROLES, STOCK_ROLES, Payload, build_immediate_context
from awning.uploads import allow_upload

blueprint = Blueprint("imports", __name__)


def read_upload(files: Payload, options: Payload) -> Upload:
    return Upload(files["file"].filename or "", files["file"].read(), **options)


@blueprint.post("/imports/preview")
@require_role(*STOCK_ROLES)
@allow_upload(MAX_IMPORT_BYTES)
@blueprint.arguments(FileUploadSchema, location="files")
@blueprint.arguments(ImportQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ImportReportSchema)
def preview_import(files: Payload, kind: str, **options: Any) -> dict[str, Any]:
    """Report what importing a CSV or xlsx file would do. Members are for the owner only."""
    context = build_immediate_context(get_current_actor())
    return service.preview_import(context, kind, read_upload(files, options))


@blueprint.post("/imports")
@require_role(*STOCK_ROLES)
@allow_upload(MAX_IMPORT_BYTES)
@blueprint.arguments(FileUploadSchema, location="files")
@blueprint.arguments(ImportQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ImportReportSchema)
def run_import(files: Payload, kind: str, **options: Any) -> dict[str, Any]:
    """Import the accepted rows in one transaction. Repeating the request changes nothing."""
    context = build_immediate_context(get_current_actor())
    return service.run_import(context, kind, read_upload(files, options))


@blueprint.get("/exports")
@require_role(*OWNER_ROLES)
@blueprint.arguments(ExportQuerySchema, location="query", as_kwargs=True)
@blueprint.response(
    200, {"type": "string", "format": "binary"}, content_type="application/octet-stream"
)
def export_records(kind: str, file_format: str) -> Response:
    """Return the store's products or members as a CSV or xlsx file."""
    content = exports.export_records(get_current_actor().store_id, kind, file_format)
    return send_file(
        BytesIO(content),
        mimetype=MIME_TYPES[file_format],
        as_attachment=True,
        download_name=f"{kind}.{file_format}",
    )
