from datetime import timedelta

import httpx
import pytest

from eulenpfad.clock import get_now
from tests.support.concurrency import run_concurrently
from tests.support.users import Parent, read_body, read_error


def collect_statuses(send_request, count):
    return [send_request().status_code for _ in range(count)]


@pytest.mark.parametrize("overrides", [{"password": "wrong"}, {"email": "nobody@example.org"}])
def test_login_is_limited_after_10_failures(parent, overrides):
    assert collect_statuses(lambda: parent.post_login(**overrides), 11) == [401] * 10 + [429]


def test_login_limit_holds_for_the_correct_password_from_another_ip_address(app, parent):
    collect_statuses(lambda: parent.post_login(password="wrong"), 10)
    transport = httpx.WSGITransport(app, remote_addr="192.0.2.7")
    parent.client = httpx.Client(transport=transport, base_url="http://localhost")

    assert read_error(parent.post_login()) == (429, "rate_limited")


def test_login_works_again_after_the_announced_wait(parent, time_machine):
    collect_statuses(lambda: parent.post_login(password="wrong"), 10)
    wait_seconds = int(parent.post_login().headers["Retry-After"])

    time_machine.move_to(get_now() + timedelta(seconds=wait_seconds))

    assert parent.post_login().status_code == 200


def test_successful_logins_do_not_count_against_the_account(parent):
    assert collect_statuses(parent.post_login, 12) == [200] * 12


def test_limited_account_does_not_block_others_behind_its_ip_address(client, parent):
    collect_statuses(lambda: parent.post_login(password="wrong"), 11)

    assert Parent(client).post_login().status_code == 200


def test_one_ip_address_is_limited_across_accounts_despite_forwarded_headers(client):
    statuses = [
        client.post(
            "/auth/login",
            json={"email": f"user-{index}@example.org", "role": "parent", "password": "wrong"},
            headers={"X-Forwarded-For": f"192.0.2.{index % 250}"},
        ).status_code
        for index in range(301)
    ]

    assert statuses == [401] * 300 + [429]


def test_reset_requests_are_limited_to_5(parent):
    assert collect_statuses(parent.post_reset_request, 6) == [204] * 5 + [429]


def test_reset_code_entry_is_limited_to_10(parent):
    assert collect_statuses(lambda: parent.post_reset_code("0"), 11) == [400] * 10 + [429]


def test_password_change_is_limited_to_10(parent):
    statuses = collect_statuses(lambda: parent.put_password(currentPassword="wrong"), 11)

    assert statuses == [403] * 10 + [429]


def test_invite_code_entry_is_limited_to_20(child):
    assert collect_statuses(lambda: child.post_invite_code("AAAAAA"), 21) == [404] * 20 + [429]


def test_26_clients_behind_one_ip_address_sign_in_join_and_upload_at_once(
    client, database, school_class, assignment
):
    children = [Parent(client).create_child() for _ in range(26)]

    def run_client(child):
        child.parent.token = read_body(child.parent.post_login())["token"]
        child.join_class(school_class)
        child.finish_assignment(assignment)

    run_concurrently(run_client, children)

    assert database.count_rows("attempts") == 130
