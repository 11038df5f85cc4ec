from sqlalchemy import make_url, text

from dev.database import connect_to_cluster

TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = :name"
)


async def terminate_connections(database_url):
    async with connect_to_cluster(database_url) as connection:
        await connection.execute(TERMINATE_CONNECTIONS, {"name": make_url(database_url).database})
