from awning.refunds.exchanges import create_exchange
from awning.refunds.schemas import ExchangeSchema, NewRefundSchema
from awning.refunds.service import create_refund
from awning.refunds.voids import void_refund
from awning.schemas import IdSchema
from awning.stores.context import OWNER_ROLES, SALES_ROLES, OperationType

OPERATION_TYPES = [
    OperationType("refund.create", NewRefundSchema(), SALES_ROLES, create_refund, is_fact=True),
    OperationType("exchange.create", ExchangeSchema(), SALES_ROLES, create_exchange, is_fact=True),
    OperationType("refund.void", IdSchema(), OWNER_ROLES, void_refund),
]
