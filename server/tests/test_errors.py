from pinroute.database import create_database_engine


def test_unknown_path_has_error_body(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_validation_error_names_the_field(client):
    response = client.post("/geocode", json={"city": "Berlin", "countryCode": "Germany"})

    assert response.status_code == 422
    assert "countryCode" in response.json()["message"]


def test_oversized_body_is_refused(client, settings):
    response = client.post("/geocode", content=b" " * (settings.max_body_bytes + 1))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_oversized_body_without_content_length_is_refused(client, settings):
    response = client.post("/geocode", content=iter([b" " * settings.max_body_bytes, b" "]))

    assert response.status_code == 413


def test_health_check_succeeds_with_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_check_fails_without_database(app, client, free_tcp_port):
    app.state.engine = create_database_engine(f"postgresql://127.0.0.1:{free_tcp_port}/pinroute")

    response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
