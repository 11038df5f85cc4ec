from fastapi import APIRouter

from app.dependencies import AppSettings, CurrentAccount, DatabaseSession, RegisteredAccount
from app.schemas.account import AccountResponse, AccountUpdateRequest, RegistrationRequest
from app.services import account_deletion
from app.services.accounts import register_account, rename_account

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(account: CurrentAccount) -> AccountResponse:
    return AccountResponse.model_validate(account)


@router.put("/registration")
async def complete_registration(
    body: RegistrationRequest, account: CurrentAccount, session: DatabaseSession
) -> AccountResponse:
    await register_account(session, account=account, display_name=body.display_name, role=body.role)
    return AccountResponse.model_validate(account)


@router.patch("")
async def update_account(
    body: AccountUpdateRequest, account: RegisteredAccount, session: DatabaseSession
) -> AccountResponse:
    await rename_account(session, account=account, display_name=body.display_name)
    return AccountResponse.model_validate(account)


@router.delete("", status_code=204)
async def delete_account(
    account: CurrentAccount, session: DatabaseSession, settings: AppSettings
) -> None:
    """Removes the account's records and files at once, its chats included, and signs it out."""
    await account_deletion.delete_account(session, settings, email=account.email)
