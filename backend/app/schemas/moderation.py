from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models.moderation import ReportReason
from app.schemas.base import Schema, UserText


class ReportRequest(Schema):
    account_id: UUID
    reason: ReportReason
    details: Annotated[UserText, Field(max_length=1000)] = ""


class BlockResponse(Schema):
    account_id: UUID
    display_name: str
    created_at: datetime
