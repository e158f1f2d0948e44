import os
import secrets
from contextlib import contextmanager

from sqlalchemy import make_url, text

from database_setup import connect_to_maintenance_database, create_database


@contextmanager
def create_temporary_database():
    """Yield the URL of a new database on the server that DATABASE_URL names, then drop it."""
    server_url = make_url(os.environ.get("DATABASE_URL") or "postgresql://127.0.0.1:5432")
    name = f"eulenpfad_test_{secrets.token_hex(6)}"
    database_url = server_url.set(database=name).render_as_string(hide_password=False)
    create_database(database_url)
    try:
        yield database_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
