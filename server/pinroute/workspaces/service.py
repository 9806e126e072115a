from sqlmodel import Session, col, select

from pinroute.auth.models import User
from pinroute.workspaces.models import Member, Workspace


def list_workspaces(session: Session, user: User) -> list[Workspace]:
    query = select(Workspace).join(Member).where(Member.user_id == user.id)
    return list(session.exec(query.order_by(col(Member.joined_at))))
