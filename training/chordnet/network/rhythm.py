"""Hears beats and downbeats, from band energies and from where the harmony moves."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from chordnet.audio import STEPS_PER_FRAME
from chordnet.network.front_end import BANDS, BINS_PER_SEMITONE, PITCH_BINS, local_level

CHANNELS = 48
DILATIONS = (1, 2, 4, 8, 3)
NOVELTY_REACHES = (2, 5, 10)
LEVEL_REACH_FRAMES = 16


class HarmonicNovelty(nn.Module):
    """How much the pitch classes after each frame's start differ from those before it."""

    def __init__(self) -> None:
        super().__init__()
        classes = torch.arange(PITCH_BINS) // BINS_PER_SEMITONE % 12
        self.register_buffer("fold", functional.one_hot(classes).float() - 1 / 12)

    def forward(self, pitch_magnitude: Tensor) -> Tensor:
        chroma = (pitch_magnitude @ self.fold).transpose(1, 2)
        novelties = []
        for reach in NOVELTY_REACHES:
            means = functional.avg_pool1d(functional.pad(chroma, (reach, reach - 1)), reach, 1)
            means = means / ((means * means).sum(1, keepdim=True) + 1e-14).sqrt()
            difference = means[..., reach:] - means[..., :-reach]
            novelties.append((difference * difference).sum(1))
        return torch.stack(novelties, 2)


class DilatedBlock(nn.Module):
    """A gated convolution over [batch, time, channels]."""

    def __init__(self, dilation: int) -> None:
        super().__init__()
        self.norm = nn.LayerNorm(CHANNELS)
        self.convolution = nn.Conv2d(CHANNELS, CHANNELS, (1, 5), 1, (0, 2 * dilation), dilation)
        self.gate = nn.Linear(CHANNELS, CHANNELS)
        self.output = nn.Linear(CHANNELS, CHANNELS, bias=False)
        nn.init.ones_(self.gate.bias)

    def forward(self, state: Tensor) -> Tensor:
        normal = self.norm(state)
        heard = self.convolution(normal[:, None].permute(0, 3, 1, 2)).flatten(2).transpose(1, 2)
        return state + self.output(functional.relu(heard) * self.gate(normal))


class RhythmNetwork(nn.Module):
    """Gives beat and downbeat logits [batch, steps, 2] from band and constant-Q magnitudes.

    It runs once a frame, and reads and writes the frame's steps as channels.
    """

    MEMORY = 32

    def __init__(self) -> None:
        super().__init__()
        self.novelty = HarmonicNovelty()
        self.read_attacks = nn.Linear(BANDS, 16)
        self.read_steps = nn.Linear(16 * STEPS_PER_FRAME + BANDS + len(NOVELTY_REACHES), CHANNELS)
        self.blocks = nn.Sequential(*(DilatedBlock(dilation) for dilation in DILATIONS))
        self.norm = nn.LayerNorm(CHANNELS)
        self.memory = nn.LSTM(CHANNELS, self.MEMORY, batch_first=True, bidirectional=True)
        self.recall = nn.Linear(2 * self.MEMORY, CHANNELS, bias=False)
        self.sharpen = nn.Sequential(DilatedBlock(1), nn.LayerNorm(CHANNELS))
        self.heads = nn.Linear(CHANNELS, 2 * STEPS_PER_FRAME)

    def forward(self, band_magnitude: Tensor, pitch_magnitude: Tensor) -> Tensor:
        batch = band_magnitude.shape[0]
        frames = band_magnitude.reshape(batch, -1, STEPS_PER_FRAME * BANDS)
        loudness = (frames / local_level(frames, LEVEL_REACH_FRAMES) + 0.03).log()
        steps = loudness.reshape(batch, -1, BANDS)
        rise = functional.relu(steps - torch.cat([steps[:, :2], steps[:, :-2]], 1))
        attacks = self.read_attacks(3 * rise).reshape(batch, -1, 16 * STEPS_PER_FRAME)
        novelty = self.novelty(pitch_magnitude)
        state = self.read_steps(torch.cat([attacks, 0.4 * loudness[..., -BANDS:], novelty], 2))
        state = self.blocks(state)
        state = state + self.recall(self.memory(self.norm(state))[0])
        return self.heads(self.sharpen(state)).reshape(batch, -1, 2) - 2
