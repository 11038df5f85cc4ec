from datetime import UTC, datetime, timedelta

MONTHLY = "ringside.premium.monthly"
YEARLY = "ringside.premium.yearly"
START_TIME = datetime.now(UTC).replace(microsecond=0)
YESTERDAY = START_TIME - timedelta(days=1)
NEXT_MONTH = START_TIME + timedelta(days=30)
NEXT_YEAR = START_TIME + timedelta(days=365)


def create_receipt(store, purchase_token):
    return {"store": store, "productId": MONTHLY, "purchaseToken": purchase_token}


async def post_receipt(client, receipt):
    return await client.post("/entitlements/verify", json=receipt)


async def get_entitlement(client):
    return (await client.get("/entitlements")).json()


async def has_premium(client):
    return (await get_entitlement(client))["premium"]


async def get_expiry(client):
    return datetime.fromisoformat((await get_entitlement(client))["expiresAt"])
