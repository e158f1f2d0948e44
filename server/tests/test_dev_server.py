import socket
from pathlib import Path

import pytest

import run
from demo_data import DEMO_ASSIGNMENTS, PASSWORD, TEACHER_EMAIL, seed_demo_data
from tests.support.users import read_body

TOPICS_DIRECTORY = Path(__file__).parents[2] / "content" / "topics"


def seed_database(app):
    with app.app_context():
        seed_demo_data()


def test_demo_teacher_has_a_class_of_24_with_results(app, client):
    seed_database(app)
    credentials = {"email": TEACHER_EMAIL, "password": PASSWORD, "role": "teacher"}
    token = read_body(client.post("/auth/login", json=credentials))["token"]

    export = read_body(client.get("/account/export", headers={"Authorization": f"Bearer {token}"}))

    [school_class] = export["classes"]
    assert school_class["memberCount"] == 24
    assert [item["completedCount"] for item in school_class["assignments"]] == [7, 15, 22]


@pytest.mark.parametrize("topic_id", [demo.topic_id for demo in DEMO_ASSIGNMENTS])
def test_demo_assignment_names_an_existing_topic(topic_id):
    subject, grade, slug = topic_id.split("-", 2)

    assert (TOPICS_DIRECTORY / subject / grade / f"{slug}.yaml").is_file()


def test_seeding_again_changes_nothing(app, database):
    seed_database(app)
    rows_before = database.dump_rows()

    seed_database(app)

    assert database.dump_rows() == rows_before


def test_outbox_route_lists_the_newest_code_first(client, parent):
    parent.post_reset_request()
    parent.post_reset_request()

    messages = read_body(client.get("/dev/outbox", params={"email": parent.email}))["messages"]

    assert parent.post_reset_code(messages[0]["code"]).status_code == 200


def test_unreachable_postgresql_exits_with_one_line_that_names_the_fix(monkeypatch):
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        port = refusing_socket.getsockname()[1]
        monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{port}/eulenpfad_dev")

        with pytest.raises(SystemExit, match=r"\A.*Start it, or set DATABASE_URL.*\Z"):
            run.main()
