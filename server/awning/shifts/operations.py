from awning.shifts.schemas import NewCashEntrySchema, ShiftClosingSchema, ShiftOpeningSchema
from awning.shifts.service import close_shift, move_cash, open_shift
from awning.stores.context import SALES_ROLES, OperationType

OPERATION_TYPES = [
    OperationType("shift.open", ShiftOpeningSchema(), SALES_ROLES, open_shift, is_fact=True),
    OperationType("shift.moveCash", NewCashEntrySchema(), SALES_ROLES, move_cash, is_fact=True),
    OperationType("shift.close", ShiftClosingSchema(), SALES_ROLES, close_shift, is_fact=True),
]
