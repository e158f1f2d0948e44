import flask_migrate
import pytest
from sqlalchemy import NullPool, create_engine
from sqlalchemy.exc import DataError, IntegrityError

from eulenpfad.database import build_engine_url
from eulenpfad.models import Base
from tests.support.database import Database
from tests.support.temporary_database import create_temporary_database

# Alembic's own comparison ignores check constraints and enum values; the catalogue has both.
SCHEMA_QUERY = """
    SELECT concat_ws(' ', table_name, column_name, udt_name, character_maximum_length,
                     collation_name, is_nullable, column_default, identity_generation)
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION SELECT conname || ' ' || pg_get_constraintdef(oid)
    FROM pg_constraint WHERE connamespace = to_regnamespace('public')
    UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION SELECT format_type(enumtypid, NULL) || ' ' || enumlabel FROM pg_enum
"""


def describe_schema(database):
    return {line for (line,) in database.execute(SCHEMA_QUERY) if "alembic_version" not in line}


def test_migrations_create_the_schema_of_the_models(database):
    with create_temporary_database() as database_url:
        engine = create_engine(build_engine_url(database_url), poolclass=NullPool)
        Base.metadata.create_all(engine)

        assert describe_schema(database) == describe_schema(Database(engine))


def test_downgrade_removes_the_whole_schema(app, database):
    with app.app_context():
        flask_migrate.downgrade(revision="base")
        remaining_schema = describe_schema(database)
        flask_migrate.upgrade()

    assert remaining_schema == set()


@pytest.mark.parametrize(
    ("statement", "expected_message"),
    [
        ("UPDATE accounts SET provider_subject = 'a@example.org'", "provider_subject_is_hash"),
        ("UPDATE profiles SET slot = 4", "slot_range"),
        ("UPDATE profiles SET pseudonym = 'Mia'", "pseudonym"),
        ("UPDATE profiles SET grade = 5", "grade_range"),
        ("UPDATE classes SET invite_code = 'O0I1AB'", "invite_code_format"),
        ("UPDATE assignments SET statistics = '{}'", "statistics_when_closed"),
    ],
)
@pytest.mark.usefixtures("member", "assignment")
def test_database_rejects_an_invalid_row(database, statement, expected_message):
    with pytest.raises((DataError, IntegrityError), match=expected_message):
        database.execute(statement)
