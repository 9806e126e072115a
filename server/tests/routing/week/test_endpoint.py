import polyline
import pytest

from pinroute.routing.week import planner
from tests.helpers import get_error
from tests.routing.points import UNREACHABLE_KM, build_point

MORNING = {"startTime": "09:00", "endTime": "12:00"}


@pytest.fixture(autouse=True)
def _shorten_search(monkeypatch):
    monkeypatch.setattr(planner, "TIME_LIMIT_MS_PER_VISIT", 10)


def post_week(client, visits, days=(MORNING,), **options):
    request = {"start": build_point(0), "days": days, "visits": visits, **options}
    return client.post("/route/week", json=request)


def list_orders(week):
    return [day["order"] for day in week["days"]]


def test_neighbouring_visits_share_a_day(client):
    visits = [build_point(kilometers, dwellMinutes=60) for kilometers in [21, -20, 20, -21]]

    week = post_week(client, visits, [MORNING, MORNING]).json()

    assert sorted(list_orders(week)) == [[1, 3], [2, 0]]


@pytest.fixture
def round_trip_day(client):
    [day] = post_week(client, [build_point(10)], returnToStart=True).json()["days"]
    return day


def test_round_trip_has_a_leg_each_way(round_trip_day):
    assert [leg["distanceMeters"] for leg in round_trip_day["legs"]] == [10000, 10000]


def test_totals_include_the_return(round_trip_day):
    assert (round_trip_day["distanceMeters"], round_trip_day["durationSeconds"]) == (20000, 30 * 60)


def test_polyline_includes_the_return(round_trip_day):
    assert len(polyline.decode(round_trip_day["polyline"])) == 3


def test_appointment_keeps_its_day_and_time(client):
    visits = [build_point(10, dayIndex=1, appointmentTime="11:00")]

    week = post_week(client, visits, [MORNING, MORNING]).json()

    [leg] = week["days"][1]["legs"]
    assert leg["arrivalOffsetSeconds"] + leg["waitSeconds"] == 2 * 3600


def test_day_holds_at_most_25_stops(client):
    week = post_week(client, [build_point(1, rank=rank) for rank in range(26)]).json()

    assert week["unplannedVisits"] == [{"visitIndex": 25, "reason": "no_capacity"}]


def test_better_ranked_visit_is_kept_over_two_shorter_ones(client):
    visits = [
        build_point(1, dwellMinutes=60, rank=2),
        build_point(1, dwellMinutes=60, rank=3),
        build_point(10, dwellMinutes=150, rank=1),
    ]

    assert list_orders(post_week(client, visits).json()) == [[2]]


def test_visit_fixed_to_a_day_is_kept_over_a_better_ranked_one(client):
    visits = [
        build_point(1, dwellMinutes=120, rank=1),
        build_point(1, dwellMinutes=120, rank=2, dayIndex=0),
    ]

    assert list_orders(post_week(client, visits).json()) == [[1]]


def test_return_drive_counts_toward_the_working_hours(client):
    assert list_orders(post_week(client, [build_point(100)], returnToStart=True).json()) == [[]]


@pytest.mark.parametrize(
    ("visit", "expected_reason"),
    [
        (build_point(UNREACHABLE_KM), "unreachable"),
        (build_point(1, dwellMinutes=1440), "outside_working_hours"),
        (build_point(1, dayIndex=0, appointmentTime="08:00"), "outside_working_hours"),
        (build_point(1, dayIndex=0, appointmentTime="10:30", rank=1), "appointment_conflict"),
        (build_point(1, dwellMinutes=90), "no_capacity"),
    ],
)
def test_unplanned_visit_has_a_reason(client, visit, expected_reason):
    appointment = build_point(1, dayIndex=0, appointmentTime="10:00", dwellMinutes=60)

    week = post_week(client, [visit, appointment]).json()

    assert week["unplannedVisits"] == [{"visitIndex": 0, "reason": expected_reason}]


@pytest.mark.parametrize(
    ("visits", "days"),
    [
        pytest.param([build_point(1)] * 100, [MORNING], id="101 coordinates"),
        pytest.param([build_point(1)], [], id="no days"),
        pytest.param([build_point(1)], [MORNING] * 8, id="8 days"),
        pytest.param([build_point(1)], [MORNING | {"endTime": "09:00"}], id="no hours"),
        pytest.param([build_point(1, dayIndex=1)], [MORNING], id="unknown day"),
        pytest.param([build_point(1, appointmentTime="10:00")], [MORNING], id="time without day"),
    ],
)
def test_invalid_request_is_refused(client, visits, days):
    response = post_week(client, visits, days)

    assert get_error(response) == (422, "invalid_request")


def test_request_past_the_rate_limit_is_refused(client, settings):
    settings.week_plan_rate_limit = "1/minute"

    assert [post_week(client, [build_point(1)]).status_code for _ in range(2)] == [200, 429]
