from fastapi import FastAPI

from app.routes import account, auth, deletion_page, entitlements, health, meal_plans
from app.routes.coaching import COACHING_ROUTERS
from app.schemas.base import ErrorResponse

# Routers are matched in order, so those with the most requests come first.
ROUTERS = (
    account.router,
    *COACHING_ROUTERS,
    entitlements.router,
    auth.router,
    meal_plans.router,
    health.router,
    deletion_page.router,
)


def register_routes(app: FastAPI) -> None:
    for router in ROUTERS:
        app.include_router(
            router,
            responses={
                "4XX": {"model": ErrorResponse, "description": "Refused request"},
                "5XX": {"model": ErrorResponse, "description": "Server failure"},
            },
        )
