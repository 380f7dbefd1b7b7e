"""Prints the OpenAPI document: `python -m dev.export_openapi`. The application is not started."""

import json
import secrets

from app.main import create_app
from app.settings import Settings
from dev.databases import DEFAULT_DATABASE_URL
from dev.mailbox import Mailbox


def main() -> None:
    settings = Settings(database_url=DEFAULT_DATABASE_URL, signing_secret=secrets.token_urlsafe(32))
    print(json.dumps(create_app(settings, Mailbox()).openapi(), indent=2))


if __name__ == "__main__":
    main()
