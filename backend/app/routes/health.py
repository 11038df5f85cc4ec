from fastapi import APIRouter
from sqlalchemy import select

from app.dependencies import DatabaseSession

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_health(session: DatabaseSession) -> None:
    """Succeeds when the database answers."""
    await session.execute(select(1))


@router.head("/reachability", status_code=204)
async def confirm_reachability() -> None:
    """The target of the app's network probe."""
