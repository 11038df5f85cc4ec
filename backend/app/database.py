from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

POOL_SIZE = 15
# Below the app's 10 s request timeout, so that the app receives the error response.
CONNECTION_TIMEOUT_SECONDS = 5

SessionFactory = async_sessionmaker[AsyncSession]


def create_engine(database_url: str | URL) -> AsyncEngine:
    return create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=CONNECTION_TIMEOUT_SECONDS,
        connect_args={"timeout": CONNECTION_TIMEOUT_SECONDS},
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)
