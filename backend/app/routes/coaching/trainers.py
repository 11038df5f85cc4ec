from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import FileResponse

from app.dependencies import AppSettings, CurrentMember, DatabaseSession
from app.schemas.trainer import DirectoryPage, DirectoryQuery, RatingRequest, TrainerDetailResponse
from app.services.coaching.directory import (
    load_trainer_detail,
    require_current_photo,
    save_rating,
    search_directory,
)
from app.services.coaching.uploads import get_account_directory

router = APIRouter(prefix="/trainers", tags=["trainers"])


@router.get("")
async def list_trainers(
    query: Annotated[DirectoryQuery, Query()], member: CurrentMember, session: DatabaseSession
) -> DirectoryPage:
    """Lists verified trainers, best rated first."""
    return await search_directory(session, member=member, query=query)


@router.get("/{trainer_id}")
async def get_trainer(
    trainer_id: UUID, member: CurrentMember, session: DatabaseSession
) -> TrainerDetailResponse:
    return await load_trainer_detail(session, member=member, trainer_id=trainer_id)


@router.put("/{trainer_id}/rating")
async def rate_trainer(
    trainer_id: UUID, body: RatingRequest, member: CurrentMember, session: DatabaseSession
) -> TrainerDetailResponse:
    await save_rating(session, member=member, trainer_id=trainer_id, stars=body.stars)
    return await load_trainer_detail(session, member=member, trainer_id=trainer_id)


@router.get("/{trainer_id}/photos/{file_name}", response_class=FileResponse)
async def get_trainer_photo(
    trainer_id: UUID, file_name: str, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    """Needs no token, so that an image view can load it. Each upload has a new random name."""
    await require_current_photo(session, trainer_id=trainer_id, file_name=file_name)
    return FileResponse(
        get_account_directory(settings, trainer_id) / file_name,
        headers={"Cache-Control": "private, max-age=604800, immutable"},
    )
