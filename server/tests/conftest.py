import flask_migrate
import httpx
import pytest

from dev_settings import DevSettings
from eulenpfad.config import Settings
from eulenpfad.database import db
from outbox import Outbox
from run import create_dev_app
from tests.support.database import Database
from tests.support.packs import build_pack_files, publish_files
from tests.support.temporary_database import create_temporary_database
from tests.support.users import Parent, Teacher, create_member


@pytest.fixture(scope="session")
def outbox():
    return Outbox()


@pytest.fixture(scope="session")
def app(outbox):
    with create_temporary_database() as database_url:
        settings = DevSettings(
            database_url=database_url,
            cors_origins=["https://app.example.org"],
            ip_rate_limit=Settings.model_fields["ip_rate_limit"].default,
        )
        app = create_dev_app(settings, outbox)
        with app.app_context():
            flask_migrate.upgrade()
        yield app


@pytest.fixture(scope="session")
def database(app):
    with app.app_context():
        return Database(db.engine)


@pytest.fixture(autouse=True)
def reset_state(app, database, outbox):
    tables = reversed(db.metadata.sorted_tables)
    database.execute(";".join(f"DELETE FROM {table.name}" for table in tables))
    app.extensions["collaborators"].rate_limit_storage.reset()
    outbox.messages.clear()


@pytest.fixture(autouse=True)
def settings(app, tmp_path):
    """The app's settings, with empty storage directories for each test."""
    settings = app.extensions["settings"]
    settings.pack_directory = tmp_path / "packs"
    settings.clip_cache_directory = tmp_path / "clips"
    return settings


@pytest.fixture
def pack_directory(settings):
    return settings.pack_directory


@pytest.fixture
def published_packs(app, settings):
    return [publish_files(app, build_pack_files(tier)) for tier in ["free", "full"]]


@pytest.fixture
def client(app):
    return httpx.Client(transport=httpx.WSGITransport(app), base_url="http://localhost")


@pytest.fixture
def parent(client):
    return Parent(client)


@pytest.fixture
def child(parent):
    return parent.create_child()


@pytest.fixture
def teacher(client):
    return Teacher(client)


@pytest.fixture
def school_class(teacher):
    return teacher.create_class()


@pytest.fixture
def member(client, school_class):
    return create_member(client, school_class)


@pytest.fixture
def assignment(teacher, school_class):
    return teacher.create_assignment(school_class)
