from eulenpfad.errors import ErrorCode

ERROR_CODES_KEY = "x-error-codes"


def declare_errors(*codes: ErrorCode) -> dict[str, list[ErrorCode]]:
    """List a route's own error codes. `eulenpfad.openapi` adds those common to all routes."""
    return {ERROR_CODES_KEY: list(codes)}
