"""Applies operations: one transaction each, at most once per id."""

import hashlib
import json

from flask import current_app
from psycopg.errors import UniqueViolation
from sqlalchemy.dialects.postgresql import insert

from awning.errors import TRANSIENT_DATABASE_ERRORS, ApiError
from awning.extensions import db
from awning.records import get_record, select_by_ids
from awning.revisions import write_transaction
from awning.stores.context import Actor
from awning.stores.flags import create_flag
from awning.stores.restores import is_recovering
from awning.sync.models import OperationResult, Outcome
from awning.sync.preparation import Operation, build_context, prepare_operation
from awning.sync.schemas import OperationSchema

SELECT_RESULTS = select_by_ids(OperationResult)
INSERT_RESULT = insert(OperationResult).on_conflict_do_nothing().returning(OperationResult.id)


def apply_operations(sender: Actor, operations: list[Operation]) -> list[OperationResult]:
    """Apply `operations` in order. One query answers for those of a repeated batch."""
    parameters = {"store_id": sender.store_id, "ids": [operation["id"] for operation in operations]}
    stored_results = db.session.scalars(SELECT_RESULTS, parameters).all() if operations[1:] else []
    for result in stored_results:
        db.session.expunge(result)
    results_by_id = {result.id: result for result in stored_results}
    return [
        _compare_payloads(results_by_id[operation["id"]], _hash_payload(operation))
        if operation["id"] in results_by_id
        else apply_operation(sender, operation)
        for operation in operations
    ]


def apply_direct_operation(sender: Actor, type_name: str, operation: Operation) -> None:
    """Apply an operation that came to its own route, where a refusal is an HTTP error."""
    result = apply_operation(sender, {**operation, "type": type_name, "is_direct": True})
    if result.error:
        raise ApiError(**result.error)


def apply_operation(sender: Actor, operation: Operation) -> OperationResult:
    """Return the operation's result. Only a transient database error propagates."""
    try:
        handle_operation = prepare_operation(sender, operation)
        result = _build_result(sender, operation, Outcome.APPLIED)
        with write_transaction(sender.store_id):
            earlier_result = _insert_result(result)
            if earlier_result is None:
                handle_operation()
            return earlier_result or result
    except ApiError as error:
        is_order_dependent = error.status in (404, 409) and not operation["is_direct"]
        if is_order_dependent and is_recovering(sender.store_id):
            return _record_failure(sender, operation)
        return _record_rejection(sender, operation, error)
    except TRANSIENT_DATABASE_ERRORS:
        raise
    except Exception as error:
        if _is_duplicate_id_error(error):
            message = f"operation id={operation['id']} creates a record whose id exists"
            return _record_rejection(sender, operation, ApiError(409, "id_in_use", message))
        current_app.logger.exception("operation id=%s failed", operation["id"])
        return _record_failure(sender, operation)


def _is_duplicate_id_error(error: Exception) -> bool:
    cause = error.__cause__
    return isinstance(cause, UniqueViolation) and str(cause.diag.constraint_name).startswith("pk_")


def _hash_payload(operation: Operation) -> str:
    content = json.dumps([operation["type"], operation["payload"]], sort_keys=True)
    return hashlib.sha256(content.encode()).hexdigest()


def _build_result(sender: Actor, operation: Operation, outcome: Outcome) -> OperationResult:
    return OperationResult(
        store_id=sender.store_id,
        id=operation["id"],
        payload_hash=_hash_payload(operation),
        outcome=outcome,
    )


def _insert_result(result: OperationResult) -> OperationResult | None:
    """Store `result` and return None, or return the answer for an id that is already stored."""
    names = ("store_id", "id", "payload_hash", "outcome", "error", "replay_data")
    inserted_id = db.session.connection().scalar(
        INSERT_RESULT,
        {name: getattr(result, name) for name in names},
    )
    if inserted_id:
        return None
    earlier_result = get_record(OperationResult, result.store_id, result.id)
    return _compare_payloads(earlier_result, result.payload_hash)


def _compare_payloads(result: OperationResult, payload_hash: str) -> OperationResult:
    if result.payload_hash == payload_hash:
        return result
    error = ApiError(409, "id_in_use", f"operation id={result.id} was used with another payload")
    return OperationResult(id=result.id, outcome=Outcome.REJECTED, error=vars(error))


def _record_rejection(sender: Actor, operation: Operation, error: ApiError) -> OperationResult:
    result = _build_result(sender, operation, Outcome.REJECTED)
    result.error = vars(error)
    with write_transaction(sender.store_id):
        return _insert_result(result) or result


def _record_failure(sender: Actor, operation: Operation) -> OperationResult:
    result = _build_result(sender, operation, Outcome.FAILED)
    result.error = vars(ApiError(500, "operation_failed", "unexpected error; kept for replay"))
    result.replay_data = {
        "operation": OperationSchema().dump(operation),
        "sender": {name: str(value) for name, value in vars(sender).items()},
    }
    with write_transaction(sender.store_id):
        earlier_result = _insert_result(result)
        if earlier_result is None:
            details = {"operationType": operation["type"]}
            create_flag(build_context(sender, operation), "operation_failed", result.id, details)
        return earlier_result or result
