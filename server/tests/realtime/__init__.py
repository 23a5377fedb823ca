"""A package, so that its modules share the `worker_address` fixture."""
