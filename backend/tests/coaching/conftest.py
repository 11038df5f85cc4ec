import pytest

from app.models.account import Role
from dev.purchases import grant_premium
from dev.trainers import create_verified_profile
from tests.coaching.helpers import User, create_connection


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
async def member(create_member):
    return await create_member()


@pytest.fixture
async def trainer(create_trainer):
    return await create_trainer()


@pytest.fixture
async def new_trainer(create_trainer):
    return await create_trainer(is_verified=False)


@pytest.fixture
async def request_id(member, trainer):
    return (await member.request_connection(trainer)).json()["id"]


@pytest.fixture
async def connection_id(member, trainer):
    return await create_connection(member, trainer)


@pytest.fixture
def execute_statement(session_factory):
    async def execute(statement):
        async with session_factory.begin() as session:
            return await session.execute(statement)

    return execute
