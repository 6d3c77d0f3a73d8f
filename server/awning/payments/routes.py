from uuid import UUID

from flask_smorest import Blueprint

from awning.auth.access import get_current_actor, require_role
from awning.payments import service
from awning.payments.models import Charge
from awning.payments.schemas import ChargeRequestSchema, ChargeSchema
from awning.stores.context import SALES_ROLES, Payload

blueprint = Blueprint("payments", __name__)


@blueprint.post("/payments/charges")
@require_role(*SALES_ROLES)
@blueprint.arguments(ChargeRequestSchema)
@blueprint.response(200, ChargeSchema)
def create_charge(body: Payload) -> Charge:
    """Charge a customer's payment code, at most once per id."""
    store_id = get_current_actor().store_id
    return service.create_charge(store_id, body["id"], body["amount"], body["code"])


@blueprint.get("/payments/charges/<uuid:charge_id>")
@require_role(*SALES_ROLES)
@blueprint.response(200, ChargeSchema)
def query_charge(charge_id: UUID) -> Charge:
    """Return the charge, after querying the gateway if it is pending."""
    return service.settle_charge(get_current_actor().store_id, charge_id)


@blueprint.post("/payments/charges/<uuid:charge_id>/cancel")
@require_role(*SALES_ROLES)
@blueprint.response(200, ChargeSchema)
def cancel_charge(charge_id: UUID) -> Charge:
    """Reverse a pending charge, or refund a paid one that no sale holds."""
    return service.cancel_charge(get_current_actor().store_id, charge_id)
