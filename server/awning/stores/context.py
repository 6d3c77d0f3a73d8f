"""Who performs a request or a queued operation, and how an operation type is declared."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from marshmallow import Schema

from awning.database import get_current_time
from awning.stores.models import Role

ALL_ROLES = (Role.OWNER, Role.CASHIER, Role.CLERK)
SALES_ROLES = (Role.OWNER, Role.CASHIER)
STOCK_ROLES = (Role.OWNER, Role.CLERK)
OWNER_ROLES = (Role.OWNER,)

Payload = dict[str, Any]


@dataclass(frozen=True)
class Actor:
    store_id: UUID
    staff_id: UUID
    role: Role
    register_id: UUID


@dataclass(frozen=True)
class OperationContext(Actor):
    """The operation's author, its id, and its device time capped at the server's time."""

    operation_id: UUID
    occurred_at: datetime
    # True when the register waits for the result before it hands over money or goods.
    is_direct: bool = False


@dataclass(frozen=True)
class OperationType:
    """A change that a register can queue. `handler` runs inside a write transaction.

    An `is_fact` operation records something that has already happened, so a change of role is
    flagged instead of rejected and a colleague's token may push it.
    """

    name: str
    schema: Schema
    roles: tuple[Role, ...]
    handler: Callable[[OperationContext, Payload], object]
    is_fact: bool = False


def build_immediate_context(actor: Actor) -> OperationContext:
    """Return the context for a change that a request makes now, outside any outbox."""
    return OperationContext(
        **vars(actor), operation_id=uuid4(), occurred_at=get_current_time(), is_direct=True
    )
