"""The frames of the WebSocket at /events; docs/coaching.md describes the protocol."""

from typing import Literal
from uuid import UUID

from pydantic import Field

from app.schemas.base import Schema
from app.schemas.message import MessageResponse


class AuthenticationFrame(Schema):
    type: Literal["authenticate"]
    token: str = Field(max_length=2048)


class PingFrame(Schema):
    type: Literal["ping"]


class ControlEvent(Schema):
    type: Literal["ready", "pong", "catch_up"]


class ChangeEvent(Schema):
    type: Literal["connection", "summary"]
    connection_id: UUID


class MessageEvent(Schema):
    type: Literal["message"] = "message"
    connection_id: UUID
    seq: int
    message: MessageResponse | None


class ReadEvent(Schema):
    type: Literal["read"] = "read"
    connection_id: UUID
    reader_id: UUID
    seq: int
