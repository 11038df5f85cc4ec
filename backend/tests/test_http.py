import pytest
from sqlalchemy import delete

from app.main import MAX_BODY_BYTES
from app.models.account import Account

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_health_route_succeeds(client):
    assert (await client.get("/health")).status_code == 204


async def test_reachability_probe_answers_head_with_204(client):
    assert (await client.head("/reachability")).status_code == 204


async def test_responses_are_not_cacheable(member_client):
    assert (await member_client.get("/account")).headers["Cache-Control"] == "no-store"


async def test_unknown_route_has_an_error_code(client):
    assert (await client.get("/unknown")).json()["code"] == "not_found"


async def test_dev_routes_are_absent(client):
    assert (await client.get("/dev/latest-code")).status_code == 404


async def test_malformed_json_is_an_invalid_request(client):
    response = await client.post("/auth/code", content="{", headers=JSON_HEADERS)

    assert response.json()["code"] == "invalid_request"


async def test_deeply_nested_json_is_refused(client):
    response = await client.post("/auth/code", content="[" * 100_000, headers=JSON_HEADERS)

    assert response.is_client_error


async def test_oversized_body_is_refused(client):
    response = await client.post("/auth/code", json={"email": "a" * MAX_BODY_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_oversized_chunked_body_is_refused(client):
    async def generate_chunks():
        for _ in range(2):
            yield b" " * MAX_BODY_BYTES

    response = await client.post("/auth/code", content=generate_chunks(), headers=JSON_HEADERS)

    assert response.json()["code"] == "body_too_large"


@pytest.mark.parametrize("path", ["/account", "/trainers"])
async def test_pooled_connection_is_transactional_after_a_read(
    member_client, session_factory, path
):
    await member_client.get(path)

    async with session_factory() as session:
        await session.execute(delete(Account))
        await session.rollback()

    assert (await member_client.get("/account")).status_code == 200
