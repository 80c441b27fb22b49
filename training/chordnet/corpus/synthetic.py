"""Caches generated songs."""

from collections.abc import Iterable
from pathlib import Path

from chordnet.chance import Random, seeded
from chordnet.corpus.clip import save_clip
from chordnet.synthesis.song import Ensembles, make_song


def mistuning(random: Random, stems: Iterable[str]) -> dict[str, float]:
    """Cents for each stem: what is left after the app's tuning estimate, and between players."""
    shared = random.uniform(-30, 30) if random.random() < 0.35 else 0.0
    return {stem: random.normal(shared, 4) for stem in stems}


def cache_song(data: Path, seed: int, line_ups: Ensembles, path: Path) -> None:
    random = seeded(seed, path.stem)
    stems, annotation = make_song(random, data, line_ups)
    save_clip(path, stems, annotation, mistuning(random, stems))
