import asyncio
from contextlib import closing

import pytest

from app.services.mail import Mailer
from dev.inbox import LOOPBACK_HOST
from tests.helpers import get_error

BODY = {"email": "sam@example.com"}


@pytest.fixture(params=["stopped", "unresponsive", "overloaded"])
async def failing_mailer(request, inbox):
    async def handle_connection(reader, writer):
        with closing(writer):
            if request.param == "overloaded":
                writer.write(b"421 Service not available\r\n")
            await reader.read()

    async with await asyncio.start_server(handle_connection, LOOPBACK_HOST, 0) as server:
        port = server.sockets[0].getsockname()[1]
        if request.param == "stopped":
            server.close()
        yield Mailer(inbox.smtp_settings.model_copy(update={"port": port}), timeout_seconds=0.1)


async def test_sign_in_reports_the_outage(app, client, failing_mailer):
    app.state.mailer = failing_mailer

    assert get_error(await client.post("/auth/code", json=BODY)) == (503, "mail_unavailable")


async def test_deletion_page_reports_the_outage(app, client, failing_mailer):
    app.state.mailer = failing_mailer

    assert "send the e-mail just now" in (await client.post("/delete-account", data=BODY)).text


async def test_failed_delivery_allows_an_immediate_retry(app, client, failing_mailer):
    working_mailer, app.state.mailer = app.state.mailer, failing_mailer
    await client.post("/auth/code", json=BODY)
    app.state.mailer = working_mailer

    assert (await client.post("/auth/code", json=BODY)).status_code == 204
