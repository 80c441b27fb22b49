"""Reads and writes the folder layout that the data and `npm run evaluate` share."""

import csv
from pathlib import Path

from chordnet.music import NOTE_NAMES, Key, Span, chord_label, parse_chord, pitch_class

Row = dict[str, str]


def read_manifest(folder: Path) -> list[Row]:
    with (folder / "manifest.tsv").open() as file:
        return list(csv.DictReader(file, delimiter="\t"))


def write_manifest(folder: Path, rows: list[Row]) -> None:
    columns = ("id", "seconds", "key", "tempo")
    table = [columns, *([row.get(column, "") for column in columns] for row in rows)]
    (folder / "manifest.tsv").write_text("".join("\t".join(line) + "\n" for line in table))


def read_spans(path: Path) -> list[Span]:
    rows = [line.split() for line in path.read_text().splitlines()]
    return [
        Span(float(row[0]), float(row[1]), parse_chord(row[2])) for row in rows if row[2] != "X"
    ]


def write_spans(path: Path, spans: list[Span]) -> None:
    lines = [f"{span.start:.4f} {span.end:.4f} {chord_label(span.chord)}\n" for span in spans]
    path.write_text("".join(lines))


def read_beats(path: Path) -> list[tuple[float, int]]:
    rows = [line.split() for line in path.read_text().splitlines()]
    return [(float(time), int(place)) for time, place in rows]


def write_beats(path: Path, beats: list[tuple[float, int]]) -> None:
    path.write_text("".join(f"{time:.4f} {place}\n" for time, place in beats))


def parse_key(text: str) -> Key:
    tonic, mode = text.split()
    return Key(pitch_class(tonic), mode == "minor")


def key_name(key: Key | None) -> str:
    return f"{NOTE_NAMES[key.tonic]} {'minor' if key.minor else 'major'}" if key else ""
