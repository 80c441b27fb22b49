"""What happens to a sound between the instrument and the recording."""

from functools import cache
from pathlib import Path

import numpy as np
from scipy.signal import butter, oaconvolve, sosfilt

from chordnet.audio import SAMPLE_RATE, Floats, read_audio, sample_count, unit_level
from chordnet.chance import Random, pick


@cache
def read_sounds(folder: Path) -> list[Floats]:
    return [read_audio(path) for path in sorted(folder.glob("*.ogg"))]


def overdrive(random: Random, signal: Floats, gain: float) -> Floats:
    """An amplifier that clips unevenly, heard through a guitar speaker."""
    bias = random.uniform(0, 0.4)
    clipped = np.tanh(gain * unit_level(signal) + bias) - np.tanh(bias)
    band = random.uniform(60, 160), random.uniform(2500, 5500)
    # The offset keeps the filter's state out of the slow, subnormal range during silence.
    return sosfilt(butter(2, band, "bandpass", fs=SAMPLE_RATE, output="sos"), clipped + 1e-6)


def chorus(random: Random, signal: Floats) -> Floats:
    index = np.arange(len(signal))
    turn = 2 * np.pi * random.uniform(0.3, 5) / SAMPLE_RATE
    depth = random.uniform(0.003, 0.012) / turn
    delayed = np.interp(index - 250 - depth * np.sin(turn * index), index, signal)
    return signal + random.uniform(0.4, 1) * delayed


def reverberate(random: Random, signal: Floats, sounds: Path) -> Floats:
    """Adds a recorded room, or the long smooth tail of a studio reverb."""
    if random.random() < 0.65:
        room = pick(random, read_sounds(sounds / "rir"))
        response = room[np.argmax(np.abs(room)) :][: sample_count(2)]
    else:
        length = sample_count(random.uniform(0.5, 2.5))
        response = random.standard_normal(length) * np.exp(-np.linspace(0, 6.9, length))
    response = response / np.linalg.norm(response) * 10 ** random.uniform(-0.9, 0.15)
    response[0] += np.copysign(1, response[0])
    return oaconvolve(signal.astype(np.float32), response.astype(np.float32))[: len(signal)]
