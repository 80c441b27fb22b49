"""The cached form of a recording: each stem's spectra in half decibels, and labels by frame.

Stems are kept apart so that every batch can hear a new mix of them.
"""

from enum import IntEnum
from functools import cache, cached_property
from pathlib import Path

import numpy as np
import torch

from chordnet.audio import FRAME_SECONDS, Floats, Integers, unit_level, whole_frames
from chordnet.music import NO_CHORD_CLASS, Annotation, Span
from chordnet.network.front_end import FrontEnd

UNKNOWN = -1
QUIETEST_DECIBELS = -110
POWER_OF_CODE = (10 ** ((np.arange(256) / 2 + QUIETEST_DECIBELS) / 10)).astype(np.float32)
POWER_OF_CODE[0] = 0


class Label(IntEnum):
    """Columns of `Clip.labels`. `TONES` is a bit for each pitch class."""

    CLASS = 0
    OTHER_CLASS = 1
    TONES = 2
    BASS = 3
    KEY = 4


class Clip:
    """Spectra are [time, bins] for each stem; `beats` is rows of (seconds, place in the bar)."""

    def __init__(self, path: Path) -> None:
        self.path = path
        with np.load(path) as arrays:
            self.labels: Integers = arrays["labels"]
            self.beats: Floats | None = arrays.get("beats")

    @cached_property
    def pitches(self) -> dict[str, Integers]:
        return self.read_spectra("pitches")

    @cached_property
    def bands(self) -> dict[str, Integers]:
        return self.read_spectra("bands")

    def read_spectra(self, kind: str) -> dict[str, Integers]:
        with np.load(self.path) as arrays:
            return {name.split(".")[1]: arrays[name] for name in arrays if name.startswith(kind)}


@cache
def shared_front_end() -> FrontEnd:
    return FrontEnd()


def power_spectra(signal: Floats, tuning_cents: float) -> dict[str, Floats]:
    mono = torch.from_numpy(whole_frames(unit_level(signal)))
    pitches, bands = shared_front_end()(mono, torch.tensor([float(tuning_cents)]))
    return {"pitches": pitches.numpy(), "bands": bands.numpy()}


def frames_of(span: Span) -> slice:
    return slice(round(span.start / FRAME_SECONDS), round(span.end / FRAME_SECONDS))


def frame_labels(annotation: Annotation, frames: int) -> Integers:
    labels = np.full((frames, len(Label)), UNKNOWN, np.int16)
    for span in annotation.written:
        rows = labels[frames_of(span)]
        classes = span.chord.classes if span.chord else NO_CHORD_CLASS
        rows[:, [Label.CLASS, Label.OTHER_CLASS]] = classes
        if span.chord and annotation.key:
            rows[:, Label.KEY] = annotation.key.tonic + 12 * annotation.key.minor
    for span in annotation.played:
        rows = labels[frames_of(span)]
        tones = span.chord.pitch_classes if span.chord else ()
        rows[:, Label.TONES] = sum(1 << tone for tone in tones)
        rows[:, Label.BASS] = span.chord.bass_class if span.chord else UNKNOWN
    return labels


def save_clip(
    path: Path, stems: dict[str, Floats], annotation: Annotation, tuning_cents: dict[str, float]
) -> None:
    arrays: dict[str, Floats | Integers] = {}
    for stem, signal in stems.items():
        for kind, power in power_spectra(signal, tuning_cents.get(stem, 0)).items():
            codes = 2 * (10 * np.log10(power + 1e-20) - QUIETEST_DECIBELS)
            arrays[f"{kind}.{stem}"] = np.clip(codes.round(), 0, 255).astype(np.uint8, order="C")
    arrays["labels"] = frame_labels(annotation, len(arrays[f"pitches.{next(iter(stems))}"]))
    if annotation.beats is not None:
        arrays["beats"] = np.array(annotation.beats).reshape(-1, 2)
    path.parent.mkdir(parents=True, exist_ok=True)
    unfinished = path.with_suffix(".part")
    with unfinished.open("wb") as file:
        np.savez(file, allow_pickle=False, **arrays)
    unfinished.replace(path)


def load_clips(folder: Path) -> list[Clip]:
    return [Clip(path) for path in sorted(folder.glob("*.npz"))]
