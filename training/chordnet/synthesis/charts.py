"""Reads real songs' chord charts from the Billboard and ChoCo archives."""

import re
import tarfile
from functools import cache
from pathlib import Path

import numpy as np
from mir_eval.chord import InvalidChordException

from chordnet.music import Chord, Key, Span, merge_repeats, parse_chord, pitch_class
from chordnet.synthesis.score import Sheet


@cache
def archive_files(archive: Path) -> dict[str, bytes]:
    with tarfile.open(archive) as members:
        files = {each.name: file.read() for each in members if (file := members.extractfile(each))}
    return dict(sorted(files.items()))


def chart_chord(label: str) -> Chord | None:
    """Charts also hold marks such as `&pause`, which are played as a rest."""
    try:
        return parse_chord(label)
    except InvalidChordException:
        return None


def key_on(tonic: int, spans: list[Span]) -> Key | None:
    """Charts name only the tonic, so the mode is that of the chords built on it."""
    major, minor = (
        sum(span.end - span.start for span in spans if span.chord and span.chord.classes == classes)
        for classes in ((tonic, tonic), (tonic + 12, tonic + 12))
    )
    return Key(tonic, minor > major) if max(major, minor) > 3 * min(major, minor) else None


def billboard_sheet(text: str) -> Sheet:
    beats_per_bar = 3 if re.search(r"metre: (3/4|6/8)", text) else 4
    bars: list[list[str]] = []
    for line in text.splitlines():
        repeats = re.search(r"\| x(\d+)", line)
        written = [re.sub(r"\(\d+/\d+\)", "", bar).split() for bar in line.split("|")[1:-1]]
        bars += [bar for bar in written if bar] * (min(4, int(repeats[1])) if repeats else 1)
    spans: list[Span] = []
    for bar in bars:
        for beat in range(beats_per_bar):
            label = bar[beat * len(bar) // beats_per_bar]
            chord = spans[-1].chord if label == "." else chart_chord(label)
            spans.append(Span(len(spans), len(spans) + 1, chord))
    tonics = set(re.findall(r"tonic: *(\S+)", text))
    key = key_on(pitch_class(tonics.pop()), spans) if len(tonics) == 1 else None
    return Sheet(merge_repeats(spans), beats_per_bar, key)


def choco_sheet(chords: str, keys: str) -> Sheet:
    """ChoCo gives seconds, so the typical chord is taken to last a bar, or half of one."""
    rows = [line.split("\t") for line in chords.splitlines()]
    typical = float(np.median([float(row[1]) for row in rows]))
    beat_seconds = typical / (4 if typical > 1.4 else 2)
    spans: list[Span] = []
    for _, seconds, label in rows:
        beats = min(16, round(float(seconds) / beat_seconds))
        start = spans[-1].end if spans else 0
        grid = 4 if beats >= 4 else 2 if beats >= 2 else 1
        if beats:
            spans.append(Span(start, grid * round((start + beats) / grid), chart_chord(label)))
    tonics = set(re.findall(r"\t([A-G][b#]?)", keys))
    key = key_on(pitch_class(tonics.pop()), spans) if len(tonics) == 1 else None
    return Sheet(merge_repeats(spans), 4, key)


@cache
def read_charts(scores: Path) -> list[Sheet]:
    billboard = archive_files(scores / "billboard.tar.xz")
    choco = archive_files(scores / "choco.tar.xz")
    distinct = dict.fromkeys(text for name, text in billboard.items() if name.endswith(".txt"))
    sheets = [billboard_sheet(text.decode()) for text in distinct]
    sheets += [
        choco_sheet(text.decode(), choco.get(name.replace(".chords", ".keys"), b"").decode())
        for name, text in choco.items()
        if name.endswith(".chords")
    ]
    return [sheet for sheet in sheets if len(sheet.spans) >= 16]
