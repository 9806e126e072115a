import pytest
from sqlmodel import select

from pinroute.workspaces.models import Invite
from tests.factories import create_account, generate_email
from tests.helpers import (
    accept_invite,
    get_error,
    get_past_time,
    get_workspace,
    list_invites,
    read_latest_code,
    read_revision,
    remove_member,
    run_concurrently,
    send_invite,
)

INVALID_CODE = (400, "invalid_invite_code")
FULL_WIDTH_OFFSET = ord("Ａ") - ord("A")


@pytest.fixture
def code(client, mailer, workspace, owner):
    """The code of an invite to an address that has no account."""
    email = generate_email()
    send_invite(client, workspace, owner, email)
    return read_latest_code(mailer, email)


def read_invite(session, workspace):
    return session.exec(select(Invite).where(Invite.workspace_id == workspace.id)).one()


def test_code_grants_membership(client, workspace, outsider, code):
    details = accept_invite(client, outsider, code).json()

    assert details == get_workspace(client, workspace, outsider).json()
    assert (details["members"][1]["email"], details["members"][1]["role"]) == (
        outsider.email,
        "member",
    )


def test_matching_email_alone_grants_no_membership(client, workspace, owner, outsider):
    send_invite(client, workspace, owner, outsider.email)

    assert get_error(get_workspace(client, workspace, outsider)) == (403, "not_a_member")


def test_code_is_accepted_in_lower_case_with_spaces(client, outsider, code):
    assert accept_invite(client, outsider, f" {code.lower().replace('-', ' ')}").is_success


def test_code_is_accepted_in_full_width_characters(client, outsider, code):
    full_width_code = "".join(chr(ord(character) + FULL_WIDTH_OFFSET) for character in code)

    assert accept_invite(client, outsider, full_width_code).is_success


def test_code_is_not_stored_in_plain_text(session, workspace, code):
    stored_text = read_invite(session, workspace).model_dump_json().replace("-", "")

    assert code.replace("-", "") not in stored_text


def test_acceptance_increments_the_revision(client, session, workspace, outsider, code):
    accept_invite(client, outsider, code)

    assert read_revision(session, workspace) == 1


def test_accepted_invite_leaves_the_list(client, workspace, owner, outsider, code):
    accept_invite(client, outsider, code)

    assert list_invites(client, workspace, owner) == []


def test_acceptance_can_be_repeated_after_a_lost_response(client, outsider, code):
    expected = accept_invite(client, outsider, code).json()

    assert accept_invite(client, outsider, code).json() == expected


def test_code_admits_one_user_under_concurrency(client, session, settings, code):
    accounts = [create_account(session, settings, f"User {index}") for index in range(4)]

    responses = run_concurrently(lambda account: accept_invite(client, account, code), accounts)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_expired_code_is_refused(client, session, workspace, outsider, code):
    read_invite(session, workspace).expires_at = get_past_time()
    session.commit()

    assert get_error(accept_invite(client, outsider, code)) == INVALID_CODE


def test_member_does_not_consume_another_persons_code(client, member, outsider, code):
    assert get_error(accept_invite(client, member, code)) == (409, "already_member")
    assert accept_invite(client, outsider, code).is_success


def test_removed_member_cannot_reuse_the_code(client, workspace, owner, outsider, code):
    accept_invite(client, outsider, code)
    remove_member(client, workspace, owner, outsider)

    assert get_error(accept_invite(client, outsider, code)) == INVALID_CODE


def test_removed_member_cannot_use_a_second_earlier_code(
    client, mailer, workspace, owner, outsider, code
):
    send_invite(client, workspace, owner, outsider.email)
    accept_invite(client, outsider, code)
    remove_member(client, workspace, owner, outsider)

    response = accept_invite(client, outsider, read_latest_code(mailer, outsider.email))

    assert get_error(response) == INVALID_CODE


def test_removed_member_rejoins_by_a_new_invite(client, mailer, workspace, owner, removed_member):
    send_invite(client, workspace, owner, removed_member.email)

    accept_invite(client, removed_member, read_latest_code(mailer, removed_member.email))

    assert get_workspace(client, workspace, removed_member).json()["formerMembers"] == []


def test_acceptance_is_limited_per_user(client, settings, outsider, code):
    settings.invite_accept_rate_limit = "1/hour"
    accept_invite(client, outsider, "wrong")

    assert get_error(accept_invite(client, outsider, code)) == (429, "rate_limited")
