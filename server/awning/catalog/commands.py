from collections import Counter
from collections.abc import Iterable, Iterator
from http.client import HTTPException

import click
from flask.cli import AppGroup

from awning.catalog.loading import load_entries
from awning.errors import ApiError
from awning.imports.catalog_files import Record, convert_records, open_catalog_file

PROGRESS_INTERVAL_ROWS = 100_000

commands = AppGroup("catalog", help="Manage the shared barcode catalog.")


@commands.command("import")
@click.argument("locations", nargs=-1, required=True)
@click.option("--source", help="The publisher of a plain CSV file, such as open_food_facts.")
def import_catalog(locations: tuple[str, ...], source: str | None) -> None:
    """Load each of LOCATIONS, a path or URL that may end in .gz, in its own transaction.

    The formats are Open Food Facts, USDA (branded_food.csv, with food.csv beside it),
    Open Prices and plain CSV.
    """
    for location in locations:
        try:
            import_file(location, source)
        except UnicodeDecodeError as error:
            raise click.ClickException(f"location={location} is not UTF-8: {error}") from None
        except (ApiError, OSError, EOFError, HTTPException) as error:
            raise click.ClickException(f"location={location}: {error}") from None


def import_file(location: str, source: str | None) -> None:
    file = open_catalog_file(location)
    skip_counts: Counter[str] = Counter()
    entries = convert_records(report_progress(file.records), skip_counts)
    item_count, price_count = load_entries(entries, file.names, source or file.source)
    click.echo(f"changed_item_count={item_count} changed_price_count={price_count}")
    for cause, row_count in sorted(skip_counts.items()):
        click.echo(f"skipped_row_count={row_count} cause={cause}")


def report_progress(records: Iterable[Record]) -> Iterator[Record]:
    row_count = 0
    for row_count, record in enumerate(records, start=1):
        if row_count % PROGRESS_INTERVAL_ROWS == 0:
            click.echo(f"Read {row_count:,} rows", err=True)
        yield record
    click.echo(f"Read {row_count:,} rows; merging", err=True)
