"""Sets aside a player, some artists and some generated songs, for choosing settings.

Each set is cached for the training log, and laid out as a folder for `npm run evaluate`.
"""

import shutil
from pathlib import Path

import numpy as np
import soundfile

from chordnet.audio import SAMPLE_RATE, Floats, read_audio
from chordnet.chance import seeded
from chordnet.corpus import guitarset, labelled_folder
from chordnet.corpus.clip import save_clip
from chordnet.corpus.labelled_folder import Row, read_manifest, read_spans, write_manifest
from chordnet.music import Annotation
from chordnet.synthesis.song import EVERYDAY_ENSEMBLES, make_song

HELD_OUT_ARTISTS = ("Hussalonia", "Josh Woodward", "Karissa Hobbs", "Jason Shaw", "Komiku",
                    "Anonymous for Good Reasons", "Beat Mekanik")  # fmt: skip
GENERATED_SONGS = 50


def save_recording(path: Path, mix: Floats, annotation: Annotation) -> None:
    save_clip(path.with_suffix(".npz"), {"mix": mix}, annotation, {})
    soundfile.write(path.with_suffix(".wav"), 0.9 * mix / np.abs(mix).max(), SAMPLE_RATE)


def set_guitar_aside(data: Path, folder: Path, take: str) -> None:
    rows = [row for row in guitarset.performances(data, take) if guitarset.is_held_out(row)]
    for row in rows:
        annotation = guitarset.read_annotation(data, row)
        save_recording(folder / row["id"], guitarset.read_take(data, row, take), annotation)
        for name in (row["id"] + suffix for suffix in (".lab", ".performed.lab", ".beats")):
            shutil.copyfile(data / "guitar" / name, folder / name)
    write_manifest(folder, rows)


def set_songs_aside(data: Path, folder: Path) -> None:
    rows = [row for row in read_manifest(data / "songs") if row["artist"] in HELD_OUT_ARTISTS]
    for row in rows:
        audio = data / "songs" / f"{row['id']}.ogg"
        labels = audio.with_suffix(".chordino.lab")
        save_recording(folder / row["id"], read_audio(audio), Annotation(read_spans(labels)))
        shutil.copyfile(labels, folder / f"{row['id']}.lab")
    write_manifest(folder, rows)


def generate_song(data: Path, seed: int, path: Path) -> Row:
    random = seeded(seed, path.name)
    stems, annotation = make_song(random, data, EVERYDAY_ENSEMBLES)
    mix = np.sum([stem * random.uniform(0.5, 1) for stem in stems.values()], 0)
    save_recording(path, mix, annotation)
    for suffix, spans in ((".lab", annotation.written), (".performed.lab", annotation.played)):
        music = [span for span in spans[:-1] if span.end > span.start]
        labelled_folder.write_spans(path.with_suffix(suffix), music)
    beats = annotation.beats or []
    labelled_folder.write_beats(path.with_suffix(".beats"), beats)
    return {
        "id": path.name,
        "seconds": f"{len(mix) / SAMPLE_RATE:.3f}",
        "key": labelled_folder.key_name(annotation.key),
        "tempo": f"{60 / np.median(np.diff([time for time, _ in beats])):.1f}",
    }


def set_aside(data: Path, seed: int, folder: Path) -> None:
    set_guitar_aside(data, folder / "guitar", "mic")
    set_guitar_aside(data, folder / "guitar-with-lead", "duo")
    set_songs_aside(data, folder / "songs")
    paths = [folder / "synthetic" / f"held-out-{count:02}" for count in range(GENERATED_SONGS)]
    write_manifest(folder / "synthetic", [generate_song(data, seed, path) for path in paths])
