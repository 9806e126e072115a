import pytest

from tests.factories import add_member
from tests.helpers import get_error, get_workspace, read_revision, remove_member
from tests.sync.device import Device
from tests.sync.ops import build_create

MEMBERSHIP_ENDED = (403, "membership_ended")
TRANSFER_REQUIRED = (409, "ownership_transfer_required")
MEMBER_NOT_FOUND = (404, "member_not_found")


def leave_workspace(client, workspace, account):
    return client.post(f"/workspaces/{workspace.id}/leave", headers=account.headers)


def transfer_ownership(client, workspace, owner, new_owner):
    url = f"/workspaces/{workspace.id}/transfer"
    return client.post(url, json={"userId": str(new_owner.id)}, headers=owner.headers)


def create_contact(client, workspace, account):
    op = build_create("contact", "dana", ownerId=str(account.id))
    Device(client, account, workspace).push_ops(op)


def list_contact_owner_ids(client, workspace, account):
    contacts = Device(client, account, workspace).pull_records()["contact"]
    return [contact["ownerId"] for contact in contacts.values()]


def test_removal_ends_the_membership(client, workspace, owner, member):
    remove_member(client, workspace, owner, member)

    assert get_error(get_workspace(client, workspace, member)) == MEMBERSHIP_ENDED


def test_removed_member_is_listed_by_name(client, workspace, owner, member):
    remove_member(client, workspace, owner, member)

    details = get_workspace(client, workspace, owner).json()

    assert details["formerMembers"] == [{"userId": str(member.id), "name": member.name}]


def test_removal_increments_the_revision(client, session, workspace, owner, member):
    remove_member(client, workspace, owner, member)

    assert read_revision(session, workspace) > 0


def test_removal_reassigns_records_to_the_owner_by_default(client, workspace, owner, member):
    create_contact(client, workspace, member)

    remove_member(client, workspace, owner, member)

    assert list_contact_owner_ids(client, workspace, owner) == [str(owner.id)]


def test_removal_reassigns_records_to_the_chosen_member(
    client, session, workspace, owner, member, outsider
):
    add_member(session, workspace, outsider)
    create_contact(client, workspace, member)

    remove_member(client, workspace, owner, member, assignee=outsider)

    assert list_contact_owner_ids(client, workspace, owner) == [str(outsider.id)]


@pytest.mark.parametrize("assignee_role", ["outsider", "removed_member", "member"])
def test_removal_with_an_invalid_assignee_changes_nothing(
    request, client, workspace, owner, member, assignee_role
):
    assignee = request.getfixturevalue(assignee_role)

    response = remove_member(client, workspace, owner, member, assignee)

    assert get_error(response) == MEMBER_NOT_FOUND
    assert get_workspace(client, workspace, member).status_code == 200


def test_owner_cannot_be_removed(client, workspace, owner):
    assert get_error(remove_member(client, workspace, owner, owner)) == TRANSFER_REQUIRED


def test_leaving_ends_the_membership(client, workspace, member):
    leave_workspace(client, workspace, member)

    assert get_error(get_workspace(client, workspace, member)) == MEMBERSHIP_ENDED


def test_leaving_reassigns_records_to_the_owner(client, workspace, owner, member):
    create_contact(client, workspace, member)

    leave_workspace(client, workspace, member)

    assert list_contact_owner_ids(client, workspace, owner) == [str(owner.id)]


def test_owner_cannot_leave(client, workspace, owner):
    assert get_error(leave_workspace(client, workspace, owner)) == TRANSFER_REQUIRED


def test_transfer_swaps_the_roles(client, workspace, owner, member):
    transfer_ownership(client, workspace, owner, member)

    members = get_workspace(client, workspace, owner).json()["members"]

    assert {entry["name"]: entry["role"] for entry in members} == {
        owner.name: "member",
        member.name: "owner",
    }


def test_transfer_increments_the_revision(client, session, workspace, owner, member):
    transfer_ownership(client, workspace, owner, member)

    assert read_revision(session, workspace) == 1


def test_transfer_to_a_removed_member_is_refused(client, workspace, owner, removed_member):
    response = transfer_ownership(client, workspace, owner, removed_member)

    assert get_error(response) == MEMBER_NOT_FOUND
