from awning.members.models import MemberLevel
from awning.members.schemas import MEMBER_LEVELS, MemberChangeSchema, MemberLevelSchema
from awning.members.service import delete_member, save_member
from awning.schemas import IdSchema
from awning.stores.context import OWNER_ROLES, SALES_ROLES, OperationType
from awning.stores.editable import RecordEditor

level_editor = RecordEditor(
    MemberLevel, MEMBER_LEVELS, required_fields=("name", "min_spend", "discount_pct")
)

OPERATION_TYPES = [
    OperationType("member.save", MemberChangeSchema(), SALES_ROLES, save_member),
    OperationType("member.delete", IdSchema(), OWNER_ROLES, delete_member),
    OperationType("memberLevel.save", MemberLevelSchema(), OWNER_ROLES, level_editor.save_record),
    OperationType("memberLevel.delete", IdSchema(), OWNER_ROLES, level_editor.delete_record),
]
