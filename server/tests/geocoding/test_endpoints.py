import pytest

from tests.helpers import get_error

DOWNING_STREET = {"line1": "10 Downing Street", "city": "London", "countryCode": "GB"}


def test_known_address_returns_coordinates_without_token(client):
    response = client.post("/geocode", json=DOWNING_STREET)

    assert response.json() == {"lat": 51.5034, "lng": -0.1276, "precision": "address"}


def test_unknown_street_returns_address_not_found(client):
    response = client.post("/geocode", json=DOWNING_STREET | {"line1": "1 Qwxz Lane"})

    assert get_error(response) == (404, "address_not_found")


def test_address_with_unit_matches_the_building(client):
    address = {"line1": "100 Example St #210", "city": "San Francisco", "countryCode": "US"}

    assert client.post("/geocode", json=address).json()["precision"] == "address"


def test_city_alone_has_locality_precision(client):
    assert client.post("/geocode", json={"city": "Paris"}).json()["precision"] == "locality"


@pytest.mark.parametrize(
    "address",
    [{}, {"line1": " ", "countryCode": "GB"}, {"city": "a\x00b"}, {"city": "a" * 201}],
    ids=["empty", "country only", "NUL character", "too long"],
)
def test_invalid_address_is_refused(client, address):
    response = client.post("/geocode", json=address)

    assert get_error(response) == (422, "invalid_request")


def test_request_past_the_rate_limit_gets_retry_after(client, settings):
    settings.geocode_rate_limit = "1/minute"
    client.post("/geocode", json=DOWNING_STREET)

    response = client.post("/geocode", json=DOWNING_STREET)

    assert response.status_code == 429
    assert 1 <= int(response.headers["Retry-After"]) <= 60
