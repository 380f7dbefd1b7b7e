from contextlib import contextmanager


@contextmanager
def suspend_service(service):
    """Stop an SmtpPeer or a PostgresCluster for the duration of the block."""
    service.stop_server()
    try:
        yield
    finally:
        service.start_server()
