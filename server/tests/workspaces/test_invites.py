import re

from tests.factories import generate_email
from tests.helpers import accept_invite, get_error, list_invites, read_latest_code, send_invite


def resend_invite(client, workspace, owner, invite):
    url = f"/workspaces/{workspace.id}/invites/{invite['id']}/resend"
    return client.post(url, headers=owner.headers)


def test_code_has_two_groups_of_five_characters(client, mailer, workspace, owner):
    email = generate_email()

    send_invite(client, workspace, owner, email)

    assert re.fullmatch(r"[2-9A-Z]{5}-[2-9A-Z]{5}", read_latest_code(mailer, email))


def test_both_mail_bodies_link_to_the_code(client, mailer, workspace, owner):
    email = generate_email()

    send_invite(client, workspace, owner, email)

    code = read_latest_code(mailer, email)
    assert f"\npinroute://invite/{code}\n" in mailer.sent_mail[0].text
    assert f'href="pinroute://invite/{code}"' in mailer.sent_mail[0].html


def test_mail_uses_the_inviters_language_by_default(client, mailer, workspace, owner):
    client.patch("/account", json={"language": "it"}, headers=owner.headers)

    send_invite(client, workspace, owner, generate_email())

    assert mailer.sent_mail[0].subject == "Olivia Owner ti invita in Harbor Sales su Pinroute"


def test_mail_uses_the_requested_language(client, mailer, workspace, owner):
    send_invite(client, workspace, owner, generate_email(), language="fr")

    assert "vous invite" in mailer.sent_mail[0].subject


def test_mail_prefers_the_language_of_the_recipient(client, mailer, workspace, owner, outsider):
    send_invite(client, workspace, owner, outsider.email, language="fr")

    assert "invited you" in mailer.sent_mail[0].subject


def test_list_shows_an_open_invite_with_its_mail_status(client, workspace, owner):
    invite = send_invite(client, workspace, owner, generate_email()).json()

    assert list_invites(client, workspace, owner) == [invite | {"mailStatus": "sent"}]


def test_inviting_an_address_again_resends_its_invite(client, mailer, workspace, owner):
    email = generate_email()
    send_invite(client, workspace, owner, email)

    send_invite(client, workspace, owner, email.upper())

    assert len(list_invites(client, workspace, owner)) == 1
    assert len(mailer.list_mail(email)) == 2


def test_member_cannot_be_invited(client, workspace, owner, member):
    assert get_error(send_invite(client, workspace, owner, member.email)) == (409, "already_member")


def test_resending_replaces_the_code(client, mailer, workspace, owner, outsider):
    invite = send_invite(client, workspace, owner, outsider.email).json()
    first_code = read_latest_code(mailer, outsider.email)

    resend_invite(client, workspace, owner, invite)

    assert accept_invite(client, outsider, first_code).status_code == 400
    assert accept_invite(client, outsider, read_latest_code(mailer, outsider.email)).is_success


def test_resending_extends_the_expiry(client, workspace, owner):
    invite = send_invite(client, workspace, owner, generate_email()).json()

    resent_invite = resend_invite(client, workspace, owner, invite).json()

    assert resent_invite["expiresAt"] > invite["expiresAt"]


def test_revoked_code_is_refused(client, mailer, workspace, owner, outsider):
    invite = send_invite(client, workspace, owner, outsider.email).json()

    client.delete(f"/workspaces/{workspace.id}/invites/{invite['id']}", headers=owner.headers)

    response = accept_invite(client, outsider, read_latest_code(mailer, outsider.email))
    assert get_error(response) == (400, "invalid_invite_code")


def test_invites_are_limited_per_inviter(client, settings, workspace, owner):
    settings.invite_rate_limit = "1/hour"
    send_invite(client, workspace, owner, generate_email())

    assert send_invite(client, workspace, owner, generate_email()).status_code == 429


def test_invite_mail_is_limited_per_recipient(client, settings, workspace, owner):
    settings.invite_mail_rate_limit = "1/hour"
    invite = send_invite(client, workspace, owner, generate_email()).json()

    assert resend_invite(client, workspace, owner, invite).status_code == 429
