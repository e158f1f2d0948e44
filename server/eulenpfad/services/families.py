from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select

from eulenpfad.clock import get_now
from eulenpfad.database import db
from eulenpfad.enums import Tier
from eulenpfad.errors import ApiError, ErrorCode
from eulenpfad.models import Account, DeletedProfile, Family, Profile
from eulenpfad.schemas.families import FamilySchema, ProfileSchema


def get_family(parent: Account, *, for_update: bool = False) -> Family:
    query = select(Family).where(Family.account_id == parent.id)
    family = db.session.scalar(query.with_for_update() if for_update else query)
    if family is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED)
    return family


def lock_family(parent: Account) -> Family:
    """Load the family for a write to its profiles, attempts or memberships."""
    return get_family(parent, for_update=True)


def has_full_tier(family: Family) -> bool:
    expires_at = family.entitlement_expires_at
    return family.entitlement is Tier.FULL and (expires_at is None or expires_at > get_now())


def set_entitlement(family: Family, tier: Tier, expires_at: datetime | None = None) -> None:
    family.entitlement = tier
    family.entitlement_expires_at = expires_at


def list_profiles(family: Family) -> Sequence[Profile]:
    query = select(Profile).where(Profile.family_id == family.id)
    return db.session.scalars(query.order_by(Profile.created_at, Profile.id)).all()


def list_deleted_profile_ids(family: Family) -> list[str]:
    query = select(DeletedProfile.profile_id).where(DeletedProfile.family_id == family.id)
    return list(db.session.scalars(query.order_by(DeletedProfile.profile_id)))


def describe_family(family: Family) -> FamilySchema:
    is_full = has_full_tier(family)
    return FamilySchema(
        id=family.id,
        entitlement=Tier.FULL if is_full else Tier.FREE,
        entitlement_expires_at=family.entitlement_expires_at if is_full else None,
        profiles=[ProfileSchema.model_validate(profile) for profile in list_profiles(family)],
        deleted_profile_ids=list_deleted_profile_ids(family),
    )
