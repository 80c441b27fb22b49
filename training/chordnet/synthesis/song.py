"""Makes one random song: its stems and its exact annotation."""

from collections.abc import Callable
from dataclasses import replace
from pathlib import Path

import numpy as np

from chordnet.audio import Floats, sample_count
from chordnet.chance import Random, pick, pick_weighted
from chordnet.music import Annotation, Span
from chordnet.synthesis import ensembles
from chordnet.synthesis.charts import read_charts
from chordnet.synthesis.instruments import PIANOS, Part, render_stems
from chordnet.synthesis.midi import pop909_excerpt
from chordnet.synthesis.progressions import draw_sheet, with_pushes
from chordnet.synthesis.score import Pulse, Sheet

SONG_SECONDS = 32
POP909_SHARE = 0.08
Ensembles = dict[Callable[[Random, Sheet, Pulse], list[Part]], float]
EVERYDAY_ENSEMBLES: Ensembles = {
    ensembles.band: 38.0,
    ensembles.groove_band: 24.0,
    ensembles.guitarist: 20.0,
    ensembles.pianist: 5.0,
    ensembles.beginner: 22.0,
}
RIFF_ENSEMBLES: Ensembles = {ensembles.riff_band: 1.0}


def arrange(random: Random, scores: Path, line_ups: Ensembles) -> tuple[Sheet, Pulse, list[Part]]:
    ensemble = pick_weighted(random, line_ups)
    plain = ensemble is ensembles.beginner
    free_rhythm = not plain and ensemble is not ensembles.groove_band
    tempo = random.uniform(56, 200) if plain else float(np.exp(random.triangular(4.0, 4.75, 5.42)))
    beats = round(SONG_SECONDS * tempo / 60)
    sheet = draw_sheet(random, read_charts(scores), beats, plain)
    if free_rhythm and random.random() < 0.15:
        sheet = with_pushes(random, sheet)
    pulse = Pulse(random, tempo, sheet.beats, may_swing=free_rhythm)
    return sheet, pulse, ensemble(random, sheet, pulse) + ensembles.lead_parts(random, sheet, pulse)


def arrange_pop909(random: Random, scores: Path) -> tuple[Sheet, Pulse, list[Part]]:
    sheet, tempo, notes = pop909_excerpt(random, scores, SONG_SECONDS)
    pulse = Pulse(random, tempo, sheet.beats, may_swing=False)
    notes = [note for note in notes if note.end <= sheet.beats]
    return sheet, pulse, [Part("chords", pick(random, PIANOS), notes)]


def as_played(span: Span, parts: list[Part]) -> Span:
    """Keeps the chord tones that some accompanist sounds, so a power chord loses its third."""
    if span.chord is None:
        return span
    sounding = {
        (note.pitch - span.chord.root) % 12
        for part in parts
        if part.stem not in ("drums", "lead")
        for note in part.notes
        if note.start < span.end - 0.15 and note.end > span.start + 0.05
    }
    intervals = tuple(each for each in span.chord.intervals if each in sounding or each == 0)
    return replace(span, chord=replace(span.chord, intervals=intervals))


def make_song(
    random: Random, data: Path, line_ups: Ensembles
) -> tuple[dict[str, Floats], Annotation]:
    bars_known = random.random() > POP909_SHARE
    scores = data / "scores"
    sheet, pulse, parts = (
        arrange(random, scores, line_ups) if bars_known else arrange_pop909(random, scores)
    )
    first, last = float(pulse.seconds(0)), float(pulse.seconds(sheet.beats))
    seconds = last + pick(random, (0.1, 0.1, 1.5, 3))

    def in_seconds(spans: list[Span]) -> list[Span]:
        timed = [
            Span(float(pulse.seconds(span.start)), float(pulse.seconds(span.end)), span.chord)
            for span in spans
        ]
        # While the last chord dies away, neither it nor silence is wrong.
        return [Span(0, first, None), *timed, Span(last + 0.5, seconds + 1, None)]

    beats = [
        (float(pulse.beat_times[beat]), beat % sheet.beats_per_bar + 1 if bars_known else 0)
        for beat in range(sheet.beats)
    ]
    played = [as_played(span, parts) for span in sheet.spans]
    annotation = Annotation(in_seconds(sheet.spans), in_seconds(played), sheet.key, beats)
    return render_stems(random, parts, pulse, sample_count(seconds), data / "sounds"), annotation
