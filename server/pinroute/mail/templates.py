"""Renders mail from the translations in `locales/`."""

import tomllib
from functools import cache
from html import escape
from pathlib import Path

from pinroute.languages import Language
from pinroute.mail.mailer import Mail
from pinroute.mail.models import MailKind

LOCALES_DIRECTORY = Path(__file__).parent / "locales"
TEXT_LAYOUT = "{introduction}\n\n{link}{code_instruction}\n\n{code}\n\n{footer}\n"
HTML_LAYOUT = """\
<!doctype html>
<html lang="{language}">
<body style="max-width:480px;margin:24px auto;padding:0 16px;font:16px/1.5 system-ui,sans-serif">
<h1 style="font-size:20px;color:#346556">Pinroute</h1>
<p>{introduction}</p>
{link}
<p>{code_instruction}</p>
<p style="font:bold 28px ui-monospace,monospace;letter-spacing:3px">{code}</p>
<p style="font-size:14px;color:#5f6a66">{footer}</p>
</body>
</html>
"""
HTML_LINK = (
    '<p><a href="{url}" style="display:inline-block;padding:12px 20px;border-radius:10px;'
    'background:#346556;color:#fff;text-decoration:none">{label}</a></p>'
)


@cache
def load_translations(language: Language) -> dict[str, dict[str, str]]:
    return tomllib.loads((LOCALES_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))


def render_mail(
    kind: MailKind,
    language: Language,
    *,
    recipient: str,
    code: str,
    placeholders: dict[str, str | int],
    link_url: str | None = None,
) -> Mail:
    templates = load_translations(language)[kind]
    texts = {key: template.format(**placeholders) for key, template in templates.items()}
    escaped_texts = {key: escape(text) for key, text in texts.items()}
    text_link = html_link = ""
    if link_url:
        text_link = f"{texts['link_label']}\n{link_url}\n\n"
        html_link = HTML_LINK.format(url=escape(link_url), label=escaped_texts["link_label"])
    return Mail(
        recipient=recipient,
        subject=texts["subject"],
        text=TEXT_LAYOUT.format(code=code, link=text_link, **texts),
        html=HTML_LAYOUT.format(language=language, code=code, link=html_link, **escaped_texts),
    )
