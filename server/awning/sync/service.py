from awning.stores.context import Actor
from awning.stores.restores import is_recovering
from awning.sync.models import OperationResult
from awning.sync.preparation import Operation
from awning.sync.pull import parse_cursor
from awning.sync.push import apply_operation
from awning.sync.recovery import replay_failed_operations


def push_operations(
    sender: Actor, operations: list[Operation], cursor: str
) -> list[OperationResult]:
    if cursor:
        parse_cursor(sender.store_id, cursor)
    may_unblock_others = is_recovering(sender.store_id)
    results = [apply_operation(sender, operation) for operation in operations]
    if may_unblock_others:
        replay_failed_operations(sender.store_id)
    return results
