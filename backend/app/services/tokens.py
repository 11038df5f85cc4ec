import time
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.config import Settings
from app.errors import UnauthorizedError
from app.models.account import AccessToken, Account
from app.services.events import close_sockets

ALGORITHM = "HS256"
AUDIENCE = "ringside-app"
TOKEN_LIFETIME = timedelta(days=90)
MAX_CACHED_TOKENS = 10_000

SELECT_TOKEN_ACCOUNT = (
    select(Account)
    .join(AccessToken)
    .where(AccessToken.id == bindparam("token_id"), Account.suspended_at.is_(None))
)


@dataclass(frozen=True)
class TokenClaims:
    account_id: UUID
    token_id: UUID
    expiry_timestamp: int


def encode_token(settings: Settings, token: AccessToken) -> str:
    claims = {
        "sub": str(token.account_id),
        "jti": str(token.id),
        "aud": AUDIENCE,
        "exp": token.expires_at,
    }
    key = jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)
    return jwt.encode(claims, key, ALGORITHM)


def issue_token(session: AsyncSession, settings: Settings, *, account_id: UUID) -> str:
    expires_at = datetime.now(UTC) + TOKEN_LIFETIME
    token = AccessToken(id=uuid4(), account_id=account_id, expires_at=expires_at)
    session.add(token)
    return encode_token(settings, token)


async def renew_token(session: AsyncSession, settings: Settings, *, claims: TokenClaims) -> str:
    """Extends the token by TOKEN_LIFETIME from now and returns its new JWT."""
    token = await session.scalar(
        update(AccessToken)
        .filter_by(id=claims.token_id)
        .values(expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
        .returning(AccessToken)
    )
    if token is None:
        raise UnauthorizedError("Bearer token was revoked during its renewal")
    return encode_token(settings, token)


@lru_cache(MAX_CACHED_TOKENS)
def verify_signature(encoded_token: str, secret_key: str) -> TokenClaims:
    try:
        claims = jwt.decode(
            encoded_token,
            jwt.Key.load(secret_key, ALGORITHM),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["sub", "jti", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("Bearer token is malformed or expired") from error
    return TokenClaims(UUID(claims["sub"]), UUID(claims["jti"]), claims["exp"])


def decode_token(settings: Settings, *, encoded_token: str) -> TokenClaims:
    """Checks the signature and the expiry. `authenticate_token` checks for revocation."""
    claims = verify_signature(encoded_token, settings.secret_key.get_secret_value())
    # A token can expire after its claims were cached.
    if claims.expiry_timestamp <= time.time():
        raise UnauthorizedError("Bearer token is expired")
    return claims


async def authenticate_token(session: AsyncSession, *, claims: TokenClaims) -> Account:
    account = await session.scalar(SELECT_TOKEN_ACCOUNT, {"token_id": claims.token_id})
    if account is None:
        raise UnauthorizedError("Bearer token is revoked")
    return account


async def revoke_token(session: AsyncSession, *, claims: TokenClaims) -> None:
    await session.execute(delete(AccessToken).filter_by(id=claims.token_id))
    await close_sockets(session, account_id=claims.account_id, token_id=claims.token_id)


async def revoke_account_tokens(session: AsyncSession, *, account_id: UUID) -> None:
    """Signs out every device of the account, and closes its sockets on commit."""
    await session.execute(delete(AccessToken).filter_by(account_id=account_id))
    await close_sockets(session, account_id=account_id)
