"""Who may call each route, and a request that succeeds for them."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Literal
from uuid import uuid4

from tests.factories import PASSWORD, Account, generate_email
from tests.photos.uploads import build_files
from tests.sync.ops import build_create

BERLIN = {"lat": 52.52, "lng": 13.40}
POTSDAM = {"lat": 52.39, "lng": 13.06}


@dataclass(frozen=True)
class Scenario:
    """The existing values that requests refer to."""

    workspace_id: str
    # A member who is never the caller.
    teammate: Account
    teammate_reset_code: str
    invite_id: str
    invite_code: str
    photo_id: str


@dataclass(frozen=True)
class RouteCase:
    access: Literal["public", "signed_in", "non_member", "member", "owner"]
    build_body: Callable[[Scenario], dict] | None = None
    # True if the owner of a shared workspace must transfer it first.
    refuses_owner: bool = False
    files: dict | None = None


WEBSOCKET_PATH = "/sync/notifications"
ROUTE_CASES = {
    "GET /health": RouteCase("public"),
    "GET /openapi.json": RouteCase("public"),
    "POST /geocode": RouteCase("public", lambda _: {"city": "Berlin", "countryCode": "DE"}),
    "POST /route": RouteCase(
        "public",
        lambda _: {"start": BERLIN, "stops": [POTSDAM | {"dwellMinutes": 30}], "keepOrder": True},
    ),
    "POST /route/week": RouteCase(
        "public",
        lambda _: {
            "start": BERLIN,
            "days": [{"startTime": "09:00", "endTime": "17:00"}],
            "visits": [POTSDAM | {"rank": 0, "dayIndex": 0}],
        },
    ),
    "POST /auth/register": RouteCase(
        "public",
        lambda _: {
            "email": generate_email(),
            "password": PASSWORD,
            "name": "Dana",
            "language": "fr",
        },
    ),
    "POST /auth/login": RouteCase(
        "public", lambda scenario: {"email": scenario.teammate.email, "password": PASSWORD}
    ),
    "POST /auth/refresh": RouteCase(
        "public", lambda scenario: {"refreshToken": scenario.teammate.refresh_token}
    ),
    "POST /auth/logout": RouteCase(
        "public", lambda scenario: {"refreshToken": scenario.teammate.refresh_token}
    ),
    "POST /auth/password-reset": RouteCase(
        "public", lambda scenario: {"email": scenario.teammate.email}
    ),
    "POST /auth/password-reset/confirm": RouteCase(
        "public",
        lambda scenario: {
            "email": scenario.teammate.email,
            "code": scenario.teammate_reset_code,
            "newPassword": PASSWORD,
        },
    ),
    "GET /account": RouteCase("signed_in"),
    "PATCH /account": RouteCase("signed_in", lambda _: {"name": "Dana", "language": "fr"}),
    "POST /account/password": RouteCase(
        "signed_in", lambda _: {"currentPassword": PASSWORD, "newPassword": PASSWORD}
    ),
    "POST /account/delete": RouteCase(
        "signed_in", lambda _: {"password": PASSWORD}, refuses_owner=True
    ),
    "POST /invites/accept": RouteCase(
        "non_member", lambda scenario: {"code": scenario.invite_code}
    ),
    "GET /workspaces": RouteCase("signed_in"),
    "POST /workspaces": RouteCase(
        "signed_in", lambda _: {"id": str(uuid4()), "name": "North", "currency": "EUR"}
    ),
    "GET /workspaces/{workspaceId}": RouteCase("member"),
    "PATCH /workspaces/{workspaceId}": RouteCase(
        "owner", lambda _: {"name": "South", "currency": "EUR"}
    ),
    "DELETE /workspaces/{workspaceId}": RouteCase("owner"),
    "POST /workspaces/{workspaceId}/leave": RouteCase("member", refuses_owner=True),
    "POST /workspaces/{workspaceId}/transfer": RouteCase(
        "owner", lambda scenario: {"userId": str(scenario.teammate.id)}
    ),
    "DELETE /workspaces/{workspaceId}/members/{userId}": RouteCase("owner"),
    "GET /workspaces/{workspaceId}/invites": RouteCase("owner"),
    "POST /workspaces/{workspaceId}/invites": RouteCase(
        "owner", lambda _: {"email": generate_email(), "language": "fr"}
    ),
    "POST /workspaces/{workspaceId}/invites/{inviteId}/resend": RouteCase("owner"),
    "DELETE /workspaces/{workspaceId}/invites/{inviteId}": RouteCase("owner"),
    "PUT /workspaces/{workspaceId}/photos/{photoId}": RouteCase("member", files=build_files()),
    "GET /workspaces/{workspaceId}/photos/{photoId}": RouteCase("member"),
    "POST /sync": RouteCase(
        "member",
        lambda scenario: {
            "workspaceId": scenario.workspace_id,
            "deviceId": str(uuid4()),
            "cursor": None,
            "ops": [build_create("tag", str(uuid4()))],
        },
    ),
}


def build_request_line(route, scenario):
    """Return the method and the URL of `route`."""
    method, path = route.split()
    return method, path.format(
        workspaceId=scenario.workspace_id,
        userId=scenario.teammate.id,
        inviteId=scenario.invite_id,
        photoId=scenario.photo_id,
    )


def call_route(client, route, scenario, account):
    build_body = ROUTE_CASES[route].build_body
    return client.request(
        *build_request_line(route, scenario),
        json=build_body(scenario) if build_body else None,
        files=ROUTE_CASES[route].files,
        headers=account.headers if account else {},
    )
