from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from eulenpfad.enums import Language, Role
from eulenpfad.schemas.common import ApiModel, EnteredCode, Id, Timestamp


def normalize_email(value: str) -> str:
    """Return the lower-case ASCII form of an address, or raise ValueError."""
    address = validate_email(value.strip(), allow_smtputf8=False, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


Email = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
Password = Annotated[str, Field(max_length=128, pattern=r"^[^\x00]*$")]
NewPassword = Annotated[Password, Field(min_length=8)]


class AccountIdentity(ApiModel):
    """One address can have a parent account and a separate teacher account."""

    email: Email
    role: Role


class RegisterRequest(AccountIdentity):
    password: NewPassword


class LoginRequest(AccountIdentity):
    password: Password


class ResetCodeRequest(AccountIdentity):
    language: Language


class ResetPasswordRequest(AccountIdentity):
    code: EnteredCode
    new_password: NewPassword


class ChangePasswordRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class AccountSchema(ApiModel):
    id: Id
    role: Role
    family_id: Id | None = Field(description="Null for a teacher.")
    created_at: Timestamp


class SessionSchema(ApiModel):
    token: str
    account: AccountSchema
