"""The epoch distinguishes the histories before and after a database restore."""

from sqlmodel import Session, func, select

from pinroute.clock import get_current_time
from pinroute.sync.models import SyncEpoch

CURRENT_EPOCH_QUERY = select(func.coalesce(func.max(SyncEpoch.epoch), 0))


def get_current_epoch(session: Session) -> int:
    return session.exec(CURRENT_EPOCH_QUERY).one()


def start_new_epoch(session: Session) -> int:
    """Use the Unix time in ms: a counter would repeat when one backup is restored twice."""
    epoch = max(int(get_current_time().timestamp() * 1000), get_current_epoch(session) + 1)
    session.add(SyncEpoch(epoch=epoch))
    session.commit()
    return epoch
