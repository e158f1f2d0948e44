import secrets
from datetime import datetime
from enum import StrEnum

from sqlalchemy import DateTime, Enum, MetaData, String
from sqlalchemy.orm import DeclarativeBase, MappedAsDataclass, registry

from eulenpfad.enums import PSEUDONYMS

ID_LENGTH = 21
ID_TYPE = String(ID_LENGTH, collation="C")
TOPIC_ID_TYPE = String(80)
PSEUDONYM_TYPE = Enum(*PSEUDONYMS, name="pseudonym")

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class Base(MappedAsDataclass, DeclarativeBase, kw_only=True, eq=False):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={datetime: DateTime(timezone=True)},
    )


def generate_id() -> str:
    """Return a random id with the alphabet and length of the app's nanoids."""
    return secrets.token_urlsafe(ID_LENGTH)[:ID_LENGTH]


def build_enum_type(enum_class: type[StrEnum], name: str) -> Enum:
    """Return a PostgreSQL enum that stores the members' values instead of their names."""
    return Enum(enum_class, name=name, values_callable=lambda members: list(map(str, members)))
