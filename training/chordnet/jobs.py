"""Runs named jobs side by side, skipping those that an earlier run finished."""

from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor, as_completed
from multiprocessing import get_context
from pathlib import Path

import torch

Jobs = dict[str, Callable[[], None]]


def run_jobs(jobs: Jobs, work: Path, workers: int | None) -> None:
    done = work / "done"
    done.mkdir(parents=True, exist_ok=True)
    with ProcessPoolExecutor(workers, get_context("spawn"), torch.set_num_threads, (1,)) as pool:
        names = {pool.submit(job): name for name, job in jobs.items() if not (done / name).exists()}
        for future in as_completed(names):
            future.result()
            (done / names[future]).touch()
