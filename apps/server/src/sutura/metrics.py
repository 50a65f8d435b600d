from prometheus_client import Gauge, Histogram

REQUEST_DURATION = Histogram(
    "sutura_request_duration_seconds",
    "Time from the start of an HTTP request to the end of its response.",
    labelnames=["route", "status_code"],
)
OPEN_SOCKETS = Gauge("sutura_open_sockets", "Authenticated WebSockets that this process holds.")
