from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import ApiError, NotFoundError
from app.models.account import Account, Role
from app.models.trainer import Trainer
from app.services.account_lock import lock_account
from app.services.coaching.access import has_party
from app.services.coaching.connections import end_connections
from app.services.coaching.profiles import lock_profile, rename_trainer
from app.services.tokens import revoke_account_tokens


class AlreadyRegisteredError(ApiError):
    status_code = 409
    code = "already_registered"


async def get_or_create_account(session: AsyncSession, *, email: str) -> Account:
    # Unlike DO NOTHING, DO UPDATE locks and returns an existing row.
    accounts = await session.scalars(
        insert(Account)
        .values(email=email)
        .on_conflict_do_update(index_elements=[Account.email], set_={"role": Account.role})
        .returning(Account)
    )
    return accounts.one()


async def register_account(
    session: AsyncSession, *, account: Account, display_name: str, role: Role
) -> None:
    """Repeating a registration with the same `role` changes nothing, so a client can retry."""
    await lock_account(session, account.id)
    await session.refresh(account)
    if account.role is None:
        account.role = role
        account.display_name = display_name
        account.terms_accepted_at = datetime.now(UTC)
    elif account.role is not role:
        raise AlreadyRegisteredError(f"Account has role {account.role}, got {role}")


async def load_account(session: AsyncSession, *, email: str) -> Account:
    account = await session.scalar(select(Account).where(Account.email == email.strip().lower()))
    if account is None:
        raise NotFoundError(f"No account has the email {email}")
    return account


async def lock_trainer(session: AsyncSession, *, email: str) -> Trainer:
    return await lock_profile(session, account=await load_account(session, email=email))


async def rename_account(session: AsyncSession, *, account: Account, display_name: str) -> None:
    if account.role is Role.TRAINER:
        rename_trainer(await lock_profile(session, account=account), display_name)
    else:
        account.display_name = display_name


async def disconnect_account(session: AsyncSession, *, account_id: UUID) -> None:
    """Signs out every device, and ends the account's connections."""
    await revoke_account_tokens(session, account_id=account_id)
    await end_connections(session, has_party(account_id))


async def suspend_account(session: AsyncSession, *, account: Account) -> None:
    account.suspended_at = datetime.now(UTC)
    await disconnect_account(session, account_id=account.id)
