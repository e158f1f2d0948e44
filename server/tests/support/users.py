"""Signed-in API users. Their named methods expect success and return the response body."""

from functools import partialmethod

from eulenpfad.models.base import generate_id
from tests.support.factories import (
    PASSWORD,
    build_assignment,
    build_profile,
    build_set,
    generate_email,
)


def read_body(response):
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json() if response.content else None


def read_error(response):
    return response.status_code, response.json()["code"]


class User:
    role: str

    def __init__(self, client, email=None, password=PASSWORD):
        self.client = client
        self.email = email or generate_email()
        self.identity = {"email": self.email, "role": self.role}
        self.password = password
        session = read_body(
            client.post("/auth/register", json=self.identity | {"password": password})
        )
        self.token = session["token"]
        self.account = session["account"]

    def request(self, method, path, body=None):
        headers = {"Authorization": f"Bearer {self.token}"}
        return self.client.request(method, path, json=body, headers=headers)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def post_login(self, **overrides):
        body = self.identity | {"password": self.password} | overrides
        return self.client.post("/auth/login", json=body)

    def post_reset_request(self, **overrides):
        body = self.identity | {"language": "de"} | overrides
        return self.client.post("/auth/password-reset", json=body)

    def post_reset_code(self, code, **overrides):
        body = self.identity | {"code": code, "newPassword": "a new password"} | overrides
        return self.client.post("/auth/password-reset/confirm", json=body)

    def put_password(self, **overrides):
        body = {"currentPassword": self.password, "newPassword": "a new password"} | overrides
        return self.put("/account/password", body)

    def remove_membership(self, membership):
        return read_body(self.patch(f"/memberships/{membership['id']}", {"state": "removed"}))


class Teacher(User):
    role = "teacher"

    def create_class(self, name="2b"):
        return read_body(self.post("/classes", {"name": name, "grade": 2}))

    def create_assignment(self, school_class, **overrides):
        return read_body(
            self.post("/assignments", build_assignment(school_class["id"], **overrides))
        )

    def close_assignment(self, assignment):
        return read_body(self.patch(f"/assignments/{assignment['id']}", {"state": "closed"}))

    def get_progress(self, school_class):
        return read_body(self.get(f"/classes/{school_class['id']}/progress"))


class Parent(User):
    role = "parent"

    def create_child(self, **overrides):
        profile = read_body(self.put(f"/profiles/{generate_id()}", build_profile(**overrides)))
        return Child(self, profile["id"])

    def get_family(self):
        return read_body(self.get("/family"))

    def upload_attempts(self, attempts):
        return read_body(self.post("/attempts/batch", {"attempts": attempts}))

    def list_memberships(self):
        return read_body(self.get("/memberships"))["memberships"]

    def list_assignments(self):
        return read_body(self.get("/assignments"))["assignments"]


class Child:
    def __init__(self, parent, profile_id):
        self.parent = parent
        self.id = profile_id
        self.path = f"/profiles/{profile_id}"
        self.membership = None

    def post_invite_code(self, invite_code):
        return self.parent.post("/memberships", {"profileId": self.id, "inviteCode": invite_code})

    def join_class(self, school_class):
        self.membership = read_body(self.post_invite_code(school_class["inviteCode"]))
        return self.membership

    def finish_assignment(self, assignment, **overrides):
        attempts = build_set(self.id, assignmentId=assignment["id"], **overrides)
        return self.parent.upload_attempts(attempts)

    def get_attempt_page(self, cursor=0, limit=1000):
        return read_body(self.parent.get(f"{self.path}/attempts?cursor={cursor}&limit={limit}"))

    def list_attempts(self):
        return self.get_attempt_page()["attempts"]


def create_member(client, school_class, **profile_overrides):
    """Return the child of a new family that has joined `school_class`."""
    child = Parent(client).create_child(**profile_overrides)
    child.join_class(school_class)
    return child
