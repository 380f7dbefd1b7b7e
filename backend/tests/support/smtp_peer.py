"""A real SMTP server on loopback that records what it receives."""

import email
import email.policy
import re

from aiosmtpd.controller import Controller

from dev.server_process import LOOPBACK_ADDRESS, find_free_port


class SmtpPeer:
    def __init__(self, **controller_options):
        self.port = find_free_port()
        self.messages = []
        self._controller_options = controller_options

    def __enter__(self):
        self.start_server()
        return self

    def __exit__(self, *_exception):
        self.stop_server()

    def start_server(self):
        self._controller = Controller(
            self, LOOPBACK_ADDRESS, self.port, server_hostname="localhost", **self._controller_options
        )
        self._controller.start()

    def stop_server(self):
        self._controller.stop()

    def get_settings(self):
        return {
            "smtp_host": LOOPBACK_ADDRESS,
            "smtp_port": str(self.port),
            "smtp_sender": "Sixfold <sign-in@example.com>",
        }

    def get_latest_code(self):
        return re.search(r"\b\d{6}\b", self.messages[-1].get_body(["plain"]).get_content()).group()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"
