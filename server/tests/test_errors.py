from tests.helpers import get_error


def test_unknown_path_has_error_body(client):
    response = client.get("/unknown")

    assert get_error(response) == (404, "not_found")


def test_validation_error_names_the_field(client):
    response = client.post("/geocode", json={"city": "Berlin", "countryCode": "Germany"})

    assert response.status_code == 422
    assert "countryCode" in response.json()["message"]


def test_oversized_body_is_refused(client, settings):
    response = client.post("/geocode", content=b" " * (settings.max_body_bytes + 1))

    assert get_error(response) == (413, "body_too_large")


def test_oversized_body_without_content_length_is_refused(client, settings):
    response = client.post("/geocode", content=iter([b" " * settings.max_body_bytes, b" "]))

    assert response.status_code == 413
