"""Save and delete operations for records that are only descriptive fields."""

from dataclasses import dataclass

from awning.database import EditableRecord
from awning.errors import require_fields
from awning.extensions import db
from awning.records import find_record, get_record
from awning.revisions import Collection
from awning.stores.context import OperationContext, Payload


@dataclass(frozen=True)
class RecordEditor:
    """Fields merge by last-write-wins, and a deletion wins over every edit."""

    model: type[EditableRecord]
    collection: Collection
    required_fields: tuple[str, ...]

    def save_record(self, context: OperationContext, payload: Payload) -> None:
        record_id = payload.pop("id")
        record = find_record(self.model, context.store_id, record_id)
        if record is None:
            require_fields(payload, *self.required_fields)
            record = self.model(store_id=context.store_id, id=record_id)
            db.session.add(record)
        if not record.is_deleted:
            record.apply_fields(payload, context.occurred_at)
            self.collection.publish(record)

    def delete_record(self, context: OperationContext, payload: Payload) -> None:
        record = get_record(self.model, context.store_id, payload["id"])
        record.is_deleted = True
        self.collection.publish_deletion(record.id)
