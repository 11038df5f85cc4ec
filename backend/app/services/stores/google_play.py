import time
from dataclasses import replace
from datetime import UTC, datetime
from urllib.parse import quote

import httpx
from google.auth import crypt, jwt
from pydantic import AliasChoices, AliasPath, AwareDatetime, BaseModel, Field, FilePath
from pydantic.alias_generators import to_camel
from pydantic_settings import SettingsConfigDict

from app.config import EnvironmentSettings
from app.models.purchase import Purchase
from app.services.stores.verifier import (
    InvalidPurchaseError,
    PurchasePendingError,
    PurchaseStatus,
    ReceiptVerifier,
    StoreUnavailableError,
    parse_account_id,
    parse_product_id,
)

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
OAUTH_TOKEN_URL = "https://oauth2.googleapis.com/token"
ASSERTION_LIFETIME_SECONDS = 3600
ACCESS_TOKEN_MARGIN_SECONDS = 60
# CANCELED means that renewal is off; the paid period continues until `expiryTime`.
PAID_STATES = {"ACTIVE", "IN_GRACE_PERIOD", "CANCELED"}
# 410: the subscription expired more than 60 days ago.
INVALID_TOKEN_STATUS_CODES = {400, 404, 410}


class GooglePlaySettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="GOOGLE_PLAY_")

    package_name: str
    service_account_path: FilePath


class ServiceAccountKey(BaseModel, hide_input_in_errors=True):
    client_email: str
    private_key: str
    private_key_id: str


class AccessTokenResponse(BaseModel):
    access_token: str
    expires_in: int


class LineItem(BaseModel, alias_generator=to_camel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class Subscription(BaseModel, alias_generator=to_camel):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[LineItem] = []
    linked_purchase_token: str | None = None
    test_purchase: dict[str, object] | None = None
    account_id: str | None = Field(
        default=None,
        validation_alias=AliasChoices(
            AliasPath("externalAccountIdentifiers", "obfuscatedExternalAccountId"),
            # A resubscription in the Play Store names the account of the expired subscription.
            AliasPath(
                "outOfAppPurchaseContext",
                "expiredExternalAccountIdentifiers",
                "obfuscatedExternalAccountId",
            ),
        ),
    )


def convert_subscription(subscription: Subscription, purchase_token: str) -> PurchaseStatus:
    state = subscription.subscription_state.removeprefix("SUBSCRIPTION_STATE_")
    if state == "PENDING":
        raise PurchasePendingError("Google Play has not received the payment yet")
    # The item that a deferred plan change adds has no `expiryTime` until it starts.
    periods = [
        (item.expiry_time, item.product_id) for item in subscription.line_items if item.expiry_time
    ]
    if state == "PENDING_PURCHASE_CANCELED" or not periods:
        raise InvalidPurchaseError(f"Subscription in state {state} has no paid period")

    expires_at, product_id = max(periods)
    is_active = state in PAID_STATES and expires_at > datetime.now(UTC)
    return PurchaseStatus(
        store_purchase_id=purchase_token,
        product_id=parse_product_id(product_id),
        is_sandbox=subscription.test_purchase is not None,
        is_active=is_active,
        expires_at=expires_at,
        buyer_account_id=parse_account_id(subscription.account_id),
        replaced_purchase_id=subscription.linked_purchase_token,
        needs_acknowledgement=(
            is_active and subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        ),
    )


class GooglePlayVerifier(ReceiptVerifier):
    def __init__(self, settings: GooglePlaySettings) -> None:
        key = ServiceAccountKey.model_validate_json(settings.service_account_path.read_bytes())
        self.client_email = key.client_email
        self.signer = crypt.RSASigner.from_string(key.private_key, key.private_key_id)  # type: ignore[no-untyped-call]
        self.client = httpx.AsyncClient(
            base_url=f"{API_URL}/applications/{settings.package_name}/purchases"
        )
        self.access_token = ""
        self.access_token_expiry = 0.0

    async def verify_receipt(self, purchase_token: str) -> PurchaseStatus:
        path = f"/subscriptionsv2/tokens/{quote(purchase_token, safe='')}"
        response = await self.send_request("GET", path)
        if response.is_success:
            subscription = Subscription.model_validate_json(response.content)
            return convert_subscription(subscription, purchase_token)
        detail = f"Google Play returned {response.status_code}"
        if response.status_code in INVALID_TOKEN_STATUS_CODES:
            raise InvalidPurchaseError(detail)
        raise StoreUnavailableError(detail)

    async def recheck_purchase(self, purchase: Purchase) -> PurchaseStatus:
        status = await self.verify_receipt(purchase.store_purchase_id)
        if not status.needs_acknowledgement:
            return status
        # Google refunds a purchase that neither the app nor the server acknowledges in 3 days.
        token = quote(status.store_purchase_id, safe="")
        path = f"/subscriptions/{status.product_id}/tokens/{token}:acknowledge"
        response = await self.send_request("POST", path, body={})
        return replace(status, needs_acknowledgement=not response.is_success)

    async def aclose(self) -> None:
        await self.client.aclose()

    async def send_request(self, method: str, path: str, body: object = None) -> httpx.Response:
        if time.time() >= self.access_token_expiry:
            await self.refresh_access_token()
        headers = {"Authorization": f"Bearer {self.access_token}"}
        response = await self.client.request(method, path, headers=headers, json=body)
        if response.status_code == 401:
            self.access_token_expiry = 0.0
        return response

    async def refresh_access_token(self) -> None:
        """Uses httpx because a timeout cannot cancel the blocking refresh of google-auth."""
        now = int(time.time())
        claims = {
            "iss": self.client_email,
            "scope": OAUTH_SCOPE,
            "aud": OAUTH_TOKEN_URL,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME_SECONDS,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(self.signer, claims).decode(),  # type: ignore[no-untyped-call]
        }
        response = await self.client.post(OAUTH_TOKEN_URL, data=form)
        if not response.is_success:
            raise StoreUnavailableError(f"Google OAuth returned {response.status_code}")
        grant = AccessTokenResponse.model_validate_json(response.content)
        self.access_token = grant.access_token
        self.access_token_expiry = now + grant.expires_in - ACCESS_TOKEN_MARGIN_SECONDS
