"""The interface between the purchase rules and a store."""

from abc import ABC, abstractmethod
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from app.errors import ApiError
from app.models.purchase import ProductId, Purchase, Store


class InvalidPurchaseError(ApiError):
    status_code = 400
    code = "invalid_purchase"


class PurchasePendingError(ApiError):
    status_code = 409
    code = "purchase_pending"


class StoreUnavailableError(ApiError):
    status_code = 503
    code = "store_unavailable"


@dataclass(frozen=True, kw_only=True)
class PurchaseStatus:
    """The current state of a subscription according to its store."""

    store_purchase_id: str
    product_id: ProductId
    is_sandbox: bool
    is_active: bool
    expires_at: datetime
    buyer_account_id: UUID | None = None
    replaced_purchase_id: str | None = None
    needs_acknowledgement: bool = False


class ReceiptVerifier(ABC):
    @abstractmethod
    async def verify_receipt(self, purchase_token: str) -> PurchaseStatus:
        """Authenticates a `purchase_token` sent by the app and fetches its current status."""

    @abstractmethod
    async def recheck_purchase(self, purchase: Purchase) -> PurchaseStatus:
        """Fetches the current status of a stored `purchase`, and acknowledges it if required."""

    @abstractmethod
    async def aclose(self) -> None:
        """Closes the connections to the store."""


Verifiers = Mapping[Store, ReceiptVerifier]


def parse_product_id(value: str | None) -> ProductId:
    try:
        return ProductId(value or "")
    except ValueError as error:
        raise InvalidPurchaseError(f"Product {value} is not a premium subscription") from error


def parse_account_id(value: str | None) -> UUID | None:
    """A purchase made outside the app, such as a redeemed code, carries no account id."""
    try:
        return UUID(value or "")
    except ValueError:
        return None
