"""Database tables. Deleting an account reaches every dependent row by ON DELETE CASCADE."""

from eulenpfad.models.accounts import Account, AuthSession, ResetCode
from eulenpfad.models.attempts import Attempt
from eulenpfad.models.base import Base
from eulenpfad.models.classes import Assignment, AssignmentResult, Membership, SchoolClass
from eulenpfad.models.families import DeletedProfile, Family, Profile
from eulenpfad.models.packs import PackVersion

__all__ = [
    "Account",
    "Assignment",
    "AssignmentResult",
    "Attempt",
    "AuthSession",
    "Base",
    "DeletedProfile",
    "Family",
    "Membership",
    "PackVersion",
    "Profile",
    "ResetCode",
    "SchoolClass",
]
