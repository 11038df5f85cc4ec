from datetime import datetime
from typing import Literal

from pydantic import Field

from app.models.purchase import ProductId, Store
from app.schemas.base import Schema

# A signed App Store transaction with its certificate chain is about 6 KB.
MAX_PURCHASE_TOKEN_LENGTH = 16 * 1024


class PurchaseVerificationRequest(Schema):
    store: Store
    product_id: ProductId = Field(
        description="The product that was bought. After a plan change the store's record decides."
    )
    purchase_token: str = Field(
        pattern=r"^[!-~]+$",
        max_length=MAX_PURCHASE_TOKEN_LENGTH,
        description="The App Store's signed transaction (JWS) or Google Play's purchase token.",
    )


class EntitlementResponse(Schema):
    premium: bool = Field(description="Always true for a trainer.")
    product_id: ProductId | None
    expires_at: datetime | None = Field(
        description="Can be in the past while `premium` is true, until the store is reachable."
    )
    source: Literal["store"] | None
