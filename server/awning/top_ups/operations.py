from awning.schemas import IdSchema
from awning.stores.context import OWNER_ROLES, SALES_ROLES, OperationType
from awning.top_ups.schemas import PayoutSchema, TopUpSchema
from awning.top_ups.service import create_top_up, pay_out_balance, reverse_top_up

OPERATION_TYPES = [
    OperationType("topUp.create", TopUpSchema(), SALES_ROLES, create_top_up, is_fact=True),
    OperationType("topUp.reverse", IdSchema(), OWNER_ROLES, reverse_top_up),
    OperationType("member.payOut", PayoutSchema(), OWNER_ROLES, pay_out_balance),
]
