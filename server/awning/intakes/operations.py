from awning.intakes.confirmation import confirm_intake
from awning.intakes.models import Supplier
from awning.intakes.schemas import SUPPLIERS, IntakeConfirmationSchema, SupplierSchema
from awning.schemas import IdSchema
from awning.stores.context import STOCK_ROLES, OperationType
from awning.stores.editable import RecordEditor

supplier_editor = RecordEditor(Supplier, SUPPLIERS, required_fields=("name",))

OPERATION_TYPES = [
    OperationType("supplier.save", SupplierSchema(), STOCK_ROLES, supplier_editor.save_record),
    OperationType("supplier.delete", IdSchema(), STOCK_ROLES, supplier_editor.delete_record),
    OperationType("intake.confirm", IntakeConfirmationSchema(), STOCK_ROLES, confirm_intake),
]
