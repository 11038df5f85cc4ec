from fastapi import APIRouter

from app.dependencies import CurrentAccount, DatabaseSession, RegisteredAccount
from app.schemas.account import AccountResponse, AccountUpdateRequest, RegistrationRequest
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
