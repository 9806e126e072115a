"""The demo team: its users, workspace and memberships. The app's dev tooling adds the records."""

from uuid import UUID

from sqlalchemy import Engine
from sqlmodel import Session

from pinroute.auth.models import User
from pinroute.auth.passwords import hash_password
from pinroute.auth.schemas import UserProfile
from pinroute.auth.service import find_user_by_email
from pinroute.settings import Settings
from pinroute.workspaces.memberships import start_membership
from pinroute.workspaces.models import Workspace

DEMO_PASSWORD = "pinroute-demo"
DEMO_WORKSPACE_ID = UUID("00000000-0000-4000-8000-000000000100")
DEMO_WORKSPACE_NAME = "Bay Area Sales"
DEMO_OWNER = UserProfile(
    id=UUID("00000000-0000-4000-8000-000000000001"),
    email="maya@pinroute.test",
    name="Maya Chen",
    language="en",
)
DEMO_MEMBERS = [
    UserProfile(
        id=UUID("00000000-0000-4000-8000-000000000002"),
        email="luis@pinroute.test",
        name="Luis Ortega",
        language="en",
    ),
    UserProfile(
        id=UUID("00000000-0000-4000-8000-000000000003"),
        email="priya@pinroute.test",
        name="Priya Nair",
        language="en",
    ),
]


def seed_demo_team(engine: Engine, settings: Settings) -> None:
    """Create the users and the workspace that are missing, and leave existing ones unchanged."""
    with Session(engine) as session:
        owner = ensure_user(session, settings, DEMO_OWNER)
        members = [ensure_user(session, settings, profile) for profile in DEMO_MEMBERS]
        if session.get(Workspace, DEMO_WORKSPACE_ID) is None:
            workspace = Workspace(
                id=DEMO_WORKSPACE_ID, name=DEMO_WORKSPACE_NAME, owner_id=owner.id, currency="USD"
            )
            session.add(workspace)
            session.flush()
            for user in [owner, *members]:
                start_membership(session, workspace, user)
        session.commit()


def ensure_user(session: Session, settings: Settings, profile: UserProfile) -> User:
    user = find_user_by_email(session, profile.email)
    if user is None:
        user = User(password_hash=hash_password(settings, DEMO_PASSWORD), **profile.model_dump())
        session.add(user)
        session.flush()
    return user


def format_test_logins() -> str:
    return "\n".join(
        [
            f'Test logins for "{DEMO_WORKSPACE_NAME}" (password: {DEMO_PASSWORD})',
            f"  owner   {DEMO_OWNER.email}",
            *(f"  member  {member.email}" for member in DEMO_MEMBERS),
        ]
    )
