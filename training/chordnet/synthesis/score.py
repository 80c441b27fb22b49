"""A song before it has a sound: its chord sheet, its pulse and its notes."""

from bisect import bisect_right
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from chordnet.audio import Floats
from chordnet.chance import Random
from chordnet.music import Chord, Key, Span


class Note(NamedTuple):
    """Times count beats until `Pulse.perform` turns them into seconds."""

    start: float
    end: float
    pitch: int
    velocity: float


@dataclass(frozen=True)
class Sheet:
    """Gapless chord spans in beats, from beat 0."""

    spans: list[Span]
    beats_per_bar: int
    key: Key | None

    @property
    def beats(self) -> int:
        return round(self.spans[-1].end)

    def span_at(self, beat: float) -> Span:
        index = bisect_right(self.spans, beat + 1e-6, key=lambda span: span.start)
        return self.spans[max(0, index - 1)]


class Stroke(NamedTuple):
    """One attack of an accompaniment, lasting until the next."""

    start: float
    end: float
    chord: Chord
    accent: float
    opens_chord: bool
    closes_chord: bool


class Pulse:
    """Maps beats to seconds, with a tempo that may drift and subdivisions that may swing."""

    def __init__(self, random: Random, tempo: float, beats: int, may_swing: bool) -> None:
        self.tempo = tempo
        self.division = 4 if random.random() < np.interp(tempo, [75, 130], [0.8, 0.0]) else 2
        swings = may_swing and random.random() < (0.3 if self.division == 2 else 0.12)
        self.swing = random.uniform(0.58, 0.69) if swings else 0.5
        drift = random.uniform(0, 0.008) if random.random() < 0.4 else 0.0
        lengths = 60 / tempo * np.exp(np.cumsum(random.normal(0, drift, beats + 16)))
        lead_in = random.uniform(0, 2.5) if random.random() < 0.5 else 0.0
        self.beat_times: Floats = lead_in + np.concatenate([[0], np.cumsum(lengths)])

    @classmethod
    def steady(cls, random: Random, tempo: float, beats: int) -> "Pulse":
        """A click from time 0, for playing along with a recording."""
        pulse = cls(random, tempo, beats, may_swing=False)
        pulse.beat_times = 60 / tempo * np.arange(len(pulse.beat_times))
        return pulse

    def seconds(self, beats: Floats | float) -> Floats:
        pairs, within = np.divmod(np.asarray(beats) * self.division / 2, 1)
        swung = (pairs + np.interp(within, [0, 0.5, 1], [0, self.swing, 1])) * 2 / self.division
        return np.interp(swung, np.arange(len(self.beat_times)), self.beat_times)

    def perform(self, random: Random, notes: list[Note]) -> list[Note]:
        """Gives the notes in seconds, as a player with slightly loose timing plays them."""
        beats = np.array([(note.start, note.end) for note in notes]).reshape(-1, 2)
        slips = random.normal(0, random.uniform(0, 0.014), 4 * len(self.beat_times))
        times = self.seconds(beats) + slips[np.round(4 * beats).astype(int)]
        return [
            Note(start, max(end, start + 0.02), note.pitch, note.velocity)
            for note, (start, end) in zip(notes, np.maximum(times, 0).tolist(), strict=True)
        ]


def bar_pattern(random: Random, beats_per_bar: int, division: int, density: float) -> list[float]:
    """Draws the attacks of one or two bars, favouring the strong parts of the beat."""
    places = np.arange(beats_per_bar * division * int(random.integers(1, 3))) / division
    strength = np.select([places == 0, places % 1 == 0, places % 0.5 == 0], [4, 1.3, 0.9], 0.55)
    return places[random.random(len(places)) < density * strength].tolist() or [0.0]


def even_pattern(beats_per_bar: int, division: float) -> list[float]:
    return np.arange(0, beats_per_bar, 1 / division).tolist()


def pattern_beats(sheet: Sheet, pattern: list[float]) -> int:
    return (int(pattern[-1]) // sheet.beats_per_bar + 1) * sheet.beats_per_bar


def strokes(random: Random, sheet: Sheet, pattern: list[float]) -> list[Stroke]:
    """Repeats a pattern through the sheet, adding an attack where a chord would lack one."""
    period = pattern_beats(sheet, pattern)
    accents = {place: random.uniform(0.55, 0.85) + 0.15 * (place % 1 == 0) for place in pattern}
    attacks = {
        first + place: accents[place] * random.uniform(0.9, 1.1)
        for first in range(0, sheet.beats, period)
        for place in pattern
    }
    result = []
    for span in sheet.spans:
        if span.chord is None:
            continue
        starts = [beat for beat in attacks if span.start <= beat < span.end]
        if not starts or starts[0] > span.start + 1 or span.start % 1:
            starts = sorted({span.start, *starts})
        for start, end in zip(starts, [*starts[1:], span.end], strict=True):
            accent = attacks.get(start, 0.85)
            result.append(
                Stroke(start, end, span.chord, accent, start == starts[0], end == span.end)
            )
    return result


def pitch_from(pitch_class: int, lowest: int) -> int:
    return lowest + (pitch_class - lowest) % 12


def scale_over(chord: Chord | None, key: Key | None) -> list[int]:
    """The key's pitch classes, with those that rub against a borrowed chord tone replaced."""
    tones = set(chord.pitch_classes) if chord else set()
    implied = Key(chord.root, 3 in chord.intervals) if chord else Key(0, False)
    scale = set((key or implied).pitch_classes)
    rubbing = {(tone + step) % 12 for tone in tones - scale for step in (-1, 1)}
    return sorted(tones | (scale - rubbing))
