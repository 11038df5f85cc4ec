"""Fills a development database with sample trainers, clients, chats and summaries."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from fastapi import FastAPI
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.account import Account, Role
from app.models.connection import Connection, ConnectionState, SharedSummary
from app.models.message import Message, MessageKind
from app.models.trainer import Rating
from app.services.accounts import get_or_create_account, load_account, register_account
from dev.clients import SAMPLE_CLIENTS, WEEK_COUNT, SampleClient
from dev.purchases import grant_premium
from dev.trainers import MAYA, SAMPLE_TRAINERS, create_verified_profile

REQUESTER_EMAIL = "jo@example.com"


async def create_account(session: AsyncSession, email: str, name: str, role: Role) -> Account:
    account = await get_or_create_account(session, email=email)
    await register_account(session, account=account, display_name=name, role=role)
    return account


async def seed_trainers(session: AsyncSession) -> None:
    raters = [
        await create_account(session, f"rater{index}@example.com", f"Rater {index}", Role.MEMBER)
        for index in range(max(len(sample.ratings) for sample in SAMPLE_TRAINERS))
    ]
    for sample in SAMPLE_TRAINERS:
        account = await create_account(session, sample.email, sample.display_name, Role.TRAINER)
        await create_verified_profile(session, account=account, sample=sample)
        session.add_all(
            Rating(trainer_id=account.id, member_id=rater.id, stars=stars)
            for rater, stars in zip(raters, sample.ratings, strict=False)
        )


def seed_messages(session: AsyncSession, connection: Connection, client: SampleClient) -> None:
    for seq, sample in enumerate(client.messages, start=1):
        is_from_member = sample.sender_role is Role.MEMBER
        sent_at = datetime.now(UTC) - timedelta(hours=sample.age_hours)
        session.add(
            Message(
                connection_id=connection.id,
                seq=seq,
                sender_id=connection.member_id if is_from_member else connection.trainer_id,
                client_id=uuid4(),
                kind=MessageKind.TEXT,
                body=sample.body,
                sent_at=sent_at,
                read_at=sent_at + timedelta(minutes=5) if sample.is_read else None,
            )
        )
        connection.last_seq = seq
        if sample.is_read:
            connection.member_read_seq = connection.trainer_read_seq = seq


def seed_summaries(session: AsyncSession, connection: Connection, client: SampleClient) -> None:
    today = datetime.now(UTC).date()
    for index in range(WEEK_COUNT):
        week_start = today - timedelta(days=today.weekday(), weeks=WEEK_COUNT - 1 - index)
        elapsed_day_count = min((today - week_start).days + 1, 7)
        fields = {}
        for category, series in client.series.items():
            values = {name: weekly_values[index] for name, weekly_values in series.items()}
            day_count = min(values.get("workout_count", 7), elapsed_day_count)
            fields[category] = values | {"day_count": day_count}
        session.add(
            SharedSummary(connection_id=connection.id, week_start=week_start, fields=fields)
        )


async def seed_client(session: AsyncSession, trainer: Account, client: SampleClient) -> None:
    member = await create_account(session, client.email, client.display_name, Role.MEMBER)
    if client.is_premium:
        await grant_premium(session, account_id=member.id)
    accepted_at = datetime.now(UTC) - timedelta(weeks=WEEK_COUNT)
    connection = Connection(
        member_id=member.id,
        trainer_id=trainer.id,
        state=ConnectionState.ACTIVE,
        shared_categories=list(client.series),
        created_at=accepted_at,
        accepted_at=accepted_at,
    )
    session.add(connection)
    await session.flush()
    seed_messages(session, connection, client)
    if client.series:
        seed_summaries(session, connection, client)


async def seed_database(app: FastAPI) -> None:
    """Leaves a database that was seeded before as it is."""
    async with app.state.session_factory.begin() as session:
        if await session.scalar(select(Account.id).filter_by(email=REQUESTER_EMAIL)):
            return
        await seed_trainers(session)
        trainer = await load_account(session, email=MAYA.email)
        for client in SAMPLE_CLIENTS:
            await seed_client(session, trainer, client)
        requester = await create_account(session, REQUESTER_EMAIL, "Jo Whitfield", Role.MEMBER)
        session.add(
            Connection(
                member_id=requester.id,
                trainer_id=trainer.id,
                state=ConnectionState.REQUESTED,
                note="Getting back to lifting after a year off.",
                created_at=datetime.now(UTC) - timedelta(hours=2),
            )
        )
