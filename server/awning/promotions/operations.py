from awning.promotions.schemas import PromotionSchema
from awning.promotions.service import promotion_editor, save_promotion
from awning.schemas import IdSchema
from awning.stores.context import OWNER_ROLES, OperationType

OPERATION_TYPES = [
    OperationType("promotion.save", PromotionSchema(), OWNER_ROLES, save_promotion),
    OperationType("promotion.delete", IdSchema(), OWNER_ROLES, promotion_editor.delete_record),
]
