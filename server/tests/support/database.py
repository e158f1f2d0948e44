import os
import secrets
from contextlib import contextmanager

from sqlalchemy import event, inspect, make_url, text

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


class Database:
    """Direct access to the tables, for what the API does not show."""

    def __init__(self, engine):
        self.engine = engine

    def execute(self, statement, **parameters):
        with self.engine.begin() as connection:
            result = connection.execute(text(statement), parameters)
            return result.all() if result.returns_rows else []

    def count_rows(self, table_name):
        return self.execute(f"SELECT count(*) FROM {table_name}")[0][0]

    def dump_rows(self):
        """Return every row of every table as text."""
        return sorted(
            f"{table_name} {row[0]}"
            for table_name in inspect(self.engine).get_table_names()
            for row in self.execute(f"SELECT CAST(t AS text) FROM {table_name} t")
        )

    @contextmanager
    def record_statements(self):
        statements = []

        def record_statement(statement, **_):
            statements.append(statement)

        event.listen(self.engine, "before_cursor_execute", record_statement, named=True)
        try:
            yield statements
        finally:
            event.remove(self.engine, "before_cursor_execute", record_statement)
