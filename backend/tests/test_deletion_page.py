import re

import pytest

from tests.helpers import expire_windows

UNKNOWN_EMAIL = "unknown@example.com"


async def request_code(client, email):
    return await client.post("/delete-account", data={"email": email})


async def submit_code(client, email, code):
    return await client.post("/delete-account/confirmation", data={"email": email, "code": code})


async def has_account(client):
    return (await client.get("/account")).is_success


@pytest.fixture
async def code(client, member, inbox):
    await request_code(client, member.email)
    return inbox.find_latest_code(member.email)


async def test_mailed_code_deletes_the_account(client, member, member_client, code):
    response = await submit_code(client, member.email, code)

    assert "Your account is deleted" in response.text
    assert not await has_account(member_client)


async def test_spaces_and_letter_case_are_ignored(client, member, member_client, inbox):
    typed_email = f" {member.email.upper()} "
    await request_code(client, typed_email)

    await submit_code(client, typed_email, " ".join(inbox.find_latest_code(member.email)))

    assert not await has_account(member_client)


async def test_unknown_address_gets_the_same_pages(client, member, inbox):
    async def collect_pages(email):
        responses = [
            await request_code(client, email),
            await request_code(client, email),
            await submit_code(client, email, inbox.find_latest_code(email)),
            await request_code(client, email),
        ]
        return [(response.status_code, response.text.replace(email, "")) for response in responses]

    assert await collect_pages(UNKNOWN_EMAIL) == await collect_pages(member.email)


async def test_wrong_code_deletes_nothing(client, member, member_client, code):
    response = await submit_code(client, member.email, f"{(int(code) + 1) % 1_000_000:06d}")

    assert "Check it and try again" in response.text
    assert await has_account(member_client)


async def test_short_code_gets_a_hint(client, member, code):
    assert "Enter the 6 digits" in (await submit_code(client, member.email, code[:5])).text


async def test_sign_in_code_deletes_nothing(client, member, member_client, inbox):
    await client.post("/auth/code", json={"email": member.email})

    await submit_code(client, member.email, inbox.find_latest_code())

    assert await has_account(member_client)


async def test_deletion_code_does_not_sign_in(client, member, code):
    response = await client.post("/auth/verify", json={"email": member.email, "code": code})

    assert response.json()["code"] == "expired_code"


async def test_reloading_keeps_the_code_form(client, member, code):
    for _ in range(6):
        response = await request_code(client, member.email)

    assert 'name="code"' in response.text
    assert "less than a minute ago" in response.text


async def test_rate_limit_names_the_wait(client, session_factory):
    for _ in range(6):
        response = await request_code(client, UNKNOWN_EMAIL)
        await expire_windows(session_factory, "codes_per_minute")

    assert response.status_code == 429
    assert re.search(r"Try again in \d+ min", response.text)


async def test_malformed_address_is_shown_again_as_text(client):
    response = await request_code(client, '"><b>sam')

    assert response.status_code == 422
    assert 'value="&#34;&gt;&lt;b&gt;sam"' in response.text


async def test_policy_allows_no_script(client):
    policy = (await client.get("/delete-account")).headers["Content-Security-Policy"]

    assert "default-src 'none'" in policy
    assert "script-src" not in policy


async def test_linked_assets_are_served(client):
    paths = re.findall(r'"(/static/[^"]+)"', (await client.get("/delete-account")).text)

    assert {(await client.get(path)).status_code for path in paths} == {200}
