"""Generates an invite's code and the mail that carries it."""

from uuid import UUID

from sqlmodel import Session, select

from pinroute.auth.models import User
from pinroute.auth.service import find_user_by_email
from pinroute.clock import get_current_time
from pinroute.codes import generate_code, hash_code
from pinroute.mail.mailer import Mail
from pinroute.mail.templates import render_mail
from pinroute.settings import Settings
from pinroute.workspaces.invites import INVITE_TTL_DAYS
from pinroute.workspaces.models import Invite, Workspace

# Omits 0, 1, I, L and O, which are easily confused. Ten characters hold 49 bits.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_GROUP_LENGTHS = (5, 5)


def compose_invite_mail(session: Session, settings: Settings, job_id: UUID) -> Mail | None:
    invite = session.exec(
        select(Invite)
        .where(Invite.mail_job_id == job_id, Invite.expires_at > get_current_time())
        .with_for_update()
    ).first()
    if invite is None or invite.accepted_by is not None:
        return None
    workspace = session.get_one(Workspace, invite.workspace_id)
    owner = session.get_one(User, workspace.owner_id)
    recipient = find_user_by_email(session, invite.email)
    code = "-".join(generate_code(CODE_ALPHABET, length) for length in CODE_GROUP_LENGTHS)
    invite.code_hash = hash_code(settings, code)
    session.commit()
    return render_mail(
        "invite",
        recipient.language if recipient else invite.language,
        recipient=invite.email,
        code=code,
        link_url=f"pinroute://invite/{code}",
        placeholders={
            "inviter_name": owner.name,
            "workspace_name": workspace.name,
            "day_count": INVITE_TTL_DAYS,
        },
    )
