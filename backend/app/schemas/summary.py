import calendar
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from app.schemas.base import Schema

MINUTES_PER_DAY = 24 * 60


def require_monday(value: date) -> date:
    if value.weekday() != calendar.MONDAY:
        raise ValueError(f"week start must be a Monday, got {value}")
    return value


WeekStart = Annotated[date, AfterValidator(require_monday)]


class CategorySummary(Schema):
    day_count: int = Field(ge=0, le=7, description="Days with data; averages cover only these")


class SleepSummary(CategorySummary):
    average_minutes: float | None = Field(ge=0, le=MINUTES_PER_DAY)
    average_efficiency_pct: float | None = Field(ge=0, le=100)


class RecoverySummary(CategorySummary):
    average_score: float | None = Field(ge=0, le=100)
    average_resting_hr: float | None = Field(ge=25, le=230)
    average_hrv_ms: float | None = Field(ge=0, le=1000)


class ActivitySummary(CategorySummary):
    average_steps: float | None = Field(ge=0, le=500_000)
    average_active_minutes: float | None = Field(ge=0, le=MINUTES_PER_DAY)


class WorkoutsSummary(CategorySummary):
    workout_count: int = Field(ge=0, le=1000)
    total_minutes: int = Field(ge=0, le=7 * MINUTES_PER_DAY)
    average_rpe: float | None = Field(ge=1, le=10)


class SummaryFields(Schema):
    sleep: SleepSummary | None = None
    recovery: RecoverySummary | None = None
    activity: ActivitySummary | None = None
    workouts: WorkoutsSummary | None = None


class SummaryResponse(SummaryFields):
    connection_id: UUID
    week_start: date
    updated_at: datetime
