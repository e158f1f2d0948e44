"""Finds published packs and decides who may download them."""

from collections.abc import Sequence
from pathlib import Path

from sqlalchemy import select

from eulenpfad.config import get_settings
from eulenpfad.database import db
from eulenpfad.enums import Role
from eulenpfad.errors import ApiError, ErrorCode
from eulenpfad.models import Account, PackVersion
from eulenpfad.services import assignments, families

IS_CURRENT = PackVersion.superseded_at.is_(None)


def list_current_packs() -> Sequence[PackVersion]:
    return db.session.scalars(
        select(PackVersion)
        .where(IS_CURRENT, ~PackVersion.is_single_topic)
        .order_by(PackVersion.subject, PackVersion.grade, PackVersion.tier)
    ).all()


def find_version(pack_id: str, version: int | None = None) -> PackVersion | None:
    """Return the given version, or the current one if `version` is None."""
    condition = IS_CURRENT if version is None else PackVersion.version == version
    return db.session.scalar(select(PackVersion).where(PackVersion.id == pack_id, condition))


def get_version(pack_id: str, version: int | None = None) -> PackVersion:
    pack_version = find_version(pack_id, version)
    if pack_version is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return pack_version


def get_topic_version(account: Account, topic_id: str, version: int | None = None) -> PackVersion:
    """Return a single-topic pack to a teacher, or to a family with an open assignment of it."""
    if account.role is Role.PARENT:
        open_assignments = assignments.list_family_assignments(families.get_family(account))
        if topic_id not in {assignment.topic_id for assignment in open_assignments}:
            raise ApiError(ErrorCode.NOT_FOUND)
    pack_version = get_version(topic_id, version)
    # A pack id has the form of a topic id, so an assignment can name one.
    if not pack_version.is_single_topic:
        raise ApiError(ErrorCode.NOT_FOUND)
    return pack_version


def is_entitled(account: Account) -> bool:
    return account.family is not None and families.has_full_tier(account.family)


def get_file_path(pack_version: PackVersion) -> Path:
    file_name = f"{pack_version.id}.{pack_version.version}.{pack_version.sha256[:16]}.zip"
    return get_settings().pack_directory.absolute() / file_name
