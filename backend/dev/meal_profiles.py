"""Derives meal plan requests from bodies as the app does, for tests and benchmarks."""

from dataclasses import dataclass

from app.schemas.meal_plans import MIN_DAILY_KCAL, DailyTargets, MealPlanRequest
from app.services.meals.types import Diet, Goal, Nutrition

SEX_CONSTANTS = {"female": -161, "male": 5, "other": -78}
ACTIVITY_FACTORS = (1.2, 1.375, 1.55, 1.725)
GOAL_ADJUSTMENTS_KCAL = {Goal.LOSE_FAT: -500, Goal.BUILD_STRENGTH: 250}


@dataclass(frozen=True)
class Profile:
    sex: str
    age: int
    height_cm: float
    weight_kg: float
    activity_factor: float
    goal: Goal
    diet: Diet
    allergies: list[str]

    def compute_targets(self) -> Nutrition:
        bmr = 10 * self.weight_kg + 6.25 * self.height_cm - 5 * self.age + SEX_CONSTANTS[self.sex]
        adjustment = GOAL_ADJUSTMENTS_KCAL.get(self.goal, 0)
        kcal = max(MIN_DAILY_KCAL, round(bmr * self.activity_factor + adjustment))
        protein_g = 1.6 * self.weight_kg
        return Nutrition(kcal, protein_g, max(0, kcal * 0.75 / 4 - protein_g), kcal * 0.25 / 9)

    def create_request(self) -> MealPlanRequest:
        kcal, protein_g, carb_g, fat_g = self.compute_targets()
        targets = DailyTargets(
            kcal=kcal, protein_g=round(protein_g, -1), carb_g=round(carb_g, -1), fat_g=round(fat_g)
        )
        return MealPlanRequest(
            goal=self.goal, targets=targets, diet=self.diet, allergies=self.allergies
        )
