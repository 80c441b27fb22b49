"""Chords, keys and the annotation of one recording."""

from dataclasses import dataclass, field, replace
from functools import cache

import mir_eval

MAJOR_SCALE = (0, 2, 4, 5, 7, 9, 11)
MINOR_SCALE = (0, 2, 3, 5, 7, 8, 10)
NOTE_NAMES = ("C", "Db", "D", "Eb", "E", "F", "Gb", "G", "Ab", "A", "Bb", "B")
DEGREE_NAMES = ("1", "b2", "2", "b3", "3", "4", "b5", "5", "b6", "6", "b7", "7")
NO_CHORD_CLASS = 24
QUALITIES: dict[str, tuple[int, ...]] = {
    "maj": (0, 4, 7),
    "min": (0, 3, 7),
    "7": (0, 4, 7, 10),
    "maj7": (0, 4, 7, 11),
    "min7": (0, 3, 7, 10),
    "dim": (0, 3, 6),
    "hdim7": (0, 3, 6, 10),
    "aug": (0, 4, 8),
    "sus2": (0, 2, 7),
    "sus4": (0, 5, 7),
    "5": (0, 7),
}


@dataclass(frozen=True)
class Chord:
    """`intervals` and `bass` count semitones above the root."""

    root: int
    intervals: tuple[int, ...]
    bass: int = 0

    @property
    def pitch_classes(self) -> tuple[int, ...]:
        return tuple((self.root + interval) % 12 for interval in self.intervals)

    @property
    def bass_class(self) -> int:
        return (self.root + self.bass) % 12

    @property
    def classes(self) -> tuple[int, int]:
        """The two model classes that count as right; they differ only without a third."""
        if 4 in self.intervals:
            return self.root, self.root
        if 3 in self.intervals:
            return self.root + 12, self.root + 12
        return self.root, self.root + 12

    def transposed(self, semitones: int) -> "Chord":
        return replace(self, root=(self.root + semitones) % 12)


@dataclass(frozen=True)
class Key:
    tonic: int
    minor: bool

    @property
    def pitch_classes(self) -> tuple[int, ...]:
        scale = MINOR_SCALE if self.minor else MAJOR_SCALE
        return tuple((self.tonic + degree) % 12 for degree in scale)

    def transposed(self, semitones: int) -> "Key":
        return Key((self.tonic + semitones) % 12, self.minor)


@dataclass(frozen=True)
class Span:
    """A stretch of beats or seconds; `None` is no chord."""

    start: float
    end: float
    chord: Chord | None

    def transposed(self, semitones: int) -> "Span":
        return replace(self, chord=self.chord and self.chord.transposed(semitones))


@dataclass(frozen=True)
class Annotation:
    """What is known of a recording, in seconds. Time that no span covers is unknown.

    `written` is the chart and `played` the notes that sound. A beat is its time and its place in
    the bar, counted from 1, or 0 when the bar is unknown.
    """

    written: list[Span]
    played: list[Span] = field(default_factory=list)
    key: Key | None = None
    beats: list[tuple[float, int]] | None = None


@cache
def parse_chord(label: str) -> Chord | None:
    """Reads a Harte label such as `D:maj/3`."""
    if label in ("N", "X"):
        return None
    root, tones, _ = mir_eval.chord.encode(label.split("/")[0], reduce_extended_chords=True)
    intervals = tuple(interval for interval in range(12) if tones[interval])
    return Chord(int(root), intervals, int(mir_eval.chord.encode(label)[2]))


def chord_label(chord: Chord | None) -> str:
    if chord is None:
        return "N"
    names = {intervals: name for name, intervals in QUALITIES.items()}
    degrees = ",".join(DEGREE_NAMES[interval] for interval in chord.intervals)
    inversion = f"/{DEGREE_NAMES[chord.bass]}" if chord.bass else ""
    return f"{NOTE_NAMES[chord.root]}:{names.get(chord.intervals, f'({degrees})')}{inversion}"


def triad_of_class(index: int) -> Chord | None:
    if index == NO_CHORD_CLASS:
        return None
    return Chord(index % 12, QUALITIES["min" if index >= 12 else "maj"])


def pitch_class(name: str) -> int:
    return int(mir_eval.chord.pitch_class_to_semitone(name))


def merge_repeats(spans: list[Span]) -> list[Span]:
    merged: list[Span] = []
    for span in spans:
        if merged and merged[-1].chord == span.chord and merged[-1].end >= span.start - 1e-6:
            merged[-1] = replace(merged[-1], end=span.end)
        else:
            merged.append(span)
    return merged
