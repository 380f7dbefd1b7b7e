"""The stand-in for email: prints each sign-in code and serves the latest one to local tests."""

from ipaddress import ip_address

from fastapi import HTTPException, Request, status


class Mailbox:
    def __init__(self) -> None:
        self._codes_by_email: dict[str, str] = {}

    async def send_sign_in_code(self, email: str, code: str) -> None:
        self._codes_by_email[email] = code
        print(f"Sign-in code for {email}: {code}", flush=True)

    async def get_latest_code(self, request: Request, email: str) -> dict[str, str]:
        if request.client is None or not ip_address(request.client.host).is_loopback:
            raise HTTPException(status.HTTP_403_FORBIDDEN, "The mailbox serves loopback clients only.")
        code = self._codes_by_email.get(email.lower())
        if code is None:
            raise HTTPException(status.HTTP_404_NOT_FOUND, "No code was sent to this email.")
        return {"code": code}
