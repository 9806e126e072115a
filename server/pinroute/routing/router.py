from typing import Protocol


class Router(Protocol):
    """Supplies a travel matrix and a path geometry."""
