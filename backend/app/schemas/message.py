from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.models.message import MessageKind
from app.schemas.base import Schema, UserText
from app.schemas.summary import WeekStart
from app.services.meals.types import Goal

MAX_BODY_LENGTH = 2000
MAX_PAYLOAD_BYTES = 64 * 1024
# The upper bound of PostgreSQL's `integer`.
MAX_SEQ = 2**31 - 1

Label = Annotated[UserText, Field(min_length=1, max_length=80)]
MessageBody = Annotated[UserText, Field(max_length=MAX_BODY_LENGTH)]
SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQ)]


class CheckInPayload(Schema):
    week_start: WeekStart
    energy: int = Field(ge=1, le=5)
    soreness: int = Field(ge=1, le=5)


class ProgrammeExercise(Schema):
    exercise_id: Label
    name: Label
    sets: int = Field(ge=1, le=50)
    reps: int | None = Field(default=None, ge=1, le=1000)
    seconds: int | None = Field(default=None, ge=1, le=6 * 3600)
    rest_sec: int = Field(ge=0, le=3600)

    @model_validator(mode="after")
    def require_reps_or_seconds(self) -> Self:
        if (self.reps is None) == (self.seconds is None):
            raise ValueError("exactly one of reps and seconds must be set")
        return self


class ProgrammeDay(Schema):
    day_index: int = Field(ge=0, description="Days after the programme's first day")
    title: Label
    exercises: list[ProgrammeExercise] = Field(min_length=1, max_length=30)


class ProgrammePayload(Schema):
    title: Label
    goal: Goal
    weeks: int = Field(ge=1, le=12)
    days: list[ProgrammeDay] = Field(min_length=1, max_length=84, description="Training days only")
    lighter_weeks: list[Annotated[int, Field(ge=1)]] = Field(
        default_factory=list,
        max_length=12,
        description="Week numbers, from 1, in which the app proposes no load increase",
    )

    @model_validator(mode="after")
    def validate_day_indexes(self) -> Self:
        day_indexes = {day.day_index for day in self.days}
        if len(day_indexes) < len(self.days):
            raise ValueError("dayIndex must be unique")
        if max(day_indexes) >= self.weeks * 7:
            raise ValueError(f"dayIndex must be below {self.weeks * 7} for weeks={self.weeks}")
        return self

    @model_validator(mode="after")
    def validate_lighter_weeks(self) -> Self:
        if max(self.lighter_weeks, default=0) > self.weeks:
            raise ValueError(f"each of lighterWeeks must be at most weeks={self.weeks}")
        return self

    @model_validator(mode="after")
    def validate_size(self) -> Self:
        byte_count = len(self.model_dump_json(by_alias=True, exclude_none=True).encode())
        if byte_count > MAX_PAYLOAD_BYTES:
            raise ValueError(f"payload must be at most {MAX_PAYLOAD_BYTES} bytes, got {byte_count}")
        return self


class TextMessageRequest(Schema):
    client_id: UUID
    kind: Literal[MessageKind.TEXT]
    body: Annotated[MessageBody, Field(min_length=1)]
    payload: None = None


class CheckInMessageRequest(Schema):
    client_id: UUID
    kind: Literal[MessageKind.CHECK_IN]
    body: MessageBody = ""
    payload: CheckInPayload


class ProgrammeMessageRequest(Schema):
    client_id: UUID
    kind: Literal[MessageKind.PROGRAMME]
    body: MessageBody = ""
    payload: ProgrammePayload


MessageRequest = Annotated[
    TextMessageRequest | CheckInMessageRequest | ProgrammeMessageRequest,
    Field(discriminator="kind"),
]


class MessagePreview(Schema):
    seq: int
    sender_id: UUID
    kind: MessageKind
    body: str
    sent_at: datetime


class MessageResponse(MessagePreview):
    id: UUID
    connection_id: UUID
    client_id: UUID
    payload: CheckInPayload | ProgrammePayload | None
    read_at: datetime | None


class MessageQuery(Schema):
    after: SequenceNumber | None = Field(default=None, description="Pages forwards from this seq")
    before: SequenceNumber = Field(default=MAX_SEQ, description="Pages backwards from this seq")
    limit: int = Field(default=50, ge=1, le=100)


class MessagePage(Schema):
    items: list[MessageResponse] = Field(description="In ascending order of seq")
    has_more: bool = Field(description="Whether more messages follow in the paging direction")


class ReadCursorRequest(Schema):
    seq: SequenceNumber
