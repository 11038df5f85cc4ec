"""Routes for the dev panel and the end-to-end tests."""

from fastapi import APIRouter, Request

from app.dependencies import AppSettings, DatabaseSession
from app.models.account import Role
from app.schemas.account import DisplayName
from app.schemas.auth import CodeRequest, SessionResponse
from app.services.accounts import get_or_create_account, register_account
from app.services.tokens import issue_token
from dev.purchases import grant_premium

router = APIRouter(prefix="/dev", include_in_schema=False)


class LoginRequest(CodeRequest):
    display_name: DisplayName
    role: Role
    is_premium: bool = False


@router.get("/latest-code")
async def get_latest_code(request: Request, email: str | None = None) -> dict[str, str | None]:
    return {"code": request.app.state.inbox.find_latest_code(email)}


@router.post("/sessions")
async def create_session(
    body: LoginRequest, session: DatabaseSession, settings: AppSettings
) -> SessionResponse:
    """Signs in without a code, and registers the account if it is new."""
    account = await get_or_create_account(session, email=body.email)
    await register_account(session, account=account, display_name=body.display_name, role=body.role)
    if body.is_premium:
        await grant_premium(session, account_id=account.id)
    token = issue_token(session, settings, account_id=account.id)
    return SessionResponse(token=token, account=account)
