"""Request points on one straight road, where FakeRouter drives 10 km in 15 minutes."""

import math

from dev.fake_router import EARTH_RADIUS_METERS

UNREACHABLE_KM = 9000


def build_point(kilometers, **fields):
    return {"lat": 0, "lng": math.degrees(kilometers * 1000 / EARTH_RADIUS_METERS), **fields}
