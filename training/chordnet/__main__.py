"""Renders the corpus, trains every round of the recipe and writes the ONNX graph."""

from argparse import ArgumentParser
from collections.abc import Sequence
from functools import partial
from pathlib import Path

from chordnet import recipe
from chordnet.corpus.build import corpus_jobs, song_jobs
from chordnet.jobs import run_jobs
from chordnet.learning.loop import Round, load_network, train
from chordnet.network.export import ChordModel, export


def retrain(data: Path, work: Path, output: Path, seed: int, workers: int | None) -> None:
    run = partial(run_jobs, work=work, workers=workers)

    def trained(rounds: Sequence[Round]) -> ChordModel:
        run({plan.name: partial(train, work, seed, plan) for plan in rounds})
        return ChordModel(*(load_network(work, plan) for plan in rounds))

    run(corpus_jobs(data, seed, work))
    run(song_jobs(data, seed, work, trained(recipe.TEACHERS)))
    export(trained(recipe.STUDENTS), work / "without-held-out.onnx")
    export(trained(recipe.SHIPPED), output)


if __name__ == "__main__":
    parser = ArgumentParser(prog="python -m chordnet", description=__doc__)
    parser.add_argument("data", type=Path, help="holds guitar/, songs/, sounds/ and scores/")
    parser.add_argument("work", type=Path, help="for caches and checkpoints; one for each seed")
    parser.add_argument("output", type=Path, help="the ONNX file to write")
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--workers", type=int, help="processes; by default, one for each core")
    retrain(**vars(parser.parse_args()))
