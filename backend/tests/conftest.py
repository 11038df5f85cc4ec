from contextlib import AsyncExitStack
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from app.config import Settings
from app.errors import DatabaseUnavailableError
from app.main import create_app
from app.models.account import Account, Role
from app.models.base import Base
from app.services.mail import Mailer
from app.services.tokens import issue_token
from dev.database import create_temporary_database
from dev.inbox import run_inbox
from dev.purchases import create_fake_verifiers, grant_premium
from dev.trainers import create_verified_profile
from tests.coaching.helpers import User
from tests.helpers import connect_client


@pytest.fixture(scope="session")
async def database_url():
    try:
        async with create_temporary_database() as url:
            yield url
    except DatabaseUnavailableError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        secret_key="test-secret-key-0123456789-0123456789",
        upload_directory=tmp_path / "uploads",
    )


@pytest.fixture
def production_environment(monkeypatch, tmp_path, settings):
    """Sets the required variables, in a working directory that has no .env file."""
    monkeypatch.chdir(tmp_path)
    monkeypatch.setenv("DATABASE_URL", str(settings.database_url))
    monkeypatch.setenv("SECRET_KEY", settings.secret_key.get_secret_value())
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SMTP_SENDER", "hello@example.com")


@pytest.fixture
async def inbox():
    async with run_inbox() as running_inbox:
        yield running_inbox


@pytest.fixture
def verifiers():
    return create_fake_verifiers()


@pytest.fixture
async def app(settings, inbox, verifiers):
    application = create_app(settings, mailer=Mailer(inbox.smtp_settings), verifiers=verifiers)
    async with application.state.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())
    async with application.router.lifespan_context(application):
        yield application


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
def create_account(session_factory):
    async def create(role=Role.MEMBER, display_name="Sam Rivera"):
        account = Account(
            email=f"{uuid4().hex}@example.com",
            role=role,
            display_name=display_name,
            terms_accepted_at=datetime.now(UTC),
        )
        async with session_factory.begin() as session:
            session.add(account)
        return account

    return create


@pytest.fixture
async def create_client(app, settings, session_factory):
    """Returns a factory of HTTP clients; with an account, the client sends a real token."""
    async with AsyncExitStack() as stack:

        async def create(account=None):
            client = connect_client(app)
            if account is not None:
                async with session_factory.begin() as session:
                    token = issue_token(session, settings, account_id=account.id)
                client.headers["Authorization"] = f"Bearer {token}"
            return await stack.enter_async_context(client)

        yield create


@pytest.fixture
async def client(create_client):
    return await create_client()


@pytest.fixture
async def member(create_account):
    return await create_account()


@pytest.fixture
async def member_client(create_client, member):
    return await create_client(member)


@pytest.fixture
async def premium_member_client(session_factory, member, member_client):
    async with session_factory.begin() as session:
        await grant_premium(session, account_id=member.id)
    return member_client


@pytest.fixture
def create_member(create_account, create_client, session_factory):
    async def create(is_premium=True):
        account = await create_account()
        if is_premium:
            async with session_factory.begin() as session:
                await grant_premium(session, account_id=account.id)
        return User(account, await create_client(account))

    return create


@pytest.fixture
def create_trainer(create_account, create_client, session_factory):
    async def create(display_name="Maya Okafor", is_verified=True):
        account = await create_account(Role.TRAINER, display_name)
        if is_verified:
            async with session_factory.begin() as session:
                await create_verified_profile(session, account=account)
        return User(account, await create_client(account))

    return create


@pytest.fixture
def execute_statement(session_factory):
    async def execute(statement):
        async with session_factory.begin() as session:
            return await session.execute(statement)

    return execute
