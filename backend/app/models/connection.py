from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text, func, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base


class ConnectionState(StrEnum):
    REQUESTED = "requested"
    ACTIVE = "active"
    DECLINED = "declined"
    ENDED = "ended"


OPEN_STATES = (ConnectionState.REQUESTED, ConnectionState.ACTIVE)


class Connection(Base):
    """A cancelled request has the state `ended` and no `accepted_at`."""

    __tablename__ = "connections"
    __table_args__ = (
        Index(
            "uq_connections_open_pair",
            "member_id",
            "trainer_id",
            unique=True,
            postgresql_where=text("state IN ('requested', 'active')"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    trainer_id: Mapped[UUID] = mapped_column(
        ForeignKey("trainers.id", ondelete="CASCADE"), index=True
    )
    state: Mapped[ConnectionState]
    note: Mapped[str] = mapped_column(server_default="")
    shared_categories: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    last_seq: Mapped[int] = mapped_column(server_default="0")
    member_read_seq: Mapped[int] = mapped_column(server_default="0")
    trainer_read_seq: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    accepted_at: Mapped[datetime | None]

    @property
    def party_ids(self) -> list[UUID]:
        return [self.member_id, self.trainer_id]


class SharedSummary(Base):
    __tablename__ = "shared_summaries"

    connection_id: Mapped[UUID] = mapped_column(
        ForeignKey("connections.id", ondelete="CASCADE"), primary_key=True
    )
    week_start: Mapped[date] = mapped_column(primary_key=True)
    # One key per shared category.
    fields: Mapped[dict[str, Any]] = mapped_column(JSONB)
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())
