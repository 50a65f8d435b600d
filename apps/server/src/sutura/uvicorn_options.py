from typing import Any

UVICORN_OPTIONS: dict[str, Any] = {
    # The access log prints query strings, which can hold users' text.
    "access_log": False,
    # At the info level, Uvicorn prints the client's address for each socket.
    "log_level": "warning",
    "server_header": False,
    "timeout_keep_alive": 75,
    "timeout_graceful_shutdown": 10,
    "ws_max_size": 64 * 1024,
    # Compression would more than double the memory of an idle socket.
    "ws_per_message_deflate": False,
}
