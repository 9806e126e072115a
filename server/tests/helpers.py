from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier

from dev.mail_inbox import extract_code
from pinroute.clock import get_current_time
from tests.factories import PASSWORD


def get_error(response):
    return response.status_code, response.json()["code"]


def get_past_time():
    return get_current_time() - timedelta(seconds=1)


def read_latest_code(mailer, email):
    return extract_code(mailer.list_mail(email)[-1])


def read_revision(session, workspace):
    session.refresh(workspace)
    return workspace.revision


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def request_reset(client, email):
    return client.post("/auth/password-reset", json={"email": email})


def confirm_reset(client, email, code, new_password="a new password"):
    body = {"email": email, "code": code, "newPassword": new_password}
    return client.post("/auth/password-reset/confirm", json=body)


def get_workspace(client, workspace, account):
    return client.get(f"/workspaces/{workspace.id}", headers=account.headers)


def remove_member(client, workspace, owner, member, assignee=None):
    return client.delete(
        f"/workspaces/{workspace.id}/members/{member.id}",
        params={"reassignTo": str(assignee.id)} if assignee else {},
        headers=owner.headers,
    )


def send_invite(client, workspace, owner, email, **fields):
    url = f"/workspaces/{workspace.id}/invites"
    return client.post(url, json={"email": email, **fields}, headers=owner.headers)


def list_invites(client, workspace, owner):
    return client.get(f"/workspaces/{workspace.id}/invites", headers=owner.headers).json()


def accept_invite(client, account, code):
    return client.post("/invites/accept", json={"code": code}, headers=account.headers)


def run_concurrently(function, arguments):
    """Call `function` with each argument in its own thread, starting together."""
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))
