import pytest

from tests.coaching.helpers import create_connection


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
