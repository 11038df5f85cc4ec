from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from app.config import Settings
from app.errors import UnauthorizedError
from app.models.account import AccessToken, Account
from app.services.events import close_sockets

ALGORITHM = "HS256"
AUDIENCE = "ringside-app"
TOKEN_LIFETIME = timedelta(days=90)

SELECT_VALID_TOKEN = (
    select(AccessToken)
    .join(AccessToken.account)
    .options(contains_eager(AccessToken.account))
    .where(AccessToken.id == bindparam("token_id"), Account.suspended_at.is_(None))
)


@dataclass(frozen=True)
class TokenClaims:
    account_id: UUID
    token_id: UUID


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


def renew_token(settings: Settings, *, token: AccessToken) -> str:
    """Extends `token` by TOKEN_LIFETIME from now and returns its new JWT."""
    token.expires_at = datetime.now(UTC) + TOKEN_LIFETIME
    claims = {
        "sub": str(token.account_id),
        "jti": str(token.id),
        "aud": AUDIENCE,
        "exp": token.expires_at,
    }
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def issue_token(session: AsyncSession, settings: Settings, *, account_id: UUID) -> str:
    token = AccessToken(id=uuid4(), account_id=account_id)
    session.add(token)
    return renew_token(settings, token=token)


def decode_token(settings: Settings, *, encoded_token: str) -> TokenClaims:
    """Checks the signature and the expiry, but not revocation."""
    try:
        claims = jwt.decode(
            encoded_token,
            load_signing_key(settings),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["sub", "jti", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("Bearer token is malformed or expired") from error
    return TokenClaims(account_id=UUID(claims["sub"]), token_id=UUID(claims["jti"]))


async def authenticate_token(
    session: AsyncSession, settings: Settings, *, encoded_token: str
) -> AccessToken:
    claims = decode_token(settings, encoded_token=encoded_token)
    token = await session.scalar(SELECT_VALID_TOKEN, {"token_id": claims.token_id})
    if token is None:
        raise UnauthorizedError("Bearer token is revoked")
    return token


async def revoke_token(session: AsyncSession, *, token: AccessToken) -> None:
    await session.delete(token)
    await close_sockets(session, account_id=token.account_id, token_id=token.id)


async def revoke_account_tokens(session: AsyncSession, *, account_id: UUID) -> None:
    """Signs out every device of the account, and closes its sockets on commit."""
    await session.execute(delete(AccessToken).filter_by(account_id=account_id))
    await close_sockets(session, account_id=account_id)
