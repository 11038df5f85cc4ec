from datetime import UTC, datetime

from httpx import ASGITransport, AsyncClient
from sqlalchemy import update

from app.jobs import JOBS, run_job_if_due
from app.models.rate_limit import RateLimitWindow


def connect_client(app):
    return AsyncClient(transport=ASGITransport(app), base_url="http://testserver")


def get_error(response):
    return response.status_code, response.json().get("code")


async def run_job(app, name):
    [job] = [job for job in JOBS if job.name == name]
    await run_job_if_due(job, app.state)


async def expire_windows(session_factory, *limit_names):
    async with session_factory.begin() as session:
        await session.execute(
            update(RateLimitWindow)
            .where(RateLimitWindow.limit_name.in_(limit_names))
            .values(expires_at=datetime.now(UTC))
        )
