from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base


class MessageKind(StrEnum):
    TEXT = "text"
    CHECK_IN = "check_in"
    PROGRAMME = "programme"


class Message(Base):
    """`seq` counts a connection's messages from 1, in commit order and without gaps."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("connection_id", "seq"),
        UniqueConstraint("client_id", "connection_id", "sender_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    connection_id: Mapped[UUID] = mapped_column(ForeignKey("connections.id", ondelete="CASCADE"))
    seq: Mapped[int]
    # No foreign key: deleting either party's account cascades through the connection.
    sender_id: Mapped[UUID]
    client_id: Mapped[UUID]
    kind: Mapped[MessageKind]
    body: Mapped[str]
    payload: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    sent_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
