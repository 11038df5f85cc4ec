from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base


class JobSchedule(Base):
    __tablename__ = "job_schedules"

    job_name: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime]
