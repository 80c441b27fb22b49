"""Bass lines and drum parts."""

from chordnet.chance import Random, pick
from chordnet.synthesis.score import (
    Note,
    Pulse,
    Sheet,
    bar_pattern,
    even_pattern,
    pitch_from,
    scale_over,
    strokes,
)

# General MIDI percussion keys
KICKS = (35, 36)
SNARES = (38, 38, 40, 40, 37, 39)
TIMEKEEPERS = (42, 42, 42, 44, 46, 51, 51, 54, 69, 70)
TOMS = (38, 41, 43, 45, 47, 48, 50)
HAND_DRUMS = (54, 56, 60, 61, 62, 63, 64, 75, 76)
CRASH = 49


def bass_line(random: Random, sheet: Sheet, pulse: Pulse) -> list[Note]:
    pattern = bar_pattern(random, sheet.beats_per_bar, pulse.division, random.uniform(0.2, 0.8))
    if random.random() < 0.45:
        pattern = even_pattern(sheet.beats_per_bar, pick(random, (0.25, 0.5, 1, 1, 2)))
    lowest = int(random.integers(26, 38))
    wandering = pick(random, (0, 0, 0.2, 0.5, 0.85))
    hold = pick(random, (0.6, 0.85, 0.98, 0.98))
    notes = []
    for stroke in strokes(random, sheet, pattern):
        pitch = pitch_from(stroke.chord.bass_class, lowest)
        following = sheet.span_at(stroke.end).chord
        length = stroke.end - stroke.start
        if not stroke.opens_chord and random.random() < wandering:
            if stroke.closes_chord and following and length <= 1:
                pitch = pitch_from(following.bass_class, lowest) + pick(random, (-2, -1, -1, 1, 2))
            elif length <= 1 and random.random() < 0.3:
                pitch = pitch_from(pick(random, scale_over(stroke.chord, sheet.key)), pitch - 2)
            elif not stroke.chord.bass:
                fifth = [7, -5] if 7 in stroke.chord.intervals else []
                pitch += pick(random, [*stroke.chord.intervals, *fifth, 12])
        notes.append(Note(stroke.start, stroke.start + hold * length, pitch, stroke.accent))
    return notes


def drum_part(random: Random, sheet: Sheet, pulse: Pulse) -> list[Note]:
    bar = sheet.beats_per_bar
    backbeats = [1.0, 3.0] if bar == 4 else pick(random, ([1.0, 2.0], [2.0]))
    syncopated = {0.0, *bar_pattern(random, bar, pulse.division, 0.3)} - set(backbeats)
    kicks = pick(random, (sorted(syncopated), sorted(syncopated), even_pattern(bar, 1), [0.0, 2.0]))
    time = even_pattern(bar, pick(random, (1, 2, 2, pulse.division)))
    if pulse.swing > 0.5 and pulse.division == 2 and random.random() < 0.6:
        time = sorted([*even_pattern(bar, 1), *(beat + 0.5 for beat in backbeats)])
    voices = [
        (pick(random, KICKS), kicks, random.uniform(0.6, 1)),
        (pick(random, SNARES), backbeats, random.uniform(0.5, 1)),
        (pick(random, TIMEKEEPERS), time, random.uniform(0.45, 0.85)),
    ]
    for _ in range(pick(random, (0, 0, 1, 2))):
        hand_pattern = bar_pattern(random, bar, pulse.division, 0.4)
        voices.append((pick(random, HAND_DRUMS), hand_pattern, random.uniform(0.4, 0.7)))
    hits = []
    for count, first in enumerate(range(0, sheet.beats, bar)):
        for key, places, level in voices:
            turn = count % (int(places[-1]) // bar + 1)
            hits += [
                (first + place % bar, key, level * (0.8 if place % 1 else 1))
                for place in places
                if place // bar == turn
            ]
        if count % 4 == 3 and random.random() < 0.5:
            fill = even_pattern(pick(random, (1, 2)), pulse.division)
            hits += [(first + bar - 2 + place, pick(random, TOMS), 0.8) for place in fill]
        if count % 4 == 0 and random.random() < 0.4:
            hits.append((first, CRASH, 0.8))
    return [Note(at, at + 0.2, key, level * random.uniform(0.88, 1)) for at, key, level in hits]
