"""Every operation that a register can push and every collection that it can pull."""

from awning.intakes import operations as intake_operations
from awning.intakes.schemas import SUPPLIERS
from awning.inventory import operations as inventory_operations
from awning.inventory.schemas import STOCK_LEVELS
from awning.members import operations as member_operations
from awning.members.schemas import MEMBER_LEVELS, MEMBERS
from awning.products import operations as product_operations
from awning.products.schemas import CATEGORIES, PRODUCTS
from awning.promotions import operations as promotion_operations
from awning.promotions.schemas import PROMOTIONS
from awning.refunds import operations as refund_operations
from awning.refunds.schemas import REFUNDS
from awning.sales import operations as sale_operations
from awning.sales.schemas import SALES
from awning.shifts import operations as shift_operations
from awning.shifts.schemas import SHIFTS
from awning.stores import operations as store_operations
from awning.stores.schemas import FLAGS, STAFF_MEMBERS, STORES
from awning.top_ups import operations as top_up_operations

OPERATION_TYPES = {
    operation_type.name: operation_type
    for operation_type in (
        *store_operations.OPERATION_TYPES,
        *product_operations.OPERATION_TYPES,
        *inventory_operations.OPERATION_TYPES,
        *member_operations.OPERATION_TYPES,
        *promotion_operations.OPERATION_TYPES,
        *shift_operations.OPERATION_TYPES,
        *top_up_operations.OPERATION_TYPES,
        *sale_operations.OPERATION_TYPES,
        *refund_operations.OPERATION_TYPES,
        *intake_operations.OPERATION_TYPES,
    )
}

COLLECTIONS = (
    STORES,
    STAFF_MEMBERS,
    FLAGS,
    CATEGORIES,
    PRODUCTS,
    STOCK_LEVELS,
    SUPPLIERS,
    MEMBERS,
    MEMBER_LEVELS,
    PROMOTIONS,
    SHIFTS,
    SALES,
    REFUNDS,
)
