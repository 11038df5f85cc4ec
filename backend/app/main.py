import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from app.config import Settings, SmtpSettings
from app.database import DATABASE_TIMEOUT_SECONDS, create_engine, create_session_factory
from app.error_handlers import register_error_handlers
from app.jobs import start_scheduler
from app.middleware import BodyLimitErrorMiddleware, DefaultHeadersMiddleware
from app.routes import register_routes
from app.services.event_broker import EventBroker
from app.services.mail import Mailer
from app.services.stores.factory import create_store_verifiers
from app.services.stores.verifier import Verifiers

MAX_BODY_BYTES = 128 * 1024


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    scheduler = start_scheduler(app.state)
    listener_task = asyncio.create_task(app.state.event_broker.run_listener())
    yield
    listener_task.cancel()
    await asyncio.wait([listener_task])
    scheduler.shutdown()
    for verifier in app.state.verifiers.values():
        await verifier.aclose()
    await app.state.engine.dispose()


def create_api() -> FastAPI:
    """Builds the routes and middleware, which is all that the OpenAPI document depends on."""
    app = FastAPI(
        title="Ringside",
        version="1.0.0",
        lifespan=run_lifespan,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
    )
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(DefaultHeadersMiddleware)
    register_error_handlers(app)
    register_routes(app)
    app.mount("/static", StaticFiles(directory=Path(__file__).parent / "static"))
    return app


def create_app(
    settings: Settings, *, mailer: Mailer, verifiers: Verifiers | None = None
) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.mailer = mailer
    app.state.verifiers = verifiers or {}
    app.state.engine = create_engine(
        str(settings.database_url), statement_timeout_seconds=DATABASE_TIMEOUT_SECONDS
    )
    app.state.session_factory = create_session_factory(app.state.engine)
    # Under READ COMMITTED, a transaction gives reads nothing for its two extra round trips.
    app.state.read_session_factory = create_session_factory(
        app.state.engine.execution_options(isolation_level="AUTOCOMMIT")
    )
    app.state.event_broker = EventBroker(app.state.engine)
    return app


def create_production_app() -> FastAPI:
    """Raises when a required setting is missing."""
    return create_app(Settings(), mailer=Mailer(SmtpSettings()), verifiers=create_store_verifiers())
