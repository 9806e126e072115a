"""Creates accounts and workspaces directly in the database."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from pinroute.auth.device_sessions import start_device_session
from pinroute.auth.models import User
from pinroute.auth.passwords import hash_password
from pinroute.workspaces.models import Member, Workspace

PASSWORD = "correct horse battery"


@dataclass(frozen=True)
class Account:
    """A registered user who is signed in on one device."""

    id: UUID
    email: str
    name: str
    access_token: str
    refresh_token: str

    @property
    def headers(self):
        return build_auth_headers(self.access_token)


def build_auth_headers(access_token):
    return {"Authorization": f"Bearer {access_token}"}


def generate_email():
    return f"user-{uuid4().hex}@example.com"


def create_account(session, settings, name):
    user = User(email=generate_email(), name=name, password_hash=hash_password(settings, PASSWORD))
    session.add(user)
    session.flush()
    tokens = start_device_session(session, settings, user)
    return Account(user.id, user.email, name, tokens.access_token, tokens.refresh_token)


def create_workspace(session, owner):
    workspace = Workspace(id=uuid4(), name="Harbor Sales", owner_id=owner.id, currency="USD")
    session.add(workspace)
    session.flush()
    add_member(session, workspace, owner)
    return workspace


def add_member(session, workspace, account):
    session.add(Member(workspace_id=workspace.id, user_id=account.id))
    session.commit()
