import anyio
import httpx
import polyline
import pytest

from pinroute.routing import endpoints
from tests.helpers import get_error
from tests.routing.points import UNREACHABLE_KM, build_point

STOPS = [build_point(9), build_point(1), build_point(5)]


def post_route(client, stops=STOPS, **options):
    return client.post("/route", json={"start": build_point(0), "stops": stops, **options})


def test_stops_on_one_road_are_ordered_outward(client):
    route = post_route(client).json()

    assert (route["order"], route["distanceMeters"]) == ([1, 2, 0], 9000)


def test_return_to_start_doubles_the_distance_on_one_road(client):
    route = post_route(client, returnToStart=True).json()

    assert (route["order"], route["distanceMeters"]) == ([1, 2, 0], 18000)


def test_end_determines_the_direction(client):
    route = post_route(client, [build_point(1), build_point(-3)], end=build_point(10)).json()

    assert (route["order"], route["distanceMeters"]) == ([1, 0], 16000)


def test_polyline_leads_to_the_end(client):
    path = polyline.decode(post_route(client, end=build_point(10)).json()["polyline"])

    assert path[-1] == (0, round(build_point(10)["lng"], 5))


def test_unreachable_end_is_rejected(client):
    response = post_route(client, end=build_point(UNREACHABLE_KM))

    assert get_error(response) == (422, "start_unreachable")


def test_legs_follow_the_order(client):
    legs = post_route(client).json()["legs"]

    assert [leg["distanceMeters"] for leg in legs] == [1000, 4000, 4000]


def test_legs_add_up_to_the_rounded_total(client):
    route = post_route(client, [build_point(0.004 * index) for index in range(1, 6)]).json()

    assert sum(leg["durationSeconds"] for leg in route["legs"]) == route["durationSeconds"] == 2


def test_polyline_follows_the_order(client):
    path = polyline.decode(post_route(client).json()["polyline"])

    assert path == [(0, round(build_point(kilometers)["lng"], 5)) for kilometers in [0, 1, 5, 9]]


def test_totals_of_the_given_order_are_reported(client):
    route = post_route(client).json()

    assert route["givenOrderTotals"] == {"distanceMeters": 21000, "durationSeconds": 1890}


def test_keep_order_does_not_reorder(client):
    route = post_route(client, keepOrder=True).json()

    assert (route["order"], route["distanceMeters"]) == ([0, 1, 2], 21000)


def test_stops_at_one_position_keep_their_order(client):
    assert post_route(client, [build_point(3)] * 25).json()["order"] == list(range(25))


def test_appointment_comes_before_a_nearer_stop(client):
    stops = [build_point(10, dwellMinutes=60), build_point(20, appointmentTime="09:30")]

    route = post_route(client, stops, startTime="09:00").json()

    assert (route["order"], route["lateAppointments"]) == ([1, 0], [])


def test_other_stops_fill_the_time_before_an_afternoon_appointment(client):
    stops = [build_point(1, appointmentTime="15:00"), build_point(10, dwellMinutes=60)]

    assert post_route(client, stops, startTime="09:00").json()["order"] == [1, 0]


def test_early_arrival_waits_for_the_appointment(client):
    stops = [build_point(10, appointmentTime="10:00", dwellMinutes=30)]

    route = post_route(client, stops, startTime="09:00").json()

    [leg] = route["legs"]
    assert (leg["arrivalOffsetSeconds"], leg["waitSeconds"]) == (15 * 60, 45 * 60)
    assert route["endOffsetSeconds"] == 90 * 60


def test_missed_appointment_is_named_with_its_delay(client):
    stops = [build_point(30), build_point(20, appointmentTime="09:10")]

    route = post_route(client, stops, startTime="09:00").json()

    assert route["lateAppointments"] == [{"stopIndex": 1, "lateSeconds": 20 * 60}]


def test_unreachable_stop_is_named_and_omitted(client):
    route = post_route(client, [build_point(5), build_point(UNREACHABLE_KM), build_point(1)]).json()

    assert (route["order"], route["unreachableStopIndexes"]) == ([2, 0], [1])


def test_route_without_reachable_stops_is_empty(client):
    route = post_route(client, [build_point(UNREACHABLE_KM)], returnToStart=True).json()

    assert (route["order"], route["legs"], route["polyline"]) == ([], [], "")


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"stops": []}, id="no stops"),
        pytest.param({"stops": [build_point(1)] * 26}, id="26 stops"),
        pytest.param({"stops": [{"lat": 91, "lng": 0}]}, id="latitude"),
        pytest.param({"stops": [build_point(1, dwellMinutes=-1)]}, id="negative dwell"),
        pytest.param({"stops": [build_point(1, appointmentTime="10:00")]}, id="no start time"),
        pytest.param({"startTime": "24:00"}, id="hour 24"),
    ],
)
def test_invalid_request_is_refused(client, fields):
    response = post_route(client, **fields)

    assert get_error(response) == (422, "invalid_request")


def test_request_past_the_rate_limit_is_refused(client, settings):
    settings.route_rate_limit = "1/minute"

    assert [post_route(client).status_code for _ in range(2)] == [200, 429]


def test_router_failure_returns_router_unavailable(client, app, osrm_router, table_service):
    app.state.router = osrm_router
    table_service.side_effect = httpx.ConnectError("refused")

    response = post_route(client)

    assert get_error(response) == (503, "router_unavailable")


def test_router_that_never_answers_returns_routing_timeout(client, app, monkeypatch):
    monkeypatch.setattr(endpoints, "TOTAL_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(app.state.router, "fetch_matrix", lambda _points: anyio.sleep_forever())

    response = post_route(client)

    assert get_error(response) == (503, "routing_timeout")
