"""Runs a server as real processes on loopback, for benchmarks and fault tests."""

import asyncio
import socket
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import psutil

from app.config import Settings, SmtpSettings
from dev.inbox import LOOPBACK_HOST

BACKEND_DIRECTORY = Path(__file__).parents[1]
STARTUP_TIMEOUT_SECONDS = 120
UNREACHABLE_RATE_LIMIT = 1_000_000


@dataclass(frozen=True)
class ServerProcess:
    process: asyncio.subprocess.Process
    port: int
    log_path: Path

    @property
    def url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"

    @property
    def events_url(self) -> str:
        return f"ws://{LOOPBACK_HOST}:{self.port}/events"

    def list_workers(self) -> list[psutil.Process]:
        children = psutil.Process(self.process.pid).children()
        return [child for child in children if "--multiprocessing-fork" in child.cmdline()]

    async def wait_for_startups(self, startup_count: int) -> None:
        async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
            while (log := self.log_path.read_text()).count("startup complete") < startup_count:
                if self.process.returncode is not None:
                    raise RuntimeError(f"Server exited with {self.process.returncode}:\n{log}")
                await asyncio.sleep(0.1)


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


@asynccontextmanager
async def run_server_process(
    settings: Settings,
    smtp_settings: SmtpSettings,
    *,
    worker_count: int = 1,
    module_name: str = "app.server",
) -> AsyncIterator[ServerProcess]:
    port = find_free_port()
    environment = {
        "PYTHONPATH": BACKEND_DIRECTORY,
        "API_PORT": port,
        "API_WORKER_COUNT": worker_count,
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "CODE_REQUESTS_PER_IP_PER_HOUR": UNREACHABLE_RATE_LIMIT,
        "MESSAGES_PER_ACCOUNT_PER_MINUTE": UNREACHABLE_RATE_LIMIT,
        "SMTP_HOST": smtp_settings.host,
        "SMTP_PORT": smtp_settings.port,
        "SMTP_SECURITY": smtp_settings.security,
        "SMTP_SENDER": smtp_settings.sender,
    }
    # In a temporary working directory, the server reads no .env file.
    with TemporaryDirectory() as working_directory:
        log_path = Path(working_directory, "server.log")
        with log_path.open("w") as log_file:  # noqa: ASYNC230
            process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", module_name),
                cwd=working_directory,
                env={name: str(value) for name, value in environment.items()},
                stdout=log_file,
                stderr=log_file,
            )
        try:
            server = ServerProcess(process, port, log_path)
            await server.wait_for_startups(worker_count)
            yield server
        finally:
            with suppress(ProcessLookupError):
                process.terminate()
            await process.wait()
