from contextlib import ExitStack

import pytest
import socketio

from production_tests.deployment import start_deployment


@pytest.fixture(scope="session")
def deployment():
    with start_deployment() as deployment:
        yield deployment


@pytest.fixture(scope="session")
def client(deployment):
    return deployment.create_client()


@pytest.fixture
def connect_socket(deployment):
    url = deployment.socket_url
    with ExitStack() as stack:

        def connect_user(user, origin=url):
            socket = socketio.SimpleClient(
                reconnection=False, websocket_extra_options={"origin": origin}, request_timeout=60
            )
            stack.enter_context(socket)
            socket.connect(url, auth={"token": user.token}, transports=["websocket"])
            return socket

        yield connect_user
