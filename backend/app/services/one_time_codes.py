import hashlib
import hmac
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from app.config import Settings
from app.errors import ApiError, RateLimitedError
from app.models.one_time_code import OneTimeCode
from app.models.rate_limit import RateLimitWindow
from app.services.mail import Mailer, MailUnavailableError
from app.services.rate_limits import RateLimit, consume_rate_limit, refund_rate_limit


class CodeAlreadySentError(RateLimitedError):
    code = "code_already_sent"


class WrongCodeError(ApiError):
    status_code = 400
    code = "wrong_code"


class ExpiredCodeError(ApiError):
    status_code = 400
    code = "expired_code"


CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5
ADDRESS_SEND_LIMITS = (
    RateLimit("codes_per_hour", 5, timedelta(hours=1)),
    RateLimit("codes_per_minute", 1, timedelta(minutes=1), CodeAlreadySentError),
)
# Counted per address, so that requesting a new code does not reset it.
FAILURE_LIMIT = RateLimit("code_failures_per_day", 30, timedelta(days=1))


@dataclass(frozen=True)
class CodePurpose:
    """A code is valid for one purpose. `action` completes the mail's "Enter this code to …"."""

    name: str
    action: str


SIGN_IN = CodePurpose("sign_in", "sign in to Ringside")
DELETE_ACCOUNT = CodePurpose("delete_account", "delete your Ringside account for good")
PURPOSES = (SIGN_IN, DELETE_ACCOUNT)


def compute_digest(settings: Settings, *parts: str) -> bytes:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, "\n".join(parts).encode(), hashlib.sha256)


async def send_code(
    session: AsyncSession,
    settings: Settings,
    mailer: Mailer,
    *,
    email: str,
    purpose: CodePurpose,
    client_address: str,
) -> None:
    address_key = compute_digest(settings, email).hex()
    client_key = compute_digest(settings, client_address).hex()
    ip_limit = RateLimit("codes_per_ip", settings.code_requests_per_ip_per_hour, timedelta(hours=1))
    limits = [(ip_limit, client_key), *((limit, address_key) for limit in ADDRESS_SEND_LIMITS)]
    for limit, subject in limits:
        await consume_rate_limit(session, limit, subject=subject)

    code = f"{secrets.randbelow(1_000_000):06d}"
    await session.merge(
        OneTimeCode(
            subject_digest=compute_digest(settings, purpose.name, email),
            code_digest=compute_digest(settings, purpose.name, email, code),
            attempt_count=0,
            expires_at=datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    # Releases the database connection before the SMTP exchange.
    await session.commit()

    try:
        await mailer.send_message(
            recipient=email,
            subject=f"{code} is your Ringside code",
            body=(
                f"Enter this code to {purpose.action}:\n\n{code}\n\n"
                f"It works once, for {CODE_LIFETIME_MINUTES} minutes. "
                "If you didn't ask for it, you can ignore this e-mail.\n"
            ),
        )
    except MailUnavailableError:
        for limit, subject in limits:
            await refund_rate_limit(session, limit, subject=subject)
        await session.commit()
        raise


async def redeem_code(
    session: AsyncSession, settings: Settings, *, email: str, purpose: CodePurpose, code: str
) -> None:
    stored_code = await session.get(
        OneTimeCode, compute_digest(settings, purpose.name, email), with_for_update=True
    )
    if (
        stored_code is None
        or stored_code.expires_at <= datetime.now(UTC)
        or stored_code.attempt_count >= MAX_ATTEMPTS_PER_CODE
    ):
        raise ExpiredCodeError("email has no valid code; request a new one")

    address_key = compute_digest(settings, email).hex()
    await consume_rate_limit(session, FAILURE_LIMIT, subject=address_key)
    code_digest = compute_digest(settings, purpose.name, email, code)
    if not hmac.compare_digest(stored_code.code_digest, code_digest):
        stored_code.attempt_count += 1
        # The error rolls the transaction back, which would erase both counters.
        await session.commit()
        raise WrongCodeError("code does not match the code sent to email")

    await refund_rate_limit(session, FAILURE_LIMIT, subject=address_key)
    await session.delete(stored_code)


async def delete_address_records(session: AsyncSession, settings: Settings, *, email: str) -> None:
    """Deletes the pending codes and the rate limit windows of `email`."""
    digests = [compute_digest(settings, purpose.name, email) for purpose in PURPOSES]
    await session.execute(delete(OneTimeCode).where(OneTimeCode.subject_digest.in_(digests)))
    address_key = compute_digest(settings, email).hex()
    await session.execute(delete(RateLimitWindow).filter_by(subject=address_key))
