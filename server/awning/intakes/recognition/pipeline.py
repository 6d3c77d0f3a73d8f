from collections.abc import Sequence
from datetime import datetime

from PIL import Image

from awning.database import get_current_time
from awning.errors import ApiError
from awning.intakes.recognition.note import Note, build_note
from awning.intakes.recognition.table import read_table


def recognise_note(
    pages: Sequence[Image.Image], currency_decimals: int, deadline: datetime | None = None
) -> Note:
    """Return the note's lines, or raise an `ApiError` that says why there are none."""
    # Imported here so that only a process that recognises notes loads OpenCV and the models.
    from awning.intakes.recognition.ocr import is_blurred, read_words

    tables = []
    for page in pages:
        if deadline and get_current_time() > deadline:
            raise ApiError(408, "recognition_timeout", f"deadline={deadline} has passed")
        tables.append(read_table(read_words(page)))
    note = build_note(tables, currency_decimals)
    if note.lines:
        return note
    if any(map(is_blurred, pages)):
        raise ApiError(422, "note_blurred", "no table was read and a page has no sharp edges")
    raise ApiError(422, "note_without_table", f"no table of goods in page_count={len(pages)}")
