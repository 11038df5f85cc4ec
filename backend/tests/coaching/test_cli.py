import asyncio
import re

import pytest
from typer.testing import CliRunner

from app.cli import cli
from tests.coaching.helpers import PDF, PROFILE


@pytest.fixture
def run_command(settings):
    runner = CliRunner(
        env={
            "DATABASE_URL": str(settings.database_url),
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "UPLOAD_DIRECTORY": str(settings.upload_directory),
        }
    )
    return lambda *arguments: asyncio.to_thread(
        runner.invoke, cli, arguments, catch_exceptions=False
    )


@pytest.fixture
async def applicant(new_trainer):
    await new_trainer.edit_profile(**PROFILE)
    await new_trainer.upload_file("certificate", PDF)
    return new_trainer


def get_field(result, name):
    return re.search(rf"^{name} +(.*)$", result.output, re.MULTILINE).group(1)


async def test_pending_trainer_is_listed_with_the_certificate(run_command, applicant, settings):
    [path] = (settings.upload_directory / applicant.id).iterdir()

    assert get_field(await run_command("list-trainers"), "certificate") == str(path)


async def test_approval_lists_the_trainer_under_the_new_name(run_command, trainer, member):
    await trainer.send_json("PATCH", "/account", {"displayName": "Maya Smith"})
    revision = get_field(await run_command("list-trainers"), "revision")

    await run_command("approve-trainer", trainer.account.email.upper(), "--revision", revision)

    assert await member.list_trainer_names(search="smith") == ["Maya Smith"]


async def test_approval_of_an_outdated_revision_fails(run_command, applicant, member):
    revision = get_field(await run_command("list-trainers"), "revision")
    await applicant.edit_profile(displayName="Someone Else")

    result = await run_command("approve-trainer", applicant.account.email, "--revision", revision)

    assert (result.exit_code, await member.list_trainer_names()) == (1, [])


async def test_incomplete_profile_cannot_be_approved(run_command, new_trainer):
    result = await run_command("approve-trainer", new_trainer.account.email, "--revision", "0")

    assert result.stderr == "Profile with status incomplete cannot be approved\n"


async def test_trainer_sees_the_rejection_reason(run_command, applicant):
    await run_command("reject-trainer", applicant.account.email, "--reason", "The scan is blurred")

    profile = await applicant.get_json("/trainer-profile")

    assert (profile["status"], profile["rejectionReason"]) == ("rejected", "The scan is blurred")


async def test_unknown_email_is_an_error(run_command, app):
    result = await run_command("suspend-account", "no@example.com")

    assert (result.exit_code, result.stderr) == (1, "No account has the email no@example.com\n")


async def test_report_shows_escaped_messages(run_command, member, trainer, connection_id):
    await trainer.send_message(connection_id, "Buy\x1b[2J\nnow")
    await member.report_user(trainer)
    report_id = get_field(await run_command("list-reports"), "report")

    assert get_field(await run_command("show-report", report_id), "body") == r"Buy\x1b[2J\nnow"


async def test_report_shows_the_note_of_a_request(run_command, member, trainer):
    await member.request_connection(trainer, note="Buy now")
    await trainer.report_user(member)
    report_id = get_field(await run_command("list-reports"), "report")

    assert get_field(await run_command("show-report", report_id), "note") == "Buy now"


async def test_resolved_report_leaves_the_list(run_command, member, trainer):
    await member.report_user(trainer)

    await run_command("resolve-report", get_field(await run_command("list-reports"), "report"))

    assert (await run_command("list-reports")).output == "No unresolved reports\n"


async def test_suspension_unlists_the_trainer(run_command, member, trainer):
    await run_command("suspend-account", trainer.account.email)

    assert await member.list_trainer_names() == []


async def test_suspension_ends_connections(run_command, member, trainer, connection_id):
    await run_command("suspend-account", trainer.account.email)

    [connection] = await member.get_json("/connections")

    assert (connection["state"], connection["otherParty"]["isVerified"]) == ("ended", False)


async def test_reinstated_account_needs_a_new_token(run_command, member, create_client):
    await run_command("suspend-account", member.account.email)

    await run_command("reinstate-account", member.account.email)

    clients = [member.client, await create_client(member.account)]
    assert [(await client.get("/account")).status_code for client in clients] == [401, 200]
