from datetime import UTC, date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Text, and_, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.models.account import Account
from app.models.base import Base

MIN_RATING_COUNT = 3


class Specialty(StrEnum):
    STRENGTH = "strength"
    FAT_LOSS = "fat_loss"
    ENDURANCE = "endurance"
    MOBILITY = "mobility"
    NUTRITION = "nutrition"
    REHABILITATION = "rehabilitation"
    YOGA = "yoga"
    GENERAL_HEALTH = "general_health"


class ReviewState(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class TrainerStatus(StrEnum):
    INCOMPLETE = "incomplete"
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"
    EXPIRED = "expired"


class Trainer(Base):
    """The profile of a trainer's account, whose id it shares."""

    __tablename__ = "trainers"
    __table_args__ = (
        Index(None, "rating_rank", "id"),
        Index(None, "languages", "specialties", postgresql_using="gin"),
        Index(
            None,
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
    )

    id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    search_name: Mapped[str]
    specialties: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    languages: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    bio: Mapped[str] = mapped_column(server_default="")
    price_note: Mapped[str] = mapped_column(server_default="")
    is_accepting_clients: Mapped[bool] = mapped_column(server_default="true")
    photo_file_name: Mapped[str | None]
    certification_issuer: Mapped[str | None]
    certification_number: Mapped[str | None]
    certification_expires_on: Mapped[date | None]
    certificate_file_name: Mapped[str | None]
    review_state: Mapped[ReviewState] = mapped_column(server_default=ReviewState.PENDING)
    # An approval names the revision that the operator saw, so it cannot cover a later change.
    revision: Mapped[int] = mapped_column(server_default="0")
    rejection_reason: Mapped[str | None]
    # A trigger on `ratings` maintains both totals, also when a member's account is deleted.
    rating_count: Mapped[int] = mapped_column(server_default="0")
    rating_sum: Mapped[int] = mapped_column(server_default="0")
    rating_rank: Mapped[int] = mapped_column(
        Computed(
            f"CASE WHEN rating_count >= {MIN_RATING_COUNT} "
            "THEN rating_sum * 1000 / rating_count ELSE 0 END",
            persisted=True,
        )
    )

    account: Mapped[Account] = relationship(lazy="raise")

    @property
    def status(self) -> TrainerStatus:
        if self.certification_expires_on is None or self.certificate_file_name is None:
            return TrainerStatus.INCOMPLETE
        if self.certification_expires_on < datetime.now(UTC).date():
            return TrainerStatus.EXPIRED
        return TrainerStatus(self.review_state)


IS_TRAINER_VERIFIED = and_(
    Trainer.review_state == ReviewState.VERIFIED,
    Trainer.certification_expires_on >= func.date(func.timezone("UTC", func.now())),
)


class Rating(Base):
    __tablename__ = "ratings"
    __table_args__ = (CheckConstraint("stars BETWEEN 1 AND 5", name="stars"),)

    trainer_id: Mapped[UUID] = mapped_column(
        ForeignKey("trainers.id", ondelete="CASCADE"), primary_key=True
    )
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    stars: Mapped[int]
