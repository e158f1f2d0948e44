from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import bindparam, select

from eulenpfad.clock import get_now
from eulenpfad.database import db
from eulenpfad.enums import Tier
from eulenpfad.errors import ApiError, ErrorCode
from eulenpfad.models import Account, DeletedProfile, Family, Profile
from eulenpfad.schemas.families import FamilySchema, ProfileSchema

LOCK_FAMILY = select(Family).where(Family.account_id == bindparam("account_id")).with_for_update()
SELECT_PROFILES = (
    select(Profile)
    .where(Profile.family_id == bindparam("family_id"))
    .order_by(Profile.created_at, Profile.id)
)
SELECT_DELETED_PROFILE_IDS = (
    select(DeletedProfile.profile_id)
    .where(DeletedProfile.family_id == bindparam("family_id"))
    .order_by(DeletedProfile.profile_id)
)


def get_family(parent: Account) -> Family:
    if parent.family is None:
        raise ApiError(ErrorCode.FORBIDDEN)
    return parent.family


def lock_family(parent: Account) -> Family:
    """Load the family for a write to its profiles or memberships."""
    family = db.session.scalar(LOCK_FAMILY, {"account_id": parent.id})
    if family is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED)
    return family


def has_full_tier(family: Family) -> bool:
    expires_at = family.entitlement_expires_at
    return family.entitlement is Tier.FULL and (expires_at is None or expires_at > get_now())


def set_entitlement(family: Family, tier: Tier, expires_at: datetime | None = None) -> None:
    family.entitlement = tier
    family.entitlement_expires_at = expires_at


def list_profiles(family: Family) -> Sequence[Profile]:
    return db.session.scalars(SELECT_PROFILES, {"family_id": family.id}).all()


def list_deleted_profile_ids(family: Family) -> list[str]:
    return list(db.session.scalars(SELECT_DELETED_PROFILE_IDS, {"family_id": family.id}))


def describe_family(family: Family) -> FamilySchema:
    is_full = has_full_tier(family)
    return FamilySchema(
        id=family.id,
        entitlement=Tier.FULL if is_full else Tier.FREE,
        entitlement_expires_at=family.entitlement_expires_at if is_full else None,
        profiles=[ProfileSchema.model_validate(profile) for profile in list_profiles(family)],
        deleted_profile_ids=list_deleted_profile_ids(family),
    )
