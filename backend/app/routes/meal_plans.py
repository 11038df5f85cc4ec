from random import Random
from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.concurrency import run_in_threadpool

from app.dependencies import CurrentMember, DatabaseSession
from app.schemas.meal_plans import (
    MealAlternativesRequest,
    MealAlternativesResponse,
    MealPlanRequest,
    MealPlanResponse,
)
from app.services.meal_plans import (
    ALTERNATIVES_LIMIT,
    PLAN_LIMIT,
    authorize_planning,
    build_meal_alternatives,
    build_meal_plan,
)
from app.services.meals.types import Slot

router = APIRouter(prefix="/meal-plans", tags=["meal plans"])


@router.post("")
async def generate_meal_plan(
    body: MealPlanRequest, member: CurrentMember, session: DatabaseSession
) -> MealPlanResponse:
    """Answers 422 `too_few_safe_recipes` when the safe recipes cannot reach `targets.kcal`."""
    await authorize_planning(session, PLAN_LIMIT, account=member)
    return await run_in_threadpool(build_meal_plan, body, Random())


@router.post("/alternatives")
async def generate_meal_alternatives(
    body: MealAlternativesRequest,
    slot: Slot,
    replaced_recipe_id: Annotated[str, Query(alias="replacedRecipeId", max_length=100)],
    member: CurrentMember,
    session: DatabaseSession,
) -> MealAlternativesResponse:
    """`targets` holds the nutrition of the replaced meal."""
    await authorize_planning(session, ALTERNATIVES_LIMIT, account=member)
    return await run_in_threadpool(
        build_meal_alternatives, body, Random(), slot=slot, replaced_recipe_id=replaced_recipe_id
    )
