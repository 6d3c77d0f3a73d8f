from awning.revisions import read_counter
from awning.stores.context import Actor
from awning.stores.restores import is_recovering
from awning.sync.models import OperationResult, Outcome
from awning.sync.preparation import Operation
from awning.sync.pull import parse_cursor
from awning.sync.push import apply_operations
from awning.sync.recovery import replay_failed_operations


def push_operations(
    sender: Actor, operations: list[Operation], cursor: str
) -> list[OperationResult]:
    counter = read_counter(sender.store_id)
    parse_cursor(counter, cursor)
    results = apply_operations(sender, operations)
    # A register replays without a cursor, and only a replay brings back what others wait for.
    # A newly deferred operation may just have missed the retry that such a replay started.
    needs_retry = not cursor or any(result.outcome == Outcome.FAILED for result in results)
    if needs_retry and is_recovering(sender.store_id):
        replay_failed_operations(sender.store_id)
    return results
