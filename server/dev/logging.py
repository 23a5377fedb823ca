import logging

import structlog


def configure_console_logging() -> None:
    """Print readable lines with full exception messages, which production logs leave out."""
    logging.basicConfig()
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.dev.ConsoleRenderer(
                colors=False,
                exception_formatter=structlog.dev.plain_traceback,
                pad_event_to=0,
                sort_keys=False,
            ),
        ]
    )
