from awning.schemas import IdSchema
from awning.stores.context import OWNER_ROLES, OperationType
from awning.stores.flags import dismiss_flag
from awning.stores.schemas import StoreChangeSchema
from awning.stores.service import update_store

OPERATION_TYPES = [
    OperationType("store.update", StoreChangeSchema(), OWNER_ROLES, update_store),
    OperationType("flag.dismiss", IdSchema(), OWNER_ROLES, dismiss_flag),
]
