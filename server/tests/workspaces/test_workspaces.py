from uuid import uuid4

import pytest

from tests.helpers import get_error, get_workspace, read_revision, run_concurrently


def post_workspace(client, account, workspace_id, **fields):
    body = {"id": str(workspace_id), "name": "North Region", "currency": "EUR"} | fields
    return client.post("/workspaces", json=body, headers=account.headers)


def delete_workspace(client, workspace, account):
    return client.delete(f"/workspaces/{workspace.id}", headers=account.headers)


def test_creator_becomes_the_owner(client, owner):
    workspace_id = uuid4()

    details = post_workspace(client, owner, workspace_id).json()

    assert (details["id"], details["ownerId"]) == (str(workspace_id), str(owner.id))
    assert [(entry["email"], entry["role"]) for entry in details["members"]] == [
        (owner.email, "owner")
    ]


def test_repeated_creation_returns_the_workspace_unchanged(client, workspace, owner):
    expected = get_workspace(client, workspace, owner).json()

    assert post_workspace(client, owner, workspace.id).json() == expected


def test_concurrent_creations_by_the_owner_all_succeed(client, owner):
    workspace_id = uuid4()

    responses = run_concurrently(lambda _: post_workspace(client, owner, workspace_id), range(5))

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize("role", ["member", "outsider"])
def test_id_of_another_users_workspace_is_refused(request, client, workspace, role):
    response = post_workspace(client, request.getfixturevalue(role), workspace.id)

    assert get_error(response) == (409, "workspace_id_taken")


def test_id_of_a_deleted_workspace_is_refused(client, workspace, owner):
    delete_workspace(client, workspace, owner)

    assert get_error(post_workspace(client, owner, workspace.id)) == (409, "workspace_id_taken")


@pytest.mark.parametrize("fields", [{"name": ""}, {"name": "a" * 101}, {"currency": "euro"}])
def test_invalid_field_is_refused(client, owner, fields):
    assert get_error(post_workspace(client, owner, uuid4(), **fields)) == (422, "invalid_request")


def test_list_holds_only_the_callers_workspaces(client, workspace, member, other_workspace):
    workspaces = client.get("/workspaces", headers=member.headers).json()

    assert [entry["id"] for entry in workspaces] == [str(workspace.id)]


@pytest.mark.parametrize("update", [{"name": "South Region"}, {"currency": "JPY"}])
def test_update_changes_only_the_given_field(client, workspace, owner, update):
    expected = get_workspace(client, workspace, owner).json() | update

    client.patch(f"/workspaces/{workspace.id}", json=update, headers=owner.headers)

    assert get_workspace(client, workspace, owner).json() == expected


def test_update_increments_the_revision(client, session, workspace, owner):
    client.patch(f"/workspaces/{workspace.id}", json={"name": "South"}, headers=owner.headers)

    assert read_revision(session, workspace) == 1


def test_deletion_ends_every_membership(client, workspace, owner, member, removed_member):
    delete_workspace(client, workspace, owner)

    for account in [owner, member, removed_member]:
        assert get_error(get_workspace(client, workspace, account)) == (403, "membership_ended")
