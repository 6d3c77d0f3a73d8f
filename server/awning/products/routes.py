from collections.abc import Sequence

from flask_smorest import Blueprint

from awning.auth.access import get_current_actor, require_role
from awning.products import costs
from awning.products.models import Product
from awning.products.schemas import ProductCostSchema, ProductIdsSchema
from awning.stores.context import STOCK_ROLES, Payload

blueprint = Blueprint("products", __name__)


@blueprint.post("/products/costs")
@require_role(*STOCK_ROLES)
@blueprint.arguments(ProductIdsSchema)
@blueprint.response(200, ProductCostSchema(many=True))
def list_product_costs(body: Payload) -> Sequence[Product]:
    """Return unit costs, which a pull never carries."""
    return costs.list_products(get_current_actor().store_id, body["product_ids"])
