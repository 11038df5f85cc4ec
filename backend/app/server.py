"""The production entry point: `python -m app.server`."""

import gc
import logging

import uvicorn
from alembic import command
from fastapi import FastAPI

from app.config import DatabaseSettings, ServerSettings
from app.database import create_alembic_config
from app.main import create_production_app

# Clients send only a token and pings. Uvicorn's default is 16 MiB.
MAX_WEBSOCKET_FRAME_BYTES = 4096
# Below the 10 s after which Docker kills a container.
SHUTDOWN_TIMEOUT_SECONDS = 8
# On a busy host, Uvicorn's default of 5 s kills each worker before it has imported the app.
WORKER_TIMEOUT_SECONDS = 60
# At Python's default of 700, the collector mostly scans requests that are still in progress.
GC_ALLOCATION_THRESHOLD = 20_000


class QueryStringFilter(logging.Filter):
    """Removes the query from Uvicorn's access log, because it holds search text and meal ids."""

    def filter(self, record: logging.LogRecord) -> bool:
        client_address, method, target, *other_arguments = record.args or ()
        record.args = (client_address, method, str(target).partition("?")[0], *other_arguments)
        return True


LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"query_string": {"()": QueryStringFilter}},
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"default": {"class": "logging.StreamHandler", "formatter": "default"}},
    "loggers": {"uvicorn": {"level": "INFO"}, "uvicorn.access": {"filters": ["query_string"]}},
    # At INFO, httpx logs the stores' URLs, which contain purchase tokens.
    "root": {"level": "WARNING", "handlers": ["default"]},
}


def tune_garbage_collector() -> None:
    # Excludes the modules and the app from later collections.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def create_worker_app() -> FastAPI:
    app = create_production_app()
    tune_garbage_collector()
    return app


def run_server() -> None:
    settings = ServerSettings()
    # Validates every setting and credential before the database is changed.
    create_production_app()
    command.upgrade(create_alembic_config(str(DatabaseSettings().database_url)), "head")
    uvicorn.run(
        "app.server:create_worker_app",
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=settings.worker_count,
        forwarded_allow_ips=settings.trusted_proxies,
        ws_max_size=MAX_WEBSOCKET_FRAME_BYTES,
        # Events are too small to repay a compression buffer for each socket.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_TIMEOUT_SECONDS,
        server_header=False,
        log_config=LOG_CONFIG,
    )


if __name__ == "__main__":
    run_server()
