"""Examples and loss for the harmony network."""

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from chordnet.audio import Floats, Integers
from chordnet.chance import Random, pick
from chordnet.corpus.clip import POWER_OF_CODE, UNKNOWN, Clip, Label
from chordnet.learning.mixing import (
    clutter,
    draw_gains,
    haze,
    interfere,
    looped_power,
    mistune,
    record,
    stem_powers,
    uneven_notes,
)
from chordnet.music import NO_CHORD_CLASS
from chordnet.network.front_end import BINS_PER_SEMITONE, PITCH_BINS

AUDIBLE_POWER = 1e-3
SILENT_LABELS = (NO_CHORD_CLASS, NO_CHORD_CLASS, 0, UNKNOWN, UNKNOWN)
CHANGE_SHAPE = np.array([0.25, 1, 0.25], np.float32)


def transpose(power: Floats, labels: Integers, semitones: int) -> None:
    """Moves spectra and labels in place; bins from beyond either edge repeat that edge, faintly."""
    bins = np.arange(PITCH_BINS) - semitones * BINS_PER_SEMITONE
    inside = np.clip(bins, 0, PITCH_BINS - 1)
    power[:] = power[:, inside] * 0.5 ** np.abs(bins - inside).astype(np.float32)
    moved = labels // 12 * 12 + (labels + semitones) % 12
    moved[labels == NO_CHORD_CLASS] = NO_CHORD_CLASS
    tones = labels[:, Label.TONES] << semitones % 12
    moved[:, Label.TONES] = (tones | tones >> 12) & 0xFFF
    labels[:] = np.where(labels == UNKNOWN, UNKNOWN, moved)


def chord_starts(labels: Integers) -> Integers:
    return 1 + np.flatnonzero(np.diff(labels[:, : Label.KEY], axis=0).any(1))


def passages(random: Random, clip: Clip, frames: int, shuffled: bool) -> list[Integers]:
    """Frame numbers to play, at a new speed: one stretch, or a few chords at a time."""
    speed = np.exp(random.uniform(-0.25, 0.25)) if random.random() < 0.6 else 1.0
    starts, length = chord_starts(clip.labels), len(clip.labels)
    if not shuffled or len(starts) < 5:
        latest = max(0, length - frames * speed)
        first = np.clip(random.uniform(-0.15, 1.15), 0, 1) * latest
        return [(first + speed * np.arange(frames)).astype(int) % length]
    pieces: list[Integers] = []
    while (missing := frames - sum(map(len, pieces))) > 0:
        chords = int(random.integers(1, 4))
        index = int(random.integers(len(starts) - chords))
        pieces.append(np.arange(starts[index], starts[index + chords], speed).astype(int)[:missing])
    return pieces


def produce(random: Random, clip: Clip, gains: dict[str, float], times: Integers) -> Floats:
    """Mixes the stems. On records, unlike in generated bands, chords are partial and cluttered."""
    powers = stem_powers(random, clip.pitches, gains, times)
    harmonic = [stem for stem in gains if stem in ("chords", "backing", "mix")]
    if harmonic and gains.keys() & {"bass", "mix"}:
        if random.random() < 0.5:
            powers[[stem in harmonic for stem in gains]] *= uneven_notes(random, len(times))
        if random.random() < (0.25 if "mix" in gains else 0.6):
            powers[0] += clutter(random, clip.pitches[pick(random, harmonic)], times)
    power = interfere(random, powers)
    if random.random() < 0.4:
        power = mistune(random, power)
    return power + haze(random, power) if random.random() < 0.4 else power


def example(
    random: Random, clip: Clip, noise: Clip, frames: int, shuffled: bool
) -> tuple[Floats | Integers, ...]:
    pieces = passages(random, clip, frames, shuffled)
    times = np.concatenate(pieces)
    gains = draw_gains(random, clip)
    labels = clip.labels[times].astype(np.int64)
    if "bass" in clip.pitches.keys() - gains.keys():
        labels[:, [Label.TONES, Label.BASS]] = UNKNOWN
    if "bass" in gains and random.random() < 0.12:
        # A sparse verse: the bass and the tune carry the harmony almost alone.
        faint = 10 ** random.uniform(-2.5, -0.5)
        gains |= {stem: faint * gains[stem] for stem in ("chords", "backing") if stem in gains}
        labels[:, Label.TONES] = UNKNOWN
    power = produce(random, clip, gains, times)
    if "lead" in gains:
        # A tune over a rest implies chords, so it is taught neither as one nor as none.
        tuneful = POWER_OF_CODE[clip.pitches["lead"][times].max(1)] > AUDIBLE_POWER
        labels[tuneful & (labels[:, Label.CLASS] == NO_CHORD_CLASS)] = UNKNOWN
    edges = np.cumsum([len(piece) for piece in pieces[:-1]], dtype=int)
    if shuffled:
        labels[:, Label.KEY] = UNKNOWN
    if random.random() < 0.6:
        edges = edges[:0]
    for part in zip(np.split(power, edges), np.split(labels, edges), strict=True):
        transpose(*part, int(random.integers(-2, 3)))
    if random.random() < 0.09:
        edge = int(random.integers(frames))
        pause = slice(edge) if random.random() < 0.5 else slice(edge, None)
        talk = looped_power(random, noise.pitches["noise"], frames) * pick(random, (0, 0.1, 1, 4))
        power[pause], labels[pause] = talk[pause], SILENT_LABELS
    changes = np.zeros(frames, np.float32)
    changes[chord_starts(labels)] = 1
    changes = np.minimum(1, np.convolve(changes, CHANGE_SHAPE, "same"))
    is_record = np.full(frames, "mix" in gains, np.float32)
    return record(random, power, noise.pitches["noise"]), labels, changes, is_record


def surprise(logits: Tensor, labels: Tensor, label: Label) -> Tensor:
    return -logits.log_softmax(2).gather(2, labels[..., label, None].clamp(min=0))[..., 0]


def chord_loss(logits: Tensor, labels: Tensor) -> Tensor:
    either = torch.logaddexp(
        -surprise(logits, labels, Label.CLASS), -surprise(logits, labels, Label.OTHER_CLASS)
    )
    return ((labels[..., Label.CLASS] != UNKNOWN) * (np.log(2) - either)).mean()


def second_opinion_loss(network: nn.Module, batch: list[Tensor]) -> Tensor:
    magnitude, labels, _, is_record = batch
    heard = network(magnitude)
    musical = (labels[..., Label.CLASS] != NO_CHORD_CLASS).float()
    origin = functional.binary_cross_entropy_with_logits(heard.is_record, is_record, musical)
    return chord_loss(heard.chords, labels) + 0.5 * origin


def loss(network: nn.Module, batch: list[Tensor]) -> Tensor:
    magnitude, labels, changes, _ = batch
    heard = network(magnitude)
    known = labels != UNKNOWN
    tone_targets = (labels[..., Label.TONES, None] >> torch.arange(12) & 1).float()
    tones = functional.binary_cross_entropy_with_logits(heard.tones, tone_targets, reduction="none")
    change = functional.binary_cross_entropy_with_logits(heard.change, changes, reduction="none")
    # Suspensions and inversions are rare enough that ignoring them would cost little.
    tone_weight = 0.4 + 0.6 * (labels[..., Label.CLASS] != labels[..., Label.OTHER_CLASS])
    bass_weight = 0.4 + 0.6 * (labels[..., Label.BASS] != labels[..., Label.CLASS] % 12)
    details = (
        known[..., Label.TONES] * (tone_weight * tones.sum(2) + 1.5 * change)
        + known[..., Label.BASS] * bass_weight * surprise(heard.bass, labels, Label.BASS)
        + known[..., Label.KEY] * 0.2 * surprise(heard.key, labels, Label.KEY)
    )
    return chord_loss(heard.chords, labels) + details.mean()
