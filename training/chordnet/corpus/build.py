"""Lists the jobs that fill the work folder with cached clips."""

from collections.abc import Callable
from functools import partial
from pathlib import Path

from chordnet.corpus import guitarset
from chordnet.corpus.held_out import set_aside
from chordnet.corpus.noises import cache_noise
from chordnet.corpus.synthetic import cache_song

GENERATED_SONGS = 2400
NOISES = 240

Job = Callable[[], None]


def corpus_jobs(data: Path, seed: int, work: Path) -> dict[str, Job]:
    clips = work / "clips"
    jobs: dict[str, Job] = {"held-out": partial(set_aside, data, seed, work / "held-out")}
    for row in guitarset.performances(data):
        folder = clips / ("guitar-held-out" if guitarset.is_held_out(row) else "guitar")
        jobs[row["id"]] = partial(guitarset.cache_performance, data, seed, folder, row)
    for name in (f"noise-{count:03}" for count in range(NOISES)):
        jobs[name] = partial(cache_noise, data, seed, clips / "noises" / f"{name}.npz")
    for name in (f"song-{count:04}" for count in range(GENERATED_SONGS)):
        jobs[name] = partial(cache_song, data, seed, clips / "generated" / f"{name}.npz")
    return jobs
