import pytest
from sqlalchemy import delete, select

from app.models.account import Account
from app.models.base import Base
from tests.coaching.helpers import SLEEP, create_connection


@pytest.mark.parametrize("role", ["member", "trainer"])
async def test_deleted_account_leaves_no_row(
    member, trainer, connection_id, create_member, create_trainer, execute_statement, role
):
    await member.set_sharing(connection_id, sleep=True)
    await member.upload_summary(connection_id, sleep=SLEEP)
    await member.rate_trainer(trainer, 5)
    for sender, recipient in [(member, trainer), (trainer, member)]:
        await sender.send_message(connection_id)
        await sender.report_user(recipient)
    await member.block_user(await create_trainer())
    await (await create_member()).block_user(trainer)
    user = {"member": member, "trainer": trainer}[role]

    await execute_statement(delete(Account).filter_by(id=user.account.id))

    for table in Base.metadata.sorted_tables:
        content = str([tuple(row) for row in await execute_statement(select(table))])
        assert user.id not in content, table.name
        assert connection_id not in content, table.name


async def test_rating_excludes_a_deleted_member(member, trainer, create_member, execute_statement):
    for stars in (5, 4, 3, 1):
        rater = await create_member()
        await create_connection(rater, trainer)
        await rater.rate_trainer(trainer, stars)

    await execute_statement(delete(Account).filter_by(id=rater.account.id))

    detail = await member.get_json(f"/trainers/{trainer.id}")
    assert (detail["rating"], detail["ratingCount"]) == (4, 3)
