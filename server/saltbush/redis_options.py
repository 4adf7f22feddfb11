# Every use of Redis in a request is optional, so a Redis that hangs may delay it only briefly.
REDIS_TIMEOUTS = {"socket_connect_timeout": 1, "socket_timeout": 1}
