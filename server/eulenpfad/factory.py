"""The application factory."""

from apiflask import APIFlask
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from eulenpfad.api import create_api
from eulenpfad.collaborators import Collaborators
from eulenpfad.commands import register_commands
from eulenpfad.config import Settings
from eulenpfad.database import init_database
from eulenpfad.sockets.server import init_sockets
from eulenpfad.tasks import init_celery

EXPOSED_HEADERS = ["Accept-Ranges", "Content-Range", "ETag", "Retry-After"]


def create_app(settings: Settings, collaborators: Collaborators) -> APIFlask:
    app = create_api()
    app.extensions["settings"] = settings
    app.extensions["collaborators"] = collaborators

    init_database(app, str(settings.database_url))
    init_celery(app, collaborators.celery_config)
    init_sockets(app, settings.cors_origins, collaborators.socket_queue_url)
    register_commands(app)
    CORS(app, origins=settings.cors_origins, expose_headers=EXPOSED_HEADERS, max_age=3600)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app
