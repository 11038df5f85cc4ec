"""The development entry point: `python -m dev.main`."""

import asyncio
import sys
from contextlib import AsyncExitStack, suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from types import FrameType
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.config import Settings
from app.errors import DatabaseUnavailableError
from app.main import create_app
from app.services.mail import Mailer
from dev import coaching_routes, routes
from dev.database import create_temporary_database, get_database_url, prepare_database
from dev.inbox import Inbox, run_inbox
from dev.purchases import create_fake_verifiers
from dev.seed import seed_database

SECRET_KEY = "development-only-secret-key-0123456789"
UPLOAD_DIRECTORY = Path(__file__).parents[1] / "uploads"


class GracefulServer(uvicorn.Server):
    """Always finishes its clean-up, although `npm run dev` delivers Ctrl-C twice."""

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        self.should_exit = True


def create_dev_app(database_url: str, upload_directory: Path, inbox: Inbox) -> FastAPI:
    settings = Settings(
        database_url=database_url,
        secret_key=SECRET_KEY,
        upload_directory=upload_directory,
        code_requests_per_ip_per_hour=10_000,
    )
    app = create_app(
        settings, mailer=Mailer(inbox.smtp_settings), verifiers=create_fake_verifiers()
    )
    app.state.inbox = inbox
    app.include_router(routes.router)
    app.include_router(coaching_routes.router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app


async def serve_app(host: str, port: int, is_temporary: bool) -> None:
    async with AsyncExitStack() as stack:
        if is_temporary:
            database_url = await stack.enter_async_context(create_temporary_database())
            upload_directory = Path(stack.enter_context(TemporaryDirectory()))
        else:
            database_url, upload_directory = get_database_url(), UPLOAD_DIRECTORY
            await prepare_database(database_url)
        inbox = await stack.enter_async_context(run_inbox(is_verbose=True))
        app = create_dev_app(database_url, upload_directory, inbox)
        await seed_database(app)
        await GracefulServer(uvicorn.Config(app, host=host, port=port, access_log=False)).serve()


def run_server(
    host: Annotated[str, typer.Option(envvar="API_HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="API_PORT")] = 8000,
    temporary: Annotated[bool, typer.Option(help="Use a database that is dropped on exit")] = False,
) -> None:
    try:
        with suppress(KeyboardInterrupt):
            asyncio.run(serve_app(host, port, temporary))
    except DatabaseUnavailableError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    typer.run(run_server)
