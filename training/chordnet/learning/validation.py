"""Quick scores on one held-out clip, each from 0 to 1."""

import mir_eval
import numpy as np
import torch
from torch import Tensor, nn

from chordnet.audio import STEP_SECONDS, Integers
from chordnet.corpus.clip import POWER_OF_CODE, UNKNOWN, Clip, Label
from chordnet.decoding import best_path, track_beats


def magnitudes(codes: Integers) -> Tensor:
    return torch.from_numpy(np.sqrt(POWER_OF_CODE[codes]))[None]


def chord_accuracy(logits: Tensor, labels: Integers) -> float:
    classes = labels[:, Label.CLASS]
    scored = (classes != UNKNOWN) & (classes == labels[:, Label.OTHER_CLASS])
    return (best_path(logits[0].log_softmax(1).numpy()) == classes)[scored].mean()


def score_second_opinion(network: nn.Module, clip: Clip) -> dict[str, float]:
    heard = network(magnitudes(clip.pitches["mix"]))
    return {
        "chords": chord_accuracy(heard.chords, clip.labels),
        "record": float(heard.is_record.sigmoid().mean()),
    }


def score_harmony(network: nn.Module, clip: Clip) -> dict[str, float]:
    labels = clip.labels
    heard = network(magnitudes(clip.pitches["mix"]))
    tones = labels[:, Label.TONES]
    scores = {"chords": chord_accuracy(heard.chords, labels)}
    if tones.max() != UNKNOWN:
        heard_tones = (heard.tones[0].numpy() > 0) @ (1 << np.arange(12))
        scores["tones"] = (heard_tones == tones)[tones != UNKNOWN].mean()
    if (key := labels[:, Label.KEY].max()) != UNKNOWN:
        scores["key"] = float(heard.key[0].softmax(1).mean(0).argmax() == key)
    return scores


def score_rhythm(network: nn.Module, clip: Clip) -> dict[str, float]:
    if clip.beats is None:
        return {}
    logits = network(magnitudes(clip.bands["mix"]), magnitudes(clip.pitches["mix"]))
    beats, wanted = track_beats(logits[0, :, 0].sigmoid().numpy()) * STEP_SECONDS, clip.beats[:, 0]
    return {
        "beats": mir_eval.beat.f_measure(wanted, beats),
        "tempo": float(abs(np.median(np.diff(wanted)) / np.median(np.diff(beats)) - 1) < 0.04),
    }
