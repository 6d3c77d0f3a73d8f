"""Inserts that send their rows as one JSON parameter.

The session's unit of work binds and executes each row on its own, which is too slow for what
a sale writes under its store's lock.
"""

import json
from collections import defaultdict
from collections.abc import Iterable
from functools import cache
from typing import Any

from sqlalchemy import (
    JSON,
    Select,
    Text,
    bindparam,
    cast,
    func,
    inspect,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.sql.schema import ColumnDefault

from awning.database import Base
from awning.extensions import db

Row = dict[str, Any]


def insert_records(records: Iterable[Base]) -> None:
    """Insert `records` of any models with one statement, and set their column defaults.

    The records stay outside the session, so a later change to one is not saved.
    """
    rows_by_model: dict[type[Base], list[Row]] = defaultdict(list)
    for record in records:
        rows_by_model[type(record)].append(_build_row(record))
    if rows_by_model:
        parameters = {
            model.__tablename__: encode_rows(rows) for model, rows in rows_by_model.items()
        }
        db.session.connection().execute(_combine_inserts(*rows_by_model), parameters)


def build_bulk_insert(model: type[Base]) -> Insert:
    """Return an insert whose one parameter, named after the table, takes `encode_rows(rows)`."""
    table_name = model.__tablename__
    column_names = list(_get_column_defaults(model))
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{table_name}"), cast(bindparam(table_name, type_=Text), JSON)
    )
    return insert(model).from_select(column_names, select(rows.table_valued(*column_names)))


def encode_rows(rows: list[Row]) -> str:
    """PostgreSQL parses the `str` form of a UUID, a Decimal and a datetime without loss."""
    return json.dumps(rows, default=str)


def evaluate_default(default: ColumnDefault) -> Any:
    """Return the value that the ORM would give a column with `default`."""
    return default.arg(None) if default.is_callable else default.arg


def _build_row(record: Base) -> Row:
    row = {}
    for name, default in _get_column_defaults(type(record)).items():
        if default is not None and getattr(record, name) is None:
            setattr(record, name, evaluate_default(default))
        row[name] = getattr(record, name)
    return row


@cache
def _get_column_defaults(model: type[Base]) -> dict[str, Any]:
    return {column.name: column.default for column in inspect(model).columns}


@cache
def _combine_inserts(*models: type[Base]) -> Select[Any]:
    return select(literal_column("1")).add_cte(
        *(build_bulk_insert(model).cte() for model in models)
    )
