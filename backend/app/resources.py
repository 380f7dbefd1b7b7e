"""The objects that live as long as a server process."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from app.database import SessionPool, create_database_engine
from app.generation import GenerationContent, load_content
from app.jobs import run_scheduler
from app.security.signer import Signer
from app.services.change_notifications import ChangeListener, run_change_listener
from app.services.mailer import Mailer
from app.settings import Settings


@dataclass(frozen=True)
class Resources:
    settings: Settings
    mailer: Mailer
    signer: Signer
    session_pool: SessionPool
    change_listener: ChangeListener
    generation_content: GenerationContent


@asynccontextmanager
async def open_resources(settings: Settings, mailer: Mailer) -> AsyncIterator[Resources]:
    """Create the resources and run their background tasks. PostgreSQL need not be reachable yet."""
    signer = Signer(settings.signing_secret.get_secret_value())
    generation_content = load_content()
    database_url = settings.database_url.get_secret_value()
    engine = create_database_engine(database_url, settings.database_pool_size, settings.query_timeout_seconds)
    session_pool = SessionPool(engine, settings.database_pool_size)
    try:
        async with run_change_listener(database_url) as change_listener:
            with run_scheduler(session_pool):
                yield Resources(settings, mailer, signer, session_pool, change_listener, generation_content)
    finally:
        await engine.dispose()
