from collections.abc import Sequence

from flask_smorest import Blueprint
from sqlalchemy import RowMapping

from awning.auth.access import get_current_actor, require_role
from awning.schemas import PageQuerySchema
from awning.shifts import service
from awning.shifts.schemas import ListedShiftSchema
from awning.stores.context import SALES_ROLES

blueprint = Blueprint("shifts", __name__)


@blueprint.get("/shifts")
@require_role(*SALES_ROLES)
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ListedShiftSchema(many=True))
def list_shifts(offset: int) -> Sequence[RowMapping]:
    """Return up to 50 shifts, newest first. A cashier gets only those of their register."""
    return service.list_shifts(get_current_actor(), offset)
