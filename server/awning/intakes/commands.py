import json
from decimal import Decimal
from typing import IO

import click
from flask.cli import AppGroup

from awning.errors import ApiError
from awning.intakes.pages import decode_pages
from awning.intakes.recognition.pipeline import recognise_note

commands = AppGroup("intakes", help="Read delivery notes.")


@commands.command("recognise")
@click.argument("files", nargs=-1, required=True, type=click.File("rb"))
def print_note_lines(files: tuple[IO[bytes], ...]) -> None:
    """Print the lines of the note in FILES as JSON, with cost in hundredths."""
    try:
        note = recognise_note(decode_pages(files), currency_decimals=2)
    except ApiError as error:
        raise click.ClickException(f"{error.code}: {error.message}") from None
    lines = [
        {
            "name": " ".join(filter(None, (line.name, line.size))),
            "qty": line.qty,
            "unit": line.unit,
            "cost": line.cost,
            "needsReview": bool(line.flags),
        }
        for line in note.lines
    ]
    click.echo(json.dumps({"lines": lines}, ensure_ascii=False, default=_convert_decimal))


def _convert_decimal(value: Decimal) -> float:
    return int(value) if value == int(value) else float(value)
