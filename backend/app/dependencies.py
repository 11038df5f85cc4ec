from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from app.config import Settings
from app.errors import UnauthorizedError, WrongRoleError
from app.models.account import Account, Role
from app.services.mail import Mailer
from app.services.tokens import TokenClaims, authenticate_token, decode_token

bearer_scheme = HTTPBearer(auto_error=False)


async def get_settings(request: Request) -> Settings:
    return cast(Settings, request.app.state.settings)


async def get_mailer(request: Request) -> Mailer:
    return cast(Mailer, request.app.state.mailer)


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """A GET request commits each statement. Any other request is one transaction."""
    if request.method == "GET":
        async with request.app.state.read_session_factory() as session:
            yield session
    else:
        async with request.app.state.session_factory() as session:
            yield session
            await session.commit()


AppSettings = Annotated[Settings, Depends(get_settings)]
AppMailer = Annotated[Mailer, Depends(get_mailer)]
ClientAddress = Annotated[str, Depends(get_client_address)]
# The function scope commits before the response starts, so a failed commit is never a 200.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]


async def get_token_claims(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> TokenClaims:
    if credentials is None:
        raise UnauthorizedError("Authorization header has no bearer token")
    return decode_token(request.app.state.settings, encoded_token=credentials.credentials)


# The token may have been revoked; only CurrentAccount authenticates a request.
BearerClaims = Annotated[TokenClaims, Depends(get_token_claims)]


async def get_current_account(session: DatabaseSession, claims: BearerClaims) -> Account:
    return await authenticate_token(session, claims=claims)


CurrentAccount = Annotated[Account, Depends(get_current_account)]


def require_role(account: Account, *roles: Role) -> Account:
    if account.role not in roles:
        raise WrongRoleError(f"Route requires role {' or '.join(roles)}, got {account.role}")
    return account


async def get_registered_account(account: CurrentAccount) -> Account:
    return require_role(account, Role.MEMBER, Role.TRAINER)


async def get_current_member(account: CurrentAccount) -> Account:
    return require_role(account, Role.MEMBER)


async def get_current_trainer(account: CurrentAccount) -> Account:
    return require_role(account, Role.TRAINER)


RegisteredAccount = Annotated[Account, Depends(get_registered_account)]
CurrentMember = Annotated[Account, Depends(get_current_member)]
CurrentTrainer = Annotated[Account, Depends(get_current_trainer)]
