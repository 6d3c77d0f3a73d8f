from flask_smorest import Blueprint

from awning.auth.access import get_current_actor, require_role
from awning.stores import service
from awning.stores.context import OWNER_ROLES
from awning.stores.models import Store
from awning.stores.schemas import StoreFinancesSchema

blueprint = Blueprint("stores", __name__)


@blueprint.get("/store/finances")
@require_role(*OWNER_ROLES)
@blueprint.response(200, StoreFinancesSchema)
def get_finances() -> Store:
    """Return the store settings that a pull never carries."""
    return service.get_store(get_current_actor().store_id)
