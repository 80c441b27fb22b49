"""Spectra as matrix products, which ONNX Runtime runs far faster than its STFT or Conv."""

import math

import numpy as np
import torch
from scipy.signal import firwin
from torch import Tensor, nn
from torch.nn import functional

from chordnet.audio import FRAME_SAMPLES, SAMPLE_RATE, STEP_SAMPLES, hertz

LOWEST_PITCH = 26  # D1, the lowest string of a bass in drop D
OCTAVES = 6
BINS_PER_SEMITONE = 3
BINS_PER_OCTAVE = 12 * BINS_PER_SEMITONE
SEMITONES = 12 * OCTAVES
PITCH_BINS = SEMITONES * BINS_PER_SEMITONE
CYCLES_PER_WINDOW = 56
LONGEST_WINDOW_SECONDS = 0.55

LOW_BANDS = 20
HIGH_BANDS = 8
BANDS = LOW_BANDS + HIGH_BANDS


def mix_to_mono(audio: Tensor) -> Tensor:
    """Averages [channels, samples] into [samples], inverting a channel that would cancel."""
    probe = audio.reshape(audio.shape[0], -1, FRAME_SAMPLES)[:, :, :64]
    cancels = (probe[0] * probe[-1]).mean() < -0.3 * (probe * probe).mean()
    signs = torch.stack([torch.ones(()), 1 - 2 * cancels.float()])[: audio.shape[0]]
    return ((signs / signs.abs().sum())[None] @ audio).reshape(-1)


def sliding_windows(signal: Tensor, size: int, hop: int, lead: int) -> Tensor:
    """[samples / hop, size], each row starting `lead` samples before its hop."""
    if size == hop:
        return signal.reshape(-1, hop)
    extra = (size - 1) // hop
    rows = torch.cat([torch.zeros(lead), signal, torch.zeros(extra * hop - lead)]).reshape(-1, hop)
    parts = [rows[part : part - extra] for part in range(extra)]
    return torch.cat([*parts, rows[extra:, : size - extra * hop]], 1)


class QuarterRate(nn.Module):
    """Low-passes and keeps every fourth sample, a block of outputs at a time."""

    BLOCK = 16
    TAPS = 65

    def __init__(self) -> None:
        super().__init__()
        taps = torch.tensor(firwin(self.TAPS, 0.245, window=("kaiser", 5.5)))
        kernel = torch.zeros(8 * self.BLOCK, self.BLOCK)
        for output in range(self.BLOCK):
            kernel[4 * output : 4 * output + self.TAPS, output] = taps
        self.register_buffer("early", kernel[: 4 * self.BLOCK].clone())
        self.register_buffer("late", kernel[4 * self.BLOCK :].clone())

    def forward(self, signal: Tensor) -> Tensor:
        # Each row of input feeds two blocks. Adding the halves up copies less than windowing would.
        rows = signal.reshape(-1, 4 * self.BLOCK)
        delay = self.TAPS // 2 // 4
        early = functional.pad((rows @ self.early).reshape(-1), (delay, -delay))
        return early + functional.pad((rows @ self.late).reshape(-1), (-delay, delay))


class FilterBank(nn.Module):
    """Power [time, filters] of Hann-windowed sinusoids, averaged over `pooled` hops.

    Windows are centred in their hops, and their lengths count samples.
    """

    def __init__(self, cycles_per_sample: Tensor, lengths: Tensor, hop: int, pooled: int) -> None:
        super().__init__()
        self.hop = hop
        self.lead = max(0, math.ceil((float(lengths.max()) - hop) / 2))
        self.size = hop + 2 * self.lead
        offsets = torch.arange(self.size)[:, None] - (self.size - 1) / 2
        windows = torch.cos(math.pi * offsets / lengths) ** 2 * (offsets.abs() < lengths / 2)
        self.register_buffer("windows", (2 * windows / windows.sum(0)).float())
        self.register_buffer("phases", (2 * math.pi * cycles_per_sample * offsets).float())
        self.register_buffer("pooling", torch.eye(len(lengths)).repeat(2 * pooled, 1) / pooled)

    def forward(self, signal: Tensor, stretch: Tensor | float = 1.0) -> Tensor:
        phases = self.phases * stretch
        kernel = torch.cat([self.windows * phases.cos(), self.windows * phases.sin()], 1)
        parts = sliding_windows(signal, self.size, self.hop, self.lead) @ kernel
        return (parts * parts).reshape(-1, self.pooling.shape[0]) @ self.pooling


def octave_bank(octave: int, rate_divisor: int, hops_per_frame: int) -> FilterBank:
    rate = SAMPLE_RATE / rate_divisor
    pitches = LOWEST_PITCH + 12 * octave + (np.arange(BINS_PER_OCTAVE) - 1) / BINS_PER_SEMITONE
    frequencies = torch.tensor(hertz(pitches))
    seconds = (CYCLES_PER_WINDOW / frequencies).clamp(max=LONGEST_WINDOW_SECONDS)
    hop = FRAME_SAMPLES // rate_divisor // hops_per_frame
    return FilterBank(frequencies / rate, seconds * rate, hop, hops_per_frame)


class FrontEnd(nn.Module):
    """Gives constant-Q power [frames, 216] for harmony and band power [steps, 48] for rhythm."""

    def __init__(self) -> None:
        super().__init__()
        self.quarter_rate = QuarterRate()
        self.low_octaves = nn.ModuleList(octave_bank(octave, 64, 1) for octave in (0, 1))
        self.middle_octaves = nn.ModuleList(octave_bank(octave, 16, 1) for octave in (2, 3))
        # These windows are shorter than a frame, so each frame averages two of them.
        self.high_octaves = nn.ModuleList(octave_bank(octave, 4, 2) for octave in (4, 5))
        low_hertz = torch.tensor(np.geomspace(50 + 400, 1806 + 400, LOW_BANDS) - 400)
        low_lengths = torch.linspace(192, 98.5, LOW_BANDS)
        self.low_bands = FilterBank(4 * low_hertz / SAMPLE_RATE, low_lengths, STEP_SAMPLES // 4, 1)
        high_hertz = torch.tensor(np.geomspace(2200, 9000, HIGH_BANDS))
        high_lengths = torch.full((HIGH_BANDS,), STEP_SAMPLES // 8)
        self.high_bands = FilterBank(high_hertz / SAMPLE_RATE, high_lengths, STEP_SAMPLES // 8, 8)

    def forward(self, mono: Tensor, tuning_cents: Tensor) -> tuple[Tensor, Tensor]:
        stretch = torch.exp(tuning_cents * (math.log(2) / 1200))
        high = self.quarter_rate(mono)
        middle = self.quarter_rate(high)
        low = self.quarter_rate(middle)
        pitch_power = [bank(low, stretch) for bank in self.low_octaves]
        pitch_power += [bank(middle, stretch) for bank in self.middle_octaves]
        pitch_power += [bank(high, stretch) for bank in self.high_octaves]
        return torch.cat(pitch_power, 1), torch.cat(
            [self.low_bands(high), self.high_bands(mono)], 1
        )


def smoothed(values: Tensor, reach: int) -> Tensor:
    return functional.avg_pool1d(values, 2 * reach + 1, 1, reach, count_include_pad=False)


def local_level(magnitude: Tensor, reach: int) -> Tensor:
    """Mean of [batch, time, bins] over all bins and `reach` times each side, as a divisor."""
    return smoothed(magnitude.mean(2)[:, None], reach).transpose(1, 2) + 1e-7


def tuning_phasor(pitch_magnitude: Tensor) -> Tensor:
    """[frames, 2]: its angle is how far partials lie from the bins' semitones, a turn each."""
    bins = torch.arange(PITCH_BINS)
    angles = 2 * math.pi * (bins - 1) / BINS_PER_SEMITONE
    # The lowest octaves' windows are too short to tell cents apart, and a taper keeps a sloping
    # spectrum from adding an angle of its own.
    first = 2 * BINS_PER_OCTAVE
    weights = torch.sin(math.pi * (bins - first).clamp(min=0) / (PITCH_BINS - first))
    return pitch_magnitude @ (torch.stack([angles.cos(), angles.sin()], 1) * weights[:, None])
