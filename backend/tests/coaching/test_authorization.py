"""Calls every coaching route as each kind of caller who must not get through."""

from typing import NamedTuple
from uuid import uuid4

import pytest
from fastapi import FastAPI

from app.routes.coaching import COACHING_ROUTERS
from app.services.accounts import get_or_create_account
from tests.coaching.helpers import PROFILE, SLEEP, WEEK_START, encode_image
from tests.helpers import get_error

PUBLIC_ROUTE = ("GET", "/trainers/{trainer_id}/photos/{file_name}")
CONNECTION_PATH = "/connections/{connection_id}"
MESSAGE = {"clientId": str(uuid4()), "kind": "text", "body": "Hello"}


class Route(NamedTuple):
    method: str
    path: str
    role: str | None = None
    body: dict | None = None
    former_party_status: int = 200


ROUTES = [
    Route("GET", "/trainer-profile", "trainer"),
    Route("PUT", "/trainer-profile", "trainer", PROFILE),
    Route("PUT", "/trainer-profile/photo", "trainer"),
    Route("DELETE", "/trainer-profile/photo", "trainer"),
    Route("PUT", "/trainer-profile/certificate", "trainer"),
    Route("GET", "/trainers", "member"),
    Route("GET", "/trainers/{trainer_id}", "member"),
    Route("PUT", "/trainers/{trainer_id}/rating", "member", {"stars": 5}),
    Route("GET", "/connections"),
    Route("POST", "/connections", "member", {"trainerId": "{trainer_id}"}, 201),
    Route("PATCH", CONNECTION_PATH, "trainer", {"action": "accept"}, 409),
    Route("PATCH", CONNECTION_PATH, "trainer", {"action": "decline"}, 409),
    Route("PATCH", CONNECTION_PATH, "member", {"action": "cancel"}),
    Route("PATCH", CONNECTION_PATH, None, {"action": "end"}),
    Route("PATCH", CONNECTION_PATH, "member", {"sharing": {"sleep": True}}, 409),
    Route("GET", f"{CONNECTION_PATH}/messages"),
    Route("POST", f"{CONNECTION_PATH}/messages", None, MESSAGE, 409),
    Route("PUT", f"{CONNECTION_PATH}/read-cursor", None, {"seq": 1}, 204),
    Route("GET", "/summaries", "trainer"),
    Route("GET", "/summaries/{connection_id}"),
    Route("PUT", "/summaries/{connection_id}/{week_start}", "member", {"sleep": SLEEP}, 409),
    Route("GET", "/blocks"),
    Route("PUT", "/blocks/{account_id}", former_party_status=204),
    Route("DELETE", "/blocks/{account_id}", former_party_status=204),
    Route("POST", "/reports", None, {"accountId": "{account_id}", "reason": "spam"}, 204),
]
ROLES = ("member", "trainer")
CALLS = [(route, role) for route in ROUTES for role in ROLES if route.role in (None, role)]
WRONG_ROLE_CALLS = [
    (route, role) for route in ROUTES for role in ROLES if (route, role) not in CALLS
]
CONNECTION_CALLS = [(route, role) for route, role in CALLS if "{connection_id}" in route.path]
TRAINER_CALLS = [(route, role) for route, role in CALLS if "{trainer_id}" in str(route)]


def format_test_id(value):
    return f"{value.method} {value.path}" if isinstance(value, Route) else value


@pytest.fixture
def parties(member, trainer):
    return {"member": member, "trainer": trainer}


@pytest.fixture
async def call_route(member, trainer, connection_id):
    await trainer.send_message(connection_id)

    async def call(client, route):
        parameters = {
            "connection_id": connection_id,
            "trainer_id": trainer.id,
            "account_id": member.id if client is trainer.client else trainer.id,
            "week_start": WEEK_START,
        }
        path = route.path.format(**parameters)
        if path.startswith("/trainer-profile/"):
            return await client.request(route.method, path, files={"file": encode_image()})
        body = {
            name: value.format(**parameters) if isinstance(value, str) else value
            for name, value in (route.body or {}).items()
        }
        return await client.request(route.method, path, json=body or None)

    return call


def test_route_table_is_complete():
    app = FastAPI()
    for router in COACHING_ROUTERS:
        app.include_router(router)
    paths = app.openapi()["paths"]

    expected_routes = {(method.upper(), path) for path in paths for method in paths[path]}

    assert {(route.method, route.path) for route in ROUTES} | {PUBLIC_ROUTE} == expected_routes


async def test_every_route_requires_a_token(call_route, client):
    assert {(await call_route(client, route)).status_code for route in ROUTES} == {401}


async def test_every_route_requires_registration(call_route, create_client, session_factory):
    async with session_factory.begin() as session:
        account = await get_or_create_account(session, email="new@example.com")
    client = await create_client(account)

    assert {get_error(await call_route(client, route)) for route in ROUTES} == {(403, "wrong_role")}


@pytest.mark.parametrize(("route", "role"), WRONG_ROLE_CALLS, ids=format_test_id)
async def test_wrong_role_is_forbidden(call_route, parties, route, role):
    assert get_error(await call_route(parties[role].client, route)) == (403, "wrong_role")


@pytest.mark.parametrize(("route", "role"), CONNECTION_CALLS, ids=format_test_id)
async def test_stranger_gets_404(call_route, create_member, create_trainer, route, role):
    stranger = await (create_member() if role == "member" else create_trainer())

    assert get_error(await call_route(stranger.client, route)) == (404, "not_found")


@pytest.mark.parametrize(("route", "role"), CONNECTION_CALLS + TRAINER_CALLS, ids=format_test_id)
async def test_blocked_party_gets_404(call_route, parties, route, role):
    blocked = parties.pop(role)
    [blocker] = parties.values()
    await blocker.block_user(blocked)

    assert get_error(await call_route(blocked.client, route)) == (404, "not_found")


@pytest.mark.parametrize(("route", "role"), CALLS, ids=format_test_id)
async def test_former_party_cannot_write_to_the_connection(
    call_route, parties, connection_id, route, role
):
    await parties["member"].apply_action(connection_id, "end")

    assert (await call_route(parties[role].client, route)).status_code == route.former_party_status


@pytest.mark.parametrize("path", ["/connections", "/summaries", "/blocks"])
async def test_lists_are_empty_for_a_stranger(member, connection_id, create_trainer, path):
    await member.set_sharing(connection_id, sleep=True)
    await member.upload_summary(connection_id, sleep=SLEEP)
    await member.block_user(await create_trainer())

    assert await (await create_trainer()).get_json(path) == []
