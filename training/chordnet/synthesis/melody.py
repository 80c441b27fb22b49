"""Tunes full of passing and held non-chord notes, for the network to learn to ignore."""

import math

from chordnet.chance import Random, pick, pick_weighted
from chordnet.synthesis.score import Note, Pulse, Sheet, scale_over

# How well each interval above the tonic suits a blues line, whatever the chord.
BLUES_SCALE = {0: 3.0, 3: 2.0, 4: 0.5, 5: 1.5, 6: 0.3, 7: 2.5, 9: 0.4, 10: 1.5}


def melody(random: Random, sheet: Sheet, pulse: Pulse, centre: int) -> list[Note]:
    chord_pull = pick(random, (1.3, 2.5, 4, 7))
    chromatic = pick(random, (0.0, 0.0, 0.03, 0.12))
    shortest = 1 / pulse.division
    lengths = {shortest: random.uniform(0.5, 6), 0.5: 3.0, 1.0: 2.5, 1.5: 0.7, 2.0: 0.5}
    blues_key = sheet.key if random.random() < 0.15 else None
    notes = []
    beat, pitch = float(random.integers(4)), centre
    while beat < sheet.beats:
        phrase_end = min(sheet.beats, beat + int(random.integers(3, 13)))
        while beat < phrase_end:
            length = pick_weighted(random, lengths)
            if beat + length >= phrase_end:
                length = pick(random, (1, 1.5, 2, 3, 4))
            # A note that starts just before a change belongs to the chord it is held over.
            chord = sheet.span_at(beat + min(0.5, length / 2)).chord
            pull = chord_pull if length >= 1 or beat % 2 == 0 else 1.2
            fit = dict.fromkeys(scale_over(chord, sheet.key), 1.0)
            fit |= dict.fromkeys(chord.pitch_classes if chord else (), pull)
            if blues_key:
                fit = {(blues_key.tonic + step) % 12: suit for step, suit in BLUES_SCALE.items()}
            weights = {
                option: fit.get(option % 12, chromatic)
                * math.exp(-abs(abs(option - pitch) - 1.5) / 2 - ((option - centre) / 8) ** 2)
                for option in range(pitch - 9, pitch + 10)
            }
            pitch = pick_weighted(random, weights)
            end = min(sheet.beats, beat + length * random.uniform(0.85, 1))
            notes.append(Note(beat, end, pitch, random.uniform(0.6, 0.95)))
            beat += length
        beat = math.ceil(beat) + pick(random, (0, 0.5, 1, 1.5, 2, 4))
    return notes


def in_thirds(notes: list[Note], sheet: Sheet) -> list[Note]:
    """A second voice on the nearest chord tone, or else scale note, a third or more above."""
    harmony = []
    for note in notes:
        chord = sheet.span_at((note.start + note.end) / 2).chord
        allowed = [chord.pitch_classes if chord else (), scale_over(chord, sheet.key)]
        steps = [
            step for tones in allowed for step in (3, 4, 5) if (note.pitch + step) % 12 in tones
        ]
        harmony += [note._replace(pitch=note.pitch + step) for step in steps[:1]]
    return harmony
