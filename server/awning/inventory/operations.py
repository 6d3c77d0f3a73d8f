from awning.inventory.schemas import StockAdjustmentSchema, StockCountSchema
from awning.inventory.service import adjust_stock, count_stock
from awning.stores.context import STOCK_ROLES, OperationType

OPERATION_TYPES = [
    OperationType("stock.count", StockCountSchema(), STOCK_ROLES, count_stock),
    OperationType("stock.adjust", StockAdjustmentSchema(), STOCK_ROLES, adjust_stock),
]
