from dataclasses import replace
from uuid import uuid4

import pytest
from fastapi.routing import APIRoute, APIWebSocketRoute, iter_route_contexts

from tests.all_routes.cases import ROUTE_CASES, WEBSOCKET_PATH, call_route
from tests.helpers import get_error

ALLOWED = "allowed"
UNAUTHORIZED = (401, "unauthorized")
NOT_A_MEMBER = (403, "not_a_member")
MEMBERSHIP_ENDED = (403, "membership_ended")
OWNER_REQUIRED = (403, "owner_required")
ALREADY_MEMBER = (409, "already_member")
TRANSFER_REQUIRED = (409, "ownership_transfer_required")

ROLES = ["anonymous", "outsider", "removed_member", "member", "owner"]
# One outcome for each of ROLES.
OUTCOMES_BY_ACCESS = {
    "public": [ALLOWED, ALLOWED, ALLOWED, ALLOWED, ALLOWED],
    "signed_in": [UNAUTHORIZED, ALLOWED, ALLOWED, ALLOWED, ALLOWED],
    "non_member": [UNAUTHORIZED, ALLOWED, ALLOWED, ALREADY_MEMBER, ALREADY_MEMBER],
    "member": [UNAUTHORIZED, NOT_A_MEMBER, MEMBERSHIP_ENDED, ALLOWED, ALLOWED],
    "owner": [UNAUTHORIZED, NOT_A_MEMBER, MEMBERSHIP_ENDED, OWNER_REQUIRED, ALLOWED],
}
WORKSPACE_ROUTES = [
    route for route, case in ROUTE_CASES.items() if case.access in {"member", "owner"}
]
WEBSOCKET_CLOSE_CODE_OFFSET = 4000


def get_expected_outcome(case, role):
    if role == "owner" and case.refuses_owner:
        return TRANSFER_REQUIRED
    return OUTCOMES_BY_ACCESS[case.access][ROLES.index(role)]


def list_routes(app, route_type):
    return [
        route
        for route in iter_route_contexts(app.routes)
        if isinstance(route.original_route, route_type)
    ]


def test_every_http_route_has_a_case(app):
    routes = {
        f"{method} {route.path}" for route in list_routes(app, APIRoute) for method in route.methods
    }

    assert routes == set(ROUTE_CASES)


def test_every_websocket_route_has_a_case(app):
    assert [route.original_route.path for route in list_routes(app, APIWebSocketRoute)] == [
        WEBSOCKET_PATH
    ]


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("route", ROUTE_CASES)
def test_route_authorizes_by_role(request, client, scenario, route, role):
    response = call_route(client, route, scenario, request.getfixturevalue(role))

    outcome = ALLOWED if response.is_success else get_error(response)
    assert outcome == get_expected_outcome(ROUTE_CASES[route], role)


@pytest.mark.parametrize(
    ("role", "expected"), list(zip(ROLES, OUTCOMES_BY_ACCESS["member"], strict=True))
)
def test_websocket_authorizes_by_role(request, client, workspace, role, expected):
    account = request.getfixturevalue(role)
    access_token = account.access_token if account else ""

    with client.websocket_connect(WEBSOCKET_PATH) as websocket:
        websocket.send_json({"accessToken": access_token, "workspaceId": str(workspace.id)})
        message = websocket.receive()

    assert get_websocket_outcome(message) == expected


def get_websocket_outcome(message):
    if message["type"] == "websocket.close":
        return message["code"] - WEBSOCKET_CLOSE_CODE_OFFSET, message["reason"]
    return ALLOWED


@pytest.mark.usefixtures("workspace")
@pytest.mark.parametrize("route", WORKSPACE_ROUTES)
def test_owner_has_no_access_to_another_workspace(client, other_scenario, owner, route):
    assert get_error(call_route(client, route, other_scenario, owner)) == NOT_A_MEMBER


@pytest.mark.parametrize("route", WORKSPACE_ROUTES)
def test_unknown_workspace_is_not_reported_as_an_ended_membership(client, scenario, owner, route):
    unknown_scenario = replace(scenario, workspace_id=str(uuid4()))

    assert get_error(call_route(client, route, unknown_scenario, owner)) == NOT_A_MEMBER


@pytest.mark.parametrize(
    ("route", "expected_code"),
    [
        ("POST /workspaces/{workspaceId}/transfer", "member_not_found"),
        ("DELETE /workspaces/{workspaceId}/members/{userId}", "member_not_found"),
        ("POST /workspaces/{workspaceId}/invites/{inviteId}/resend", "invite_not_found"),
        ("DELETE /workspaces/{workspaceId}/invites/{inviteId}", "invite_not_found"),
        ("PUT /workspaces/{workspaceId}/photos/{photoId}", "photo_not_found"),
        ("GET /workspaces/{workspaceId}/photos/{photoId}", "photo_not_found"),
    ],
)
def test_id_from_another_workspace_is_not_found(
    client, workspace, owner, other_scenario, route, expected_code
):
    mixed_scenario = replace(other_scenario, workspace_id=str(workspace.id))

    assert get_error(call_route(client, route, mixed_scenario, owner)) == (404, expected_code)
