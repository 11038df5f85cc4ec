from datetime import timedelta

import pytest
from sqlalchemy import update

from app.models.trainer import ReviewState, Trainer
from tests.coaching.helpers import PDF, PROFILE, TODAY
from tests.helpers import get_error

EXPIRE_CERTIFICATIONS = update(Trainer).values(certification_expires_on=TODAY - timedelta(days=1))


async def test_new_profile_is_incomplete(new_trainer):
    profile = await new_trainer.get_json("/trainer-profile")

    assert (profile["status"], profile["certification"]) == ("incomplete", None)


async def test_saved_fields_are_returned(new_trainer):
    await new_trainer.edit_profile(**PROFILE)

    assert (await new_trainer.get_json("/trainer-profile")).items() >= PROFILE.items()


async def test_profile_is_pending_once_it_has_a_certificate_file(new_trainer):
    responses = [
        await new_trainer.edit_profile(**PROFILE),
        await new_trainer.upload_file("certificate", PDF),
    ]

    assert [response.json()["status"] for response in responses] == ["incomplete", "pending"]


async def test_editing_other_fields_keeps_the_verification(trainer):
    response = await trainer.edit_profile(bio="New", priceNote="Free", isAcceptingClients=False)

    assert response.json()["status"] == "verified"


@pytest.mark.parametrize(
    "changes", [{"displayName": "Maya Smith"}, {"certification": PROFILE["certification"]}]
)
async def test_changed_name_or_certification_unlists_the_trainer(trainer, member, changes):
    response = await trainer.edit_profile(**changes)

    assert response.json()["status"] == "pending"
    assert await member.list_trainer_names() == []


async def test_new_certificate_file_unlists_the_trainer(trainer, member):
    await trainer.upload_file("certificate", PDF)

    assert await member.list_trainer_names() == []


@pytest.mark.parametrize(("name", "status"), [("Maya Li", "pending"), ("Maya Okafor", "verified")])
async def test_account_rename_requires_review_only_for_a_new_name(trainer, name, status):
    response = await trainer.send_json("PATCH", "/account", {"displayName": name})

    assert response.json()["displayName"] == name
    assert (await trainer.get_json("/trainer-profile"))["status"] == status


async def test_expiry_unlists_the_trainer(trainer, member, execute_statement):
    await execute_statement(EXPIRE_CERTIFICATIONS)

    assert (await trainer.get_json("/trainer-profile"))["status"] == "expired"
    assert await member.list_trainer_names() == []


async def test_expired_trainer_can_edit_other_fields(trainer, execute_statement):
    await execute_statement(EXPIRE_CERTIFICATIONS)

    assert (await trainer.edit_profile(bio="Renewing")).status_code == 200


async def test_new_certification_cannot_be_expired(trainer):
    certification = PROFILE["certification"] | {"expiresOn": "2020-01-01"}

    response = await trainer.edit_profile(certification=certification)

    assert get_error(response) == (422, "certification_expired")


async def test_unlisted_trainer_keeps_existing_clients(trainer, member, connection_id):
    await trainer.edit_profile(displayName="Maya Smith")

    detail = await member.get_json(f"/trainers/{trainer.id}")

    assert (detail["isVerified"], detail["certification"]) == (False, None)
    assert (await trainer.send_message(connection_id)).status_code == 200


async def test_editing_a_rejected_profile_submits_it_again(trainer, execute_statement):
    await execute_statement(
        update(Trainer).values(review_state=ReviewState.REJECTED, rejection_reason="Bio")
    )

    profile = (await trainer.edit_profile(bio="Corrected")).json()

    assert (profile["status"], profile["rejectionReason"]) == ("pending", None)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("specialties", []),
        ("specialties", ["juggling"]),
        ("languages", ["xx"]),
        ("languages", ["English"]),
        ("bio", "a\x00"),
        ("priceNote", "\ud800"),
    ],
    ids=ascii,
)
async def test_invalid_field_is_named_in_the_error(trainer, name, value):
    response = await trainer.edit_profile(**{name: value})

    assert response.status_code == 422
    assert name in response.json()["detail"]
