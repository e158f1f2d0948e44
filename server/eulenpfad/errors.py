"""The API's error codes and the exception that carries one."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    INVALID_RESET_CODE = auto()
    UNAUTHORIZED = auto()
    ACCOUNT_DELETED = auto()
    INVALID_CREDENTIALS = auto()
    FORBIDDEN = auto()
    WRONG_PASSWORD = auto()
    ENTITLEMENT_REQUIRED = auto()
    NOT_FOUND = auto()
    CODE_NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    EMAIL_TAKEN = auto()
    PROFILE_LIMIT_REACHED = auto()
    ASSIGNMENT_LIMIT_REACHED = auto()
    PROFILE_DELETED = auto()
    PAYLOAD_TOO_LARGE = auto()
    RANGE_NOT_SATISFIABLE = auto()
    VALIDATION_FAILED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


STATUS_AND_MESSAGE: dict[ErrorCode, tuple[int, str]] = {
    ErrorCode.BAD_REQUEST: (400, "The request is malformed, or its body is not valid JSON."),
    ErrorCode.INVALID_RESET_CODE: (400, "The reset code is wrong, used or expired."),
    ErrorCode.UNAUTHORIZED: (401, "The bearer token is missing, invalid, expired or revoked."),
    ErrorCode.ACCOUNT_DELETED: (401, "The token's account has been deleted."),
    ErrorCode.INVALID_CREDENTIALS: (401, "No account matches email, password and role."),
    ErrorCode.FORBIDDEN: (403, "The account's role may not use this route."),
    ErrorCode.WRONG_PASSWORD: (403, "currentPassword does not match."),
    ErrorCode.ENTITLEMENT_REQUIRED: (403, "A full pack needs an entitled family or X-Receipt."),
    ErrorCode.NOT_FOUND: (404, "The resource does not exist or belongs to another account."),
    ErrorCode.CODE_NOT_FOUND: (404, "No class has this inviteCode."),
    ErrorCode.METHOD_NOT_ALLOWED: (405, "The route does not support this method."),
    ErrorCode.EMAIL_TAKEN: (409, "An account with this email and role exists."),
    ErrorCode.PROFILE_LIMIT_REACHED: (409, "The family has the maximum number of profiles."),
    ErrorCode.ASSIGNMENT_LIMIT_REACHED: (409, "The class has the maximum of open assignments."),
    ErrorCode.PROFILE_DELETED: (410, "The profile has been deleted."),
    ErrorCode.PAYLOAD_TOO_LARGE: (413, "The request body exceeds the size limit."),
    ErrorCode.RANGE_NOT_SATISFIABLE: (416, "The Range header is malformed or outside the file."),
    ErrorCode.VALIDATION_FAILED: (422, "The values listed in fields are invalid."),
    ErrorCode.RATE_LIMITED: (429, "Too many requests. Retry-After gives the wait in seconds."),
    ErrorCode.INTERNAL_ERROR: (500, "The server failed to handle the request."),
    ErrorCode.SERVICE_UNAVAILABLE: (503, "PostgreSQL or Redis is unavailable. Retry later."),
}


class ApiError(Exception):
    def __init__(
        self,
        code: ErrorCode,
        *,
        fields: dict[str, list[str]] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        self.code = code
        self.status, self.message = STATUS_AND_MESSAGE[code]
        self.fields = fields or {}
        self.headers = headers or {}
        super().__init__(self.message)
