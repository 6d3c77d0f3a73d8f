from typing import Any

from flask_smorest import Blueprint

from awning.auth.access import get_current_actor, require_role
from awning.catalog import service
from awning.catalog.schemas import CatalogLookupSchema
from awning.stores.context import ALL_ROLES

blueprint = Blueprint("catalog", __name__)


@blueprint.get("/catalog/<barcode>")
@require_role(*ALL_ROLES)
@blueprint.response(200, CatalogLookupSchema)
def look_up_barcode(barcode: str) -> dict[str, Any]:
    """Find a barcode in the shared catalog. `item` is null for an unknown one."""
    return {"item": service.find_catalog_item(get_current_actor().store_id, barcode)}
