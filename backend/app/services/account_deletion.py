from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.config import Settings
from app.models.account import Account
from app.services.accounts import disconnect_account
from app.services.coaching.uploads import delete_account_directory
from app.services.one_time_codes import delete_address_records


async def delete_account(session: AsyncSession, settings: Settings, *, email: str) -> None:
    """Deletes everything stored for `email`, which need not have an account."""
    await delete_address_records(session, settings, email=email)
    # FOR UPDATE blocks the insertion of rows that reference the account.
    account_id = await session.scalar(select(Account.id).filter_by(email=email).with_for_update())
    if account_id is None:
        return
    await disconnect_account(session, account_id=account_id)
    await session.execute(delete(Account).filter_by(id=account_id))
    # Commits first, so that a failed commit leaves no row that names a deleted file.
    await session.commit()
    await delete_account_directory(settings, account_id)
