"""The solvers need integers. They count milliseconds, as whole seconds would change the optimum."""

MS_PER_SECOND = 1000
MS_PER_MINUTE = 60 * MS_PER_SECOND
MS_PER_HOUR = 60 * MS_PER_MINUTE


def parse_time_of_day(time_of_day: str) -> int:
    """Convert "HH:MM" to milliseconds since midnight."""
    hours, minutes = time_of_day.split(":")
    return int(hours) * MS_PER_HOUR + int(minutes) * MS_PER_MINUTE


def convert_matrix_to_ms(durations_seconds: list[list[float]]) -> list[list[int]]:
    return [[round(seconds * MS_PER_SECOND) for seconds in row] for row in durations_seconds]


def round_to_seconds(duration_ms: int) -> int:
    return round(duration_ms / MS_PER_SECOND)
