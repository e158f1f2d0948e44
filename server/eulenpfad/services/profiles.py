"""Child profiles. The writing functions expect a family from `families.lock_family`."""

from sqlalchemy.exc import IntegrityError

from eulenpfad.database import db
from eulenpfad.errors import ApiError, ErrorCode
from eulenpfad.models import DeletedProfile, Family, Profile
from eulenpfad.models.families import MAX_PROFILES
from eulenpfad.schemas.families import SaveProfileRequest
from eulenpfad.services import families, memberships
from eulenpfad.sockets import events


def is_profile_deleted(family: Family, profile_id: str) -> bool:
    return db.session.get(DeletedProfile, (family.id, profile_id)) is not None


def find_profile(family: Family, profile_id: str) -> Profile | None:
    """Return None for an unused id. Raise for a deleted profile or another family's."""
    profile = db.session.get(Profile, profile_id)
    if profile is not None and profile.family_id != family.id:
        raise ApiError(ErrorCode.NOT_FOUND)
    if profile is None and is_profile_deleted(family, profile_id):
        raise ApiError(ErrorCode.PROFILE_DELETED)
    return profile


def get_profile(family: Family, profile_id: str) -> Profile:
    profile = find_profile(family, profile_id)
    if profile is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return profile


def create_profile(family: Family, profile_id: str, request: SaveProfileRequest) -> Profile:
    used_slots = {profile.slot for profile in families.list_profiles(family)}
    free_slots = set(range(MAX_PROFILES)) - used_slots
    if not free_slots:
        raise ApiError(ErrorCode.PROFILE_LIMIT_REACHED)
    profile = Profile(id=profile_id, family_id=family.id, slot=min(free_slots), **dict(request))
    db.session.add(profile)
    try:
        db.session.flush()
    except IntegrityError:
        # Another family inserted the same profile_id concurrently.
        raise ApiError(ErrorCode.NOT_FOUND) from None
    return profile


def save_profile(family: Family, profile_id: str, request: SaveProfileRequest) -> Profile:
    profile = find_profile(family, profile_id)
    if profile is None:
        return create_profile(family, profile_id, request)
    if request.pseudonym != profile.pseudonym:
        memberships.change_pseudonym(profile, request.pseudonym)
    for field_name, value in request:
        setattr(profile, field_name, value)
    return profile


def delete_profile(family: Family, profile_id: str) -> None:
    """Record a tombstone even for an unused id, because its upload may still be in transit."""
    if is_profile_deleted(family, profile_id):
        return
    profile = find_profile(family, profile_id)
    if profile is not None:
        events.notify_teachers(memberships.list_active_class_ids(profile))
        db.session.delete(profile)
    db.session.add(DeletedProfile(family_id=family.id, profile_id=profile_id))
