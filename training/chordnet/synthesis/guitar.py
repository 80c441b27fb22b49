"""Guitar accompaniments on playable fingerings: strums, picking, comping and power chords."""

from chordnet.chance import Random, pick, pick_weighted
from chordnet.music import Chord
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

OPEN_STRINGS = (40, 45, 50, 55, 59, 64)
COMPING_PATTERNS = (
    [0.0, 1.0, 2.0, 3.0],
    [0.0, 1.5],
    [1.0, 3.0],
    [0.5, 1.5, 2.5, 3.5],
    [0.0, 1.0, 2.5, 3.5, 4.5, 6.0, 7.0],
    [0.0, 1.5, 3.0, 5.0, 6.5],
)


def fingering(random: Random, chord: Chord, capo: int) -> list[int]:
    """Finds pitches under one hand, with the chord's bass lowest and few tones missing."""
    strings = [pitch + capo for pitch in OPEN_STRINGS]

    def attempt() -> tuple[float, list[int]]:
        bass_string = pick(random, (0, 0, 1, 1, 2))
        pitches = [pitch_from(chord.bass_class, strings[bass_string])]
        position = max(0, pitches[0] - strings[bass_string] - pick(random, (0, 0, 1, 2, 3)))
        for string in strings[bass_string + 1 :]:
            reach = range(string + position, string + position + 4)
            if options := [pitch for pitch in reach if pitch % 12 in chord.pitch_classes]:
                pitches.append(pick(random, options))
        missing = set(chord.pitch_classes) - {pitch % 12 for pitch in pitches}
        return len(missing) + 0.04 * position + 0.4 * random.random(), pitches

    return min(attempt() for _ in range(10))[1]


def fingerings(random: Random, sheet: Sheet) -> dict[Chord, list[int]]:
    capo = pick(random, (0, 0, 0, 0, 0, -2, -1, 1, 2, 3, 4, 5))
    chords = dict.fromkeys(span.chord for span in sheet.spans if span.chord)
    return {chord: fingering(random, chord, capo) for chord in chords}


def ornamented(random: Random, pitches: list[int], scale: list[int]) -> list[int]:
    """Moves one upper note to a neighbour in the scale, as a hammer-on or a lifted finger does."""
    moved = pick(random, pitches[-3:])
    neighbours = [moved + step for step in (-2, -1, 1, 2) if (moved + step) % 12 in scale]
    return [pick(random, neighbours or [moved]) if each == moved else each for each in pitches]


def sweep(pitches: list[int], start: float, end: float, gap: float, velocity: float) -> list[Note]:
    return [
        Note(max(0, start + (order - 1) * gap), end, pitch, velocity * (1 - 0.03 * order))
        for order, pitch in enumerate(pitches)
    ]


def strumming(random: Random, sheet: Sheet, pulse: Pulse) -> list[Note]:
    shapes = fingerings(random, sheet)
    pattern = bar_pattern(random, sheet.beats_per_bar, pulse.division, random.uniform(0.45, 1.1))
    gap = random.uniform(0.003, 0.016) * pulse.tempo / 60
    muted_share = pick(random, (0, 0, 0.1, 0.35))
    ornament_share = pick(random, (0, 0.1, 0.25))
    open_string_share = pick(random, (0, 0.5))
    lowest_string = pick(random, (0, 0, 0, 0, 0, -4))
    notes = []
    for stroke in strokes(random, sheet, pattern):
        pitches, end = shapes[stroke.chord][lowest_string:], stroke.end - gap
        passing = not stroke.opens_chord and stroke.end - stroke.start <= 1
        if passing and random.random() < ornament_share:
            pitches = ornamented(random, pitches, scale_over(stroke.chord, sheet.key))
        if passing and stroke.start * pulse.division % 2 == 1:
            changing_hand = stroke.closes_chord and random.random() < open_string_share
            ringing = list(OPEN_STRINGS) if changing_hand else pitches
            pitches = ringing[::-1][: pick(random, (3, 4, 5))]
        elif passing and random.random() < 0.25:
            pitches = pitches[:3]
        if passing and random.random() < muted_share:
            end = stroke.start
        elif not muted_share:
            end = sheet.span_at(stroke.start).end - gap
        notes += sweep(pitches, stroke.start, end, gap, stroke.accent)
    return notes


def picking(random: Random, sheet: Sheet, pulse: Pulse) -> list[Note]:
    shapes = fingerings(random, sheet)
    pattern = bar_pattern(random, sheet.beats_per_bar, pulse.division, random.uniform(0.9, 1.6))
    order = [int(string) for _ in range(2) for string in random.permutation(4)]
    ornament_share = pick(random, (0, 0.15, 0.4))
    notes = []
    for stroke in strokes(random, sheet, pattern):
        pitches, end = shapes[stroke.chord], sheet.span_at(stroke.start).end
        place = stroke.start % sheet.beats_per_bar
        if stroke.opens_chord or place == 0:
            notes.append(Note(stroke.start, end, pitches[0], stroke.accent))
        if random.random() < ornament_share:
            pitches = ornamented(random, pitches, scale_over(stroke.chord, sheet.key))
            end = stroke.end
        string = order[int(place * pulse.division) % len(order)] % len(pitches)
        notes.append(Note(stroke.start, end, pitches[-1 - string], 0.9 * stroke.accent))
    return notes


def comping(random: Random, sheet: Sheet, pulse: Pulse) -> list[Note]:
    """Short chords over a thumbed bass, as in jazz, bossa nova, country and reggae."""
    shapes = fingerings(random, sheet)
    pattern = bar_pattern(random, sheet.beats_per_bar, pulse.division, random.uniform(0.3, 0.7))
    if sheet.beats_per_bar == 4 and random.random() < 0.65:
        pattern = pick(random, COMPING_PATTERNS)
    hold = random.uniform(0.35, 1)
    slide_share = pick(random, (0, 0.15))
    thumb_division = pick_weighted(random, {0.0: 3.0, 0.5: 4.0, 1.0: 1.0})
    notes = []
    for stroke in strokes(random, sheet, pattern):
        shape = shapes[stroke.chord]
        following = sheet.span_at(stroke.end).chord
        leads_on = stroke.closes_chord and not stroke.opens_chord and stroke.end - stroke.start <= 1
        if following and leads_on and random.random() < slide_share:
            slide = pick(random, (-1, 0, 0, 1))
            shape = [pitch + slide for pitch in shapes[following]]
        upper = list({pitch % 12: pitch for pitch in shape[1:]}.values())
        end = stroke.start + hold * (stroke.end - stroke.start)
        pitches = upper if thumb_division else [shape[0], *upper]
        notes += sweep(pitches, stroke.start, end, 0.004, stroke.accent)
    if thumb_division:
        alternates = random.random() < 0.6
        on_fifth = False
        for stroke in strokes(random, sheet, even_pattern(sheet.beats_per_bar, thumb_division)):
            on_fifth = alternates and not stroke.opens_chord and not on_fifth
            fifth = pitch_from(stroke.chord.root + (6 if 6 in stroke.chord.intervals else 7), 40)
            pitch = fifth if on_fifth else shapes[stroke.chord][0]
            notes.append(Note(stroke.start, stroke.end - 0.1, pitch, stroke.accent))
    return notes


def power_chords(random: Random, sheet: Sheet, pulse: Pulse) -> list[Note]:
    pattern = bar_pattern(random, sheet.beats_per_bar, 2, random.uniform(0.3, 1.5))
    hold = pick(random, (0.5, 0.8, 1.0, 1.0))
    lowest = pick(random, (38, 40, 40, 43))
    boogie = random.random() < 0.2
    strings = pick(random, (2, 3, 3))
    notes = []
    for stroke in strokes(random, sheet, pattern):
        intervals = stroke.chord.intervals
        root = pitch_from(stroke.chord.root, lowest)
        fifth = next((each for each in (7, 6, 8) if each in intervals), 7)
        if boogie and 4 in intervals and int(stroke.start) % 2:
            fifth = 9
        end = stroke.start + hold * (stroke.end - stroke.start) - 0.02
        pitches = [root, root + fifth, root + 12][:strings]
        notes += sweep(pitches, stroke.start, end, 0.008, stroke.accent)
    return notes


def stacked(chord: Chord, gap: int, count: int) -> list[int]:
    """The bass on a low string, then every chord tone in turn from `gap` semitones above it."""
    bass = pitch_from(chord.bass_class, OPEN_STRINGS[0])
    above = [pitch for pitch in range(bass + gap, 96) if pitch % 12 in chord.pitch_classes]
    return [bass, *above[:count]]


def plain_strums(random: Random, sheet: Sheet, pulse: Pulse) -> list[Note]:
    """A beginner's even strums, on every beat or left to ring, open or closely voiced."""
    shapes = fingerings(random, sheet)
    if random.random() < 0.2:
        layout = int(random.integers(1, 10)), int(random.integers(4, 6))
        shapes = {chord: stacked(chord, *layout) for chord in shapes}
    elif random.random() < 0.4:
        lowest, doubled = int(random.integers(45, 61)), random.random() < 0.6
        for chord in shapes:
            close = [pitch_from(chord.root, lowest) + interval for interval in chord.intervals]
            bass = [pitch_from(chord.bass_class, lowest - 12)] if doubled or chord.bass else []
            shapes[chord] = bass + close
    pattern = even_pattern(sheet.beats_per_bar, 1) if random.random() < 0.6 else [0.0]
    played = strokes(random, sheet, pattern)
    if len(pattern) == 1 and random.random() < 0.5:
        played = [
            each._replace(end=sheet.span_at(each.start).end) for each in played if each.opens_chord
        ]
    gap = random.uniform(0, 0.02) * pulse.tempo / 60
    overhang = pick(random, (-gap, -gap, 0.3))
    return [
        note
        for stroke in played
        for note in sweep(shapes[stroke.chord], stroke.start, stroke.end + overhang, gap, 0.8)
    ]
