import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(function, arguments):
    """Call `function` with each of `arguments` in its own thread, all released together."""
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))


def wait_until(predicate, timeout_seconds=60):
    """Return the first truthy result of `predicate`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate was still false after {timeout_seconds} s")
        time.sleep(0.05)
    return result
