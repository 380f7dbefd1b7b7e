from app.errors import ErrorCode
from app.schemas.base import ApiModel


class ErrorResponse(ApiModel):
    code: ErrorCode
    detail: str
