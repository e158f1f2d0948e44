from eulenpfad.models.base import generate_id
from tests.support.concurrency import run_concurrently
from tests.support.factories import build_profile
from tests.support.users import read_body, read_error


def test_family_returns_the_uploaded_profile(parent, child):
    expected = build_profile(id=child.id, familyId=parent.account["familyId"])

    assert parent.get_family()["profiles"] == [expected]


def test_last_profile_write_wins(parent, child):
    read_body(parent.put(child.path, build_profile(grade=3, outfitId="crown")))

    [profile] = parent.get_family()["profiles"]
    assert (profile["grade"], profile["outfitId"]) == (3, "crown")


def test_fifth_profile_is_rejected(parent):
    for _ in range(4):
        parent.create_child()

    response = parent.put(f"/profiles/{generate_id()}", build_profile())

    assert read_error(response) == (409, "profile_limit_reached")


def test_full_family_can_edit_a_profile(parent):
    children = [parent.create_child() for _ in range(4)]

    assert parent.put(children[0].path, build_profile(grade=4)).status_code == 200


def test_full_family_can_replace_a_deleted_profile(parent):
    children = [parent.create_child() for _ in range(4)]
    read_body(parent.delete(children[1].path))

    assert parent.put(f"/profiles/{generate_id()}", build_profile()).status_code == 200


def test_concurrent_uploads_respect_the_profile_limit(parent):
    paths = [f"/profiles/{generate_id()}" for _ in range(8)]

    responses = run_concurrently(lambda path: parent.put(path, build_profile()), paths)

    assert sorted(response.status_code for response in responses) == [200] * 4 + [409] * 4


def test_concurrent_uploads_of_one_profile_store_it_once(parent):
    paths = [f"/profiles/{generate_id()}"] * 6

    run_concurrently(lambda path: read_body(parent.put(path, build_profile())), paths)

    assert len(parent.get_family()["profiles"]) == 1


def test_family_lists_a_deleted_profile_for_other_devices(parent, child):
    read_body(parent.delete(child.path))

    family = parent.get_family()
    assert (family["profiles"], family["deletedProfileIds"]) == ([], [child.id])


def test_delete_profile_is_idempotent(parent, child):
    assert [parent.delete(child.path).status_code for _ in range(2)] == [204, 204]


def test_deletion_wins_over_a_later_upload(parent, child):
    read_body(parent.delete(child.path))

    assert read_error(parent.put(child.path, build_profile())) == (410, "profile_deleted")


def test_deletion_wins_over_a_first_upload_that_arrives_late(parent):
    path = f"/profiles/{generate_id()}"
    read_body(parent.delete(path))

    assert read_error(parent.put(path, build_profile())) == (410, "profile_deleted")


def test_delete_profile_leaves_only_its_tombstone(database, member, assignment):
    member.finish_assignment(assignment)

    read_body(member.parent.delete(member.path))

    assert [row.split()[0] for row in database.dump_rows() if member.id in row] == [
        "deleted_profiles"
    ]
