"""The application factories."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from app.error_responses import register_error_handlers
from app.limits import MAX_JSON_BODY_BYTES
from app.middleware import NoStoreMiddleware
from app.resources import open_resources
from app.routers import account, auth, events, generation, health, sync
from app.services.mailer import Mailer, SmtpMailer
from app.settings import Settings, SmtpSettings


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")

    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with open_resources(settings, mailer) as resources:
            app.state.resources = resources
            yield

    app = FastAPI(
        title="Sixfold API",
        version="1.0.0",
        lifespan=manage_lifespan,
        max_body_size=MAX_JSON_BODY_BYTES,
        generate_unique_id_function=lambda route: to_camel(route.name),
        # Both documentation pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    for module in (health, auth, sync, events, account, generation):
        app.include_router(module.router)
    return app


def create_production_app() -> FastAPI:
    return create_app(Settings(), SmtpMailer(SmtpSettings()))
