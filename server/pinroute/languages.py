"""The app's interface languages. `pt` is Brazilian Portuguese and `zh` Simplified Chinese."""

from typing import Literal

Language = Literal["en", "fr", "de", "it", "es", "nl", "pt", "zh", "ko", "ja"]
DEFAULT_LANGUAGE: Language = "en"
