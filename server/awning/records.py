"""Store-scoped lookups by id."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, select

from awning.database import StoreRecord
from awning.errors import ApiError
from awning.extensions import db

RecordT = TypeVar("RecordT", bound=StoreRecord)


def find_record(model: type[RecordT], store_id: UUID, record_id: UUID) -> RecordT | None:
    """Return the record, or the one that it was merged into."""
    record = db.session.get(model, (store_id, record_id))
    merged_into_id = getattr(record, "merged_into_id", None)
    return find_record(model, store_id, merged_into_id) if merged_into_id else record


def get_record(model: type[RecordT], store_id: UUID, record_id: UUID) -> RecordT:
    """Like `find_record`, but raise a 404 error instead of returning None."""
    record = find_record(model, store_id, record_id)
    if record is None:
        raise ApiError(404, "not_found", f"{model.__name__} id={record_id} does not exist")
    return record


def select_by_ids(model: type[RecordT]) -> Select[RecordT]:
    """Return a query with the parameters `store_id` and `ids`, for a hot path to build once."""
    ids = bindparam("ids", type_=ARRAY(Uuid))
    return select(model).where(model.store_id == bindparam("store_id"), model.id == any_(ids))
