import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger


def describe_exception(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    """Log an exception's type and frames only: a driver's message can quote personal data."""
    exc_info = event.pop("exc_info", None)
    if exc_info:
        error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
        error = error if isinstance(error, BaseException) else sys.exception()
        event["exception"] = type(error).__qualname__
        event["traceback"] = "".join(traceback.format_tb(error.__traceback__ if error else None))
    return event


def configure_logging() -> None:
    """Write the product's and its libraries' logs to standard output, one JSON object a line."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        describe_exception,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        logger_factory=structlog.WriteLoggerFactory(sys.stdout),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
