"""Stands in for the operator in end-to-end tests."""

from fastapi import APIRouter

from app.dependencies import DatabaseSession
from app.schemas.auth import CodeRequest
from app.schemas.base import UserText
from app.schemas.trainer import TrainerProfileResponse
from app.services.accounts import load_account, lock_trainer
from app.services.coaching import profiles
from dev.trainers import create_verified_profile

router = APIRouter(prefix="/dev/trainers", include_in_schema=False)


class RejectionRequest(CodeRequest):
    reason: UserText


@router.post("")
async def create_trainer(body: CodeRequest, session: DatabaseSession) -> TrainerProfileResponse:
    """Gives a trainer's account a complete, verified profile."""
    account = await load_account(session, email=body.email)
    return profiles.describe_profile(await create_verified_profile(session, account=account))


@router.post("/approval")
async def approve_trainer(body: CodeRequest, session: DatabaseSession) -> TrainerProfileResponse:
    trainer = await lock_trainer(session, email=body.email)
    profiles.approve_trainer(trainer, revision=trainer.revision)
    return profiles.describe_profile(trainer)


@router.post("/rejection")
async def reject_trainer(
    body: RejectionRequest, session: DatabaseSession
) -> TrainerProfileResponse:
    trainer = await lock_trainer(session, email=body.email)
    profiles.reject_trainer(trainer, reason=body.reason)
    return profiles.describe_profile(trainer)
