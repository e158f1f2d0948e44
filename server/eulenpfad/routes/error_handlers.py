"""Renders every failure as an ErrorResponse."""

import kombu.exceptions
import limits.errors
from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify

from eulenpfad.database import DATABASE_OUTAGE_ERRORS
from eulenpfad.errors import ApiError, ErrorCode
from eulenpfad.schemas.common import ErrorResponse

CODE_BY_STATUS = {
    401: ErrorCode.UNAUTHORIZED,
    403: ErrorCode.FORBIDDEN,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    416: ErrorCode.RANGE_NOT_SATISFIABLE,
    422: ErrorCode.VALIDATION_FAILED,
    500: ErrorCode.INTERNAL_ERROR,
}
OUTAGE_ERRORS = (
    *DATABASE_OUTAGE_ERRORS,
    limits.errors.StorageError,
    kombu.exceptions.OperationalError,
)


def render_api_error(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    response = jsonify(body.model_dump())
    response.status_code = error.status
    response.headers.update(error.headers)
    if error.status == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def render_http_error(error: HTTPError) -> Response:
    """Render an error of Flask or APIFlask. Validation details are grouped by input location."""
    code = CODE_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
    fields = {name: messages for group in error.detail.values() for name, messages in group.items()}
    response = render_api_error(ApiError(code, fields=fields))
    response.status_code = error.status_code
    response.headers.update(error.headers)
    return response


def render_outage(error: Exception) -> Response:
    current_app.logger.error("A backing service is unavailable: %s", error)
    return render_api_error(ApiError(ErrorCode.SERVICE_UNAVAILABLE))


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(render_http_error)
    app.register_error_handler(ApiError, render_api_error)
    for error_class in OUTAGE_ERRORS:
        app.register_error_handler(error_class, render_outage)
