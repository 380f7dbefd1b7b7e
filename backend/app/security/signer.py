"""Every use of the signing secret."""

import hmac
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import jwt

from app.errors import InvalidTokenError

JWT_ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    token_id: UUID


class Signer:
    def __init__(self, secret: str) -> None:
        self._token_key = jwt.Key.load(secret, JWT_ALGORITHM)
        # A derived key, so that a code's hash can never be a token's signature.
        self._code_key = hmac.digest(secret.encode(), b"sign-in code", "sha256")

    def encode_token(self, claims: TokenClaims, expires_at: datetime) -> str:
        payload = {"sub": str(claims.user_id), "jti": str(claims.token_id), "exp": expires_at}
        return jwt.encode(payload, self._token_key, JWT_ALGORITHM)

    def decode_token(self, token: str) -> TokenClaims:
        """Verify the signature and expiry of `token`. The caller checks revocation."""
        try:
            payload = jwt.decode(token, self._token_key, [JWT_ALGORITHM], {"require": ["sub", "jti", "exp"]})
            return TokenClaims(user_id=UUID(payload["sub"]), token_id=UUID(payload["jti"]))
        except (jwt.PyJWTError, ValueError):
            raise InvalidTokenError from None

    def hash_code(self, email: str, code: str) -> bytes:
        return hmac.digest(self._code_key, f"{email}:{code}".encode(), "sha256")

    def is_matching_code(self, email: str, code: str, code_hash: bytes) -> bool:
        return hmac.compare_digest(self.hash_code(email, code), code_hash)
