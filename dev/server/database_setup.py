from sqlalchemy import Connection, NullPool, create_engine, text
from sqlalchemy.exc import DBAPIError

from eulenpfad.database import build_engine_url


def connect_to_maintenance_database(database_url: str) -> Connection:
    url = build_engine_url(database_url).set(database="postgres")
    engine = create_engine(
        url, isolation_level="AUTOCOMMIT", poolclass=NullPool, connect_args={"connect_timeout": 5}
    )
    return engine.connect()


def create_database(database_url: str) -> None:
    """Create the database that `database_url` names, unless it exists."""
    name = str(build_engine_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


def describe_database_error(error: DBAPIError) -> str:
    cause = str(error.orig).splitlines()[0]
    return (
        f"Cannot use PostgreSQL ({cause}). Start it, or set DATABASE_URL to "
        "postgresql://USER:PASSWORD@HOST:PORT/eulenpfad_dev for a role that may create databases."
    )
