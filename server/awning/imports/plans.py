from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from typing import Any

from awning.imports.cells import clean_text

Step = Callable[[], object]


@dataclass
class ImportPlan:
    """What an import would do. Nothing changes until its steps run."""

    rows: Sequence[Any] = ()
    # These run first, in the same transaction as `steps` but before the store is locked.
    unlocked_steps: list[Step] = field(default_factory=list)
    steps: list[Step] = field(default_factory=list)
    new_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0

    def add_update(self, steps: list[Step]) -> None:
        """Count one existing record, which is unchanged if it needs no `steps`."""
        self.steps += steps
        if steps:
            self.updated_count += 1
        else:
            self.unchanged_count += 1


def pick_changed_values(record: object, values: dict[str, Any]) -> dict[str, Any]:
    """Return the `values` that differ from `record`. None, an empty cell, changes nothing."""

    def get_saved_value(name: str) -> object:
        value = getattr(record, name)
        return clean_text(value) if isinstance(value, str) else value

    return {
        name: value for name, value in values.items() if value not in (None, get_saved_value(name))
    }
