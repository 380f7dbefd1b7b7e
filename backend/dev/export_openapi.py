"""Prints the OpenAPI document: `python -m dev.export_openapi`. The application is not started."""

import json
import secrets
from typing import Any

from app.main import create_app
from app.settings import Settings
from dev.databases import DEFAULT_DATABASE_URL
from dev.mailbox import Mailbox


def create_openapi_document() -> dict[str, Any]:
    settings = Settings(database_url=DEFAULT_DATABASE_URL, signing_secret=secrets.token_urlsafe(32))
    return create_app(settings, Mailbox()).openapi()


if __name__ == "__main__":
    print(json.dumps(create_openapi_document(), indent=2))
