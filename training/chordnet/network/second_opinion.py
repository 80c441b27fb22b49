"""A small network that helps to label real songs, and does not ship.

It sees two seconds of folded spectrum, too little to learn the habits of generated players, so its
mistakes on real records differ from the harmony network's.
"""

import torch
from torch import Tensor, nn

from chordnet.network.front_end import (
    BINS_PER_SEMITONE,
    LOWEST_PITCH,
    OCTAVES,
    local_level,
    smoothed,
)
from chordnet.network.harmony import CHANNELS, LEVEL_REACH_FRAMES, IntervalMixer

FOLDED_CHANNELS = 16
POOLED_REACHES = (1, 4, 10)


class SecondOpinion(nn.Module):
    """Gives chord logits [batch, frames, 25] from constant-Q magnitudes."""

    def __init__(self) -> None:
        super().__init__()
        self.fold_octaves = nn.Linear(2 * OCTAVES * BINS_PER_SEMITONE, FOLDED_CHANNELS)
        self.body = nn.Sequential(
            nn.Linear(len(POOLED_REACHES) * FOLDED_CHANNELS, CHANNELS),
            IntervalMixer(),
            nn.LayerNorm(CHANNELS),
        )
        self.heads = nn.Linear(CHANNELS, 3)

    def forward(self, magnitude: Tensor) -> Tensor:
        batch, frames, _ = magnitude.shape
        loudness = (3 * magnitude / local_level(magnitude, LEVEL_REACH_FRAMES)).log1p()
        views = torch.stack([0.3 * loudness, 2 * (loudness - smoothed(loudness, 9)).relu()], 3)
        by_class = views.reshape(batch, frames, OCTAVES, 12, -1).transpose(2, 3).flatten(3)
        folded = self.fold_octaves(by_class.roll(LOWEST_PITCH, 2)).relu().flatten(2).transpose(1, 2)
        pooled = torch.stack([smoothed(folded, reach) for reach in POOLED_REACHES], 2)
        state = self.body(pooled.permute(0, 3, 1, 2).reshape(batch, frames, 12, -1))
        major, minor, silent = (2 * self.heads(state)).unbind(3)
        return torch.cat([major, minor, 2 * silent.mean(2, keepdim=True)], 2)
