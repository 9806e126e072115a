"""Routes revision events to the WebSockets of this process. Used only on the event loop."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from pinroute.sync.revisions import RevisionEvent


class Subscription:
    """Keeps only the latest revision, so a slow client accumulates no backlog."""

    def __init__(self) -> None:
        self.revision = 0
        self.needs_access_check = True
        self.changed = asyncio.Event()


class SubscriptionRegistry:
    def __init__(self) -> None:
        self._subscriptions: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def open_subscription(self, workspace_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions.setdefault(workspace_id, set()).add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[workspace_id].remove(subscription)
            if not self._subscriptions[workspace_id]:
                del self._subscriptions[workspace_id]

    def publish_event(self, event: RevisionEvent) -> None:
        for subscription in self._subscriptions.get(event.workspace_id, ()):
            subscription.revision = max(subscription.revision, event.revision)
            subscription.needs_access_check |= event.may_affect_access
            subscription.changed.set()

    def refresh_subscriptions(self) -> None:
        """Make every subscription read the database, because events may have been missed."""
        for subscriptions in self._subscriptions.values():
            for subscription in subscriptions:
                subscription.needs_access_check = True
                subscription.changed.set()
