"""Authorises and validates an operation, which needs no lock."""

from collections.abc import Callable
from dataclasses import replace
from typing import Any
from uuid import UUID

from marshmallow import ValidationError

from awning.auth.access import check_role
from awning.auth.tokens import has_used_register
from awning.database import get_current_time
from awning.errors import ApiError, build_validation_error
from awning.records import get_record
from awning.stores.context import Actor, OperationContext, OperationType
from awning.stores.flags import create_flag
from awning.stores.models import StaffMember
from awning.sync.registry import OPERATION_TYPES

Operation = dict[str, Any]


def prepare_operation(sender: Actor, operation: Operation) -> Callable[[], None]:
    """Return the function that applies `operation` inside a write transaction, or raise."""
    operation_type = OPERATION_TYPES.get(operation["type"])
    if operation_type is None:
        raise ApiError(422, "unknown_operation", f"type={operation['type']!r} is not supported")
    context = build_context(sender, operation)
    is_author_active = True
    if operation.get("staff_id", sender.staff_id) != sender.staff_id:
        author = _get_colleague(sender, operation["staff_id"], operation_type)
        is_author_active = author.active
        context = replace(context, staff_id=author.id, role=author.role)
    if context.role not in operation_type.roles and not _is_former_seller_fact(
        context, operation_type
    ):
        check_role(context.role, operation_type.roles)
    try:
        payload = operation_type.schema.load(operation["payload"])
    except ValidationError as error:
        raise build_validation_error(error.messages) from None

    def handle_operation() -> None:
        if context.role not in operation_type.roles or not is_author_active:
            details = {"operationType": operation_type.name}
            create_flag(context, "author_not_permitted", context.operation_id, details)
        operation_type.handler(context, payload)

    return handle_operation


def build_context(sender: Actor, operation: Operation) -> OperationContext:
    return OperationContext(
        **vars(sender),
        operation_id=operation["id"],
        occurred_at=min(operation["occurred_at"], get_current_time()),
        is_direct=operation["is_direct"],
    )


def _is_former_seller_fact(context: OperationContext, operation_type: OperationType) -> bool:
    if context.is_direct or not operation_type.is_fact:
        return False
    return get_record(StaffMember, context.store_id, context.staff_id).has_held_sales_role


def _get_colleague(sender: Actor, author_id: UUID, operation_type: OperationType) -> StaffMember:
    is_colleague = has_used_register(sender.store_id, author_id, sender.register_id)
    if not (operation_type.is_fact and is_colleague):
        raise ApiError(403, "forbidden", f"operation needs the token of staff_id={author_id}")
    return get_record(StaffMember, sender.store_id, author_id)
