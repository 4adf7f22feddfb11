"""Private server processes on loopback, for tests and benchmarks."""

import os
import subprocess
import sys
from collections.abc import Callable
from contextlib import suppress
from pathlib import Path
from typing import Self

import psutil
import requests
from pydantic import SecretStr

from saltbush.config import Settings
from tests.support.network import find_free_port, wait_until

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
CELERY_COMMAND = [sys.executable, "-m", "celery", "--app", "worker", "--quiet"]


class ServiceProcess:
    """A command that can be killed, children included, and started again."""

    def __init__(
        self,
        command: list[str],
        is_ready: Callable[[], bool],
        environment: dict[str, str] | None = None,
        user: str | None = None,
    ) -> None:
        self._command = command
        self._is_ready = is_ready
        self._environment = {**os.environ, **(environment or {})}
        self._user = user

    def __enter__(self) -> Self:
        try:
            self.start()
        except BaseException:
            self.kill()
            raise
        return self

    def __exit__(self, *_exception: object) -> None:
        self.kill()

    def start(self) -> None:
        self._process = subprocess.Popen(
            self._command,
            cwd=SERVER_DIRECTORY,
            env=self._environment,
            user=self._user,
            stdout=subprocess.DEVNULL,
        )
        wait_until(lambda: self._process.poll() is not None or self._is_ready())
        if self._process.returncode is not None:
            raise RuntimeError(f"{self._command} exited with {self._process.returncode}")

    def list_children(self) -> list[psutil.Process]:
        return psutil.Process(self._process.pid).children(recursive=True)

    def kill(self) -> None:
        """Send SIGKILL, so that nothing shuts down cleanly."""
        if self._process.poll() is not None:
            return
        children = self.list_children()
        self._process.kill()
        self._process.wait()
        for child in children:
            with suppress(psutil.NoSuchProcess):
                child.kill()
        wait_until(lambda: not any(map(_is_running, children)))


class ApiProcess(ServiceProcess):
    """gunicorn with the production configuration file."""

    def __init__(self, settings: Settings, worker_count: int = 1) -> None:
        address = f"127.0.0.1:{find_free_port()}"
        self.url = f"http://{address}"
        super().__init__(
            [sys.executable, "-m", "gunicorn", "--log-level", "warning"],
            self._is_answering,
            {**create_environment(settings), "BIND": address, "WEB_CONCURRENCY": str(worker_count)},
        )

    def _is_answering(self) -> bool:
        with suppress(requests.RequestException):
            return requests.get(f"{self.url}/places", timeout=5).ok
        return False


def create_celery_process(settings: Settings, *arguments: str) -> ServiceProcess:
    """A worker or beat. Neither has a readiness check, as tasks wait in Redis until it starts."""
    command = [*CELERY_COMMAND, *arguments, "--loglevel", "error"]
    return ServiceProcess(command, lambda: True, create_environment(settings))


def run_server_command(settings: Settings, *command: str) -> None:
    environment = {**os.environ, **create_environment(settings)}
    subprocess.run(command, cwd=SERVER_DIRECTORY, env=environment, check=True)


def create_environment(settings: Settings) -> dict[str, str]:
    return {name.upper(): _format_setting(value) for name, value in settings if value is not None}


def _format_setting(value: object) -> str:
    if isinstance(value, SecretStr):
        return value.get_secret_value()
    return ",".join(value) if isinstance(value, list) else str(value)


def _is_running(process: psutil.Process) -> bool:
    with suppress(psutil.NoSuchProcess):
        return process.status() != psutil.STATUS_ZOMBIE
    return False
