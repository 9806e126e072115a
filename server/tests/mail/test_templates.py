from string import Formatter
from typing import get_args

import pytest

from pinroute.languages import Language
from pinroute.mail.templates import load_translations, render_mail

OTHER_LANGUAGES = [language for language in get_args(Language) if language != "en"]


def list_templates(language):
    return {
        f"{kind}.{key}": template
        for kind, templates in load_translations(language).items()
        for key, template in templates.items()
    }


def list_placeholders(language):
    return {
        key: {name for _, name, _, _ in Formatter().parse(template) if name}
        for key, template in list_templates(language).items()
    }


def render_invite(workspace_name):
    return render_mail(
        "invite",
        "en",
        recipient="dana@example.com",
        code="ABCDE-FGHJK",
        link_url="pinroute://invite/ABCDE-FGHJK",
        placeholders={"inviter_name": "Olivia", "workspace_name": workspace_name, "day_count": 7},
    )


@pytest.mark.parametrize("language", OTHER_LANGUAGES)
def test_language_has_every_key_and_placeholder(language):
    assert list_placeholders(language) == list_placeholders("en")


@pytest.mark.parametrize("language", OTHER_LANGUAGES)
def test_language_has_no_empty_or_english_text(language):
    assert set(list_templates(language).values()).isdisjoint(["", *list_templates("en").values()])


def test_markup_in_user_text_is_escaped():
    mail = render_invite("<b>R&D</b>")

    assert "&lt;b&gt;R&amp;D&lt;/b&gt;" in mail.html
    assert "<b>R&D</b>" in mail.text


def test_placeholder_in_user_text_is_not_expanded():
    assert "“{code}”" in render_invite("{code}").text
