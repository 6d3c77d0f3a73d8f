from awning.inventory.schemas import StockCountSchema
from awning.inventory.service import count_stock
from awning.stores.context import STOCK_ROLES, OperationType

OPERATION_TYPES = [
    OperationType("stock.count", StockCountSchema(), STOCK_ROLES, count_stock),
]
