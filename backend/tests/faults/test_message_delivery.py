"""Both parties follow the client protocol of docs/coaching.md against two worker processes."""

import asyncio
import json
from contextlib import suppress
from uuid import uuid4

import pytest
from httpx import AsyncClient, TransportError
from sqlalchemy import select
from websockets import WebSocketException
from websockets.asyncio.client import connect

from app.models.message import Message
from dev.server_process import run_server_process
from tests.coaching.helpers import create_connection
from tests.faults.helpers import terminate_connections

BODIES = [f"Message {number}" for number in range(1, 1001)]
RETRY_DELAY_SECONDS = 0.05
# Ends a test that would otherwise retry forever.
TIMEOUT_SECONDS = 300


class ChatClient:
    def __init__(self, server, http_client, token, connection_id):
        self.server = server
        self.http_client = http_client
        self.token = token
        self.path = f"/connections/{connection_id}/messages"
        self.received_bodies = []
        self.has_progress = asyncio.Event()
        self.retry_count = 0
        self.socket_addresses = []

    async def send_request(self, method, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        request = self.http_client.build_request(method, self.path, headers=headers, **options)
        while True:
            with suppress(TransportError):
                response = await self.http_client.send(request)
                if response.status_code != 503:
                    return response.raise_for_status().json()
            self.retry_count += 1
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def send_messages(self):
        for body in BODIES:
            message = {"clientId": str(uuid4()), "kind": "text", "body": body}
            await self.send_request("POST", json=message)

    async def fetch_missed_messages(self):
        has_more = True
        while has_more:
            page = await self.send_request("GET", params={"after": len(self.received_bodies)})
            self.received_bodies += [message["body"] for message in page["items"]]
            has_more = page["hasMore"]

    async def handle_event(self, event):
        next_seq = len(self.received_bodies) + 1
        if event["type"] != "message" or event["seq"] > next_seq:
            await self.fetch_missed_messages()
        elif event["seq"] == next_seq:
            self.received_bodies.append(event["message"]["body"])
        self.has_progress.set()

    async def receive_messages(self):
        while len(self.received_bodies) < len(BODIES):
            with suppress(OSError, WebSocketException):
                async with connect(self.server.events_url, proxy=None) as websocket:
                    self.socket_addresses.append(websocket.local_address)
                    await websocket.send(json.dumps({"type": "authenticate", "token": self.token}))
                    while len(self.received_bodies) < len(BODIES):
                        await self.handle_event(json.loads(await websocket.recv()))

    async def wait_for_messages(self, message_count):
        while len(self.received_bodies) < message_count:
            self.has_progress.clear()
            await self.has_progress.wait()


def kill_worker(server, client_address):
    for worker in server.list_workers():
        if client_address in [connection.raddr for connection in worker.net_connections()]:
            worker.kill()


async def inject_faults(server, database_url, receiver):
    await receiver.wait_for_messages(100)
    for worker in server.list_workers():
        worker.kill()
    for message_count in (250, 400):
        await receiver.wait_for_messages(message_count)
        await terminate_connections(database_url)
    await receiver.wait_for_messages(600)
    kill_worker(server, receiver.socket_addresses[-1])
    await terminate_connections(database_url)


@pytest.fixture
async def chat(app, create_member, create_trainer):
    member, trainer = await create_member(), await create_trainer()
    connection_id = await create_connection(member, trainer)
    # The faults would terminate the pooled connections of the test's own app too.
    await app.state.engine.dispose()
    return member, trainer, connection_id


async def test_messages_arrive_once_and_in_order(
    chat, settings, inbox, database_url, execute_statement
):
    member, trainer, connection_id = chat

    async with (
        run_server_process(settings, inbox.smtp_settings, worker_count=2) as server,
        AsyncClient(base_url=server.url, trust_env=False) as http_client,
        asyncio.timeout(TIMEOUT_SECONDS),
        asyncio.TaskGroup() as tasks,
    ):
        sender = ChatClient(server, http_client, member.token, connection_id)
        receiver = ChatClient(server, http_client, trainer.token, connection_id)
        tasks.create_task(sender.send_messages())
        tasks.create_task(receiver.receive_messages())
        tasks.create_task(inject_faults(server, database_url, receiver))

    rows = await execute_statement(select(Message.seq, Message.body).order_by(Message.seq))
    assert sender.retry_count > 0
    assert len(receiver.socket_addresses) > 1
    assert rows.all() == list(enumerate(BODIES, start=1))
    assert receiver.received_bodies == BODIES
