"""The development application: the production routes, the mailbox, and CORS for the browser preview."""

from fastapi.middleware.cors import CORSMiddleware

from app.main import create_app
from app.settings import Settings
from dev.mailbox import Mailbox

LOOPBACK_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


class DevelopmentSettings(Settings):
    hourly_codes_per_email: int = 1_000
    hourly_codes_per_client: int = 100_000


def create_development_app() -> CORSMiddleware:
    mailbox = Mailbox()
    app = create_app(DevelopmentSettings(), mailbox)
    app.add_api_route("/dev/mailbox", mailbox.get_latest_code, include_in_schema=False)
    # Wrapping the application, unlike `add_middleware`, also adds the headers to a 413 or 500.
    return CORSMiddleware(
        app,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Retry-After"],
    )
