"""Meal plan use cases. Requests reveal health data, so they are neither stored nor logged."""

from datetime import timedelta
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from app.models.account import Account
from app.schemas.meal_plans import (
    EmptySlot,
    MealAlternativesRequest,
    MealAlternativesResponse,
    MealPlanDay,
    MealPlanRequest,
    MealPlanResponse,
    MealResponse,
)
from app.services.entitlements import require_premium
from app.services.meals.allergies import find_safe_recipes, find_unmatched_allergies
from app.services.meals.planner import find_alternatives, plan_week
from app.services.meals.types import Slot
from app.services.rate_limits import RateLimit, commit_rate_limit

PLAN_LIMIT = RateLimit("meal_plans_per_hour", 30, timedelta(hours=1))
ALTERNATIVES_LIMIT = RateLimit("meal_alternatives_per_hour", 200, timedelta(hours=1))


async def authorize_planning(session: AsyncSession, limit: RateLimit, *, account: Account) -> None:
    await require_premium(session, account=account)
    await commit_rate_limit(session, limit, account_id=account.id)


def build_meal_plan(request: MealPlanRequest, random: Random) -> MealPlanResponse:
    recipes = find_safe_recipes(request.diet, request.allergies)
    targets = request.targets.to_nutrition()
    days = plan_week(recipes, goal=request.goal, targets=targets, random=random)
    filled_slots = {meal.slot for meal in days[0]}
    return MealPlanResponse(
        days=[MealPlanDay(meals=list(map(MealResponse.from_meal, meals))) for meals in days],
        empty_slots=[
            EmptySlot(slot=slot, reason="no_safe_recipe")
            for slot in Slot
            if slot not in filled_slots
        ],
        unmatched_allergies=find_unmatched_allergies(request.allergies),
    )


def build_meal_alternatives(
    request: MealAlternativesRequest, random: Random, *, slot: Slot, replaced_recipe_id: str
) -> MealAlternativesResponse:
    meals = find_alternatives(
        find_safe_recipes(request.diet, request.allergies),
        slot=slot,
        replaced_recipe_id=replaced_recipe_id,
        targets=request.targets.to_nutrition(),
        random=random,
    )
    return MealAlternativesResponse(alternatives=list(map(MealResponse.from_meal, meals)))
