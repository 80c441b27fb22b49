"""Accompaniments that other people arranged: MMA's grooves and POP909's piano parts."""

import io
import re
import subprocess
import tempfile
from functools import cache
from pathlib import Path
from typing import NamedTuple

import mido

from chordnet.chance import Random, pick
from chordnet.music import NOTE_NAMES, Key, Span, pitch_class
from chordnet.synthesis.charts import archive_files, chart_chord
from chordnet.synthesis.progressions import excerpt
from chordnet.synthesis.score import Note, Sheet, scale_over

GROOVE_LIBRARY = Path("/usr/share/mma/lib")
SLOW_STYLES = re.compile(r"slow|ballad|lullaby|hymn|128|triphop|hip-hop|16|ambient|serenade")
FAST_STYLES = re.compile(
    r"fast|bebop|quick|jive|twist|dixie|vienese|gypsy|charleston|swing|bigband"
)


class Track(NamedTuple):
    name: str
    program: int
    notes: list[Note]


class Groove(NamedTuple):
    file: Path
    name: str


def read_tracks(midi: mido.MidiFile) -> list[Track]:
    tracks = []
    for messages in midi.tracks:
        beat, program, notes = 0.0, 0, []
        held: dict[int, tuple[float, float]] = {}
        for message in messages:
            beat += message.time / midi.ticks_per_beat
            if message.type == "program_change":
                program = message.program
            if message.type in ("note_on", "note_off") and message.note in held:
                start, velocity = held.pop(message.note)
                notes.append(Note(start, beat, message.note, velocity))
            if message.type == "note_on" and message.velocity:
                held[message.note] = beat, message.velocity / 127
        if notes:
            tracks.append(Track(messages.name, program, notes))
    return tracks


@cache
def groove_styles(beats_per_bar: int) -> list[list[Groove]]:
    """Each style's main grooves, leaving out styles whose written beat is not the felt one."""
    styles = []
    for folder in ("stdlib", "casio", "pflib"):
        for file in sorted((GROOVE_LIBRARY / folder).glob("*.mma")):
            text = file.read_text(encoding="latin-1").lower()
            names = re.findall(r"^defgroove\s+(\S+)", text, re.MULTILINE)
            grooves = [
                Groove(file, name) for name in names if not re.search("intro|end|fill", name)
            ]
            in_metre = re.search(rf"^time\s+{beats_per_bar}", text, re.MULTILINE)
            if grooves and in_metre and not re.search("metronome|none|68", file.stem):
                styles.append(grooves)
    return styles


def suits_tempo(groove: Groove, tempo: float) -> bool:
    if SLOW_STYLES.search(groove.file.stem):
        return tempo < 105
    return tempo > 135 if FAST_STYLES.search(groove.file.stem) else 88 < tempo < 165


def groove_tracks(random: Random, sheet: Sheet, tempo: float) -> list[Track]:
    styles = groove_styles(sheet.beats_per_bar)
    suitable = [style for style in styles if suits_tempo(style[0], tempo)]
    groove = pick(random, pick(random, suitable or styles))
    lines = [f"RndSeed {random.integers(1, 10**6)}"]
    names = {}
    for count, chord in enumerate(dict.fromkeys(span.chord for span in sheet.spans if span.chord)):
        scale = sorted((tone - chord.root) % 12 for tone in scale_over(chord, sheet.key))
        # MMA's bass patterns read the third and the fifth from a scale of exactly seven notes.
        degrees = [
            min(chord.intervals if place in (3.5, 7) else scale, key=lambda step: abs(step - place))
            for place in (0, 2, 3.5, 5, 7, 8.9, 10.4)
        ]
        tones = (*chord.intervals, 12, 12)[: max(3, len(chord.intervals))]
        lines.append(f"DefChord q{count} {tones} {tuple(degrees)}")
        slash = f"/{NOTE_NAMES[chord.bass_class]}" if chord.bass else ""
        names[chord] = f"{NOTE_NAMES[chord.root]}q{count}{slash}"
    lines += [f"Use {groove.file}", f"Groove {groove.name}"]
    for first in range(0, sheet.beats, sheet.beats_per_bar):
        chords = [sheet.span_at(first + beat).chord for beat in range(sheet.beats_per_bar)]
        lines.append(" ".join(names[chord] if chord else "z" for chord in chords))
    with tempfile.TemporaryDirectory() as folder:
        source = Path(folder) / "song.mma"
        source.write_text("\n".join(lines) + "\n")
        subprocess.run(["mma", source], check=True, capture_output=True)
        return read_tracks(mido.MidiFile(source.with_suffix(".mid")))


def pop909_excerpt(random: Random, scores: Path, seconds: float) -> tuple[Sheet, float, list[Note]]:
    """Gives a sheet, its tempo and the piano's notes. The sheet may start anywhere in a bar."""
    files = archive_files(scores / "pop909-cl.tar.xz")
    name = pick(random, [name for name in files if name.endswith(".lab") and files[name]])
    midi = mido.MidiFile(file=io.BytesIO(files[name.replace(".lab", ".mid")]))
    tempos = {message.tempo for message in midi.tracks[0] if message.type == "set_tempo"}
    keys = [message.key for message in midi.tracks[0] if message.type == "key_signature"]
    if len(tempos) != 1:
        return pop909_excerpt(random, scores, seconds)
    tempo = mido.tempo2bpm(tempos.pop())
    spans: list[Span] = []
    for line in files[name].decode().splitlines():
        start, end = (round(float(time) * tempo / 15) / 4 for time in line.split()[:2])
        spans.append(Span(spans[-1].end if spans else start, end, chart_chord(line.split()[2])))
    key = Key(pitch_class(keys[0].rstrip("m")), keys[0].endswith("m")) if len(keys) == 1 else None
    beats = round(seconds * tempo / 60)
    first = int(
        spans[0].start + 1 + random.integers(max(1, spans[-1].end - spans[0].start - beats))
    )
    notes = [
        note._replace(start=note.start - first, end=min(beats, note.end - first))
        for note in read_tracks(midi)[0].notes
        if first <= note.start < first + beats
    ]
    return excerpt(Sheet(spans, 4, key), first, beats), tempo, notes
