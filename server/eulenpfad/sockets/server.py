from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask
from flask_socketio import SocketIO, join_room
from socketio import exceptions

from eulenpfad.database import DATABASE_OUTAGE_ERRORS
from eulenpfad.errors import ApiError
from eulenpfad.services import sessions


def get_session_id(token: str) -> str:
    try:
        return sessions.authenticate_token(token).id
    except DATABASE_OUTAGE_ERRORS:
        # A client does not reconnect after a failed handshake. The signature suffices, because
        # the session is checked again for each event.
        return sessions.decode_token(token)["sid"]


def authenticate_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session_id = get_session_id(token if isinstance(token, str) else "")
    except ApiError as error:
        raise exceptions.ConnectionRefusedError(error.code.value) from None
    join_room(session_id)


def disable_socket_compression(wsgi_app: WSGIApplication) -> WSGIApplication:
    """simple-websocket accepts any offer of permessage-deflate, which takes 100 KB a socket."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return handle_request


def init_sockets(app: Flask, cors_origins: list[str], queue_url: str | None) -> None:
    def is_origin_allowed(origin: str | None, environ: dict[str, str]) -> bool:
        # React Native's WebSocket sends the server's own address as its Origin header.
        host = environ.get("HTTP_HOST")
        return origin in (*cors_origins, f"http://{host}", f"https://{host}")

    socketio = SocketIO(
        app,
        async_mode="threading",
        transports=["websocket"],
        message_queue=queue_url,
        cors_allowed_origins=is_origin_allowed,
        max_http_buffer_size=4096,
    )
    socketio.on_event("connect", authenticate_socket)
    app.wsgi_app = disable_socket_compression(app.wsgi_app)  # type: ignore[assignment]
