"""Lists the jobs that fill the work folder with cached clips."""

from functools import partial
from pathlib import Path

from chordnet.corpus import guitarset
from chordnet.corpus.held_out import HELD_OUT_ARTISTS, set_aside
from chordnet.corpus.labelled_folder import read_manifest
from chordnet.corpus.noises import cache_noise
from chordnet.corpus.songs import cache_real_song
from chordnet.corpus.synthetic import cache_song
from chordnet.jobs import Jobs
from chordnet.network.export import ChordModel
from chordnet.synthesis.song import EVERYDAY_ENSEMBLES, RIFF_ENSEMBLES

EVERYDAY_SONGS = 1700
RIFF_SONGS = 500
NOISES = 240


def corpus_jobs(data: Path, seed: int, work: Path) -> Jobs:
    clips = work / "clips"
    jobs: Jobs = {"held-out": partial(set_aside, data, seed, work / "held-out")}
    for row in guitarset.performances(data):
        folder = clips / ("guitar-held-out" if guitarset.is_held_out(row) else "guitar")
        jobs[row["id"]] = partial(guitarset.cache_performance, data, seed, folder, row)
    for name in (f"noise-{count:03}" for count in range(NOISES)):
        jobs[name] = partial(cache_noise, data, seed, clips / "noises" / f"{name}.npz")
    for name in (f"riff-{count:04}" for count in range(RIFF_SONGS)):
        jobs[name] = partial(
            cache_song, data, seed, RIFF_ENSEMBLES, clips / "riffs" / f"{name}.npz"
        )
    for name in (f"song-{count:04}" for count in range(EVERYDAY_SONGS)):
        jobs[name] = partial(
            cache_song, data, seed, EVERYDAY_ENSEMBLES, clips / "generated" / f"{name}.npz"
        )
    return jobs


def song_jobs(data: Path, seed: int, work: Path, teacher: ChordModel) -> Jobs:
    jobs: Jobs = {}
    for row in read_manifest(data / "songs"):
        folder = (
            work / "clips" / ("songs-held-out" if row["artist"] in HELD_OUT_ARTISTS else "songs")
        )
        jobs[row["id"]] = partial(cache_real_song, data, seed, teacher, folder, row["id"])
    return jobs
