from contextlib import contextmanager

from sqlalchemy import Engine, event


@contextmanager
def record_queries():
    """Yield a list that collects the SQL statements that the server runs."""
    statements = []

    def record_statement(statement, **_event_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
