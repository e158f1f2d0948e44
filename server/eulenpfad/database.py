"""The Flask-SQLAlchemy extension. Services use its session; their callers commit."""

from pathlib import Path

import sqlalchemy.exc
from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, make_url

from eulenpfad.models import Base

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
DATABASE_OUTAGE_ERRORS = (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError)

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def build_engine_url(database_url: str) -> URL:
    """Select psycopg2, because SQLAlchemy maps `postgresql://` to psycopg 3."""
    return make_url(database_url).set(drivername="postgresql+psycopg2")


def init_database(app: Flask, database_url: str) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = build_engine_url(database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": 8,
        "max_overflow": 0,
        "pool_pre_ping": True,
        "hide_parameters": True,
        "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC"},
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
