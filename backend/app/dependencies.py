"""Route dependencies. They are coroutines so that FastAPI does not run them in its thread pool."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import InvalidTokenError
from app.resources import Resources
from app.security.signer import TokenClaims
from app.services import tokens as token_service


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def open_database_session(resources: AppResources) -> AsyncIterator[AsyncSession]:
    async with resources.session_pool.open_session() as db:
        yield db


# The "function" scope returns the connection to the pool before a slow client reads the response.
DatabaseSession = Annotated[AsyncSession, Depends(open_database_session, scope="function")]
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def authenticate_request(
    credentials: BearerCredentials, db: DatabaseSession, resources: AppResources
) -> TokenClaims:
    if credentials is None:
        raise InvalidTokenError
    return await token_service.authenticate_token(db, resources.signer, credentials.credentials)


VerifiedClaims = Annotated[TokenClaims, Depends(authenticate_request)]
