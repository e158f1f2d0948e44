from datetime import datetime
from typing import TYPE_CHECKING

from sqlalchemy import CheckConstraint, ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from eulenpfad.clock import get_now
from eulenpfad.enums import Role
from eulenpfad.models.base import ID_TYPE, Base, build_enum_type, generate_id

if TYPE_CHECKING:
    from eulenpfad.models.families import Family


class Account(Base, kw_only=True):
    __tablename__ = "accounts"
    __table_args__ = (
        UniqueConstraint("provider_subject", "role"),
        CheckConstraint("provider_subject ~ '^[0-9a-f]{64}$'", name="provider_subject_is_hash"),
    )

    id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True, default_factory=generate_id)
    role: Mapped[Role] = mapped_column(build_enum_type(Role, "account_role"))
    provider_subject: Mapped[str] = mapped_column(String(64), repr=False)
    password_hash: Mapped[str] = mapped_column(String(60), repr=False)
    created_at: Mapped[datetime] = mapped_column(default_factory=get_now)

    # None for a teacher.
    family: Mapped["Family | None"] = relationship(init=False, repr=False)


class AuthSession(Base, kw_only=True):
    """One sign-in. Its token is valid while this row exists and has not expired."""

    __tablename__ = "auth_sessions"

    id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True, default_factory=generate_id)
    account_id: Mapped[str] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]

    account: Mapped[Account] = relationship(init=False, repr=False, innerjoin=True)


class ResetCode(Base, kw_only=True):
    """The account's current password reset code. A new request replaces it."""

    __tablename__ = "reset_codes"

    account_id: Mapped[str] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    code_hash: Mapped[str] = mapped_column(String(64), repr=False)
    expires_at: Mapped[datetime]
