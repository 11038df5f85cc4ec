from app.routes.coaching import (
    connections,
    events,
    messages,
    moderation,
    summaries,
    trainer_profile,
    trainers,
)

COACHING_ROUTERS = (
    messages.router,
    connections.router,
    trainer_profile.router,
    trainers.router,
    summaries.router,
    moderation.router,
    events.router,
)
