"""The sample trainer's clients. Each series has one value per week, ending with this week."""

from dataclasses import dataclass, field

from app.models.account import Role

WEEK_COUNT = 8


@dataclass(frozen=True)
class SampleMessage:
    sender_role: Role
    age_hours: float
    body: str
    is_read: bool = True


@dataclass(frozen=True)
class SampleClient:
    email: str
    display_name: str
    is_premium: bool = False
    messages: tuple[SampleMessage, ...] = ()
    series: dict[str, dict[str, list[float]]] = field(default_factory=dict)


SAMPLE_CLIENTS = (
    SampleClient(
        email="sam@example.com",
        display_name="Sam Rivera",
        is_premium=True,
        messages=(
            SampleMessage(
                Role.TRAINER,
                26,
                "Three workouts done last week, and your sleep is up by 20 minutes a night. "
                "Nice work.",
            ),
            SampleMessage(Role.MEMBER, 25.8, "Thanks! Squats felt much easier."),
            SampleMessage(Role.TRAINER, 1.5, "Go for 62.5 kg today.", is_read=False),
            SampleMessage(
                Role.TRAINER, 1.48, "Stop a set early if your form slips.", is_read=False
            ),
        ),
        series={
            "sleep": {
                "average_minutes": [384, 392, 379, 398, 401, 388, 408, 411],
                "average_efficiency_pct": [88, 89, 87, 90, 90, 89, 91, 91],
            },
            "workouts": {
                "workout_count": [2, 3, 2, 3, 3, 2, 3, 3],
                "total_minutes": [84, 126, 90, 131, 135, 92, 140, 138],
                "average_rpe": [6.5, 6.7, 7, 7, 7.3, 7.5, 7, 7.3],
            },
        },
    ),
    SampleClient(
        email="alex@example.com",
        display_name="Alex Brandt",
        messages=(
            SampleMessage(Role.TRAINER, 220, "How did the deadlifts feel?"),
            SampleMessage(Role.MEMBER, 218, "Heavy, but good. Next week is busy at work."),
            SampleMessage(
                Role.TRAINER,
                5,
                "Your sleep is down by an hour this week. Let's keep the next session light.",
                is_read=False,
            ),
        ),
        series={
            "recovery": {
                "average_score": [72, 69, 73, 75, 73, 70, 71, 58],
                "average_resting_hr": [54, 55, 54, 53, 54, 55, 54, 59],
                "average_hrv_ms": [52, 49, 53, 55, 53, 50, 51, 41],
            },
            "sleep": {
                "average_minutes": [432, 421, 440, 448, 430, 415, 420, 352],
                "average_efficiency_pct": [91, 90, 92, 92, 91, 90, 90, 86],
            },
            "workouts": {
                "workout_count": [3, 3, 2, 3, 4, 3, 3, 1],
                "total_minutes": [140, 135, 96, 142, 188, 139, 144, 42],
                "average_rpe": [7, 7.3, 7, 7.3, 7.5, 7.7, 7.7, 9],
            },
        },
    ),
    SampleClient(
        email="nina@example.com",
        display_name="Nina Costa",
        is_premium=True,
        messages=(
            SampleMessage(Role.TRAINER, 50, "How is the new plan going?"),
            SampleMessage(
                Role.MEMBER, 3, "Really well! I'm away next week, though.", is_read=False
            ),
            SampleMessage(Role.MEMBER, 2.9, "What can I do in a hotel room?", is_read=False),
        ),
    ),
    SampleClient(
        email="pat@example.com",
        display_name="Pat Lindgren",
        series={
            "activity": {
                "average_steps": [7120, 7480, 8015, 7890, 8460, 8730, 8950, 9204],
                "average_active_minutes": [68, 72, 77, 75, 81, 84, 86, 89],
            },
        },
    ),
)
