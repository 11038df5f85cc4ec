from fastapi import APIRouter

from app.routes.coaching import (
    connections,
    events,
    messages,
    moderation,
    summaries,
    trainer_profile,
    trainers,
)

router = APIRouter()
# Routes are matched in order, and messages get the most requests.
router.include_router(messages.router)
router.include_router(trainer_profile.router)
router.include_router(trainers.router)
router.include_router(connections.router)
router.include_router(summaries.router)
router.include_router(moderation.router)
router.include_router(events.router)
