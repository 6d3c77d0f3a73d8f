from collections.abc import Iterable, Sequence
from typing import Any, cast

from psycopg import Connection, sql

from awning.extensions import db


def copy_rows(table_name: str, column_names: Iterable[str], rows: Iterable[Sequence[Any]]) -> None:
    """Stream `rows` into the table through COPY, inside the session's transaction."""
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, column_names))
    )
    connection = cast(Connection, db.session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)
