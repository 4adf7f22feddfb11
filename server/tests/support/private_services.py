"""PostgreSQL and Redis instances of their own, which may be killed or pinned to cores."""

import os
import shutil
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

from flask_migrate import upgrade
from pydantic import SecretStr

from saltbush.app import create_app
from saltbush.config import Settings
from saltbush.database import db
from tests.support.network import find_free_port
from tests.support.processes import ServiceProcess

# PostgreSQL refuses to run as root.
POSTGRES_USER = "postgres" if os.geteuid() == 0 else None


class PrivateServices(NamedTuple):
    postgres: ServiceProcess
    redis: ServiceProcess
    settings: Settings


@contextmanager
def start_private_services(smtp_port: int) -> Iterator[PrivateServices]:
    """Start both on free loopback ports, with a migrated database."""
    postgres_port, redis_port = find_free_port(), find_free_port()
    settings = Settings(
        database_url=f"postgresql://postgres@127.0.0.1:{postgres_port}/postgres",
        redis_url=f"redis://127.0.0.1:{redis_port}",
        secret_key=SecretStr(os.urandom(16).hex()),
        jwt_secret=SecretStr(os.urandom(16).hex()),
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security="none",
        mail_from="saltbush@example.com",
    )
    with (
        TemporaryDirectory() as data_directory,
        _create_postgres(data_directory, str(postgres_port)) as postgres,
        create_redis(str(redis_port)) as redis,
    ):
        with create_app(settings).app_context():
            upgrade()
            db.engine.dispose()
        yield PrivateServices(postgres, redis, settings)


def _create_postgres(data_directory: str, port: str) -> ServiceProcess:
    binaries = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    if POSTGRES_USER:
        shutil.chown(data_directory, POSTGRES_USER)
    options = ["--auth=trust", "--username=postgres", "--encoding=UTF8", "--no-sync"]
    subprocess.check_output(
        [binaries / "initdb", *options, data_directory], user=POSTGRES_USER, cwd=data_directory
    )
    address = ["-h", "127.0.0.1", "-p", port]
    log_level = "--log-min-messages=panic"
    return ServiceProcess(
        [str(binaries / "postgres"), "-D", data_directory, "-k", "", log_level, *address],
        partial(_is_successful, [str(binaries / "pg_isready"), *address]),
        user=POSTGRES_USER,
    )


def create_redis(port: str) -> ServiceProcess:
    return ServiceProcess(
        ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""],
        partial(_is_successful, ["redis-cli", "-h", "127.0.0.1", "-p", port, "ping"]),
    )


def _is_successful(command: list[str]) -> bool:
    return subprocess.run(command, capture_output=True, check=False).returncode == 0
