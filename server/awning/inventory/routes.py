from collections.abc import Sequence

from flask_smorest import Blueprint
from sqlalchemy import RowMapping

from awning.auth.access import get_current_actor, require_role
from awning.inventory import service
from awning.inventory.schemas import MoveQuerySchema, StockMoveSchema
from awning.stores.context import STOCK_ROLES, Payload

blueprint = Blueprint("inventory", __name__)


@blueprint.get("/stock-moves")
@require_role(*STOCK_ROLES)
@blueprint.arguments(MoveQuerySchema, location="query")
@blueprint.response(200, StockMoveSchema(many=True))
def list_moves(filters: Payload) -> Sequence[RowMapping]:
    """Return up to 50 stock moves, newest first."""
    return service.list_moves(get_current_actor().store_id, filters)
