from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.models.connection import ConnectionState
from app.schemas.base import Schema, UserText
from app.schemas.message import MessagePreview


class ConnectionAction(StrEnum):
    ACCEPT = "accept"
    DECLINE = "decline"
    CANCEL = "cancel"
    END = "end"


class Sharing(Schema):
    sleep: bool
    recovery: bool
    activity: bool
    workouts: bool


class SharingUpdate(Schema):
    """An omitted category keeps its value."""

    sleep: bool | None = None
    recovery: bool | None = None
    activity: bool | None = None
    workouts: bool | None = None


class ConnectionRequest(Schema):
    trainer_id: UUID
    note: Annotated[UserText, Field(max_length=500)] = ""


class ConnectionUpdateRequest(Schema):
    """Has either `action` or `sharing`."""

    action: ConnectionAction | None = None
    sharing: SharingUpdate | None = None

    @model_validator(mode="after")
    def require_action_or_sharing(self) -> Self:
        if (self.action is None) == (self.sharing is None):
            raise ValueError("exactly one of action and sharing must be set")
        return self


class Party(Schema):
    id: UUID
    display_name: str
    photo_url: str | None
    is_verified: bool


class ConnectionResponse(Schema):
    id: UUID
    member_id: UUID
    trainer_id: UUID
    state: ConnectionState
    note: str
    sharing: Sharing
    created_at: datetime
    accepted_at: datetime | None
    other_party: Party
    last_message: MessagePreview | None
    unread_count: int
    own_read_seq: int
    other_read_seq: int
    own_rating: int | None = Field(description="Always null for a trainer")
