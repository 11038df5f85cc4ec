import asyncio
from datetime import UTC, datetime

from appstoreserverlibrary.api_client import APIError, APIException, AsyncAppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from cryptography import x509
from pydantic import FilePath, field_validator
from pydantic_settings import SettingsConfigDict

from app.config import EnvironmentSettings
from app.models.purchase import Purchase
from app.services.stores.verifier import (
    InvalidPurchaseError,
    PurchaseStatus,
    ReceiptVerifier,
    StoreUnavailableError,
    parse_account_id,
    parse_product_id,
)

# App Review buys in Sandbox with the release build. The library's other environments skip
# signature checks and must never be listed here.
ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)
UNKNOWN_TRANSACTION_ERRORS = {
    APIError.TRANSACTION_ID_NOT_FOUND,
    APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
}


class AppStoreSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_")

    bundle_id: str
    apple_id: int
    issuer_id: str
    key_id: str
    private_key_path: FilePath
    root_certificate_path: FilePath

    @field_validator("root_certificate_path")
    @classmethod
    def require_der_certificate(cls, path: FilePath) -> FilePath:
        """The library would report an unreadable root as a defect of every receipt."""
        x509.load_der_x509_certificate(path.read_bytes())
        return path


class AppStoreVerifier(ReceiptVerifier):
    def __init__(self, settings: AppStoreSettings) -> None:
        self.decoders = {
            environment: SignedDataVerifier(
                root_certificates=[settings.root_certificate_path.read_bytes()],
                enable_online_checks=True,
                environment=environment,
                bundle_id=settings.bundle_id,
                app_apple_id=settings.apple_id,
            )
            for environment in ENVIRONMENTS
        }
        self.clients = {
            environment: AsyncAppStoreServerAPIClient(
                signing_key=settings.private_key_path.read_bytes(),
                key_id=settings.key_id,
                issuer_id=settings.issuer_id,
                bundle_id=settings.bundle_id,
                environment=environment,
            )
            for environment in ENVIRONMENTS
        }

    async def verify_receipt(self, purchase_token: str) -> PurchaseStatus:
        # Decoding runs in a thread because its certificate revocation (OCSP) requests block.
        environment, purchase_id = await asyncio.to_thread(self.decode_receipt, purchase_token)
        # A transaction signed before a refund stays valid, so only the API knows the status.
        return await self.fetch_status(environment, purchase_id)

    async def recheck_purchase(self, purchase: Purchase) -> PurchaseStatus:
        environment = Environment.SANDBOX if purchase.is_sandbox else Environment.PRODUCTION
        return await self.fetch_status(environment, purchase.store_purchase_id)

    async def aclose(self) -> None:
        for client in self.clients.values():
            await client.async_close()  # type: ignore[no-untyped-call]

    def decode_receipt(self, purchase_token: str) -> tuple[Environment, str]:
        """Returns the environment and original transaction id of a signed transaction."""
        for environment, decoder in self.decoders.items():
            try:
                transaction = decoder.verify_and_decode_signed_transaction(purchase_token)
            except VerificationException as error:
                if error.status is VerificationStatus.INVALID_ENVIRONMENT:
                    continue
                if error.status is VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise StoreUnavailableError("App Store OCSP request failed") from error
                raise InvalidPurchaseError(f"purchaseToken: {error}") from error
            return environment, str(transaction.originalTransactionId)
        raise InvalidPurchaseError("purchaseToken is from neither Production nor Sandbox")

    async def fetch_status(self, environment: Environment, purchase_id: str) -> PurchaseStatus:
        try:
            response = await self.clients[environment].get_all_subscription_statuses(purchase_id)
        except APIException as error:
            detail = f"App Store returned {error.http_status_code}, error {error.raw_api_error}"
            if error.api_error in UNKNOWN_TRANSACTION_ERRORS:
                raise InvalidPurchaseError(detail) from error
            raise StoreUnavailableError(detail) from error

        for group in response.data or []:
            for item in group.lastTransactions or []:
                if item.originalTransactionId == purchase_id:
                    return await asyncio.to_thread(self.decode_status, environment, item)
        raise InvalidPurchaseError("App Store lists no subscription for the transaction")

    def decode_status(self, environment: Environment, item: LastTransactionsItem) -> PurchaseStatus:
        decoder = self.decoders[environment]
        try:
            transaction = decoder.verify_and_decode_signed_transaction(
                item.signedTransactionInfo or ""
            )
            expiry_ms = transaction.expiresDate
            if item.status is Status.BILLING_GRACE_PERIOD:
                renewal = decoder.verify_and_decode_renewal_info(item.signedRenewalInfo or "")
                expiry_ms = renewal.gracePeriodExpiresDate
        except VerificationException as error:
            raise StoreUnavailableError(f"App Store response: {error}") from error
        if expiry_ms is None:
            raise StoreUnavailableError("App Store response has no expiry date")

        return PurchaseStatus(
            store_purchase_id=str(item.originalTransactionId),
            product_id=parse_product_id(transaction.productId),
            is_sandbox=environment is Environment.SANDBOX,
            is_active=(
                item.status in (Status.ACTIVE, Status.BILLING_GRACE_PERIOD)
                and transaction.revocationDate is None
            ),
            expires_at=datetime.fromtimestamp(expiry_ms / 1000, UTC),
            buyer_account_id=parse_account_id(transaction.appAccountToken),
        )
