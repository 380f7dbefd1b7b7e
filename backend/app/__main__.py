"""The production entry: `python -m app`."""

import sys

import uvicorn
from pydantic import ValidationError

from app.limits import MAX_WEBSOCKET_MESSAGE_BYTES
from app.settings import Settings, SmtpSettings


def main() -> None:
    # Validated here too, so that an invalid setting stops the server before any worker starts.
    try:
        settings = Settings()
        SmtpSettings()
    except ValidationError as error:
        messages = [
            ": ".join([*(str(name).upper() for name in item["loc"]), item["msg"]]) for item in error.errors()
        ]
        sys.exit(f"Invalid settings. {'; '.join(messages)}")

    # uvicorn itself reads WEB_CONCURRENCY and FORWARDED_ALLOW_IPS.
    uvicorn.run(
        "app.main:create_production_app",
        factory=True,
        host=settings.host,
        port=settings.port,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )


if __name__ == "__main__":
    main()
