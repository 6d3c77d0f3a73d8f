from flask_smorest import Blueprint

from awning.auth.access import get_current_actor, require_role
from awning.languages import LanguageSchema
from awning.plans import service
from awning.plans.schemas import PlanListSchema
from awning.stores.context import OWNER_ROLES, Payload

blueprint = Blueprint("plans", __name__)


@blueprint.get("/promotion-plans")
@require_role(*OWNER_ROLES)
@blueprint.arguments(LanguageSchema, location="query")
@blueprint.response(200, PlanListSchema)
def generate_plans(query: Payload) -> Payload:
    """Propose up to three campaigns from the store's sales, stock and members. Stores nothing."""
    return service.generate_plans(get_current_actor().store_id, query["language"])
