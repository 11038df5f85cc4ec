"""A trainer's own profile, and its review by the operator."""

import asyncio
from datetime import UTC, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.config import Settings
from app.errors import ApiError, InvalidRequestError, NotFoundError
from app.models.account import Account, Role
from app.models.trainer import ReviewState, Trainer, TrainerStatus
from app.schemas.trainer import Certification, TrainerProfileRequest, TrainerProfileResponse
from app.services.account_lock import lock_account
from app.services.coaching.directory import SELECT_TRAINERS, build_search_name, describe_trainer
from app.services.coaching.uploads import (
    delete_upload,
    detect_certificate_suffix,
    encode_photo,
    write_upload,
)
from app.services.rate_limits import RateLimit, commit_rate_limit

UPLOAD_LIMIT = RateLimit("uploads_per_hour", 30, timedelta(hours=1))


class CertificationExpiredError(ApiError):
    status_code = 422
    code = "certification_expired"


async def lock_profile(session: AsyncSession, *, account: Account) -> Trainer:
    """Creates the empty profile on a trainer's first access.

    Files are written under this lock, so that none is written after the account's deletion.
    """
    await lock_account(session, account.id)
    if account.role is Role.TRAINER:
        search_name = build_search_name(str(account.display_name))
        await session.execute(
            insert(Trainer).values(id=account.id, search_name=search_name).on_conflict_do_nothing()
        )
    trainer = await session.scalar(
        SELECT_TRAINERS.where(Trainer.id == account.id).with_for_update(of=Trainer, key_share=True)
    )
    if trainer is None:
        raise NotFoundError(f"Account {account.id} is suspended or not a trainer")
    return trainer


def get_certification(trainer: Trainer) -> Certification | None:
    if trainer.certification_expires_on is None:
        return None
    return Certification(
        issuer=trainer.certification_issuer,
        number=trainer.certification_number,
        expires_on=trainer.certification_expires_on,
    )


def describe_profile(trainer: Trainer) -> TrainerProfileResponse:
    return TrainerProfileResponse(
        **dict(describe_trainer(trainer)),
        bio=trainer.bio,
        certification=get_certification(trainer),
        has_certificate_file=trainer.certificate_file_name is not None,
        status=trainer.status,
        rejection_reason=trainer.rejection_reason,
    )


def request_review(trainer: Trainer) -> None:
    trainer.review_state = ReviewState.PENDING
    trainer.rejection_reason = None
    trainer.revision += 1


def resubmit_unless_verified(trainer: Trainer) -> None:
    """A rejection can concern any field, so any edit submits an unverified profile again."""
    if trainer.review_state is not ReviewState.VERIFIED:
        request_review(trainer)


def rename_trainer(trainer: Trainer, display_name: str) -> None:
    if display_name != trainer.account.display_name:
        trainer.account.display_name = display_name
        trainer.search_name = build_search_name(display_name)
        request_review(trainer)


def set_certification(trainer: Trainer, certification: Certification) -> None:
    if certification == get_certification(trainer):
        return
    if certification.expires_on < datetime.now(UTC).date():
        raise CertificationExpiredError(
            f"certification.expiresOn must not be in the past, got {certification.expires_on}"
        )
    trainer.certification_issuer = certification.issuer
    trainer.certification_number = certification.number
    trainer.certification_expires_on = certification.expires_on
    request_review(trainer)


async def save_profile(
    session: AsyncSession, *, account: Account, profile: TrainerProfileRequest
) -> Trainer:
    trainer = await lock_profile(session, account=account)
    resubmit_unless_verified(trainer)
    rename_trainer(trainer, profile.display_name)
    set_certification(trainer, profile.certification)
    trainer.specialties = list(dict.fromkeys(profile.specialties))
    trainer.languages = list(dict.fromkeys(profile.languages))
    trainer.bio = profile.bio
    trainer.price_note = profile.price_note
    trainer.is_accepting_clients = profile.is_accepting_clients
    return trainer


async def replace_photo(
    session: AsyncSession, settings: Settings, *, account: Account, content: bytes | None
) -> Trainer:
    """Removes the photo when `content` is None."""
    photo = None
    if content is not None:
        await commit_rate_limit(session, UPLOAD_LIMIT, account_id=account.id)
        photo = await asyncio.to_thread(encode_photo, content)

    trainer = await lock_profile(session, account=account)
    file_name = None
    if photo is not None:
        file_name = await write_upload(settings, account.id, content=photo, suffix=".jpg")
    previous_file_name, trainer.photo_file_name = trainer.photo_file_name, file_name
    resubmit_unless_verified(trainer)
    await commit_and_delete_upload(session, settings, account=account, file_name=previous_file_name)
    return trainer


async def replace_certificate(
    session: AsyncSession, settings: Settings, *, account: Account, content: bytes
) -> Trainer:
    await commit_rate_limit(session, UPLOAD_LIMIT, account_id=account.id)
    suffix = detect_certificate_suffix(content)

    trainer = await lock_profile(session, account=account)
    file_name = await write_upload(settings, account.id, content=content, suffix=suffix)
    previous_file_name, trainer.certificate_file_name = trainer.certificate_file_name, file_name
    request_review(trainer)
    await commit_and_delete_upload(session, settings, account=account, file_name=previous_file_name)
    return trainer


async def commit_and_delete_upload(
    session: AsyncSession, settings: Settings, *, account: Account, file_name: str | None
) -> None:
    """Commits first, so that a failed commit leaves no row that names a deleted file."""
    await session.commit()
    if file_name is not None:
        await delete_upload(settings, account.id, file_name=file_name)


def approve_trainer(trainer: Trainer, *, revision: int) -> None:
    if trainer.status in (TrainerStatus.INCOMPLETE, TrainerStatus.EXPIRED):
        raise InvalidRequestError(f"Profile with status {trainer.status} cannot be approved")
    if revision != trainer.revision:
        raise InvalidRequestError(f"Profile is at revision {trainer.revision}, got {revision}")
    trainer.review_state = ReviewState.VERIFIED
    trainer.rejection_reason = None


def reject_trainer(trainer: Trainer, *, reason: str) -> None:
    if not reason.strip():
        raise InvalidRequestError("reason must not be empty")
    trainer.review_state = ReviewState.REJECTED
    trainer.rejection_reason = reason.strip()


async def list_profiles(session: AsyncSession, *, status: TrainerStatus) -> list[Trainer]:
    trainers = await session.scalars(SELECT_TRAINERS.order_by(Account.created_at))
    return [trainer for trainer in trainers if trainer.status is status]
