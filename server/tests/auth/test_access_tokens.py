import jwt
import pytest
from pydantic import SecretStr

from tests.factories import build_auth_headers
from tests.helpers import get_error, log_in


def get_profile(client, access_token):
    return client.get("/account", headers=build_auth_headers(access_token))


def test_token_states_its_lifetime(settings, owner):
    claims = jwt.decode(owner.access_token, options={"verify_signature": False})

    assert claims["exp"] - claims["iat"] == settings.access_token_ttl_seconds


def test_expired_token_is_refused(client, settings, owner):
    settings.access_token_ttl_seconds = -1
    access_token = log_in(client, owner.email).json()["accessToken"]

    assert get_error(get_profile(client, access_token)) == (401, "unauthorized")


def test_token_signed_with_another_secret_is_refused(client, settings, owner):
    settings.jwt_secret = SecretStr("x" * 32)

    assert get_profile(client, owner.access_token).status_code == 401


def test_unsigned_token_is_refused(client, owner):
    header = jwt.utils.base64url_encode(b'{"alg":"none"}').decode()
    payload = owner.access_token.split(".")[1]

    assert get_profile(client, f"{header}.{payload}.").status_code == 401


def test_refresh_token_is_not_an_access_token(client, owner):
    assert get_profile(client, owner.refresh_token).status_code == 401


@pytest.mark.parametrize("header", [b"Bearer", b"Basic YTpi", b"Bearer a.b.c", b"Bearer \xff"])
def test_malformed_authorization_header_is_refused(client, header):
    response = client.get("/account", headers={"Authorization": header})

    assert (response.status_code, response.headers["WWW-Authenticate"]) == (401, "Bearer")
