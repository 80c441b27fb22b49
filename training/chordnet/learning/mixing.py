"""Draws a new mix of a clip's stems: who plays, how loud, and through what equipment."""

import numpy as np
from scipy.ndimage import uniform_filter

from chordnet.audio import Floats, Integers
from chordnet.chance import Random, pick
from chordnet.corpus.clip import POWER_OF_CODE, Clip
from chordnet.network.front_end import BINS_PER_SEMITONE, SEMITONES

# stem: (chance that it plays, quietest and loudest decibels)
STEM_LEVELS = {
    "chords": (1.0, -3, 2),
    "backing": (1.0, -9, 2),
    "bass": (0.9, -7, 9),
    "drums": (0.8, -10, 7),
    "lead": (0.65, -6, 9),
    "mix": (1.0, 0, 0),
    "overdub": (0.65, -10, 2),
    "noise": (1.0, 0, 0),
}


def draw_gains(random: Random, clip: Clip) -> dict[str, float]:
    levels = {stem: STEM_LEVELS[stem] for stem in clip.pitches}
    gains = {
        stem: 10 ** (random.uniform(quietest, loudest) / 10)
        for stem, (chance, quietest, loudest) in levels.items()
        if random.random() < chance
    }
    return gains or draw_gains(random, clip)


def equaliser(random: Random, bins: int, decibels: float) -> Floats:
    knots = random.normal(0, decibels, int(random.integers(2, 14)))
    curve = np.interp(np.linspace(0, len(knots) - 1, bins), np.arange(len(knots)), knots)
    return (10 ** (curve / 10)).astype(np.float32)


def microphone(random: Random, bins: int) -> Floats:
    """Colours the whole mix, at times with a phone's lack of bass or a low rate's of treble."""
    place = np.linspace(0, 1, bins)
    bass_cut = np.minimum(0, place - random.uniform(0.1, 0.45)) * random.uniform(30, 110)
    treble_cut = np.minimum(0, random.uniform(0.8, 0.95) - place) * random.uniform(50, 500)
    decibels = bass_cut * (random.random() < 0.25) + treble_cut * (random.random() < 0.15)
    return equaliser(random, bins, 2.5) * (10 ** (decibels / 10)).astype(np.float32)


def stem_powers(
    random: Random, spectra: dict[str, Integers], gains: dict[str, float], times: Integers
) -> Floats:
    return np.stack(
        [
            POWER_OF_CODE.take(spectra[stem][times])
            * (gain * equaliser(random, spectra[stem].shape[1], 3.5))
            for stem, gain in gains.items()
        ]
    )


def interfere(random: Random, powers: Floats) -> Floats:
    """Sums stems as waves sum: where two share a bin they may add up or cancel."""
    total, loudest = powers.sum(0), powers.max(0)
    phase = np.pi * random.random(total.shape, np.float32)
    return total + 1.5 * np.sqrt(loudest * (total - loudest)) * np.cos(phase)


def clutter(random: Random, spectrum: Integers, times: Integers) -> Floats:
    """Notes of the key that ignore the chord: a drone, a looped figure, an echo or a counter-line.

    They are a narrow register of the same stem at other times.
    """
    elsewhere = int(random.integers(len(spectrum)))
    looped = elsewhere + np.arange(len(times)) % int(random.integers(2, 24))
    echoed = times - int(random.integers(2, 10))
    sources = pick(random, (looped, looped, echoed, times + elsewhere))
    power = POWER_OF_CODE.take(spectrum[sources % len(spectrum)])
    distance = np.abs(np.arange(power.shape[1]) - random.uniform(85, 190)) / random.uniform(5, 25)
    return power * (10 ** random.uniform(-0.9, 0.5) / (1 + distance**6)).astype(np.float32)


def uneven_notes(random: Random, frames: int) -> Floats:
    """Gains that bring some of a chord's notes out and bury others, changing now and then."""
    held = int(random.integers(8, 60))
    decibels = random.normal(-2, random.uniform(2, 8), (frames // held + 1, SEMITONES))
    smooth = uniform_filter(decibels.repeat(BINS_PER_SEMITONE, 1), (1, BINS_PER_SEMITONE))
    return (10 ** (np.minimum(smooth, 6) / 10)).astype(np.float32).repeat(held, 0)[:frames]


def mistune(random: Random, power: Floats) -> Floats:
    """Leaks each partial into the bin above or below, as strings and players that disagree do."""
    knots = np.linspace(0, power.shape[1], SEMITONES // 2)
    up, down = (
        np.interp(np.arange(power.shape[1]), knots, shares).astype(np.float32)
        for shares in random.random((2, len(knots))) ** 2 * random.uniform(0.1, 0.5)
    )
    return power * (1 - up - down) + np.roll(power * up, 1, 1) + np.roll(power * down, -1, 1)


def haze(random: Random, power: Floats) -> Floats:
    """Noise in the shape of the music, as dense production and distortion leave between notes."""
    blurred = uniform_filter(power, (int(random.integers(1, 6)), int(random.integers(7, 50))))
    grain = random.standard_exponential(power.shape, np.float32)
    return np.abs(blurred) * uniform_filter(grain, (1, 2)) * 10 ** random.uniform(-1.5, 0.15)


def looped_power(random: Random, spectrum: Integers, length: int) -> Floats:
    times = (int(random.integers(len(spectrum))) + np.arange(length)) % len(spectrum)
    return POWER_OF_CODE.take(spectrum[times])


def record(random: Random, power: Floats, noise: Integers) -> Floats:
    """The magnitudes that a microphone in a noisy room gives for this sound."""
    gain = 10 ** (random.uniform(-40, 0) / 10) if random.random() < 0.45 else 0.0
    heard = power + gain * looped_power(random, noise, len(power))
    return np.sqrt(heard * microphone(random, power.shape[1]))
