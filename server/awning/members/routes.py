from collections.abc import Sequence
from uuid import UUID

from flask_smorest import Blueprint

from awning.auth.access import get_current_actor, require_role
from awning.members.ledger import list_txns
from awning.members.models import BalanceTxn, PointsTxn
from awning.members.schemas import BalanceTxnSchema, PointsTxnSchema
from awning.schemas import PageQuerySchema
from awning.stores.context import SALES_ROLES, Payload

blueprint = Blueprint("members", __name__)


@blueprint.get("/members/<uuid:member_id>/balance-txns")
@require_role(*SALES_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, BalanceTxnSchema(many=True))
def list_balance_txns(query: Payload, member_id: UUID) -> Sequence[BalanceTxn]:
    """Return up to 50 rows of the member's balance ledger, newest first."""
    return list_txns(BalanceTxn, get_current_actor().store_id, member_id, query["offset"])


@blueprint.get("/members/<uuid:member_id>/points-txns")
@require_role(*SALES_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, PointsTxnSchema(many=True))
def list_points_txns(query: Payload, member_id: UUID) -> Sequence[PointsTxn]:
    """Return up to 50 rows of the member's points ledger, newest first."""
    return list_txns(PointsTxn, get_current_actor().store_id, member_id, query["offset"])
