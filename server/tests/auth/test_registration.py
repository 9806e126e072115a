from uuid import uuid4

import pytest

from pinroute.auth.service import find_user_by_email
from tests.factories import PASSWORD, build_auth_headers, generate_email
from tests.helpers import get_error, log_in, run_concurrently


def register_user(client, **fields):
    return client.post(
        "/auth/register", json={"email": generate_email(), "password": PASSWORD} | fields
    )


def test_registration_signs_the_user_in(client):
    body = register_user(client, name="Inés Muñoz", language="es").json()

    profile = client.get("/account", headers=build_auth_headers(body["accessToken"])).json()

    assert profile == body["user"]
    assert (profile["name"], profile["language"]) == ("Inés Muñoz", "es")


def test_name_defaults_to_the_local_part_of_the_email(client):
    response = register_user(client, email=f"dana@{uuid4().hex}.example.com")

    assert response.json()["user"]["name"] == "dana"


@pytest.mark.parametrize("domain", ["example.com", "acme.example", "acme.test", "bücher.example"])
def test_email_domain_is_accepted(client, domain):
    assert register_user(client, email=f"{uuid4().hex}@{domain}").status_code == 200


def test_email_that_differs_only_in_case_is_taken(client, owner):
    assert get_error(register_user(client, email=owner.email.upper())) == (409, "email_taken")


def test_concurrent_registrations_create_one_account(client):
    emails = [generate_email()] * 4

    responses = run_concurrently(lambda email: register_user(client, email=email), emails)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


@pytest.mark.parametrize(
    "fields",
    [
        {"email": "dana"},
        {"email": "dana@example.com\r\nBcc: eve@example.com"},
        {"email": "=?utf-8?q?eve?=@example.com"},
        {"password": "7 chars"},
        {"password": "a" * 257},
        {"name": " "},
        {"name": "Dana\nReyes"},
        {"language": "xx"},
    ],
)
def test_invalid_field_is_refused(client, fields):
    assert get_error(register_user(client, **fields)) == (422, "invalid_request")


def test_password_is_stored_as_a_bcrypt_sha256_hash(client, session):
    email = register_user(client).json()["user"]["email"]

    assert find_user_by_email(session, email).password_hash.startswith("$bcrypt-sha256$")


def test_password_is_not_truncated_at_72_bytes(client):
    email = register_user(client, password="a" * 72 + "1").json()["user"]["email"]

    assert log_in(client, email, "a" * 72 + "2").status_code == 401


def test_default_limits_admit_an_office_behind_one_address(client):
    emails = [register_user(client).json()["user"]["email"] for _ in range(60)]

    assert {log_in(client, email).status_code for email in emails} == {200}


def test_registration_is_limited_per_client(client, settings):
    settings.register_rate_limit = "1/hour"
    register_user(client)

    assert get_error(register_user(client)) == (429, "rate_limited")
