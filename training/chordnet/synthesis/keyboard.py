"""Keyboard accompaniments: held pads, rhythmic chords and arpeggios."""

from chordnet.chance import Random, pick
from chordnet.music import Chord
from chordnet.synthesis.score import (
    Note,
    Pulse,
    Sheet,
    bar_pattern,
    even_pattern,
    pitch_from,
    strokes,
)


def voicing(chord: Chord, lowest: int, spread: bool) -> list[int]:
    pitches = sorted(pitch_from(tone, lowest) for tone in chord.pitch_classes)
    if spread and len(pitches) > 2:
        pitches[1] += 12
    return sorted(pitches)


def left_hand(random: Random, sheet: Sheet) -> list[Note]:
    lowest = int(random.integers(33, 46))
    doublings = pick(random, ((0,), (0,), (0, 12)))
    return [
        Note(stroke.start, stroke.end, pitch_from(stroke.chord.bass_class, lowest) + octave, 0.7)
        for stroke in strokes(random, sheet, pick(random, ([0.0], [0.0], [0.0, 2.0])))
        for octave in doublings
    ]


def pad(random: Random, sheet: Sheet, _pulse: Pulse) -> list[Note]:
    lowest, spread = int(random.integers(48, 68)), random.random() < 0.4
    return [
        Note(span.start, span.end, pitch, random.uniform(0.55, 0.8))
        for span in sheet.spans
        if span.chord
        for pitch in voicing(span.chord, lowest, spread)
    ]


def block_chords(random: Random, sheet: Sheet, pulse: Pulse) -> list[Note]:
    lowest, spread = int(random.integers(50, 66)), random.random() < 0.25
    pattern = bar_pattern(random, sheet.beats_per_bar, pulse.division, random.uniform(0.25, 1))
    hold = pick(random, (0.3, 0.6, 0.95, 0.95))
    return [
        Note(start, start + hold * (end - start), pitch, accent * random.uniform(0.8, 1))
        for start, end, chord, accent, _, _ in strokes(random, sheet, pattern)
        for pitch in voicing(chord, lowest, spread)
    ]


def arpeggio(random: Random, sheet: Sheet, pulse: Pulse) -> list[Note]:
    lowest, spread = int(random.integers(46, 70)), random.random() < 0.4
    order = pick(random, ((0, 1, 2, 3), (0, 1, 2, 3, 2, 1), (0, 2, 1, 2, 3, 2), (3, 2, 1, 0)))
    pedalled = random.random() < 0.5
    pattern = even_pattern(sheet.beats_per_bar, pick(random, (2, pulse.division)))
    notes = []
    for count, stroke in enumerate(strokes(random, sheet, pattern)):
        pitches = voicing(stroke.chord, lowest, spread)
        octave, index = divmod(order[count % len(order)], len(pitches))
        end = min(stroke.start + 3, sheet.span_at(stroke.start).end) if pedalled else stroke.end
        notes.append(Note(stroke.start, end, pitches[index] + 12 * octave, stroke.accent))
    return notes
