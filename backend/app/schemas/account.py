from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from app.models.account import Role
from app.schemas.base import Schema, UserText


def collapse_whitespace(value: str) -> str:
    return " ".join(value.split())


DisplayName = Annotated[
    UserText, AfterValidator(collapse_whitespace), Field(min_length=1, max_length=60)
]


class AccountResponse(Schema):
    id: UUID
    email: str
    role: Role | None
    display_name: str | None
    created_at: datetime


class RegistrationRequest(Schema):
    display_name: DisplayName
    role: Role
    accepts_terms: Literal[True]


class AccountUpdateRequest(Schema):
    display_name: DisplayName
