"""The development entry: `python -m dev [--temporary-database]`."""

import argparse
import os
import secrets
import signal
import sys
from contextlib import ExitStack
from types import FrameType

import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from app.database import DATABASE_ERRORS
from app.limits import MAX_WEBSOCKET_MESSAGE_BYTES
from app.settings import Settings
from dev.databases import (
    BACKEND_DIRECTORY,
    DEFAULT_DATABASE_URL,
    create_temporary_database,
    get_database_url,
    prepare_database,
)

SIGNING_SECRET_PATH = BACKEND_DIRECTORY / ".dev" / "signing-secret"
EXIT_SIGNALS = (signal.SIGINT, signal.SIGTERM)
# A malformed DATABASE_URL raises one of the last two.
DATABASE_SETUP_ERRORS: tuple[type[Exception], ...] = (*DATABASE_ERRORS, ArgumentError, ValueError)


def load_signing_secret() -> str:
    """Return this checkout's random secret. It is kept on disk so that sign-ins survive a restart."""
    if not SIGNING_SECRET_PATH.exists():
        SIGNING_SECRET_PATH.parent.mkdir(mode=0o700, exist_ok=True)
        SIGNING_SECRET_PATH.write_text(secrets.token_urlsafe(32))
    return SIGNING_SECRET_PATH.read_text()


def handle_exit_signal(_signal_number: int, _frame: FrameType | None) -> None:
    """Unwind the stack so that a temporary database is dropped, ignoring further signals meanwhile."""
    for exit_signal in EXIT_SIGNALS:
        signal.signal(exit_signal, signal.SIG_IGN)
    sys.exit(0)


def run_server(database_url: str, is_temporary: bool) -> None:
    # The reloader starts the application in a child process, which inherits only the environment.
    os.environ["DATABASE_URL"] = database_url
    os.environ.setdefault(
        "SIGNING_SECRET", secrets.token_urlsafe(32) if is_temporary else load_signing_secret()
    )
    uvicorn.run(
        "dev.application:create_development_app",
        factory=True,
        host="127.0.0.1" if is_temporary else "0.0.0.0",
        port=Settings().port,
        reload=not is_temporary,
        reload_dirs=None if is_temporary else ["app", "dev"],
        access_log=not is_temporary,
        proxy_headers=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=2,
    )


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description="Run the development API on PORT.")
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="use a new database that is dropped on exit, and listen on loopback only",
    )
    is_temporary = parser.parse_args().temporary_database
    for exit_signal in EXIT_SIGNALS:
        signal.signal(exit_signal, handle_exit_signal)

    with ExitStack() as stack:
        try:
            if is_temporary:
                database_url = stack.enter_context(create_temporary_database())
            else:
                database_url = get_database_url()
                prepare_database(database_url)
        except DATABASE_SETUP_ERRORS as error:
            reason = str(error).partition("\n")[0] or type(error).__name__
            sys.exit(
                f"The API did not start: cannot use PostgreSQL at DATABASE_URL "
                f"(default {DEFAULT_DATABASE_URL}): {reason}"
            )
        print(f"Using the database {make_url(database_url).database}", flush=True)
        run_server(database_url, is_temporary)


if __name__ == "__main__":
    main()
