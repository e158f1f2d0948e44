from contextlib import contextmanager

from sqlalchemy import event, inspect, text

from tests.support.concurrency import wait_until

BLOCKED_BACKENDS = """
    SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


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

    def wait_until_done_or_blocked(self, future):
        """Wait until the request of `future` has ended or is waiting for a lock."""
        wait_until(lambda: future.done() or self.execute(BLOCKED_BACKENDS))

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
