import json
import re

import pytest

from tests.all_routes.cases import ROUTE_CASES, build_request_line

PLACEHOLDER = "<malformed>"
MALFORMED_JSON_VALUES = {
    "NUL": rb'"a\u0000bcdefgh"',
    "NUL in an address": rb'"a\u0000@example.com"',
    "lone surrogate": rb'"a\ud800bcdefgh"',
    "lone surrogate in an address": rb'"a\ud800@example.com"',
    "lone surrogate in a key": rb'{"\ud800": 1}',
    "NaN": b"NaN",
    "infinity": b"1e999",
    "integer above 64 bits": b"9" * 30,
    "integer above the parser's limit": b"9" * 5000,
    "nesting": b"[" * 500 + b"]" * 500,
    "nesting above the recursion limit": b"[" * 100_000 + b"]" * 100_000,
    "invalid UTF-8": b'"\xff\xfe"',
    "null": b"null",
}
MALFORMED_URL_VALUES = ["%00", "%ED%A0%80", "%FF", "NaN", "9" * 5000]
UUID_PATTERN = re.compile(r"[0-9a-f-]{36}")


@pytest.fixture(autouse=True)
def _disable_rate_limits(app, monkeypatch):
    """A 429 response would hide how a route handles the input."""
    monkeypatch.setattr(app.state.rate_limiter, "enforce_limit", lambda *_: None)


def generate_variants(value):
    """Yield copies of `value` with PLACEHOLDER in place of one node, for every node."""
    yield PLACEHOLDER
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: variant} for variant in generate_variants(child))
    elif isinstance(value, list) and value:
        yield from ([variant, *value[1:]] for variant in generate_variants(value[0]))


@pytest.mark.parametrize("route", [route for route, case in ROUTE_CASES.items() if case.build_body])
def test_malformed_body_value_causes_no_server_error(client, scenario, owner, route):
    method, url = build_request_line(route, scenario)
    headers = owner.headers | {"Content-Type": "application/json"}

    for variant in generate_variants(ROUTE_CASES[route].build_body(scenario)):
        for name, malformed_value in MALFORMED_JSON_VALUES.items():
            body = (
                json.dumps(variant).encode().replace(f'"{PLACEHOLDER}"'.encode(), malformed_value)
            )
            response = client.request(method, url, content=body, headers=headers)
            assert response.status_code < 500, f"{name} in {variant}"


@pytest.mark.parametrize("route", [route for route in ROUTE_CASES if "{" in route])
def test_malformed_path_parameter_is_refused(client, scenario, owner, route):
    method, url = build_request_line(route, scenario)

    status_codes = {
        client.request(method, url.replace(parameter, value), headers=owner.headers).status_code
        for parameter in UUID_PATTERN.findall(url)
        for value in MALFORMED_URL_VALUES
    }

    assert status_codes == {422}


def test_malformed_query_parameter_is_refused(client, workspace, owner, member):
    url = f"/workspaces/{workspace.id}/members/{member.id}?reassignTo="

    responses = [
        client.delete(url + value, headers=owner.headers) for value in MALFORMED_URL_VALUES
    ]

    assert {response.status_code for response in responses} == {422}
