"""Injects faults into a temporary deployment under load, and checks that it recovers unaided."""

import asyncio
import time
from contextlib import ExitStack

from recovery.cluster import LOG_DIRECTORY, Cluster
from recovery.invariants import count_violations
from recovery.load import BookingLoad
from recovery.outages import TimingOutGateway

CHECK_INTERVAL_SECONDS = 5
RECOVERY_TIMEOUT_SECONDS = 240


async def inject_faults(cluster: Cluster, load: BookingLoad) -> None:
    steps = [
        (10, cluster.kill_api_worker),
        (8, cluster.start_gateway_and_smtp_outage),
        (14, cluster.kill_celery_worker),
        (5, cluster.end_gateway_and_smtp_outage),
        (8, cluster.kill_redis),
        (16, cluster.start_redis),
        (6, cluster.crash_and_restart_postgres),
    ]
    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(load.run_customers())
        for delay_seconds, run_step in steps:
            await asyncio.sleep(delay_seconds)
            booking_count = len(load.acknowledged_request_ids)
            print(f"{run_step.__name__}: booking_count={booking_count}", flush=True)
            await asyncio.to_thread(run_step)
        await asyncio.sleep(10)
        load.stop_event.set()


def run_recovery_test() -> None:
    with ExitStack() as stack:
        cluster = Cluster(stack)
        cluster.start_servers()
        load = BookingLoad(cluster.settings)
        asyncio.run(inject_faults(cluster, load))

        start_seconds = time.monotonic()
        while violations := count_violations(load):
            print(f"Waiting for background work: {violations}", flush=True)
            if time.monotonic() - start_seconds > RECOVERY_TIMEOUT_SECONDS:
                raise SystemExit(f"The deployment did not recover. See {LOG_DIRECTORY}.")
            time.sleep(CHECK_INTERVAL_SECONDS)
        print(
            f"Recovered in {time.monotonic() - start_seconds:.0f} s: "
            f"booking_count={len(load.acknowledged_request_ids)}, retry_count={load.retry_count}, "
            f"refund_count={len(TimingOutGateway(cluster.settings).list_refunds())}"
        )


if __name__ == "__main__":
    run_recovery_test()
