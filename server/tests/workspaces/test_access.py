from uuid import uuid4

import pytest

from pinroute.workspaces.access import require_membership, require_owner
from pinroute.workspaces.errors import MembershipEndedError, NotAMemberError, OwnerRequiredError


def test_member_gets_the_workspace(session, workspace, member):
    assert require_membership(session, workspace.id, member.id, lock=True).id == workspace.id


def test_removed_member_gets_membership_ended(session, workspace, removed_member):
    with pytest.raises(MembershipEndedError):
        require_membership(session, workspace.id, removed_member.id)


def test_outsider_does_not_get_membership_ended(session, workspace, outsider):
    with pytest.raises(NotAMemberError):
        require_membership(session, workspace.id, outsider.id)


def test_unknown_workspace_does_not_give_membership_ended(session, removed_member):
    with pytest.raises(NotAMemberError):
        require_membership(session, uuid4(), removed_member.id)


def test_member_is_refused_where_the_owner_is_required(session, workspace, member):
    with pytest.raises(OwnerRequiredError):
        require_owner(session, workspace.id, member.id)
