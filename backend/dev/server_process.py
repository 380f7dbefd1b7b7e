"""Runs the server as a child process on loopback, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile

from dev.databases import BACKEND_DIRECTORY

LOOPBACK_ADDRESS = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class ServerProcess:
    base_url: str
    events_url: str
    log_path: Path


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as server_socket:
        return int(server_socket.getsockname()[1])


@contextmanager
def run_server_process(
    environment: Mapping[str, str], module_arguments: Sequence[str] = ("app",)
) -> Iterator[ServerProcess]:
    """Run `python -m <module_arguments>` on a free port, and stop it with SIGTERM afterwards."""
    port = find_free_port()
    with (
        NamedTemporaryFile(prefix="sixfold-server-", suffix=".log") as log_file,
        subprocess.Popen(
            [sys.executable, "-m", *module_arguments],
            cwd=BACKEND_DIRECTORY,
            env={**os.environ, **environment, "HOST": LOOPBACK_ADDRESS, "PORT": str(port)},
            stdout=log_file,
            stderr=subprocess.STDOUT,
        ) as process,
    ):
        log_path = Path(log_file.name)
        try:
            _wait_until_listening(process, port, log_path)
            address = f"{LOOPBACK_ADDRESS}:{port}"
            yield ServerProcess(f"http://{address}", f"ws://{address}/sync/events", log_path)
        finally:
            process.terminate()


def _wait_until_listening(process: subprocess.Popen[bytes], port: int, log_path: Path) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as client_socket:
            if client_socket.connect_ex((LOOPBACK_ADDRESS, port)) == 0:
                return
        time.sleep(POLL_INTERVAL_SECONDS)
    raise RuntimeError(f"The server did not listen on port {port}:\n{log_path.read_text()}")
