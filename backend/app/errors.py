"""API errors. Clients branch on `code`, so a released code never changes.

An error that only one service raises is declared in that service's module.
"""

from typing import ClassVar


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, detail: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(detail)
        self.detail = detail
        self.headers = headers


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"

    def __init__(self, detail: str) -> None:
        super().__init__(detail, {"WWW-Authenticate": "Bearer"})


class WrongRoleError(ApiError):
    status_code = 403
    code = "wrong_role"


class PremiumRequiredError(ApiError):
    status_code = 403
    code = "premium_required"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConcurrentDeletionError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("A record was deleted while the request was using it")


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, limit_name: str, retry_after_seconds: int) -> None:
        super().__init__(
            f"Rate limit {limit_name} exceeded; retry after {retry_after_seconds} s",
            {"Retry-After": str(retry_after_seconds)},
        )
        self.retry_after_seconds = retry_after_seconds


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"
