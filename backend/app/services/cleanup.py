"""Deletes expired rows, and files that an interrupted upload or account deletion left behind."""

import asyncio
import time
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, func, select

from app.config import Settings
from app.database import SessionFactory
from app.models.account import AccessToken, Account, Role
from app.models.one_time_code import OneTimeCode
from app.models.rate_limit import RateLimitWindow
from app.models.trainer import Trainer
from app.services.coaching.uploads import delete_account_directory, delete_upload

# A file is written before the row that names it is committed.
MIN_ORPHAN_AGE_SECONDS = 3600
UUID_GLOB = "-".join("[0-9a-f]" * length for length in (8, 4, 4, 4, 12))


async def delete_expired_rows(session_factory: SessionFactory) -> None:
    for model in (OneTimeCode, AccessToken, RateLimitWindow):
        async with session_factory.begin() as session:
            await session.execute(delete(model).where(model.expires_at <= func.now()))


def list_old_uploads(upload_directory: Path) -> list[Path]:
    cutoff = time.time() - MIN_ORPHAN_AGE_SECONDS
    paths = upload_directory.glob(f"{UUID_GLOB}/*")
    return [path for path in paths if path.stat().st_mtime < cutoff]


async def delete_orphaned_files(session_factory: SessionFactory, settings: Settings) -> None:
    paths = await asyncio.to_thread(list_old_uploads, settings.upload_directory)
    async with session_factory() as session:
        rows = await session.execute(
            select(Account.id, Trainer.photo_file_name, Trainer.certificate_file_name)
            .outerjoin_from(Account, Trainer)
            .where(Account.role == Role.TRAINER)
        )
    file_names = {account_id: (photo, certificate) for account_id, photo, certificate in rows}
    # Against a database that has not been restored yet, every file would count as an orphan.
    if not file_names:
        return

    for path in paths:
        account_id = UUID(path.parent.name)
        if account_id not in file_names:
            await delete_account_directory(settings, account_id)
        elif path.name not in file_names[account_id]:
            await delete_upload(settings, account_id, file_name=path.name)
