"""Sample and frame timing, and the array types that the whole package shares."""

from pathlib import Path
from typing import Any

import numpy as np
import soundfile
from numpy.typing import NDArray

SAMPLE_RATE = 22_050
FRAME_SAMPLES = 2_048
STEP_SAMPLES = 256
STEPS_PER_FRAME = FRAME_SAMPLES // STEP_SAMPLES
FRAME_SECONDS = FRAME_SAMPLES / SAMPLE_RATE
STEP_SECONDS = STEP_SAMPLES / SAMPLE_RATE

Floats = NDArray[np.floating[Any]]
Integers = NDArray[np.integer[Any]]


def read_audio(path: Path) -> Floats:
    """Reads a mono file that is already at the model's sample rate."""
    return soundfile.read(path, dtype="float32")[0]


def sample_count(seconds: float) -> int:
    return round(seconds * SAMPLE_RATE)


def hertz(pitch: float | Floats) -> Floats:
    return 440.0 * np.exp2((np.asarray(pitch) - 69) / 12)


def unit_level(signal: Floats) -> Floats:
    return (signal / (np.sqrt(np.mean(np.square(signal))) + 1e-9)).astype(np.float32)


def whole_frames(signal: Floats) -> Floats:
    return np.pad(signal, (0, -len(signal) % FRAME_SAMPLES))
