import queue
from contextlib import closing

import pytest
import redis
import socketio
import websocket

from production_tests.deployment import CELERY, FLASK, GUNICORN
from production_tests.processes import LOOPBACK, find_free_port
from tests.support.concurrency import run_concurrently, wait_until
from tests.support.users import Parent, Teacher, create_member, read_body


def test_gunicorn_refuses_to_start_without_its_keys(deployment):
    command = [*GUNICORN, f"--bind={LOOPBACK}:{find_free_port()}"]

    result = deployment.run_command(command, {"TOKEN_KEY": "", "EMAIL_HASH_KEY": ""})

    assert result.returncode != 0
    assert "TOKEN_KEY: Field required; EMAIL_HASH_KEY: Field required" in result.stderr


def test_worker_mails_a_reset_code_that_works(client, deployment):
    parent = Parent(client)

    read_body(parent.post_reset_request())

    code = deployment.smtp.wait_for_reset_code(parent.email)
    assert parent.post_reset_code(code).status_code == 200


def test_worker_retries_a_refused_mail_without_logging_the_address(client, deployment):
    parent = Parent(client)
    deployment.smtp.addresses_to_refuse_once.add(parent.email)

    read_body(parent.post_reset_request())

    deployment.smtp.wait_for_message(parent.email)
    logs = "".join(process.read_log() for process in deployment.processes.values())
    assert "SMTPRecipientsRefused" in logs
    assert parent.email not in logs


def test_worker_runs_the_purge_task(deployment):
    task_name = "eulenpfad.tasks.cleanup.purge_expired_records"

    result = deployment.run_command([*CELERY, "call", task_name])

    expected_line = f"{task_name}[{result.stdout.strip()}] succeeded"
    assert wait_until(lambda: expected_line in deployment.processes["worker"].read_log())


def test_operator_command_grants_the_full_tier(client, deployment):
    parent = Parent(client)

    deployment.run_command([*FLASK, "entitlement", "grant", f"--email={parent.email}"])

    assert parent.get_family()["entitlement"] == "full"


def test_socket_declines_compression(deployment):
    url, header = deployment.websocket_url, {"Sec-WebSocket-Extensions": "permessage-deflate"}

    with closing(websocket.create_connection(url, header=header, timeout=60)) as socket:
        assert "sec-websocket-extensions" not in socket.headers


def test_events_reach_sockets_in_another_process(client, connect_socket):
    teacher = Teacher(client)
    school_class = teacher.create_class()
    member = create_member(client, school_class)
    teacher_socket, family_socket = connect_socket(teacher), connect_socket(member.parent)

    teacher.create_assignment(school_class)

    payload = {"classId": school_class["id"]}
    assert teacher_socket.receive(timeout=30) == ["class:changed", payload | {"cause": "edit"}]
    assert family_socket.receive(timeout=30) == ["assignments:changed", payload]


def test_socket_accepts_a_configured_origin(client, connect_socket):
    assert connect_socket(Teacher(client), origin="https://app.example.org").connected


def test_socket_refuses_another_origin(client, connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(Teacher(client), origin="https://other.example.org")


def test_socket_refusal_names_the_error_code(client, deployment):
    parent = Parent(client)
    read_body(parent.delete("/account"))
    errors = queue.Queue()
    socket = socketio.Client(reconnection=False)
    socket.on("connect_error", errors.put)

    with pytest.raises(socketio.exceptions.ConnectionError):
        socket.connect(
            deployment.socket_url,
            auth={"token": parent.token},
            transports=["websocket"],
            wait_timeout=30,
        )

    assert errors.get_nowait() == {"message": "account_deleted"}


def test_api_workers_share_one_rate_limit(client):
    child = Parent(client).create_child()

    responses = run_concurrently(child.post_invite_code, ["AAAAAA"] * 30)

    assert sorted(response.status_code for response in responses) == [404] * 20 + [429] * 10


def test_rate_limit_keys_hold_no_email_address(client, deployment):
    Parent(client).post_login(password="wrong")

    keys = b" ".join(redis.Redis.from_url(deployment.environment["REDIS_URL"]).keys("LIMITS*"))

    assert b"login/account" in keys
    assert b"example.org" not in keys


def test_26_clients_behind_one_ip_address_complete_an_assignment_at_once(client):
    teacher = Teacher(client)
    school_class = teacher.create_class()
    assignment = teacher.create_assignment(school_class)

    def run_client(_):
        member = create_member(client, school_class)
        member.parent.token = read_body(member.parent.post_login())["token"]
        member.finish_assignment(assignment)
        return len(member.list_attempts())

    attempt_counts = run_concurrently(run_client, range(26))

    assert sum(attempt_counts) == 130
    assert teacher.get_progress(school_class)["assignments"][0]["completedCount"] == 26
