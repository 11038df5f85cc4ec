from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class ProductId(StrEnum):
    MONTHLY = "ringside.premium.monthly"
    YEARLY = "ringside.premium.yearly"


class Purchase(Base):
    """A subscription as its store reported it at `checked_at`.

    `is_active` alone grants premium. Comparing `expires_at` with the clock would remove premium
    whenever a store outage delays the confirmation of a renewal.
    """

    __tablename__ = "purchases"

    store: Mapped[Store] = mapped_column(primary_key=True)
    # Apple's original transaction id or Google's purchase token. Neither changes on renewal.
    store_purchase_id: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    product_id: Mapped[ProductId]
    is_sandbox: Mapped[bool]
    is_active: Mapped[bool]
    is_replaced: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime]
    checked_at: Mapped[datetime]
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)

    def accepts_check(self, checked_at: datetime) -> bool:
        """Store responses can arrive out of order; the request that began last decides."""
        return not self.is_replaced and checked_at >= self.checked_at
