"""Fixed-window rate limits. The counters live in PostgreSQL, so all workers share them."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import text, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import RateLimitedError
from app.models.rate_limit import RateLimitWindow
from app.services.account_lock import lock_account

# Textual SQL, because SQLAlchemy compiles an ON CONFLICT construct again on every execution.
INCREMENT_WINDOW = text("""
    INSERT INTO rate_limit_windows AS stored (limit_name, subject, request_count, expires_at)
    VALUES (:limit_name, :subject, 1, :expires_at)
    ON CONFLICT (limit_name, subject) DO UPDATE SET
        request_count = CASE WHEN stored.expires_at > :now THEN stored.request_count + 1 ELSE 1 END,
        expires_at = CASE WHEN stored.expires_at > :now THEN stored.expires_at ELSE :expires_at END
    RETURNING request_count, expires_at
""")


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta
    error_type: type[RateLimitedError] = RateLimitedError


async def consume_rate_limit(session: AsyncSession, limit: RateLimit, *, subject: str) -> None:
    """Counts one request of `subject` in the caller's transaction; a rollback undoes it."""
    now = datetime.now(UTC)
    parameters = {
        "limit_name": limit.name,
        "subject": subject,
        "now": now,
        "expires_at": now + limit.window,
    }
    window = (await session.execute(INCREMENT_WINDOW, parameters)).one()
    if window.request_count > limit.max_requests:
        raise limit.error_type(limit.name, math.ceil((window.expires_at - now).total_seconds()))


async def commit_rate_limit(session: AsyncSession, limit: RateLimit, *, account_id: UUID) -> None:
    """Counts a request even if it then fails, and releases the connection before slow work."""
    # `subject` is no foreign key, so only the lock prevents a window for a deleted account.
    await lock_account(session, account_id)
    await consume_rate_limit(session, limit, subject=str(account_id))
    await session.commit()


async def refund_rate_limit(session: AsyncSession, limit: RateLimit, *, subject: str) -> None:
    await session.execute(
        update(RateLimitWindow)
        .where(RateLimitWindow.limit_name == limit.name, RateLimitWindow.subject == subject)
        .values(request_count=RateLimitWindow.request_count - 1)
    )
