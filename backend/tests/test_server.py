"""Runs `python -m app.server` as an operator does, starting from an empty database."""

import asyncio

import pytest
from alembic import command
from httpx import AsyncClient
from websockets import CloseCode
from websockets.asyncio.client import connect

from app.config import Settings
from app.database import create_alembic_config
from app.server import MAX_WEBSOCKET_FRAME_BYTES
from dev.database import create_temporary_database
from dev.inbox import run_inbox
from dev.main import SECRET_KEY
from dev.server_process import run_server_process


@pytest.fixture(scope="module")
async def server():
    async with create_temporary_database() as database_url, run_inbox() as inbox:
        await asyncio.to_thread(command.downgrade, create_alembic_config(database_url), "base")
        settings = Settings(database_url=database_url, secret_key=SECRET_KEY)
        async with run_server_process(settings, inbox.smtp_settings, worker_count=2) as process:
            yield process


@pytest.fixture
async def client(server):
    async with AsyncClient(base_url=server.url, trust_env=False) as http_client:
        yield http_client


async def test_start_applies_the_migrations(client):
    response = await client.post("/auth/code", json={"email": "sam@example.com"})

    assert response.status_code == 204


@pytest.mark.parametrize(
    ("method", "path", "parameter"),
    [("GET", "/trainers", "search"), ("POST", "/meal-plans/alternatives", "replacedRecipeId")],
)
async def test_access_log_omits_the_query(server, client, method, path, parameter):
    await client.request(method, path, params={parameter: "confidential"})

    log = server.log_path.read_text()
    assert f'"{method} {path} HTTP/1.1" 401' in log
    assert "confidential" not in log


async def test_client_address_comes_from_a_local_proxy(server, client):
    await client.get("/health", headers={"X-Forwarded-For": "192.0.2.7"})

    assert "192.0.2.7" in server.log_path.read_text()


async def test_oversized_frame_closes_the_socket(server):
    async with connect(server.events_url, proxy=None) as websocket:
        await websocket.send("x" * (MAX_WEBSOCKET_FRAME_BYTES + 1))
        await websocket.wait_closed()

    assert websocket.close_code == CloseCode.MESSAGE_TOO_BIG
