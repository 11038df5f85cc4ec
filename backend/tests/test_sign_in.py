import asyncio
from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from app.models.one_time_code import OneTimeCode
from tests.helpers import expire_windows

EMAIL = "sam@example.com"


async def request_code(client, email=EMAIL):
    return await client.post("/auth/code", json={"email": email})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def submit_wrong_codes(client, code, count):
    for _ in range(count):
        response = await verify_code(client, f"{(int(code) + 1) % 1_000_000:06d}")
    return response


@pytest.fixture
async def code(client, inbox):
    await request_code(client)
    return inbox.find_latest_code(EMAIL)


async def test_mailed_code_gives_a_working_token(client, code):
    token = (await verify_code(client, code)).json()["token"]

    response = await client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


async def test_new_account_has_no_role(client, code):
    response = await verify_code(client, code)

    assert response.json()["account"]["role"] is None


async def test_known_address_signs_in_to_its_account(client, inbox, member):
    await request_code(client, member.email)

    response = await verify_code(client, inbox.find_latest_code(), member.email)

    assert response.json()["account"]["id"] == str(member.id)


async def test_letter_case_and_spaces_around_the_address_are_ignored(client, code):
    response = await verify_code(client, code, "  Sam@Example.COM ")

    assert response.json()["account"]["email"] == EMAIL


async def test_spaces_in_a_pasted_code_are_ignored(client, code):
    response = await verify_code(client, f" {code[:3]}\u00a0{code[3:]}\n")

    assert response.status_code == 200


async def test_wrong_code_is_not_a_401(client, code):
    response = await submit_wrong_codes(client, code, 1)

    assert (response.status_code, response.json()["code"]) == (400, "wrong_code")


async def test_code_works_on_the_fifth_attempt(client, code):
    await submit_wrong_codes(client, code, 4)

    assert (await verify_code(client, code)).status_code == 200


async def test_code_is_void_after_five_wrong_attempts(client, code):
    await submit_wrong_codes(client, code, 5)

    assert (await verify_code(client, code)).json()["code"] == "expired_code"


async def test_concurrent_requests_redeem_a_code_once(client, code):
    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


async def test_expired_code_is_rejected(client, code, session_factory):
    async with session_factory.begin() as session:
        await session.execute(update(OneTimeCode).values(expires_at=datetime.now(UTC)))

    assert (await verify_code(client, code)).json()["code"] == "expired_code"


async def test_code_is_bound_to_its_address(client, code):
    assert (await verify_code(client, code, "alex@example.com")).status_code == 400


async def test_second_code_within_a_minute_is_refused(client, code):
    response = await request_code(client)

    assert response.json()["code"] == "code_already_sent"
    assert 0 < int(response.headers["Retry-After"]) <= 60


async def test_sixth_code_within_an_hour_is_refused(client, session_factory):
    status_codes = []
    for _ in range(6):
        status_codes.append((await request_code(client)).status_code)
        await expire_windows(session_factory, "codes_per_minute")

    assert status_codes == [204] * 5 + [429]


async def test_code_requests_are_limited_per_client_address(client, settings):
    settings.code_requests_per_ip_per_hour = 2

    responses = [await request_code(client, f"user{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]


async def test_failure_count_survives_new_codes(client, inbox, session_factory):
    for _ in range(6):
        await request_code(client)
        await submit_wrong_codes(client, inbox.find_latest_code(), 5)
        await expire_windows(session_factory, "codes_per_minute", "codes_per_hour")
    await request_code(client)

    assert (await verify_code(client, inbox.find_latest_code())).status_code == 429


@pytest.mark.parametrize("email", ["", "sam", "sam@", "sam@example.com\r\nBcc: alex@example.com"])
async def test_invalid_address_is_rejected(client, email):
    assert (await request_code(client, email)).json()["code"] == "invalid_request"
