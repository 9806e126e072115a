class FakeRouter:
    """Connects points with straight lines."""
