"""Parts that imply a chord without spelling it out, as on rock, funk and electronic records."""

from itertools import pairwise

from chordnet.chance import Random, pick, pick_weighted
from chordnet.synthesis.score import (
    Note,
    Pulse,
    Sheet,
    bar_pattern,
    pattern_beats,
    pitch_from,
    scale_over,
    strokes,
)

# Semitones above the root, which the scale then rounds: how often a figure visits each
FIGURE_STEPS = {0.0: 7.0, 2.0: 0.7, 3.5: 2.0, 5.0: 1.5, 7.0: 3.0, 9.0: 0.7, 10.0: 1.2, 12.0: 1.2,
                -2.0: 1.0, -5.0: 1.2}  # fmt: skip


def figure(random: Random, sheet: Sheet, pulse: Pulse, lowest: int) -> list[Note]:
    """One or two bars of single notes that move with the chord's root."""
    pattern = bar_pattern(random, sheet.beats_per_bar, pulse.division, random.uniform(0.5, 1.1))
    period = pattern_beats(sheet, pattern)
    steps = {pattern[0]: 0.0}
    repeats = random.uniform(0, 0.6)
    for before, place in pairwise(pattern):
        moves = random.random() > repeats
        steps[place] = pick_weighted(random, FIGURE_STEPS) if moves else steps[before]
    hold = pick(random, (0.6, 0.9, 1.0))
    notes = []
    for start, end, chord, accent, opens_chord, _ in strokes(random, sheet, pattern):
        rooted = opens_chord and random.random() < 0.8
        aim = pitch_from(chord.root, lowest) + (0 if rooted else steps.get(start % period, 0))
        scale = scale_over(chord, sheet.key)
        options = [pitch_from(tone, round(aim) - 6) for tone in scale]
        _, pitch = min((abs(option - aim), option) for option in options)
        notes.append(Note(start, start + hold * (end - start), pitch, accent))
    return notes


def bass_riff(random: Random, sheet: Sheet, pulse: Pulse) -> list[Note]:
    return figure(random, sheet, pulse, int(random.integers(30, 38)))


def guitar_riff(random: Random, sheet: Sheet, pulse: Pulse) -> list[Note]:
    doublings = pick(random, ((0,), (0, 12), (0, 7), (0, 7, 12)))
    return [
        note._replace(pitch=note.pitch + interval)
        for note in figure(random, sheet, pulse, int(random.integers(40, 58)))
        for interval in doublings
    ]


def ringing_strings(random: Random, sheet: Sheet, pulse: Pulse) -> list[Note]:
    """Low strings follow the chord while the top ones hold the same notes of the key throughout."""
    tonic = sheet.key.tonic if sheet.key else int(random.integers(12))
    home = tonic + 3 * bool(sheet.key and sheet.key.minor and random.random() < 0.5)
    drone = [pitch_from(home + step, 59) for step in pick(random, ((0,), (7,), (0, 7), (2, 7)))]
    pattern = bar_pattern(random, sheet.beats_per_bar, pulse.division, random.uniform(0.6, 1.2))
    with_third = random.random() < 0.6
    notes = []
    for start, end, chord, accent, _, _ in strokes(random, sheet, pattern):
        low = [
            pitch_from(chord.root + interval, 47)
            for interval in chord.intervals
            if with_third or interval not in (3, 4)
        ]
        pitches = {pitch_from(chord.bass_class, 40), *low, *drone}
        notes += [Note(start, end, pitch, accent) for pitch in sorted(pitches)]
    return notes
