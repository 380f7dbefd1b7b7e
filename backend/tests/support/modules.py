import os
import subprocess
import sys

from dev.databases import BACKEND_DIRECTORY


def run_module(module_name, environment):
    """Run `python -m <module_name>` to completion, with `environment` added to this process's."""
    command = [sys.executable, "-m", module_name]
    return subprocess.run(
        command,
        cwd=BACKEND_DIRECTORY,
        env=os.environ | environment,
        capture_output=True,
        text=True,
        timeout=60,
    )
