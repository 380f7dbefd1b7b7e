"""A private, password-protected PostgreSQL cluster that a test may stop."""

import os
import secrets
import shutil
import subprocess
from pathlib import Path

from dev.server_process import LOOPBACK_ADDRESS, find_free_port


def find_binary_directory():
    """Return the directory of `initdb` and `pg_ctl`, or None. Debian keeps them off PATH."""
    initdb_path = shutil.which("initdb")
    if initdb_path is None and shutil.which("pg_config"):
        search_path = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        initdb_path = shutil.which("initdb", path=search_path)
    return Path(initdb_path).parent if initdb_path else None


class PostgresCluster:
    def __init__(self, binary_directory, root_directory):
        self._binary_directory = binary_directory
        self._root_directory = root_directory
        self._port = find_free_port()
        self._password = secrets.token_hex(16)
        # PostgreSQL refuses to run as root.
        self._system_user = "nobody" if os.geteuid() == 0 else None
        self.database_url = (
            f"postgres://sixfold:{self._password}@{LOOPBACK_ADDRESS}:{self._port}/sixfold?sslmode=disable"
        )

    def create_data_directory(self):
        password_path = self._root_directory / "password"
        password_path.write_text(self._password)
        if self._system_user:
            shutil.chown(self._root_directory, self._system_user)
            shutil.chown(password_path, self._system_user)
        self._run_program(
            "initdb",
            "--username=sixfold",
            "--pwfile=password",
            "--auth=scram-sha-256",
            "--no-locale",
            "--no-sync",
        )

    def start_server(self):
        options = f"-h {LOOPBACK_ADDRESS} -p {self._port} -c unix_socket_directories= -c fsync=off"
        self._run_program("pg_ctl", "--log=server.log", f"--options={options}", "start")

    def stop_server(self):
        if (self._root_directory / "data" / "postmaster.pid").exists():
            self._run_program("pg_ctl", "--mode=fast", "stop")

    def _run_program(self, program_name, *arguments):
        command = [self._binary_directory / program_name, "--pgdata=data", *arguments]
        subprocess.run(command, cwd=self._root_directory, user=self._system_user, check=True)
