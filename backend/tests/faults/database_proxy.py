"""A TCP proxy before PostgreSQL that fails in the ways that a database does."""

import asyncio
import struct
from contextlib import closing, suppress

from sqlalchemy import make_url

from dev.inbox import LOOPBACK_HOST
from dev.server_process import find_free_port

SSL_REQUEST = struct.pack("!ii", 8, 80877103)
STARTUP_ERROR = b"SFATAL\0C57P03\0Mthe database system is starting up\0\0"
CHUNK_BYTES = 65536


class DatabaseProxy:
    def __init__(self, database_url):
        self.target = make_url(database_url)
        self.port = find_free_port()
        self.url = self.target.set(host=LOOPBACK_HOST, port=self.port).render_as_string(False)
        self.is_forwarding = asyncio.Event()
        self.client_writers = []
        self.server = None

    async def forward_connections(self):
        await self.refuse_connections()
        self.server = await asyncio.start_server(self.forward_connection, LOOPBACK_HOST, self.port)

    async def refuse_connections(self):
        if self.server:
            self.server.close()
        while self.client_writers:
            self.client_writers.pop().transport.abort()
        self.is_forwarding.set()

    async def report_startup(self):
        await self.refuse_connections()
        self.server = await asyncio.start_server(self.send_startup_error, LOOPBACK_HOST, self.port)

    async def stall_traffic(self):
        self.is_forwarding.clear()

    async def send_startup_error(self, reader, writer):
        with closing(writer):
            while await reader.read(CHUNK_BYTES) == SSL_REQUEST:
                writer.write(b"N")
            writer.write(b"E" + struct.pack("!i", len(STARTUP_ERROR) + 4) + STARTUP_ERROR)

    async def forward_connection(self, client_reader, client_writer):
        self.client_writers.append(client_writer)
        reader, writer = await asyncio.open_connection(self.target.host, self.target.port or 5432)
        await asyncio.gather(
            self.copy_stream(client_reader, writer), self.copy_stream(reader, client_writer)
        )

    async def copy_stream(self, reader, writer):
        with closing(writer), suppress(ConnectionError):
            while chunk := await reader.read(CHUNK_BYTES):
                await self.is_forwarding.wait()
                writer.write(chunk)
