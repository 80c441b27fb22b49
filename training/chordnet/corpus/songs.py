"""Caches real songs with labels that an earlier round's networks give them.

The networks hear each song in several keys, which averages out their slips. Teaching them their
own chords would harden their mistakes, so they only vet Chordino's: a frame keeps Chordino's chord
where they find it plausible, and is left unlabelled elsewhere.
"""

from itertools import groupby
from pathlib import Path
from typing import NamedTuple

import numpy as np
import torch
from scipy.special import softmax

from chordnet.audio import (
    FRAME_SAMPLES,
    FRAME_SECONDS,
    STEP_SAMPLES,
    STEP_SECONDS,
    Floats,
    read_audio,
    whole_frames,
)
from chordnet.chance import Random, seeded
from chordnet.corpus.clip import frames_of, save_clip
from chordnet.corpus.labelled_folder import read_spans
from chordnet.corpus.synthetic import mistuning
from chordnet.corpus.tape import length_ratio, shift_annotation, shift_audio
from chordnet.decoding import best_path, track_beats
from chordnet.music import NO_CHORD_CLASS, Annotation, Key, Span, triad_of_class
from chordnet.network.export import ChordModel
from chordnet.synthesis.ensembles import lead_parts
from chordnet.synthesis.instruments import render_stems
from chordnet.synthesis.score import Pulse, Sheet

HEARD_SEMITONES = (0, -3, -1, 1, 3)
CACHED_SEMITONES = (0, -2, 2)
CHORDINO_VOTE = 3.0
SURE_KEY = 0.9
SURE_BEAT = 0.4


class Opinion(NamedTuple):
    chords: Floats
    key_chroma: Floats
    beat_strength: Floats


def run(model: ChordModel, signal: Floats, cents: float) -> list[Floats]:
    with torch.no_grad():
        outputs = model(torch.from_numpy(whole_frames(signal))[None], torch.tensor([cents]))
    return [output.numpy() for output in outputs]


def tuning_cents(model: ChordModel, signal: Floats) -> float:
    *_, phasors, _, _ = run(model, signal, 0.0)
    return float(np.angle(complex(*phasors.sum(0))) * 100 / (2 * np.pi))


def hear_shifted(model: ChordModel, signal: Floats, cents: float, semitones: int) -> Opinion:
    """The opinion of a sped-up or slowed copy, moved back to the song's own pitch and time."""
    chords, _, _, _, key_chroma, _, beats, _ = run(model, shift_audio(signal, semitones), cents)
    chords[:, :24] = np.roll(chords[:, :24].reshape(-1, 2, 12), -semitones, 2).reshape(-1, 24)

    def retimed(values: Floats, hop: int, offset: float) -> Floats:
        places = (np.arange(len(signal) // hop) + offset) * float(length_ratio(semitones)) - offset
        return values.take(places.round().astype(int), 0, mode="clip")

    return Opinion(
        retimed(np.log(chords + 1e-4), FRAME_SAMPLES, 0.5),
        np.roll(key_chroma.mean(0), -semitones),
        retimed(beats, STEP_SAMPLES, 0),
    )


def sure_chords(log_probabilities: Floats, chordino: list[Span]) -> list[Span]:
    proposed = np.zeros(log_probabilities.shape, bool)
    for span in chordino:
        proposed[frames_of(span), span.chord.classes if span.chord else NO_CHORD_CLASS] = True
    votes = log_probabilities + CHORDINO_VOTE * proposed
    # The networks take a sound that they have not learned yet for no chord; that is no veto.
    votes[~proposed[:, NO_CHORD_CLASS], NO_CHORD_CLASS] = -20
    path = best_path(votes)
    agreed = proposed[np.arange(len(path)), path]
    spans, first = [], 0
    for (index, keep), frames in groupby(zip(path.tolist(), agreed, strict=True)):
        end = first + len(list(frames))
        if keep:
            spans.append(Span(first * FRAME_SECONDS, end * FRAME_SECONDS, triad_of_class(index)))
        first = end
    return spans


def sure_key(model: ChordModel, key_chroma: Floats) -> Key | None:
    fits = np.corrcoef(key_chroma, model.key_profiles.numpy())[0, 1:]
    best = int(fits.argmax())
    return Key(best % 12, best >= 12) if fits[best] > SURE_KEY else None


def sure_beats(strength: Floats) -> list[tuple[float, int]] | None:
    steps = track_beats(strength)
    between = strength[(steps[1:] + steps[:-1]) // 2]
    sure = strength[steps].mean() - between.mean() > SURE_BEAT
    return [(step * STEP_SECONDS, 0) for step in steps.tolist()] if sure else None


def overdub(random: Random, data: Path, annotation: Annotation, samples: int) -> Floats:
    """Few of the songs have a singer, so a generated one follows their chords."""
    beat = 0.55
    spans = [Span(span.start / beat, span.end / beat, span.chord) for span in annotation.written]
    sheet = Sheet(spans, 4, annotation.key)
    pulse = Pulse.steady(random, 60 / beat, sheet.beats)
    parts = lead_parts(random, sheet, pulse)
    return render_stems(random, parts, pulse, samples, data / "sounds")["lead"]


def cache_real_song(data: Path, seed: int, model: ChordModel, folder: Path, name: str) -> None:
    random = seeded(seed, name)
    signal = read_audio(data / "songs" / f"{name}.ogg")
    cents = tuning_cents(model, signal)
    opinions = [hear_shifted(model, signal, cents, semitones) for semitones in HEARD_SEMITONES]
    agreed = Opinion(*(np.mean(each, 0) for each in zip(*opinions, strict=True)))
    chords = sure_chords(agreed.chords, read_spans(data / "songs" / f"{name}.chordino.lab"))
    if sum(span.end - span.start for span in chords) < 10:
        return
    labels = Annotation(
        chords, [], sure_key(model, agreed.key_chroma), sure_beats(agreed.beat_strength)
    )
    for count, semitones in enumerate(CACHED_SEMITONES):
        annotation = shift_annotation(labels, semitones)
        stems = {"mix": shift_audio(signal, semitones)}
        if semitones:
            stems["overdub"] = overdub(random, data, annotation, len(stems["mix"]))
        tunings = mistuning(random, stems)
        tunings["mix"] += cents
        save_clip(folder / f"{name}-{count}.npz", stems, annotation, tunings)
