from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models.trainer import Specialty, TrainerStatus
from app.schemas.account import DisplayName
from app.schemas.base import Schema, UserText
from app.schemas.language import LanguageCode


class PublicCertification(Schema):
    issuer: Annotated[UserText, Field(min_length=1, max_length=100)]
    expires_on: date


class Certification(PublicCertification):
    number: Annotated[UserText, Field(min_length=1, max_length=60)]


class TrainerProfileRequest(Schema):
    display_name: DisplayName
    specialties: list[Specialty] = Field(min_length=1, max_length=len(Specialty))
    languages: list[LanguageCode] = Field(min_length=1, max_length=10)
    bio: Annotated[UserText, Field(max_length=1000)]
    price_note: Annotated[UserText, Field(max_length=60)]
    is_accepting_clients: bool
    certification: Certification


class TrainerFields(Schema):
    id: UUID = Field(description="Also the id of the trainer's account")
    display_name: str
    photo_url: str | None = Field(description="Relative to the API's base URL; needs no token")
    specialties: list[Specialty]
    languages: list[str]
    price_note: str
    is_accepting_clients: bool
    rating: float | None = Field(description="Null below 3 ratings")
    rating_count: int


class TrainerProfileResponse(TrainerFields):
    bio: str
    certification: Certification | None
    has_certificate_file: bool
    status: TrainerStatus
    rejection_reason: str | None


class TrainerDetailResponse(TrainerFields):
    bio: str
    is_verified: bool
    certification: PublicCertification | None = Field(description="Null unless verified")
    own_rating: int | None
    can_rate: bool


class DirectoryQuery(Schema):
    specialty: Specialty | None = None
    language: LanguageCode | None = None
    search: Annotated[UserText, Field(max_length=60)] = ""
    cursor: str | None = Field(default=None, pattern="^[0-9]{1,4}_[0-9a-f]{32}$")
    limit: int = Field(default=20, ge=1, le=50)


class DirectoryPage(Schema):
    items: list[TrainerFields]
    next_cursor: str | None


class RatingRequest(Schema):
    stars: int = Field(ge=1, le=5)
