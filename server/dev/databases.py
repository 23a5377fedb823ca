"""Creates and drops databases on the PostgreSQL server that a URL names."""

import shutil

import psycopg
from psycopg.rows import TupleRow
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from coolside.core.database import CONNECT_TIMEOUT_SECONDS
from dev.settings import get_data_directory


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection[TupleRow]:
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(Identifier(name)))


def drop_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        # WITH (FORCE) fails during an autovacuum, which only a superuser may terminate.
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = %s AND usename = current_user",
            [name],
        )
        connection.execute(SQL("DROP DATABASE IF EXISTS {}").format(Identifier(name)))
    shutil.rmtree(get_data_directory(database_url), ignore_errors=True)
