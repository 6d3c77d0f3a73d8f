from awning.sales.schemas import InitialPriceSchema, NewSaleSchema
from awning.sales.service import create_sale, set_initial_price
from awning.stores.context import SALES_ROLES, OperationType

OPERATION_TYPES = [
    OperationType("sale.create", NewSaleSchema(), SALES_ROLES, create_sale, is_fact=True),
    OperationType("product.setInitialPrice", InitialPriceSchema(), SALES_ROLES, set_initial_price),
]
