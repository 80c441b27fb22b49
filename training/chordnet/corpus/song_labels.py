"""Model-labels a real song, by a vote between an earlier round's networks and Chordino.

The networks hear the song in several keys, which averages out their slips. Time on which the vote
is close stays unlabelled.
"""

from itertools import groupby
from typing import NamedTuple

import numpy as np
import torch

from chordnet.audio import (
    FRAME_SAMPLES,
    FRAME_SECONDS,
    STEP_SAMPLES,
    STEP_SECONDS,
    Floats,
    whole_frames,
)
from chordnet.corpus.clip import frames_of
from chordnet.corpus.tape import length_ratio, shift_audio
from chordnet.decoding import best_path, track_beats
from chordnet.music import NO_CHORD_CLASS, Annotation, Chord, Key, Span, triad_of_class
from chordnet.network.export import ChordModel, Logits

HEARD_SEMITONES = (0, -2, 2)
NETWORK_WEIGHT = 0.7
CHORDINO_WEIGHT = 2.2
# Caps a network's vote, so that the other two together can match it.
LEAST_PROBABILITY = 0.01
SURE_MARGIN = 1.0
SURE_KEY = 0.9
SURE_BEAT = 0.4


class Hearing(NamedTuple):
    chords: Floats
    key_chroma: Floats
    beat_strength: Floats


def run(model: ChordModel, signal: Floats, cents: float) -> tuple[Logits, list[Floats]]:
    logits, outputs = model.hear(
        torch.from_numpy(whole_frames(signal))[None], torch.tensor([cents])
    )
    return logits, [output.numpy() for output in outputs]


def tuning_cents(model: ChordModel, signal: Floats) -> float:
    _, (*_, phasors, _, _) = run(model, signal, 0.0)
    return float(np.angle(complex(*phasors.sum(0))) * 100 / (2 * np.pi))


def hear_shifted(teacher: ChordModel, signal: Floats, cents: float, semitones: int) -> Hearing:
    """What is heard in a sped-up or slowed copy, moved back to the song's own pitch and time."""
    logits, (*_, key_chroma, _, beats, _) = run(teacher, shift_audio(signal, semitones), cents)
    first, second = (each.softmax(1).numpy() for each in (logits.chords, logits.opinion))
    chords = np.log(first + LEAST_PROBABILITY) + np.log(second + LEAST_PROBABILITY)
    chords[:, :24] = np.roll(chords[:, :24].reshape(-1, 2, 12), -semitones, 2).reshape(-1, 24)

    def retimed(values: Floats, hop: int, offset: float) -> Floats:
        places = (np.arange(len(signal) // hop) + offset) * float(length_ratio(semitones)) - offset
        return values.take(places.round().astype(int), 0, mode="clip")

    return Hearing(
        retimed(chords, FRAME_SAMPLES, 0.5),
        np.roll(key_chroma.mean(0), -semitones),
        retimed(beats, STEP_SAMPLES, 0),
    )


def chordino_vote(named: Chord | None, triad: Chord | None) -> float:
    """At most 1. Chordino's notes are more reliable than its choice of root or third."""
    if named is None or triad is None:
        # The networks take a sound that they have not learned yet for no chord; that is no veto.
        return 1.0 if named == triad else -3.0 * (triad is None)
    shared = len(set(named.pitch_classes) & set(triad.pitch_classes))
    if named.root == triad.root:
        return 1.0 if shared == 3 else 0.5
    return {3: 0.6, 2: 0.2}.get(shared, 0.0)


def sure_chords(log_probabilities: Floats, chordino: list[Span]) -> list[Span]:
    triads = [triad_of_class(index) for index in range(NO_CHORD_CLASS + 1)]
    votes = NETWORK_WEIGHT * log_probabilities
    for span in chordino:
        named = np.array([chordino_vote(span.chord, triad) for triad in triads])
        votes[frames_of(span)] += CHORDINO_WEIGHT * named
    spans, first = [], 0
    for index, frames in groupby(best_path(votes).tolist()):
        end = first + len(list(frames))
        means = votes[first:end].mean(0)
        if means[index] - np.delete(means, index).max() > SURE_MARGIN:
            spans.append(Span(first * FRAME_SECONDS, end * FRAME_SECONDS, triads[index]))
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


def label_song(
    teacher: ChordModel, signal: Floats, cents: float, chordino: list[Span]
) -> Annotation:
    hearings = [hear_shifted(teacher, signal, cents, semitones) for semitones in HEARD_SEMITONES]
    mean = Hearing(*(np.mean(each, 0) for each in zip(*hearings, strict=True)))
    return Annotation(
        written=sure_chords(mean.chords, chordino),
        key=sure_key(teacher, mean.key_chroma),
        beats=sure_beats(mean.beat_strength),
    )
