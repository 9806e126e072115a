from dev.demo_team import DEMO_MEMBERS, DEMO_OWNER, DEMO_PASSWORD, seed_demo_team
from tests.factories import build_auth_headers
from tests.helpers import log_in


def list_workspaces(client, profile):
    access_token = log_in(client, profile.email, DEMO_PASSWORD).json()["accessToken"]
    return client.get("/workspaces", headers=build_auth_headers(access_token)).json()


def test_every_login_sees_one_workspace_with_an_owner_and_two_members(client, engine, settings):
    seed_demo_team(engine, settings)

    for profile in [DEMO_OWNER, *DEMO_MEMBERS]:
        [workspace] = list_workspaces(client, profile)
        assert [entry["role"] for entry in workspace["members"]] == ["owner", "member", "member"]


def test_seeding_again_changes_nothing(client, engine, settings):
    seed_demo_team(engine, settings)
    expected = list_workspaces(client, DEMO_OWNER)

    seed_demo_team(engine, settings)

    assert list_workspaces(client, DEMO_OWNER) == expected
