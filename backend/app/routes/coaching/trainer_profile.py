from fastapi import APIRouter, UploadFile

from app.dependencies import AppSettings, CurrentTrainer, DatabaseSession
from app.schemas.trainer import TrainerProfileRequest, TrainerProfileResponse
from app.services.coaching.profiles import (
    describe_profile,
    lock_profile,
    replace_certificate,
    replace_photo,
    save_profile,
)
from app.services.coaching.uploads import MAX_UPLOAD_BYTES

router = APIRouter(prefix="/trainer-profile", tags=["trainer profile"])


@router.get("")
async def get_trainer_profile(
    account: CurrentTrainer, session: DatabaseSession
) -> TrainerProfileResponse:
    """A new trainer has an empty profile with the status `incomplete`."""
    return describe_profile(await lock_profile(session, account=account))


@router.put("")
async def update_trainer_profile(
    body: TrainerProfileRequest, account: CurrentTrainer, session: DatabaseSession
) -> TrainerProfileResponse:
    """A changed name or certification unlists the trainer until the operator approves it."""
    return describe_profile(await save_profile(session, account=account, profile=body))


@router.put("/photo", max_body_size=MAX_UPLOAD_BYTES)
async def upload_photo(
    file: UploadFile, account: CurrentTrainer, session: DatabaseSession, settings: AppSettings
) -> TrainerProfileResponse:
    """Takes a JPEG, PNG or WebP of at most 10 MB."""
    trainer = await replace_photo(session, settings, account=account, content=await file.read())
    return describe_profile(trainer)


@router.delete("/photo")
async def delete_photo(
    account: CurrentTrainer, session: DatabaseSession, settings: AppSettings
) -> TrainerProfileResponse:
    return describe_profile(await replace_photo(session, settings, account=account, content=None))


@router.put("/certificate", max_body_size=MAX_UPLOAD_BYTES)
async def upload_certificate(
    file: UploadFile, account: CurrentTrainer, session: DatabaseSession, settings: AppSettings
) -> TrainerProfileResponse:
    """Takes a PDF, JPEG or PNG of at most 10 MB, which only the operator can read."""
    content = await file.read()
    trainer = await replace_certificate(session, settings, account=account, content=content)
    return describe_profile(trainer)
