"""Exits with a one-line error when PostgreSQL is unreachable: `python -m dev.check_database`."""

import asyncio
import logging
import sys

from app.errors import DatabaseUnavailableError
from dev.database import connect_to_cluster, get_database_url


async def find_connection_error() -> str | None:
    try:
        async with connect_to_cluster(get_database_url()):
            return None
    except DatabaseUnavailableError as error:
        return str(error)


if __name__ == "__main__":
    logging.disable(logging.WARNING)
    sys.exit(asyncio.run(find_connection_error()))
