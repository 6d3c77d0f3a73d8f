from awning.errors import ApiError
from awning.inventory.ledger import record_counts
from awning.products.service import find_variants
from awning.stores.context import OperationContext, Payload


def count_stock(context: OperationContext, payload: Payload) -> None:
    quantities = {line["variant_id"]: line["qty"] for line in payload["lines"]}
    variants = find_variants(context.store_id, quantities)
    for variant_id in quantities.keys() - variants.keys():
        raise ApiError(404, "not_found", f"Variant id={variant_id} does not exist")
    record_counts(context, {variants[variant_id]: qty for variant_id, qty in quantities.items()})
