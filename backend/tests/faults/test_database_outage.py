import asyncio
from contextlib import AsyncExitStack

import pytest
from sqlalchemy import func, select

from app.database import POOL_SIZE
from app.errors import DatabaseUnavailableError
from app.main import create_app
from tests.faults.database_proxy import DatabaseProxy
from tests.faults.helpers import terminate_connections
from tests.helpers import connect_client, get_error


@pytest.fixture
async def proxy(database_url):
    database_proxy = DatabaseProxy(database_url)
    await database_proxy.forward_connections()
    yield database_proxy
    await database_proxy.refuse_connections()


@pytest.fixture
async def proxied_client(app, settings, proxy, member_client):
    """A member's client of a worker that has one pooled connection through `proxy`."""
    proxied_settings = settings.model_copy(update={"database_url": proxy.url})
    worker = create_app(proxied_settings, mailer=app.state.mailer)
    async with connect_client(worker) as client:
        client.headers = member_client.headers
        (await client.get("/account")).raise_for_status()
        yield client
    await worker.state.engine.dispose()


@pytest.mark.parametrize(
    "start_outage",
    [DatabaseProxy.refuse_connections, DatabaseProxy.report_startup, DatabaseProxy.stall_traffic],
)
async def test_outage_gives_503_until_the_database_returns(proxy, proxied_client, start_outage):
    await start_outage(proxy)
    # One request takes the pooled connection, and the other opens a new one.
    responses = await asyncio.gather(*(proxied_client.get("/account") for _ in range(2)))
    await proxy.forward_connections()

    assert list(map(get_error, responses)) == [(503, "database_unavailable")] * 2
    assert (await proxied_client.get("/account")).status_code == 200


async def test_deletion_page_reports_an_outage(proxy, proxied_client):
    await proxy.refuse_connections()

    response = await proxied_client.post("/delete-account", data={"email": "sam@example.com"})

    assert response.status_code == 503
    assert "Something went wrong on our side" in response.text


async def test_server_recovers_after_its_connections_are_terminated(client, database_url):
    await client.get("/health")
    await terminate_connections(database_url)

    status_codes = [(await client.get("/health")).status_code for _ in range(2)]

    assert status_codes == [503, 204]


async def test_exhausted_pool_gives_503(app, client):
    async with AsyncExitStack() as stack:
        for _ in range(POOL_SIZE):
            await stack.enter_async_context(app.state.engine.connect())

        assert get_error(await client.get("/health")) == (503, "database_unavailable")


async def test_deadlock_is_a_retryable_error(session_factory):
    barrier = asyncio.Barrier(2)

    async def acquire_locks(first_key, second_key):
        async with session_factory.begin() as session:
            await session.execute(select(func.pg_advisory_xact_lock(first_key)))
            await barrier.wait()
            await session.execute(select(func.pg_advisory_xact_lock(second_key)))

    results = await asyncio.gather(acquire_locks(1, 2), acquire_locks(2, 1), return_exceptions=True)

    assert [type(result) for result in results if result] == [DatabaseUnavailableError]
