from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base


class OneTimeCode(Base):
    """The pending code of one address and purpose. Both digests are HMACs."""

    __tablename__ = "one_time_codes"

    subject_digest: Mapped[bytes] = mapped_column(primary_key=True)
    code_digest: Mapped[bytes]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
