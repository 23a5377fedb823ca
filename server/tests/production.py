"""Runs the production entry points in tests."""

from contextlib import contextmanager

from dev.processes import (
    build_environment,
    build_module_command,
    find_free_port,
    is_responding,
    run_process,
    wait_until,
)

# Production requires them to start. No test that uses them calls the gateway or sends mail.
PRODUCTION_VARIABLES = {
    "payment_gateway": "coolside.payments.hyperswitch:create_gateway",
    "hyperswitch_base_url": "https://hyperswitch.test",
    "hyperswitch_api_key": "unused",
    "hyperswitch_webhook_key": "unused",
    "smtp_host": "smtp.test",
}


@contextmanager
def run_api_worker(settings, *, log_directory):
    """Yield the `host:port` of an API process that uses `settings`."""
    port = find_free_port()
    environment = build_environment(
        settings, api_host="127.0.0.1", api_port=port, api_worker_count=1, **PRODUCTION_VARIABLES
    )
    command = build_module_command("coolside.main")
    with run_process(command, log_path=log_directory / "api.log", environment=environment):
        wait_until(lambda: is_responding(f"http://127.0.0.1:{port}/ready"))
        yield f"127.0.0.1:{port}"
