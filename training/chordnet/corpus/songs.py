"""Caches real, model-labelled songs in several keys, with a generated tune on top."""

from pathlib import Path

import torch

from chordnet.audio import Floats, read_audio
from chordnet.chance import Random, seeded
from chordnet.corpus.clip import save_clip
from chordnet.corpus.labelled_folder import read_spans
from chordnet.corpus.song_labels import label_song, tuning_cents
from chordnet.corpus.synthetic import mistuning
from chordnet.corpus.tape import shift_annotation, shift_audio
from chordnet.music import Annotation, Span
from chordnet.network.export import ChordModel
from chordnet.synthesis.ensembles import lead_parts
from chordnet.synthesis.instruments import render_stems
from chordnet.synthesis.score import Pulse, Sheet

CACHED_SEMITONES = (0, -3, -1, 1, 3)
LEAST_LABELLED_SECONDS = 15


def overdub(random: Random, data: Path, annotation: Annotation, samples: int) -> Floats:
    """Few of the songs have a singer, so a generated one follows their chords."""
    beat = 0.55
    spans = [Span(span.start / beat, span.end / beat, span.chord) for span in annotation.written]
    sheet = Sheet(spans, 4, annotation.key)
    pulse = Pulse.steady(random, 60 / beat, sheet.beats)
    parts = lead_parts(random, sheet, pulse)
    return render_stems(random, parts, pulse, samples, data / "sounds")["lead"]


def cache_real_song(data: Path, seed: int, teacher: ChordModel, folder: Path, name: str) -> None:
    random = seeded(seed, name)
    signal = read_audio(data / "songs" / f"{name}.ogg")
    chordino = read_spans(data / "songs" / f"{name}.chordino.lab")
    with torch.no_grad():
        cents = tuning_cents(teacher, signal)
        labels = label_song(teacher, signal, cents, chordino)
    if sum(span.end - span.start for span in labels.written) < LEAST_LABELLED_SECONDS:
        return
    for count, semitones in enumerate(CACHED_SEMITONES):
        annotation = shift_annotation(labels, semitones)
        stems = {"mix": shift_audio(signal, semitones)}
        if semitones:
            stems["overdub"] = overdub(random, data, annotation, len(stems["mix"]))
        tunings = mistuning(random, stems)
        tunings["mix"] += cents
        save_clip(folder / f"{name}-{count}.npz", stems, annotation, tunings)
