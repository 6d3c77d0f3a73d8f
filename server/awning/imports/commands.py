from typing import BinaryIO

import click
from flask.cli import AppGroup

from awning.errors import ApiError
from awning.imports.schemas import ImportRowsSchema
from awning.imports.service import preview_product_file
from awning.imports.sheets import Upload
from awning.limits import MAX_IMPORT_BYTES

commands = AppGroup("products", help="Inspect product files.")


@commands.command("preview-import")
@click.argument("file", type=click.File("rb"))
@click.option("--currency-decimals", type=click.IntRange(0, 3), default=2, show_default=True)
@click.option("--decimal-separator", type=click.Choice([".", ","]), help="Decides 1,234 or 1.234.")
def preview_import(file: BinaryIO, currency_decimals: int, decimal_separator: str | None) -> None:
    """Print the rows and problems of a CSV or xlsx FILE as JSON, with amounts in minor units."""
    upload = Upload(file.name, file.read(MAX_IMPORT_BYTES + 1), decimal_separator=decimal_separator)
    try:
        preview = preview_product_file(upload, currency_decimals)
    except ApiError as error:
        raise click.ClickException(error.message) from None
    click.echo(ImportRowsSchema().dumps(preview, ensure_ascii=False, indent=2))
