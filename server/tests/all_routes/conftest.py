import pytest

from tests.all_routes.cases import Scenario
from tests.factories import add_member, create_account, generate_email
from tests.helpers import read_latest_code, request_reset, send_invite
from tests.photos.uploads import add_uploaded_photo, add_visit
from tests.sync.device import Device


@pytest.fixture
def create_scenario(client, session, settings, mailer):
    def create_scenario_in(workspace, owner):
        teammate = create_account(session, settings, "Tess Teammate")
        add_member(session, workspace, teammate)
        request_reset(client, teammate.email)
        invite = send_invite(client, workspace, owner, generate_email()).json()
        device = Device(client, owner, workspace)
        add_visit(device)
        return Scenario(
            workspace_id=str(workspace.id),
            teammate=teammate,
            teammate_reset_code=read_latest_code(mailer, teammate.email),
            invite_id=invite["id"],
            invite_code=read_latest_code(mailer, invite["email"]),
            photo_id=add_uploaded_photo(device),
        )

    return create_scenario_in


@pytest.fixture
def scenario(create_scenario, workspace, owner):
    return create_scenario(workspace, owner)


@pytest.fixture
def other_scenario(create_scenario, other_workspace, outsider):
    return create_scenario(other_workspace, outsider)


@pytest.fixture
def anonymous():
    return None
