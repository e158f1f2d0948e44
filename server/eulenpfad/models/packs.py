from datetime import datetime

from sqlalchemy import CheckConstraint, SmallInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from eulenpfad.clock import get_now
from eulenpfad.enums import Subject, Tier
from eulenpfad.models.base import TOPIC_ID_TYPE, Base, build_enum_type

SHA256_TYPE = String(64)


class PackVersion(Base, kw_only=True):
    """One published zip file, which never changes."""

    __tablename__ = "pack_versions"
    __table_args__ = (
        CheckConstraint("version >= 1", name="version_range"),
        CheckConstraint("grade BETWEEN 1 AND 4", name="grade_range"),
    )

    # A pack id, or the topic id of a single-topic pack.
    id: Mapped[str] = mapped_column(TOPIC_ID_TYPE, primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    is_single_topic: Mapped[bool]
    subject: Mapped[Subject] = mapped_column(build_enum_type(Subject, "subject"))
    grade: Mapped[int] = mapped_column(SmallInteger)
    tier: Mapped[Tier] = mapped_column(build_enum_type(Tier, "tier"))
    has_speech: Mapped[bool]
    size_bytes: Mapped[int]
    sha256: Mapped[str] = mapped_column(SHA256_TYPE)
    # The hash of pack.json alone, which is the same with and without speech.
    document_sha256: Mapped[str] = mapped_column(SHA256_TYPE)
    published_at: Mapped[datetime] = mapped_column(default_factory=get_now)
    superseded_at: Mapped[datetime | None] = mapped_column(default=None)
