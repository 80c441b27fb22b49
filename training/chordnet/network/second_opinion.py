"""A small network that hears chords from under three seconds of folded spectrum.

That is too little to learn the habits of generated players. It is the weaker ear on what the
harmony network knows, and the steadier one on real records, which it also learns to recognise.
"""

from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional

from chordnet.network.front_end import (
    BINS_PER_SEMITONE,
    LOWEST_PITCH,
    OCTAVES,
    PITCH_BINS,
    local_level,
    smoothed,
)
from chordnet.network.harmony import (
    CHANNELS,
    GROUP_FRAMES,
    LEVEL_REACH_FRAMES,
    IntervalMixer,
    in_whole_groups,
)

FOLDED_CHANNELS = 16
REACH_GROUPS = 3
ENVELOPE_REACH_BINS = 9


class Opinion(NamedTuple):
    """Logits for each frame."""

    chords: Tensor
    is_record: Tensor


class SecondOpinion(nn.Module):
    """Takes constant-Q magnitudes [batch, frames, bins]."""

    def __init__(self) -> None:
        super().__init__()
        bins = torch.eye(PITCH_BINS)
        self.register_buffer("to_peaks", bins - smoothed(bins, ENVELOPE_REACH_BINS))
        self.fold_octaves = nn.Linear(2 * OCTAVES * BINS_PER_SEMITONE, FOLDED_CHANNELS)
        self.body = nn.Sequential(
            nn.Linear((2 * REACH_GROUPS + 1) * FOLDED_CHANNELS, CHANNELS),
            IntervalMixer(),
            nn.LayerNorm(CHANNELS),
        )
        self.heads = nn.Linear(CHANNELS, 4)

    def forward(self, magnitude: Tensor) -> Opinion:
        batch, length, _ = magnitude.shape
        frames = (1 + 3 / local_level(magnitude, LEVEL_REACH_FRAMES) * magnitude).log()
        loudness = in_whole_groups(frames).reshape(batch, -1, GROUP_FRAMES, PITCH_BINS).mean(2)
        groups = loudness.shape[1]
        views = torch.cat([0.3 * loudness, 2 * (loudness @ self.to_peaks).relu()], 2)
        by_class = views.reshape(batch, groups, 2 * OCTAVES, 12, -1).transpose(2, 3).flatten(3)
        folded = self.fold_octaves(by_class).relu()
        near = torch.arange(groups)[:, None] + torch.arange(-REACH_GROUPS, REACH_GROUPS + 1)
        context = folded[:, near.clamp(min=0).minimum(near[-1, REACH_GROUPS])]
        outputs = 2 * self.heads(self.body(context.transpose(2, 3).flatten(3)))
        from_c = outputs.roll(LOWEST_PITCH % 12, 2).permute(0, 3, 2, 1).flatten(1, 2)
        by_frame = functional.interpolate(from_c, scale_factor=GROUP_FRAMES, mode="linear")
        major, minor, silent, is_record = by_frame.transpose(1, 2)[:, :length].split(12, 2)
        return Opinion(
            chords=torch.cat([major, minor, 2 * silent.mean(2, keepdim=True)], 2),
            is_record=2 * is_record.mean(2),
        )
