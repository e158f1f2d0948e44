"""Requests that overlap with another transaction on the same account."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from eulenpfad.database import db
from eulenpfad.enums import Role
from eulenpfad.models import Account
from eulenpfad.services import accounts
from tests.support.users import read_error


@pytest.mark.parametrize(
    ("change_account", "expected_error"),
    [
        (lambda account: accounts.set_password(account, "reset password"), (403, "wrong_password")),
        (accounts.delete_account, (401, "account_deleted")),
    ],
    ids=["reset", "deletion"],
)
def test_password_change_fails_after_a_concurrent_change(
    app, database, parent, change_account, expected_error
):
    with ThreadPoolExecutor() as executor, app.app_context():
        change_account(db.session.get(Account, parent.account["id"]))
        password_change = executor.submit(parent.put_password)
        database.wait_until_done_or_blocked(password_change)
        db.session.commit()

    assert read_error(password_change.result()) == expected_error


def test_login_does_not_wait_for_another_login_to_the_account(app, database, parent):
    with ThreadPoolExecutor() as executor, app.app_context():
        accounts.verify_credentials(parent.email, Role.PARENT, parent.password)
        login = executor.submit(parent.post_login, password="wrong")
        database.wait_until_done_or_blocked(login)

        assert login.done()


def test_login_rejects_a_password_that_is_being_replaced(app, database, parent):
    with ThreadPoolExecutor() as executor, app.app_context():
        accounts.set_password(db.session.get(Account, parent.account["id"]), "reset password")
        login = executor.submit(parent.post_login)
        database.wait_until_done_or_blocked(login)
        db.session.commit()

    assert read_error(login.result()) == (401, "invalid_credentials")
