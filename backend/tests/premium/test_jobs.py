import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import update

from app.jobs import Job, run_job_if_due
from app.main import create_app
from app.models.job_schedule import JobSchedule
from app.models.purchase import Purchase
from tests.helpers import run_job
from tests.premium.helpers import (
    NEXT_MONTH,
    NEXT_YEAR,
    YESTERDAY,
    get_expiry,
)


@pytest.fixture
def job():
    return Job("example", timedelta(hours=1), AsyncMock())


async def test_concurrent_workers_run_a_job_once(app, job):
    await asyncio.gather(*(run_job_if_due(job, app.state) for _ in range(8)))

    assert job.run.await_count == 1


async def test_running_job_is_skipped_by_other_workers(app, job):
    async def poll_again(state):
        await run_job_if_due(job, state)

    await run_job_if_due(Job(job.name, job.interval, poll_again), app.state)

    assert job.run.await_count == 0


async def test_running_job_does_not_block_another_job(app, job):
    await run_job_if_due(
        Job("other", job.interval, lambda state: run_job_if_due(job, state)), app.state
    )

    assert job.run.await_count == 1


@pytest.mark.parametrize(("due_at", "expected_run_count"), [(NEXT_MONTH, 1), (YESTERDAY, 2)])
async def test_stored_due_time_decides_the_next_run(
    app, job, session_factory, due_at, expected_run_count
):
    await run_job_if_due(job, app.state)
    async with session_factory.begin() as session:
        await session.execute(update(JobSchedule).values(due_at=due_at))

    await run_job_if_due(job, app.state)

    assert job.run.await_count == expected_run_count


async def test_failed_job_stays_due(app, job):
    job.run.side_effect = [RuntimeError("Job failed"), None]
    with pytest.raises(RuntimeError):
        await run_job_if_due(job, app.state)

    await run_job_if_due(job, app.state)

    assert job.run.await_count == 2


async def test_lifespan_starts_the_scheduler(app, settings, job, monkeypatch):
    polled_jobs = asyncio.Queue()

    async def record_poll(polled_job, _):
        await polled_jobs.put(polled_job)

    monkeypatch.setattr("app.jobs.JOBS", [job])
    monkeypatch.setattr("app.jobs.POLL_INTERVAL_SECONDS", 0.01)
    monkeypatch.setattr("app.jobs.run_job_if_due", record_poll)
    worker = create_app(settings, mailer=app.state.mailer)

    async with worker.router.lifespan_context(worker):
        assert await asyncio.wait_for(polled_jobs.get(), timeout=30) is job


async def test_registered_job_rechecks_purchases(app, subscription, member_client, session_factory):
    subscription.expires_at = NEXT_YEAR
    async with session_factory.begin() as session:
        await session.execute(update(Purchase).values(next_check_at=YESTERDAY))

    await run_job(app, "recheck_purchases")

    assert await get_expiry(member_client) == NEXT_YEAR
