from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import User


async def probe_database(db: AsyncSession) -> None:
    """Query a table, which fails if PostgreSQL is unreachable or was never migrated."""
    await db.execute(select(User.id).limit(1))
