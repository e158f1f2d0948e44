"""The HTTP layer without settings or connections, which is all that OpenAPI export needs."""

import pydantic_core
from apiflask import APIFlask
from flask import Response
from flask.json.provider import DefaultJSONProvider
from werkzeug.routing import BaseConverter

from eulenpfad.routes import BLUEPRINTS
from eulenpfad.routes.error_handlers import register_error_handlers
from eulenpfad.schemas.common import ID_PATTERN, TOPIC_ID_PATTERN
from eulenpfad.schemas.packs import PACK_ID_PATTERN

MAX_BODY_BYTES = 512 * 1024


class IdConverter(BaseConverter):
    regex = ID_PATTERN


class PackIdConverter(BaseConverter):
    regex = PACK_ID_PATTERN


class TopicIdConverter(BaseConverter):
    regex = TOPIC_ID_PATTERN


class JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: object) -> object:
        """Parse with pydantic, which rejects deep nesting and lone surrogates as invalid JSON."""
        return pydantic_core.from_json(s, allow_inf_nan=False)


def add_default_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def create_api() -> APIFlask:
    app = APIFlask(
        "eulenpfad",
        title="Eulenpfad API",
        version="1.1.0",
        enable_openapi=False,
        static_folder=None,  # type: ignore[arg-type]
    )
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        OPENAPI_VERSION="3.1.0",
        # eulenpfad.openapi documents these responses in the API's own error format.
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.json = JsonProvider(app)
    app.url_map.converters["id"] = IdConverter
    app.url_map.converters["pack_id"] = PackIdConverter
    app.url_map.converters["topic_id"] = TopicIdConverter
    app.after_request(add_default_headers)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app
