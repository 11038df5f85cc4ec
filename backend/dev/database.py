"""Creates, migrates and drops databases for development, tests and benchmarks."""

import asyncio
import os
from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager
from uuid import uuid4

from alembic import command
from sqlalchemy import Executable, make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection

from app.database import create_alembic_config, create_engine
from app.errors import DatabaseUnavailableError

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@127.0.0.1:5432/ringside"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


@asynccontextmanager
async def connect_to_cluster(database_url: str) -> AsyncIterator[AsyncConnection]:
    url = make_url(database_url)
    engine = create_engine(url.set(database="postgres"))
    try:
        connection = await engine.execution_options(isolation_level="AUTOCOMMIT").connect()
    except DatabaseUnavailableError as error:
        raise DatabaseUnavailableError(
            f"Cannot connect to PostgreSQL at {url}: "
            "start PostgreSQL, or set DATABASE_URL to its address."
        ) from error
    try:
        yield connection
    finally:
        await connection.close()
        await engine.dispose()


async def prepare_database(database_url: str) -> None:
    """Creates the database at `database_url` if it is missing, and applies all migrations."""
    name = str(make_url(database_url).database)
    async with connect_to_cluster(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(query, {"name": name}):
            identifier = connection.dialect.identifier_preparer.quote(name)
            await connection.exec_driver_sql(
                f"CREATE DATABASE {identifier} ENCODING 'UTF8' TEMPLATE template0"
            )
    await asyncio.to_thread(command.upgrade, create_alembic_config(database_url), "head")


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yields the URL of a new, migrated database in the cluster of DATABASE_URL."""
    name = f"ringside_temporary_{uuid4().hex}"
    database_url = make_url(get_database_url()).set(database=name).render_as_string(False)
    try:
        await prepare_database(database_url)
        yield database_url
    finally:
        async with connect_to_cluster(get_database_url()) as connection:
            await connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


async def insert_bulk_data(
    database_url: str, statements: Sequence[Executable], parameters: Mapping[str, object]
) -> None:
    """Runs `statements` without the app's statement timeout, and updates the statistics."""
    engine = create_engine(database_url)
    async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        for statement in statements:
            await connection.execute(statement, parameters)
        await connection.execute(text("VACUUM ANALYZE"))
    await engine.dispose()
