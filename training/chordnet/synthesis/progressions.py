"""Chooses a song's chords: part of a real chart, a walk through a key, or any chords at all."""

from dataclasses import replace

from chordnet.chance import Random, pick, pick_weighted
from chordnet.music import QUALITIES, Chord, Key, Span, merge_repeats
from chordnet.synthesis.score import Sheet, scale_over

# (semitones above the tonic, quality): how often the chord is drawn
MAJOR_KEY_CHORDS = {
    (0, "maj"): 6.0, (2, "min"): 2.5, (4, "min"): 1.8, (5, "maj"): 4.0, (7, "maj"): 3.2,
    (7, "7"): 1.0, (9, "min"): 3.0, (11, "hdim7"): 0.3, (11, "dim"): 0.2, (10, "maj"): 0.4,
    (2, "7"): 0.3, (4, "7"): 0.3, (9, "7"): 0.3, (5, "min"): 0.3,
}  # fmt: skip
MINOR_KEY_CHORDS = {
    (0, "min"): 7.0, (2, "hdim7"): 1.0, (2, "dim"): 0.2, (3, "maj"): 2.0, (5, "min"): 3.2,
    (7, "min"): 1.5, (7, "maj"): 1.0, (7, "7"): 1.4, (8, "maj"): 3.0, (10, "maj"): 2.6,
    (5, "maj"): 0.5, (1, "maj"): 0.1,
}  # fmt: skip
QUALITY_WEIGHTS = {**dict.fromkeys(QUALITIES, 1.0), "maj": 4.0, "min": 3.0, "hdim7": 0.3}


def excerpt(sheet: Sheet, first: int, beats: int) -> Sheet:
    spans = [
        Span(max(0, span.start - first), min(beats, span.end - first), span.chord)
        for span in sheet.spans
        if span.end > first and span.start < first + beats
    ]
    return replace(sheet, spans=spans)


def chart_excerpt(random: Random, charts: list[Sheet], beats: int) -> Sheet:
    chart = pick(random, charts)
    bar = chart.beats_per_bar
    first = bar * int(random.integers(max(1, (chart.beats - beats) // bar)))
    shift = int(random.integers(12))
    spans = [span.transposed(shift) for span in excerpt(chart, first, beats // bar * bar).spans]
    return Sheet(spans, bar, chart.key and chart.key.transposed(shift))


def lay_out(random: Random, chords: list[Chord], beats: int, key: Key | None) -> Sheet:
    """Loops the chords over whole bars."""
    bar = 3 if random.random() < 0.22 else 4
    usual = pick_weighted(random, {bar: 6.0, 2 * bar: 1.0, 2: 1.5})
    lengths = [usual if random.random() < 0.8 else pick(random, (2, bar, 2 * bar)) for _ in chords]
    spans: list[Span] = []
    start = 0
    while start < beats:
        index = len(spans) % len(chords)
        end = start + (bar - start % bar if start % bar else lengths[index])
        spans.append(Span(start, end, chords[index]))
        start = end
    return excerpt(Sheet(merge_repeats(spans), bar, key), 0, beats // bar * bar)


def sometimes_inverted(random: Random, chord: Chord, share: float) -> Chord:
    """Inverts only chords whose inversion is not another chord's root position."""
    invertible = chord.intervals in (QUALITIES["maj"], QUALITIES["min"], QUALITIES["7"])
    if invertible and random.random() < share:
        return replace(chord, bass=chord.intervals[pick(random, (1, 1, 2))])
    return chord


def walk_in_key(random: Random, beats: int, varied: bool) -> Sheet:
    key = Key(int(random.integers(12)), random.random() < 0.45)
    choices = MINOR_KEY_CHORDS if key.minor else MAJOR_KEY_CHORDS
    pull_of_fifths = pick(random, (1, 2, 8))
    walk = [next(iter(choices))]
    for _ in range(pick(random, (3, 3, 7, 7, 11, 15))):
        motion = {walk[-1][0]: 0.02, (walk[-1][0] + 5) % 12: pull_of_fifths}
        weights = {each: weight * motion.get(each[0], 1) for each, weight in choices.items()}
        walk.append(pick_weighted(random, weights))
    chords = [Chord((key.tonic + degree) % 12, QUALITIES[quality]) for degree, quality in walk]
    if varied:
        return lay_out(random, with_suspensions(random, chords), beats, key)
    return lay_out(random, [sometimes_inverted(random, each, 0.07) for each in chords], beats, key)


def unrelated_chords(random: Random, beats: int) -> Sheet:
    """Teaches the network to believe its ears when context is no help."""
    chords: list[Chord] = []
    for _ in range(pick(random, (1, 2, 24, 24, 24, 24))):
        root = chords[-1].root if chords and random.random() < 0.2 else int(random.integers(12))
        chord = Chord(root, QUALITIES[pick_weighted(random, QUALITY_WEIGHTS)])
        chords.append(sometimes_inverted(random, chord, 0.2))
    sheet = lay_out(random, chords, beats, None)
    return drawn_out(sheet, pick(random, (1, 1, 1, 2, 4)))


def drawn_out(sheet: Sheet, times: int) -> Sheet:
    spans = [Span(times * span.start, times * span.end, span.chord) for span in sheet.spans]
    return excerpt(replace(sheet, spans=spans), 0, sheet.beats)


def with_suspensions(random: Random, chords: list[Chord]) -> list[Chord]:
    """Follows some major chords with another quality on the same root, as in D Dsus4 D Dsus2."""
    varied = []
    for chord in chords:
        varied.append(sometimes_inverted(random, chord, 0.25))
        while chord.intervals == QUALITIES["maj"] and random.random() < 0.45:
            quality = pick(random, ("sus4", "sus4", "sus2", "sus2", "7", "maj7", "aug", "5"))
            varied += [Chord(chord.root, QUALITIES[quality]), chord][: pick(random, (1, 2))]
    return varied


def with_extensions(random: Random, sheet: Sheet) -> Sheet:
    """Adds the sevenths, sixths and ninths that a jazz, soul or blues player would."""
    bluesy = random.random() < 0.25

    def extend(chord: Chord | None) -> Chord | None:
        if chord is None or 7 not in chord.intervals or not {3, 4} & set(chord.intervals):
            return chord
        scale = {(tone - chord.root) % 12 for tone in scale_over(chord, sheet.key)}
        added = {2} & scale if random.random() < 0.3 else set()
        if len(chord.intervals) == 3 and random.random() < 0.85:
            major = 4 in chord.intervals
            seventh = 11 if major and 11 in scale and not bluesy else 10
            added.add(9 if major and random.random() < 0.15 else seventh)
        if {4, 10} <= {*chord.intervals, *added} and random.random() < 0.2:
            added.add(pick(random, (9, 9, 9, 8, 3, 1)))
        return replace(chord, intervals=tuple(sorted({*chord.intervals, *added})))

    return replace(sheet, spans=[replace(span, chord=extend(span.chord)) for span in sheet.spans])


def with_pushes(random: Random, sheet: Sheet) -> Sheet:
    """Brings some changes in half a beat early."""
    edges = [span.start - 0.5 * (random.random() < 0.45) for span in sheet.spans[1:]]
    bounds = zip([0.0, *edges], [*edges, sheet.beats], sheet.spans, strict=True)
    return replace(sheet, spans=[Span(start, end, span.chord) for start, end, span in bounds])


def draw_sheet(random: Random, charts: list[Sheet], beats: int, plain: bool) -> Sheet:
    """Plainly played songs are where the rare qualities and inversions are taught."""
    if random.random() < (0.5 if plain else 0.08):
        return unrelated_chords(random, beats)
    if random.random() < (0.2 if plain else 0.68):
        sheet = chart_excerpt(random, charts, beats)
    else:
        sheet = walk_in_key(random, beats, varied=random.random() < (0.7 if plain else 0.1))
    return with_extensions(random, sheet) if random.random() < 0.17 else sheet
