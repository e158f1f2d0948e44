from contextlib import contextmanager

import redis

from production_tests.uploads import run_uploads
from tests.support.concurrency import wait_until
from tests.support.users import Parent, Teacher, create_member, read_body, read_error


@contextmanager
def crash_process(process):
    """Keep `process` down during the block, then start it again."""
    process.stop()
    try:
        yield
    finally:
        process.start()
        process.wait_until_ready()


def test_killed_api_worker_loses_no_acknowledged_attempt(client, deployment):
    with run_uploads(client) as traffic:
        # A worker can be idle at the moment of its kill.
        while not traffic.error_codes:
            deployment.processes["api"].list_children()[0].kill()
            traffic.wait_for_acknowledgements()

    assert traffic.error_codes == {"connection_lost"}
    assert traffic.list_stored_ids(deployment.database) == sorted(traffic.acknowledged_ids)


def test_api_resumes_after_all_its_workers_are_killed(client, deployment):
    for worker in deployment.processes["api"].list_children():
        worker.kill()
        worker.wait(timeout=30)

    assert client.get("/health").status_code == 200


def test_postgresql_crash_loses_no_acknowledged_attempt(client, deployment):
    postgresql = deployment.processes["postgresql"]

    with run_uploads(client) as traffic, crash_process(postgresql):
        wait_until(lambda: traffic.error_codes)

    assert "automatic recovery in progress" in postgresql.read_log()
    assert traffic.error_codes == {"service_unavailable"}
    assert traffic.list_stored_ids(deployment.database) == sorted(traffic.acknowledged_ids)


def test_reset_code_requested_during_a_postgresql_outage_is_mailed_afterwards(client, deployment):
    parent = Parent(client)

    with crash_process(deployment.processes["postgresql"]):
        read_body(parent.post_reset_request())
        wait_until(lambda: "OperationalError" in deployment.processes["worker"].read_log())

    code = deployment.smtp.wait_for_reset_code(parent.email)
    assert parent.post_reset_code(code).status_code == 200


def test_socket_opened_during_a_postgresql_outage_receives_later_events(
    client, deployment, connect_socket
):
    teacher = Teacher(client)
    with crash_process(deployment.processes["postgresql"]):
        socket = connect_socket(teacher)

    school_class = teacher.create_class()

    assert socket.receive(timeout=30) == [
        "class:changed",
        {"classId": school_class["id"], "cause": "edit"},
    ]


def test_uploads_continue_through_a_redis_crash(client, deployment):
    with run_uploads(client) as traffic, crash_process(deployment.processes["redis"]):
        traffic.wait_for_acknowledgements()

    assert traffic.error_codes == set()
    assert traffic.list_stored_ids(deployment.database) == sorted(traffic.acknowledged_ids)


def test_result_is_recorded_when_redis_cannot_take_its_event(client, deployment):
    teacher = Teacher(client)
    school_class = teacher.create_class()
    assignment = teacher.create_assignment(school_class)
    member = create_member(client, school_class)

    with crash_process(deployment.processes["redis"]):
        member.finish_assignment(assignment)

    assert teacher.get_progress(school_class)["assignments"][0]["completedCount"] == 1


def test_sign_in_is_unavailable_only_while_redis_is_down(client, deployment):
    parent = Parent(client)

    with crash_process(deployment.processes["redis"]):
        assert read_error(parent.post_login()) == (503, "service_unavailable")

    assert parent.post_login().status_code == 200


def test_worker_mails_again_after_a_redis_crash(client, deployment):
    parent = Parent(client)
    with crash_process(deployment.processes["redis"]):
        assert read_error(parent.post_reset_request()) == (503, "service_unavailable")

    read_body(parent.post_reset_request())

    code = deployment.smtp.wait_for_reset_code(parent.email)
    assert parent.post_reset_code(code).status_code == 200


def test_open_socket_receives_events_again_after_a_redis_crash(client, deployment, connect_socket):
    teacher = Teacher(client)
    socket = connect_socket(teacher)
    redis_client = redis.Redis.from_url(deployment.environment["REDIS_URL"])
    with crash_process(deployment.processes["redis"]):
        assert socket.connected
    wait_until(lambda: redis_client.pubsub_channels("flask-socketio"))

    school_class = teacher.create_class()

    assert socket.receive(timeout=30) == [
        "class:changed",
        {"classId": school_class["id"], "cause": "edit"},
    ]
