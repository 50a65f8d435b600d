"""Stops with the fix when PostgreSQL or Redis is unreachable: `python -m dev.prerequisites`."""

import sys

from redis import Redis, RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.database import connect_to_maintenance_database
from dev.settings import get_database_url, get_redis_url


def hide_password(url: str) -> str:
    return make_url(url).difference_update_query(["password"]).render_as_string(hide_password=True)


def require_postgresql() -> None:
    try:
        connect_to_maintenance_database(get_database_url()).close()
    except OperationalError as error:
        sys.exit(
            f"Cannot connect to PostgreSQL at DATABASE_URL={hide_password(get_database_url())}\n"
            f"  {str(error.orig).splitlines()[0]}\n"
            "Start PostgreSQL, or set DATABASE_URL in .env. "
            "On Debian a new user first needs: sudo -u postgres createuser --createdb $USER"
        )


def require_redis() -> None:
    try:
        with Redis.from_url(get_redis_url(), socket_connect_timeout=2) as redis:
            redis.ping()
    except RedisError:
        sys.exit(
            f"Cannot connect to Redis at REDIS_URL={hide_password(get_redis_url())}\n"
            "Start Redis, or set REDIS_URL in .env."
        )


if __name__ == "__main__":
    require_postgresql()
    require_redis()
