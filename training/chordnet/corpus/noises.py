"""Caches what is not music. It is heard alone as no chord, and mixed under songs."""

import io
import subprocess
from pathlib import Path

import numpy as np
import soundfile

from chordnet.audio import SAMPLE_RATE, Floats, sample_count, unit_level
from chordnet.chance import Random, pick, pick_weighted, seeded
from chordnet.corpus.clip import save_clip
from chordnet.corpus.tape import shift_audio
from chordnet.music import Annotation, Span
from chordnet.synthesis.effects import read_sounds, reverberate

SECONDS = 20
SAMPLES = sample_count(SECONDS)
KINDS = {"speech": 3.0, "noise": 3.0, "applause": 1.5, "singing": 1.5, "drums": 2.0, "hum": 2.0,
         "hiss": 1.5, "babble": 1.5}  # fmt: skip


def recorded(random: Random, folder: Path) -> Floats:
    pieces: list[Floats] = []
    while sum(map(len, pieces)) < SAMPLES:
        sound = pick(random, read_sounds(folder))
        first = int(random.integers(max(1, len(sound) - SAMPLES)))
        pieces.append(unit_level(shift_audio(sound[first:][:SAMPLES], int(random.integers(-5, 4)))))
    return np.concatenate(pieces)


def hiss(random: Random) -> Floats:
    spectrum = np.fft.rfft(random.standard_normal(SAMPLES))
    return np.fft.irfft(spectrum / (200 + np.arange(len(spectrum))) ** random.uniform(-0.1, 1.1))


def hum(random: Random) -> Floats:
    turns = 2 * np.pi * pick(random, (50, 60)) * np.arange(SAMPLES) / SAMPLE_RATE
    rolloff, unevenness = random.uniform(0, 2), pick(random, (0, 0.8))
    first, step = pick(random, ((1, 1), (1, 1), (1, 2), (2, 2)))
    partials = [
        np.sin(harmonic * turns) * random.lognormal(0, unevenness) / harmonic**rolloff
        for harmonic in range(first, first + pick(random, (1, 3, 4, 5, 6, 8, 12, 20)), step)
    ]
    floor = unit_level(hiss(random)) * 10 ** random.uniform(-5, -0.5)
    return unit_level(np.sum(partials, 0)) + floor


def babble(random: Random) -> Floats:
    """Synthetic speech holds its pitch more steadily than people do, so it is the harder case."""
    text = " ".join(f"{random.integers(999)}{pick(random, ' ,.?')}" for _ in range(20))
    voice = f"{pick(random, ('en', 'de', 'es', 'fr'))}+{pick(random, 'mf')}{random.integers(1, 5)}"
    command = ["espeak-ng", "--stdout", "-v", voice, "-p", str(random.integers(20, 80)), text]
    wave = subprocess.run(command, check=True, capture_output=True).stdout
    return soundfile.read(io.BytesIO(wave), dtype="float32")[0]


def cache_noise(data: Path, seed: int, path: Path) -> None:
    random = seeded(seed, path.stem)
    kind = pick_weighted(random, KINDS)
    made = {"hum": hum, "hiss": hiss, "babble": babble}
    signal = made[kind](random) if kind in made else recorded(random, data / "sounds" / kind)
    signal = np.resize(signal, SAMPLES)
    if random.random() < 0.4:
        signal = reverberate(random, signal, data / "sounds")
    has_pulse = kind in ("drums", "singing")
    annotation = Annotation([Span(0, SECONDS + 1, None)], beats=None if has_pulse else [])
    save_clip(path, {"noise": signal}, annotation, {"noise": random.uniform(-50, 50)})
