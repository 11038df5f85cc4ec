from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base


class Role(StrEnum):
    MEMBER = "member"
    TRAINER = "trainer"


class Account(Base):
    """`role`, `display_name` and `terms_accepted_at` are null until registration."""

    __tablename__ = "accounts"
    __table_args__ = (
        CheckConstraint(
            "num_nulls(role, display_name, terms_accepted_at) IN (0, 3)", name="registration"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role | None]
    display_name: Mapped[str | None]
    terms_accepted_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class AccessToken(Base):
    """One signed-in device. Deleting the row revokes every JWT whose `jti` is its id."""

    __tablename__ = "access_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)
