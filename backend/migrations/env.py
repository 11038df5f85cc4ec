import asyncio

from alembic import context
from sqlalchemy import Connection, func, select

from app.config import DatabaseSettings
from app.database import create_engine
from app.models.base import Base


def apply_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # Hosts that start at the same time migrate one after another.
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("migrations"))))
        context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_engine(str(database_url))
    async with engine.connect() as connection:
        await connection.run_sync(apply_migrations)
    await engine.dispose()


asyncio.run(connect_and_migrate())
