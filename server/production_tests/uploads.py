"""Devices that upload without a pause while a test injects a fault."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from threading import Event

import httpx

from tests.support.concurrency import wait_until
from tests.support.factories import build_set
from tests.support.users import Teacher, create_member

DEVICE_COUNT = 8
AWAITED_ATTEMPT_COUNT = 200


class UploadTraffic:
    def __init__(self, assignment_id):
        self.assignment_id = assignment_id
        self.acknowledged_ids = []
        self.error_codes = set()
        self.stop_event = Event()

    def post_batch(self, parent, attempts):
        """Return whether the server acknowledged `attempts`."""
        try:
            response = parent.post("/attempts/batch", {"attempts": attempts})
        except httpx.TransportError:
            self.error_codes.add("connection_lost")
            return False
        if response.is_success:
            self.acknowledged_ids.extend(response.json()["acceptedIds"])
        else:
            self.error_codes.add(response.json()["code"])
        return response.is_success

    def upload_sets(self, member):
        """Repeat each batch until it is acknowledged, as the app does."""
        while not self.stop_event.is_set():
            attempts = build_set(member.id, assignmentId=self.assignment_id)
            wait_until(partial(self.post_batch, member.parent, attempts))

    def wait_for_acknowledgements(self):
        expected_count = len(self.acknowledged_ids) + AWAITED_ATTEMPT_COUNT
        wait_until(lambda: len(self.acknowledged_ids) >= expected_count)

    def list_stored_ids(self, database):
        query = "SELECT id FROM attempts WHERE assignment_id = :assignment_id ORDER BY id"
        return [row.id for row in database.execute(query, assignment_id=self.assignment_id)]


@contextmanager
def run_uploads(client):
    """Upload during the block, and require acknowledgements before and after it."""
    teacher = Teacher(client)
    school_class = teacher.create_class()
    members = [create_member(client, school_class) for _ in range(DEVICE_COUNT)]
    traffic = UploadTraffic(teacher.create_assignment(school_class)["id"])
    with ThreadPoolExecutor(DEVICE_COUNT) as executor:
        futures = [executor.submit(traffic.upload_sets, member) for member in members]
        try:
            traffic.wait_for_acknowledgements()
            yield traffic
            traffic.wait_for_acknowledgements()
        finally:
            traffic.stop_event.set()
    for future in futures:
        future.result()
