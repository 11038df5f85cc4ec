from typing import Annotated, cast

from fastapi import APIRouter, Depends, Request

from app.dependencies import CurrentAccount, CurrentMember, DatabaseSession
from app.schemas.entitlement import EntitlementResponse, PurchaseVerificationRequest
from app.services.entitlements import load_entitlement
from app.services.purchases import verify_purchase
from app.services.stores.verifier import Verifiers

router = APIRouter(prefix="/entitlements", tags=["entitlements"])


async def get_verifiers(request: Request) -> Verifiers:
    return cast(Verifiers, request.app.state.verifiers)


@router.get("")
async def get_entitlement(account: CurrentAccount, session: DatabaseSession) -> EntitlementResponse:
    return await load_entitlement(session, account=account)


@router.post("/verify")
async def verify_entitlement(
    body: PurchaseVerificationRequest,
    member: CurrentMember,
    session: DatabaseSession,
    verifiers: Annotated[Verifiers, Depends(get_verifiers)],
) -> EntitlementResponse:
    """Records a bought or restored purchase and returns the account's entitlement. Idempotent.

    An expired or refunded purchase is recorded too, and grants nothing.

    Final errors: `invalid_purchase` (400), `purchase_owned_by_other_account` (409).

    Retryable errors: `purchase_pending` (409), `rate_limited` (429), `store_not_configured` (503),
    `store_unavailable` (503).
    """
    await verify_purchase(
        session,
        verifiers,
        account_id=member.id,
        store=body.store,
        purchase_token=body.purchase_token,
    )
    return await load_entitlement(session, account=member)
