from fastapi import APIRouter

from app.dependencies import DatabaseSession
from app.error_responses import document_errors
from app.schemas.health import HealthResponse
from app.services.health import probe_database

router = APIRouter(tags=["health"])


@router.get("/healthz")
async def get_liveness() -> HealthResponse:
    """Report that the process is running."""
    return HealthResponse()


@router.get("/readyz", responses=document_errors())
async def get_readiness(db: DatabaseSession) -> HealthResponse:
    """Report that the process can query its database."""
    await probe_database(db)
    return HealthResponse()
