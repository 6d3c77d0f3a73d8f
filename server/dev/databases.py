"""Creates and drops databases on the PostgreSQL server that `DATABASE_URL` names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from dotenv import load_dotenv
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///awning_dev"


def get_database_url(database_name: str | None = None) -> str:
    load_dotenv()
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    url = url.set(drivername="postgresql", database=database_name or url.database)
    return url.render_as_string(hide_password=False)


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with _connect_to_server() as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(name: str) -> None:
    with _connect_to_server() as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    name = f"awning_temporary_{uuid4().hex[:12]}"
    database_url = get_database_url(name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(name)


def _connect_to_server() -> psycopg.Connection:
    try:
        return psycopg.connect(get_database_url("postgres"), autocommit=True, connect_timeout=5)
    except psycopg.OperationalError:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(get_database_url())}: start it, or set "
            "DATABASE_URL=postgresql://user:password@host:5432/awning_dev"
        ) from None
