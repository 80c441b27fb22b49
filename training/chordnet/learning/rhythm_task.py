"""Examples and loss for the rhythm network."""

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from chordnet.audio import STEP_SECONDS, STEPS_PER_FRAME, Floats, Integers
from chordnet.chance import Random
from chordnet.corpus.clip import UNKNOWN, Clip
from chordnet.learning.mixing import draw_gains, record, stem_powers

PEAK_WIDTH_STEPS = 2.0


def peaks(places: Floats, steps: int) -> Floats:
    distance = np.abs(np.arange(steps)[:, None] - places).min(1, initial=10 * PEAK_WIDTH_STEPS)
    return np.exp(-0.5 * (distance / PEAK_WIDTH_STEPS) ** 2)


def example(
    random: Random, clip: Clip, noise: Clip, frames: int, _shuffled: bool
) -> tuple[Floats | Integers, ...]:
    steps, length = frames * STEPS_PER_FRAME, len(clip.labels) * STEPS_PER_FRAME
    speed = np.exp(random.uniform(-0.15, 0.15)) if random.random() < 0.6 else 1.0
    first = int(np.clip(random.uniform(-0.15, 1.15), 0, 1) * max(0, length - steps * speed))
    wanted = np.round(first + speed * np.arange(steps)).astype(int)
    times = np.minimum(wanted, length - 1)
    gains = draw_gains(random, clip)
    bands = stem_powers(random, clip.bands, gains, times).sum(0)
    frame_times = times[STEPS_PER_FRAME // 2 :: STEPS_PER_FRAME] // STEPS_PER_FRAME
    pitches = stem_powers(random, clip.pitches, gains, frame_times).sum(0)
    targets = np.full((steps, 2), UNKNOWN, np.float32)
    if clip.beats is not None:
        places = (clip.beats[:, 0] / STEP_SECONDS - first) / speed
        targets[:, 0] = peaks(places, steps)
        if clip.beats[:, 1].all():
            targets[:, 1] = peaks(places[clip.beats[:, 1] == 1], steps)
    targets[wanted >= length] = UNKNOWN
    return (
        record(random, bands, noise.bands["noise"]),
        record(random, pitches, noise.pitches["noise"]),
        targets,
    )


def loss(network: nn.Module, batch: list[Tensor]) -> Tensor:
    bands, pitches, targets = batch
    errors = functional.binary_cross_entropy_with_logits(
        network(bands, pitches), targets.clamp(min=0), reduction="none"
    )
    return (errors * (targets != UNKNOWN) * torch.tensor([8.0, 6.0])).mean()
