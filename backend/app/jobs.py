"""Recurring jobs. Every worker polls, and PostgreSQL lets one of them run each due job."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select
from starlette.datastructures import State

from app.database import SessionFactory
from app.models.job_schedule import JobSchedule
from app.services.cleanup import delete_expired_rows, delete_orphaned_files
from app.services.purchase_rechecks import recheck_due_purchases

POLL_INTERVAL_SECONDS = 15


@dataclass(frozen=True)
class Job:
    """`run` receives `app.state`. It must be idempotent: the next poll repeats a failed run."""

    name: str
    interval: timedelta
    run: Callable[[State], Awaitable[None]]


JOBS = [
    Job(
        "recheck_purchases",
        timedelta(minutes=1),
        lambda state: recheck_due_purchases(state.session_factory, state.verifiers),
    ),
    Job(
        "delete_expired_rows",
        timedelta(minutes=10),
        lambda state: delete_expired_rows(state.session_factory),
    ),
    Job(
        "delete_orphaned_files",
        timedelta(hours=1),
        lambda state: delete_orphaned_files(state.session_factory, state.settings),
    ),
]


async def run_job_if_due(job: Job, state: State) -> None:
    session_factory: SessionFactory = state.session_factory
    async with session_factory.begin() as session:
        lock_key = func.hashtextextended(f"job:{job.name}", 0)
        query = select(func.pg_try_advisory_xact_lock(lock_key), func.now())
        has_lock, now = (await session.execute(query)).one()
        if not has_lock:
            return
        schedule = await session.get(JobSchedule, job.name)
        if schedule is None or schedule.due_at <= now:
            await job.run(state)
            await session.merge(JobSchedule(job_name=job.name, due_at=now + job.interval))


def start_scheduler(state: State) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in JOBS:
        scheduler.add_job(
            run_job_if_due,
            "interval",
            seconds=POLL_INTERVAL_SECONDS,
            args=(job, state),
            name=job.name,
            misfire_grace_time=None,
        )
    scheduler.start()
    return scheduler
