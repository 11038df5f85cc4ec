from fastapi import APIRouter, Depends

from app.dependencies import (
    AppMailer,
    AppSettings,
    BearerClaims,
    ClientAddress,
    CurrentAccount,
    DatabaseSession,
    get_current_account,
)
from app.schemas.auth import CodeRequest, CodeVerificationRequest, SessionResponse
from app.services.accounts import get_or_create_account
from app.services.one_time_codes import SIGN_IN, redeem_code, send_code
from app.services.tokens import issue_token, renew_token, revoke_token

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
async def request_code(
    body: CodeRequest,
    session: DatabaseSession,
    settings: AppSettings,
    mailer: AppMailer,
    client_address: ClientAddress,
) -> None:
    await send_code(
        session, settings, mailer, email=body.email, purpose=SIGN_IN, client_address=client_address
    )


@router.post("/verify")
async def verify_code(
    body: CodeVerificationRequest, session: DatabaseSession, settings: AppSettings
) -> SessionResponse:
    await redeem_code(session, settings, email=body.email, purpose=SIGN_IN, code=body.code)
    account = await get_or_create_account(session, email=body.email)
    token = issue_token(session, settings, account_id=account.id)
    return SessionResponse(token=token, account=account)


@router.post("/renew")
async def renew_session(
    account: CurrentAccount, claims: BearerClaims, session: DatabaseSession, settings: AppSettings
) -> SessionResponse:
    token = await renew_token(session, settings, claims=claims)
    return SessionResponse(token=token, account=account)


@router.delete("/session", status_code=204, dependencies=[Depends(get_current_account)])
async def end_session(claims: BearerClaims, session: DatabaseSession) -> None:
    await revoke_token(session, claims=claims)
