from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, SmallInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from eulenpfad.enums import AvatarId, OutfitId, Tier
from eulenpfad.models.accounts import Account
from eulenpfad.models.base import ID_TYPE, PSEUDONYM_TYPE, Base, build_enum_type, generate_id

MAX_PROFILES = 4


class Family(Base, kw_only=True):
    __tablename__ = "families"
    __table_args__ = (
        CheckConstraint(
            "entitlement = 'full' OR entitlement_expires_at IS NULL", name="only_full_tier_expires"
        ),
    )

    id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True, default_factory=generate_id)
    account_id: Mapped[str] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), unique=True)
    entitlement: Mapped[Tier] = mapped_column(build_enum_type(Tier, "tier"), default=Tier.FREE)
    entitlement_expires_at: Mapped[datetime | None] = mapped_column(default=None)


class Profile(Base, kw_only=True):
    __tablename__ = "profiles"
    __table_args__ = (
        # The two constraints on `slot` enforce the profile limit.
        UniqueConstraint("family_id", "slot"),
        CheckConstraint(f"slot >= 0 AND slot < {MAX_PROFILES}", name="slot_range"),
        CheckConstraint("grade BETWEEN 1 AND 4", name="grade_range"),
        CheckConstraint("default_difficulty BETWEEN 1 AND 3", name="default_difficulty_range"),
    )

    id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    family_id: Mapped[str] = mapped_column(ForeignKey(Family.id, ondelete="CASCADE"))
    slot: Mapped[int] = mapped_column(SmallInteger)
    pseudonym: Mapped[str] = mapped_column(PSEUDONYM_TYPE)
    avatar_id: Mapped[AvatarId] = mapped_column(build_enum_type(AvatarId, "avatar_id"))
    outfit_id: Mapped[OutfitId] = mapped_column(build_enum_type(OutfitId, "outfit_id"))
    grade: Mapped[int] = mapped_column(SmallInteger)
    default_difficulty: Mapped[int] = mapped_column(SmallInteger)
    calm_mode: Mapped[bool]
    read_aloud: Mapped[bool]
    created_at: Mapped[datetime]


class DeletedProfile(Base, kw_only=True):
    """A tombstone: tells the family's other devices of a deletion and blocks a re-upload."""

    __tablename__ = "deleted_profiles"

    family_id: Mapped[str] = mapped_column(
        ForeignKey(Family.id, ondelete="CASCADE"), primary_key=True
    )
    profile_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
