from fastapi import APIRouter

from app.routes import account, auth, coaching, deletion_page, entitlements, health, meal_plans
from app.schemas.base import ErrorResponse

api_router = APIRouter(
    responses={
        "4XX": {"model": ErrorResponse, "description": "Refused request"},
        "5XX": {"model": ErrorResponse, "description": "Server failure"},
    }
)
api_router.include_router(health.router)
api_router.include_router(auth.router)
api_router.include_router(account.router)
api_router.include_router(entitlements.router)
api_router.include_router(meal_plans.router)
api_router.include_router(coaching.router)
api_router.include_router(deletion_page.router)
