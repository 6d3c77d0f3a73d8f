from collections.abc import Sequence
from uuid import UUID

from flask_smorest import Blueprint

from awning.auth.access import get_current_actor, require_role
from awning.records import get_record
from awning.sales.models import Sale
from awning.sales.schemas import SaleQuerySchema, SaleSchema
from awning.sales.search import search_sales
from awning.stores.context import SALES_ROLES, Payload
from awning.sync.push import apply_direct_operation
from awning.sync.schemas import DirectOperationSchema

blueprint = Blueprint("sales", __name__)


@blueprint.post("/sales")
@require_role(*SALES_ROLES)
@blueprint.arguments(DirectOperationSchema)
@blueprint.response(200, SaleSchema)
def create_sale(operation: Payload) -> Sale:
    """Apply one `sale.create` operation."""
    actor = get_current_actor()
    apply_direct_operation(actor, "sale.create", operation)
    return get_record(Sale, actor.store_id, UUID(operation["payload"]["id"]))


@blueprint.get("/sales")
@require_role(*SALES_ROLES)
@blueprint.arguments(SaleQuerySchema, location="query")
@blueprint.response(200, SaleSchema(many=True))
def list_sales(filters: Payload) -> Sequence[Sale]:
    """Return up to 50 sales of any age, newest first."""
    return search_sales(get_current_actor().store_id, filters)


@blueprint.get("/sales/<uuid:sale_id>")
@require_role(*SALES_ROLES)
@blueprint.response(200, SaleSchema)
def get_sale(sale_id: UUID) -> Sale:
    """Return one sale."""
    return get_record(Sale, get_current_actor().store_id, sale_id)
