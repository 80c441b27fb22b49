"""Renders the corpus, trains every round of the recipe and writes the ONNX graph."""

from argparse import ArgumentParser
from collections.abc import Iterable
from functools import partial
from pathlib import Path

from chordnet import recipe
from chordnet.corpus.build import corpus_jobs, song_jobs
from chordnet.corpus.song_labels import Teachers
from chordnet.jobs import Jobs, run_jobs
from chordnet.learning.loop import Round, load_network, train
from chordnet.network.export import ChordModel, export


def training_jobs(work: Path, seed: int, rounds: Iterable[Round]) -> Jobs:
    return {plan.name: partial(train, work, seed, plan) for plan in rounds}


def retrain(data: Path, work: Path, output: Path, seed: int, workers: int | None) -> None:
    run = partial(run_jobs, work=work, workers=workers)
    load = partial(load_network, work)
    run(corpus_jobs(data, seed, work))
    run(training_jobs(work, seed, recipe.TEACHERS))
    harmony, second_opinion, rhythm = map(load, recipe.TEACHERS)
    run(song_jobs(data, seed, work, Teachers(ChordModel(harmony, rhythm), second_opinion)))
    run(training_jobs(work, seed, recipe.STUDENTS))
    export(ChordModel(*map(load, recipe.STUDENTS)), work / "without-held-out.onnx")
    run(training_jobs(work, seed, recipe.SHIPPED))
    export(ChordModel(*map(load, recipe.SHIPPED)), output)


if __name__ == "__main__":
    parser = ArgumentParser(prog="python -m chordnet", description=__doc__)
    parser.add_argument("data", type=Path, help="holds guitar/, songs/, sounds/ and scores/")
    parser.add_argument("work", type=Path, help="for caches and checkpoints; one for each seed")
    parser.add_argument("output", type=Path, help="the ONNX file to write")
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--workers", type=int, help="processes; by default, one for each core")
    retrain(**vars(parser.parse_args()))
