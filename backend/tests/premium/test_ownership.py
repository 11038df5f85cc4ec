import asyncio

from tests.helpers import get_error
from tests.premium.helpers import has_premium, post_receipt

OWNERSHIP_ERROR = (409, "purchase_owned_by_other_account")


async def test_second_device_restores_the_purchase(subscription, member, create_client):
    response = await post_receipt(await create_client(member), subscription.receipt)

    assert response.json()["premium"] is True


async def test_other_account_cannot_restore_the_purchase(subscription, other_client):
    assert get_error(await post_receipt(other_client, subscription.receipt)) == OWNERSHIP_ERROR
    assert not await has_premium(other_client)


async def test_other_account_cannot_claim_before_the_buyer(store, member, other_client):
    receipt = store.create_subscription(account_id=member.id).receipt

    assert get_error(await post_receipt(other_client, receipt)) == OWNERSHIP_ERROR


async def test_account_deletion_removes_its_purchases(subscription, delete_member, load_purchases):
    await delete_member()

    assert await load_purchases() == []


async def test_purchase_of_a_deleted_account_is_restorable(
    subscription, delete_member, other_client
):
    await delete_member()

    await post_receipt(other_client, subscription.receipt)

    assert await has_premium(other_client)


async def test_resubscription_moves_to_its_new_buyer(
    app_store, member, member_client, other_client
):
    subscription = app_store.create_subscription()
    await post_receipt(other_client, subscription.receipt)
    subscription.account_id = member.id

    await post_receipt(member_client, subscription.receipt)

    assert [await has_premium(member_client), await has_premium(other_client)] == [True, False]


async def test_concurrent_claims_grant_one_account(store, create_account, create_client):
    clients = [await create_client(await create_account()) for _ in range(8)]
    receipt = store.create_subscription().receipt

    responses = await asyncio.gather(*(post_receipt(client, receipt) for client in clients))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7
    assert sum([await has_premium(client) for client in clients]) == 1


async def test_concurrent_retries_store_one_purchase(store, member_client, load_purchases):
    receipt = store.create_subscription().receipt

    responses = await asyncio.gather(*(post_receipt(member_client, receipt) for _ in range(8)))

    assert [response.json()["premium"] for response in responses] == [True] * 8
    assert len(await load_purchases()) == 1


async def test_deletion_during_verification_is_unauthorized(store, member_client, delete_member):
    store.run_before_next_response(delete_member)

    response = await post_receipt(member_client, store.create_subscription().receipt)

    assert get_error(response) == (401, "unauthorized")
