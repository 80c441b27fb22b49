"""Sounds that soundfonts lack: a gliding singer, strings of any timbre and a pitched kick."""

import numpy as np
from scipy.ndimage import gaussian_filter1d

from chordnet.audio import SAMPLE_RATE, Floats, hertz, sample_count
from chordnet.chance import Random, pick
from chordnet.synthesis.sampler import without_overlaps
from chordnet.synthesis.score import Note

TABLE_SIZE = 1024
HARMONICS = np.arange(1, 61)
CONTROL_SAMPLES = 128
CONTROL_RATE = SAMPLE_RATE / CONTROL_SAMPLES
VOWEL_FORMANTS = (
    (730, 1090, 2440, 3400),
    (530, 1840, 2480, 3500),
    (300, 2250, 3000, 3600),
    (570, 840, 2410, 3300),
    (320, 870, 2240, 3300),
    (660, 1720, 2410, 3400),
    (500, 1400, 2400, 3400),
)
FORMANT_WIDTHS = (110, 130, 190, 260)


def wavetables(spectra: Floats, phases: Floats) -> Floats:
    """One cycle for each row of harmonic amplitudes."""
    partials = np.pad(spectra * np.exp(1j * phases), ((0, 0), (1, 0)))
    return (np.fft.irfft(partials, TABLE_SIZE) * TABLE_SIZE).astype(np.float32)


def read_tables(tables: Floats, row: Floats, cycles: Floats) -> Floats:
    """Plays the tables at the given phase, fading between neighbouring rows."""
    column = (cycles * TABLE_SIZE).astype(np.int64) % TABLE_SIZE
    lower = np.minimum(row.astype(np.int64), len(tables) - 2)
    below = tables[lower, column]
    return below + (row - lower) * (tables[lower + 1, column] - below)


def pluck(random: Random, notes: list[Note], samples: int) -> Floats:
    """A string whose upper partials die first; its extremes are a sine and a held saw wave."""
    rolloff = pick(random, (0.0, 0.3, 0.7, 1.0, 1.0, 1.3, 2.0, 5.0))
    decay = pick(random, (0.0, 0.7, 1.2, 2.0, 3.5))
    damping = random.uniform(0.004, 0.08) if decay or rolloff < 1 else 0.0
    unevenness = pick(random, (0.0, 0.3, 0.6))
    release = sample_count(random.uniform(0.01, 0.08))
    ages = np.linspace(0, 1, 16)[:, None] ** 2 * 8
    time = np.arange(sample_count(8)) / SAMPLE_RATE
    notes = without_overlaps(notes)
    signal = np.zeros(samples + len(time), np.float32)
    for pitch in sorted({note.pitch for note in notes}):
        played = [note for note in notes if note.pitch == pitch]
        partials = HARMONICS * hertz(pitch)
        spectrum = HARMONICS**-rolloff * random.lognormal(0, unevenness, len(HARMONICS))
        spectrum *= (partials < 9000) / np.linalg.norm(spectrum)
        spectra = spectrum * np.exp(-ages * (decay + damping * (partials / 200) ** 2))
        tables = wavetables(spectra, random.uniform(0, 2 * np.pi, len(HARMONICS)))
        age = time[: sample_count(max(note.end - note.start for note in played)) + release]
        tone = read_tables(tables, 15 * np.sqrt(age / 8), age * hertz(random.normal(pitch, 0.03)))
        tone *= np.minimum(1, age / 0.003)
        for note in played:
            sound = note.velocity * tone[: sample_count(note.end - note.start) + release]
            sound[-release:] *= np.linspace(1, 0, release)
            start = min(samples, sample_count(note.start))
            signal[start : start + len(sound)] += sound
    return signal[:samples]


def thump(random: Random, notes: list[Note], samples: int) -> Floats:
    """A produced kick drum, which falls to a pitch and rings there like a bass note."""
    age = np.arange(sample_count(1)) / SAMPLE_RATE
    sweep = 1 + random.uniform(0.5, 3) * np.exp(-age / random.uniform(0.015, 0.09))
    turns = 2 * np.pi * np.cumsum(random.uniform(40, 75) * sweep) / SAMPLE_RATE
    sound = np.sin(turns) * np.exp(-age / random.uniform(0.04, 0.2))
    signal = np.zeros(samples + len(age), np.float32)
    for note in notes:
        start = min(samples, sample_count(note.start))
        signal[start : start + len(age)] = note.velocity * sound
    return signal[:samples]


def vowel_spectrum(random: Random, pitch: int, tract_scale: float, rolloff: float) -> Floats:
    partials = HARMONICS * hertz(pitch)
    spectrum = HARMONICS**-rolloff * (partials < 8000)
    for formant, width in zip(pick(random, VOWEL_FORMANTS), FORMANT_WIDTHS, strict=True):
        centre = formant * tract_scale
        spectrum *= centre**2 / np.hypot(centre**2 - partials**2, width * partials)
    return spectrum / np.linalg.norm(spectrum)


def sing(random: Random, notes: list[Note], samples: int) -> Floats:
    """One voice with vowels, consonants, scoops, vibrato and imperfect intonation."""
    time = np.arange(samples // CONTROL_SAMPLES + 1) / CONTROL_RATE
    pitch = np.full_like(time, notes[0].pitch)
    level, hiss, vowel = np.zeros((3, len(time)))
    vibrato = random.uniform(0, 0.7) * np.sin(2 * np.pi * random.uniform(4.5, 6.8) * time)
    intonation, scoop = random.uniform(0.03, 0.25), random.uniform(0, 1.5)
    tract_scale, rolloff = random.uniform(0.95, 1.25), random.uniform(0.7, 1.6)
    spectra = []
    for count, note in enumerate(notes):
        first, last = int(note.start * CONTROL_RATE), int(note.end * CONTROL_RATE)
        age = time[first:] - note.start
        bend = random.normal(-0.5, 0.7) * scoop * np.exp(-np.minimum(age, 2) / 0.07)
        wavering = vibrato[first:] * np.clip(2.5 * age - 0.3, 0, 1)
        pitch[first:] = random.normal(note.pitch, intonation) + bend + wavering
        level[first:last] = note.velocity * np.exp(-age[: last - first] * random.uniform(-0.1, 0.8))
        vowel[first:] = 2 * count + np.clip(age / (note.end - note.start), 0, 1) ** 2
        spectra += [vowel_spectrum(random, note.pitch, tract_scale, rolloff) for _ in range(2)]
        if random.random() < 0.5:
            consonant = slice(max(0, first - int(random.integers(4, 14))), first)
            level[consonant], hiss[consonant] = 0, random.uniform(0, 0.2)
    pitch += gaussian_filter1d(random.normal(0, 0.5, len(time)), 6)

    def per_sample(control: Floats, smoothing: float) -> Floats:
        smooth = gaussian_filter1d(control, smoothing)
        return np.interp(np.arange(samples) / CONTROL_SAMPLES, np.arange(len(time)), smooth)

    cycles = np.cumsum(per_sample(hertz(pitch), random.uniform(2, 6))) / SAMPLE_RATE
    tables = wavetables(np.array(spectra), random.uniform(0, 2 * np.pi, len(HARMONICS)))
    voiced = read_tables(tables, per_sample(vowel, 2), cycles) * per_sample(level, 2.5)
    breath = np.diff(random.standard_normal(samples + 1, np.float32))
    return voiced + breath * per_sample(hiss + 0.02 * level, 1.5)
