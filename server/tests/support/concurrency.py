from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(actions):
    """Start all `actions` together, each on its own thread and so its own database connection."""
    barrier = Barrier(len(actions))

    def run_after_barrier(action):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_after_barrier, actions))
