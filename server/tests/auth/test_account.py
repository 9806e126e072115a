from pinroute.workspaces.models import Workspace
from tests.factories import PASSWORD, create_workspace
from tests.helpers import (
    confirm_reset,
    get_error,
    get_workspace,
    log_in,
    read_latest_code,
    read_revision,
    refresh_tokens,
    request_reset,
)


def change_password(client, account, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": "a new password"}
    return client.post("/account/password", json=body, headers=account.headers)


def delete_account(client, account, password=PASSWORD):
    return client.post("/account/delete", json={"password": password}, headers=account.headers)


def test_profile_update_changes_only_the_given_field(client, owner):
    client.patch("/account", json={"language": "ja"}, headers=owner.headers)

    profile = client.get("/account", headers=owner.headers).json()

    assert (profile["name"], profile["language"]) == (owner.name, "ja")


def test_name_change_reaches_the_team(client, workspace, owner, member):
    client.patch("/account", json={"name": "김서준"}, headers=member.headers)

    assert get_workspace(client, workspace, owner).json()["members"][1]["name"] == "김서준"


def test_name_change_increments_the_revision(client, session, workspace, member):
    client.patch("/account", json={"name": "김서준"}, headers=member.headers)

    assert read_revision(session, workspace) == 1


def test_password_change_replaces_the_password(client, owner):
    change_password(client, owner)

    assert log_in(client, owner.email, "a new password").status_code == 200
    assert log_in(client, owner.email).status_code == 401


def test_password_change_revokes_only_other_sessions(client, owner):
    other_refresh_token = log_in(client, owner.email).json()["refreshToken"]

    change_password(client, owner)

    assert refresh_tokens(client, other_refresh_token).status_code == 401
    assert refresh_tokens(client, owner.refresh_token).status_code == 200


def test_password_change_cancels_a_reset_code(client, mailer, owner):
    request_reset(client, owner.email)
    code = read_latest_code(mailer, owner.email)

    change_password(client, owner)

    assert confirm_reset(client, owner.email, code).status_code == 400


def test_password_change_needs_the_current_password(client, owner):
    assert get_error(change_password(client, owner, "wrong")) == (403, "wrong_password")


def test_password_checks_share_the_limit_of_login(client, settings, owner):
    settings.password_attempt_rate_limit = "1/hour"
    log_in(client, owner.email, "wrong")

    assert change_password(client, owner).status_code == 429
    assert delete_account(client, owner).status_code == 429


def test_deleted_account_cannot_log_in(client, owner):
    delete_account(client, owner)

    assert log_in(client, owner.email).status_code == 401


def test_deletion_revokes_both_tokens(client, owner):
    delete_account(client, owner)

    assert refresh_tokens(client, owner.refresh_token).status_code == 401
    assert client.get("/account", headers=owner.headers).status_code == 401


def test_deletion_needs_the_password(client, owner):
    assert get_error(delete_account(client, owner, "wrong")) == (403, "wrong_password")


def test_deletion_removes_a_workspace_without_other_members(client, session, workspace, owner):
    delete_account(client, owner)

    assert session.get(Workspace, workspace.id, populate_existing=True) is None


def test_deletion_is_refused_for_the_owner_of_a_shared_workspace(client, owner, member):
    assert get_error(delete_account(client, owner)) == (409, "ownership_transfer_required")


def test_refused_deletion_keeps_every_workspace(client, session, owner, member):
    for _ in range(5):
        create_workspace(session, owner)

    delete_account(client, owner)

    assert len(client.get("/workspaces", headers=owner.headers).json()) == 6


def test_deletion_removes_the_name_from_the_team(client, workspace, owner, member):
    delete_account(client, member)

    details = get_workspace(client, workspace, owner).json()

    assert [entry["name"] for entry in details["members"] + details["formerMembers"]] == [
        owner.name
    ]
