"""gunicorn reads this file from the working directory, and WEB_CONCURRENCY for the worker count."""

import os

wsgi_app = "wsgi:app"
bind = os.environ.get("BIND", "127.0.0.1:5050")
# Threaded workers spend a thread on each open WebSocket; gevent workers do not.
worker_class = "gevent"
# Open WebSockets never finish, so a longer grace period only delays a restart.
graceful_timeout = 5
# Longer than the 60 s idle timeout of common load balancers, so that they close first.
keepalive = 75
# Its default path is shared by every instance on a host.
control_socket_disable = True


def post_fork(_server: object, _worker: object) -> None:
    """Make psycopg2 yield to other greenlets while it waits for PostgreSQL."""
    from psycogreen.gevent import patch_psycopg

    patch_psycopg()
