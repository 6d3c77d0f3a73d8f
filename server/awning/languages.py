"""The languages of the text that the server writes into posters, plans and workbooks."""

import tomllib
from importlib.resources import files
from typing import Any

from marshmallow import fields, validate

from awning.schemas import CamelCaseSchema

LANGUAGES = ("en", "zh")


class LanguageSchema(CamelCaseSchema):
    language = fields.String(load_default="en", validate=validate.OneOf(LANGUAGES))


def load_messages(package: str) -> dict[str, dict[str, Any]]:
    """Return the content of `locales/<language>.toml` in `package`, by language."""
    directory = files(package) / "locales"
    return {
        language: tomllib.loads((directory / f"{language}.toml").read_text("utf-8"))
        for language in LANGUAGES
    }
