import logging
from pathlib import Path
from typing import Any

from alembic.config import Config
from asyncpg import DeadlockDetectedError, ForeignKeyViolationError, OperatorInterventionError
from sqlalchemy import URL, Dialect, ExceptionContext, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from app.errors import ConcurrentDeletionError, DatabaseUnavailableError

POOL_SIZE = 15
# Below the app's 10 s request timeout, so that the app receives the error response.
DATABASE_TIMEOUT_SECONDS = 5
ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"
TRANSIENT_ERRORS = (OSError, OperatorInterventionError, DeadlockDetectedError)

SessionFactory = async_sessionmaker[AsyncSession]

logger = logging.getLogger(__name__)


def report_outage(error: BaseException) -> DatabaseUnavailableError:
    logger.warning("Database unavailable: %s", type(error).__name__)
    return DatabaseUnavailableError("Database did not complete the request")


def open_connection(
    dialect: Dialect, _record: object, arguments: list[Any], options: dict[str, Any]
) -> DBAPIConnection:
    try:
        return dialect.connect(*arguments, **options)
    except Exception as error:
        raise report_outage(error.__cause__ or error) from error


def translate_driver_error(context: ExceptionContext) -> None:
    error = context.original_exception
    driver_error = getattr(error, "driver_exception", error)
    if isinstance(driver_error, ForeignKeyViolationError):
        raise ConcurrentDeletionError
    # SQLAlchemy also reports a task's cancellation as a disconnect, and that must propagate.
    is_connection_lost = context.is_disconnect and isinstance(error, Exception)
    if is_connection_lost or isinstance(driver_error, TRANSIENT_ERRORS):
        raise report_outage(driver_error)


def create_engine(
    database_url: str | URL, *, statement_timeout_seconds: float | None = None
) -> AsyncEngine:
    """The engine raises DatabaseUnavailableError for every failure that a retry can resolve."""
    engine = create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=DATABASE_TIMEOUT_SECONDS,
        connect_args={
            "timeout": DATABASE_TIMEOUT_SECONDS,
            "command_timeout": statement_timeout_seconds,
        },
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "do_connect", open_connection)
    event.listen(engine.sync_engine, "handle_error", translate_driver_error)
    return engine


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})
