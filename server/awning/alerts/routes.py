from flask_smorest import Blueprint

from awning.alerts import service
from awning.alerts.schemas import StockAlertsSchema
from awning.auth.access import get_current_actor, require_role
from awning.stores.context import STOCK_ROLES

blueprint = Blueprint("alerts", __name__)


@blueprint.get("/stock-alerts")
@require_role(*STOCK_ROLES)
@blueprint.response(200, StockAlertsSchema)
def get_stock_alerts() -> dict[str, object]:
    """Return the slow-moving variants and the restock suggestions."""
    return service.get_stock_alerts(get_current_actor().store_id)
