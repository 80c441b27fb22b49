"""Caches GuitarSet's performances in new keys and rooms, with other soloists and a band."""

from pathlib import Path

import numpy as np

from chordnet.audio import Floats, read_audio
from chordnet.chance import Random, pick, seeded
from chordnet.corpus.clip import save_clip
from chordnet.corpus.labelled_folder import Row, parse_key, read_beats, read_manifest, read_spans
from chordnet.corpus.synthetic import mistuning
from chordnet.corpus.tape import shift_annotation, shift_audio
from chordnet.music import Annotation, Span
from chordnet.synthesis.effects import overdrive, reverberate
from chordnet.synthesis.ensembles import lead_parts, rhythm_parts
from chordnet.synthesis.instruments import render_stems
from chordnet.synthesis.score import Pulse, Sheet

HELD_OUT_PLAYER = "02_"
# (how it was recorded, semitones)
VARIANTS = (("mic", 0), ("mic", -3), ("mic", -1), ("mic", 1), ("mic", 3), ("pickup", -2),
            ("pickup", 0), ("pickup", 2))  # fmt: skip


def performances(data: Path, take: str = "mic") -> list[Row]:
    return [row for row in read_manifest(data / "guitar") if row["id"].endswith(take)]


def is_held_out(row: Row) -> bool:
    return row["id"].startswith(HELD_OUT_PLAYER)


def read_take(data: Path, row: Row, take: str) -> Floats:
    return read_audio(data / "guitar" / f"{row['id'].rsplit('_', 1)[0]}_{take}.ogg")


def read_annotation(data: Path, row: Row) -> Annotation:
    path = data / "guitar" / row["id"]
    return Annotation(
        read_spans(path.with_suffix(".lab")),
        read_spans(path.with_suffix(".performed.lab")),
        parse_key(row["key"]),
        read_beats(path.with_suffix(".beats")),
    )


def borrowed_solo(random: Random, data: Path, row: Row, samples: int) -> Floats:
    """Any player's solo on the same tune: a duo take with its accompaniment subtracted."""
    same_tune = [other for other in performances(data) if other["id"][2:] == row["id"][2:]]
    other = pick(random, [each for each in same_tune if is_held_out(row) or not is_held_out(each)])
    duo, accompaniment = read_take(data, other, "duo"), read_take(data, other, "mic")
    solo = duo - accompaniment * (duo @ accompaniment) / (accompaniment @ accompaniment)
    return np.resize(solo, samples)


def band_stems(
    random: Random, data: Path, annotation: Annotation, samples: int
) -> dict[str, Floats]:
    """The performances follow a click from time 0, so generated players can join them."""
    beat = (annotation.beats or [])[1][0]
    spans = [
        Span(round(span.start / beat), round(span.end / beat), span.chord)
        for span in annotation.written
    ]
    sheet = Sheet(spans, 4, annotation.key)
    pulse = Pulse.steady(random, 60 / beat, sheet.beats)
    parts = rhythm_parts(random, sheet, pulse) + lead_parts(random, sheet, pulse)
    return render_stems(random, parts, pulse, samples, data / "sounds")


def cache_performance(data: Path, seed: int, folder: Path, row: Row) -> None:
    random = seeded(seed, row["id"])
    for count, (take, semitones) in enumerate(VARIANTS):
        guitar = read_take(data, row, take)
        if take == "pickup" and random.random() < 0.5:
            guitar = overdrive(random, guitar, 10 ** random.uniform(-0.5, 0.9))
        real = {"chords": guitar, "lead": borrowed_solo(random, data, row, len(guitar))}
        stems = {name: shift_audio(signal, semitones) for name, signal in real.items()}
        annotation = shift_annotation(read_annotation(data, row), semitones)
        if count and random.random() < 0.5:
            stems = {name: reverberate(random, stems[name], data / "sounds") for name in stems}
        if count and random.random() < 0.35:
            stems |= band_stems(random, data, annotation, len(stems["chords"]))
        save_clip(folder / f"{row['id']}-{count}.npz", stems, annotation, mistuning(random, stems))
