from awning.products.models import Category
from awning.products.schemas import CATEGORIES, CategorySchema, ProductChangeSchema
from awning.products.service import quick_add_product, save_product
from awning.schemas import IdSchema
from awning.stores.context import ALL_ROLES, STOCK_ROLES, OperationType
from awning.stores.editable import RecordEditor

category_editor = RecordEditor(Category, CATEGORIES, required_fields=("name",))

OPERATION_TYPES = [
    OperationType("category.save", CategorySchema(), STOCK_ROLES, category_editor.save_record),
    OperationType("category.delete", IdSchema(), STOCK_ROLES, category_editor.delete_record),
    OperationType("product.save", ProductChangeSchema(), STOCK_ROLES, save_product),
    OperationType(
        "product.quickAdd", ProductChangeSchema(), ALL_ROLES, quick_add_product, is_fact=True
    ),
]
