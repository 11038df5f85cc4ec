import asyncio

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from app.database import create_alembic_config, create_engine
from app.models.base import Base
from dev.database import create_temporary_database


def compare_with_models(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


async def find_schema_differences(database_url):
    engine = create_engine(database_url)
    async with engine.connect() as connection:
        differences = await connection.run_sync(compare_with_models)
    await engine.dispose()
    return differences


async def test_migrations_match_the_models(database_url):
    assert await find_schema_differences(database_url) == []


async def test_migrations_apply_again_after_a_full_downgrade():
    async with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        await asyncio.to_thread(command.downgrade, config, "base")
        await asyncio.to_thread(command.upgrade, config, "head")

        assert await find_schema_differences(database_url) == []
