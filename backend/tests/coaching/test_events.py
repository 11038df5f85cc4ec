"""Requests go to one app instance, and real WebSockets to a second one on loopback."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
import uvicorn
from sqlalchemy import text
from websockets.asyncio.client import connect

from app.main import create_app
from app.routes.coaching import events
from app.services.accounts import suspend_account
from app.services.event_broker import MAX_QUEUED_FRAMES, CloseCode, Subscription
from app.services.events import CHANNEL
from app.services.tokens import revoke_account_tokens
from tests.coaching.helpers import SLEEP, User

TIMEOUT_SECONDS = 10
TERMINATE_LISTENERS = text("""
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = :name
""").bindparams(name=CHANNEL)


@pytest.fixture
def second_app(app, settings):
    return create_app(settings, mailer=app.state.mailer)


@pytest.fixture
async def open_socket(second_app):
    """Returns a factory of sockets; with a user, the socket is authenticated."""
    server = uvicorn.Server(uvicorn.Config(second_app, log_config=None))
    server_socket = socket.create_server(("127.0.0.1", 0))
    url = f"ws://127.0.0.1:{server_socket.getsockname()[1]}/events"
    server_task = asyncio.create_task(server.serve([server_socket]))

    async with AsyncExitStack() as stack:

        async def create(user=None):
            websocket = await stack.enter_async_context(connect(url, proxy=None))
            await asyncio.wait_for(
                second_app.state.event_broker.is_listening.wait(), TIMEOUT_SECONDS
            )
            if user is not None:
                await send_token(websocket, user.token)
                assert await receive_event(websocket) == {"type": "ready"}
            return websocket

        yield create

    server.should_exit = True
    await server_task


@pytest.fixture(autouse=True)
def fail_on_server_error(caplog):
    yield
    records = caplog.get_records("call") + caplog.get_records("teardown")
    assert [record.getMessage() for record in records if record.levelname == "ERROR"] == []


async def send_token(websocket, token):
    await websocket.send(json.dumps({"type": "authenticate", "token": token}))


async def receive_event(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


async def exchange_ping(websocket):
    await websocket.send(json.dumps({"type": "ping"}))
    return await receive_event(websocket)


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code


async def test_ping_is_answered(open_socket, member):
    assert await exchange_ping(await open_socket(member)) == {"type": "pong"}


async def test_message_reaches_all_devices_of_both_parties(
    open_socket, member, trainer, connection_id
):
    websockets = [await open_socket(user) for user in (member, trainer, trainer)]

    message = (await member.send_message(connection_id)).json()

    expected = {"type": "message", "connectionId": connection_id, "seq": 1, "message": message}
    assert [await receive_event(websocket) for websocket in websockets] == [expected] * 3


async def test_concurrent_messages_arrive_in_order(open_socket, member, trainer, connection_id):
    websocket = await open_socket(trainer)

    await asyncio.gather(*(user.send_message(connection_id) for user in [member, trainer] * 10))

    assert [(await receive_event(websocket))["seq"] for _ in range(20)] == list(range(1, 21))


async def test_large_message_is_announced_by_seq(open_socket, member, trainer, connection_id):
    websocket = await open_socket(trainer)

    await member.send_message(connection_id, "💪" * 2000)

    event = await receive_event(websocket)
    assert (event["seq"], event["message"]) == (1, None)


async def test_stranger_receives_only_own_events(
    open_socket, member, connection_id, create_trainer
):
    stranger = await create_trainer()
    websocket = await open_socket(stranger)

    await member.send_message(connection_id)
    request_id = (await member.request_connection(stranger)).json()["id"]

    assert await receive_event(websocket) == {"type": "connection", "connectionId": request_id}


async def test_read_receipt_is_delivered(open_socket, member, trainer, connection_id):
    await member.send_message(connection_id)
    websocket = await open_socket(member)

    await trainer.mark_read(connection_id, 1)

    expected = {"type": "read", "connectionId": connection_id, "readerId": trainer.id, "seq": 1}
    assert await receive_event(websocket) == expected


async def test_accept_is_delivered(open_socket, member, trainer, request_id):
    websocket = await open_socket(member)

    await trainer.apply_action(request_id, "accept")

    assert await receive_event(websocket) == {"type": "connection", "connectionId": request_id}


async def test_summary_upload_is_delivered(open_socket, member, trainer, connection_id):
    await member.set_sharing(connection_id, sleep=True)
    websocket = await open_socket(trainer)

    await member.upload_summary(connection_id, sleep=SLEEP)

    assert await receive_event(websocket) == {"type": "summary", "connectionId": connection_id}


async def test_socket_holds_no_database_connection(open_socket, second_app, member):
    await open_socket(member)

    assert second_app.state.engine.pool.checkedout() == 0


async def test_malformed_token_is_unauthorized(open_socket):
    websocket = await open_socket()

    await send_token(websocket, "malformed")

    assert await wait_for_close_code(websocket) == 4401


async def test_revoked_token_is_unauthorized(open_socket, member):
    await member.client.delete("/auth/session")
    websocket = await open_socket()

    await send_token(websocket, member.token)

    assert await wait_for_close_code(websocket) == 4401


@pytest.mark.parametrize("frame", ["{", b"\x00", '{"type": "authenticate", "token": "\\ud800"}'])
@pytest.mark.parametrize("is_authenticated", [False, True])
async def test_invalid_frame_closes_the_socket(open_socket, member, frame, is_authenticated):
    websocket = await open_socket(member if is_authenticated else None)

    await websocket.send(frame)

    assert await wait_for_close_code(websocket) == 4400


async def test_socket_without_a_token_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(events, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert await wait_for_close_code(await open_socket()) == 4408


async def test_sign_out_closes_only_that_device(open_socket, member, create_client):
    websocket = await open_socket(member)
    other_websocket = await open_socket(User(member.account, await create_client(member.account)))

    await member.client.delete("/auth/session")

    assert await wait_for_close_code(websocket) == 4401
    assert await exchange_ping(other_websocket) == {"type": "pong"}


async def test_suspension_closes_the_socket(open_socket, second_app, member, session_factory):
    websocket = await open_socket(member)

    async with session_factory.begin() as session:
        await suspend_account(session, account=await session.merge(member.account))

    assert await wait_for_close_code(websocket) == 4401
    assert second_app.state.event_broker.subscriptions == {}


async def test_account_deletion_closes_the_socket(open_socket, member):
    websocket = await open_socket(member)

    await member.client.delete("/account")

    assert await wait_for_close_code(websocket) == 4401


async def test_account_deletion_is_delivered(open_socket, member, trainer, connection_id):
    websocket = await open_socket(trainer)

    await member.client.delete("/account")

    assert await receive_event(websocket) == {"type": "connection", "connectionId": connection_id}
    assert await trainer.get_json("/connections") == []


async def test_reconnected_listener_requests_a_catch_up(
    open_socket, member, trainer, connection_id, execute_statement
):
    websocket = await open_socket(trainer)

    await execute_statement(TERMINATE_LISTENERS)

    assert await receive_event(websocket) == {"type": "catch_up"}
    await member.send_message(connection_id)
    assert (await receive_event(websocket))["type"] == "message"


async def test_revocation_during_an_outage_closes_the_socket(open_socket, member, session_factory):
    websocket = await open_socket(member)

    async with session_factory.begin() as session:
        await revoke_account_tokens(session, account_id=member.account.id)
        await session.execute(TERMINATE_LISTENERS)

    assert await wait_for_close_code(websocket) == 4401


def test_full_queue_ends_with_a_close_code():
    subscription = Subscription(token_id=uuid4())

    for _ in range(MAX_QUEUED_FRAMES * 2):
        subscription.send_frame("{}")

    items = [subscription.queue.get_nowait() for _ in range(subscription.queue.qsize())]
    assert items == ["{}"] * MAX_QUEUED_FRAMES + [CloseCode.TRY_AGAIN_LATER]
