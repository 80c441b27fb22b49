"""Hears chords, chord tones, bass and key. Its weights are the same for all twelve roots.

The mixers work on [time, batch, 12 pitch classes, channels].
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
    SEMITONES,
    local_level,
)

# Semitones from a note to its partials, and to the notes of which it may be a partial.
PARTIAL_OFFSETS = (-28, -19, -12, -1, 0, 1, 12, 19)
NOTE_CHANNELS = 8
FRAME_CHANNELS = 32
CHANNELS = 64
GROUP_FRAMES = 4
LEVEL_REACH_FRAMES = 16


class Harmony(NamedTuple):
    """Logits for each frame."""

    chords: Tensor
    change: Tensor
    tones: Tensor
    bass: Tensor
    key: Tensor


def in_whole_groups(frames: Tensor) -> Tensor:
    """Repeats the last of [batch, frames, bins] to fill its group."""
    padded = torch.cat([frames, *[frames[:, -1:]] * (GROUP_FRAMES - 1)], 1)
    return padded[:, : padded.shape[1] // GROUP_FRAMES * GROUP_FRAMES]


class NoteDetector(nn.Module):
    """Describes each semitone by its partials, then stacks the octaves of each pitch class."""

    def __init__(self) -> None:
        super().__init__()
        distances = torch.arange(PITCH_BINS)[:, None] - torch.arange(0, PITCH_BINS + 1, 12)
        triangles = (1 - distances.abs() / 12).clamp(min=0)
        self.register_buffer("to_envelope", triangles / triangles.sum(0))
        self.register_buffer("from_envelope", triangles.T.contiguous())
        from_c = (torch.arange(12) - LOWEST_PITCH) % 12
        notes = from_c[:, None] + 12 * torch.arange(OCTAVES)
        partials = notes[..., None] + torch.tensor(PARTIAL_OFFSETS)
        partials[(partials < 0) | (partials >= SEMITONES)] = SEMITONES
        self.register_buffer("partials", partials.flatten())
        inputs = len(PARTIAL_OFFSETS) * BINS_PER_SEMITONE * 2
        self.weight = nn.Parameter(torch.randn(NOTE_CHANNELS, inputs) / inputs**0.5)
        self.bias = nn.Parameter(torch.zeros(NOTE_CHANNELS, 1))

    def forward(self, magnitude: Tensor) -> Tensor:
        batch, frames, _ = magnitude.shape
        relative = magnitude / local_level(magnitude, LEVEL_REACH_FRAMES) + 0.08
        loudness = relative.log()
        envelope = (relative @ self.to_envelope).log() @ self.from_envelope
        views = (0.6 * loudness + 0.4, 1.5 * functional.relu(loudness - envelope))
        # With time last, gathering a partial copies one long row.
        rows = [view.flatten(0, 1).T.reshape(SEMITONES, BINS_PER_SEMITONE, -1) for view in views]
        semitones = torch.cat(rows, 1)
        semitones = torch.cat([semitones, torch.zeros_like(semitones[:1])])
        stacked = semitones.index_select(0, self.partials).reshape(SEMITONES, -1, batch * frames)
        notes = functional.relu(self.weight.expand(SEMITONES, -1, -1) @ stacked + self.bias)
        return notes.flatten(0, 1).T.reshape(batch, frames, 12, OCTAVES * NOTE_CHANNELS)


class IntervalMixer(nn.Module):
    """Lets each pitch class read a summary of all twelve, ordered by interval from itself."""

    SUMMARY = 12

    def __init__(self) -> None:
        super().__init__()
        self.norm = nn.LayerNorm(CHANNELS)
        self.summarise = nn.Linear(CHANNELS, self.SUMMARY)
        self.others = nn.Linear(12 * self.SUMMARY, CHANNELS, bias=False)
        self.own = nn.Linear(CHANNELS, CHANNELS)
        self.output = nn.Linear(CHANNELS, CHANNELS, bias=False)
        intervals = (torch.arange(12)[:, None] - torch.arange(12)) % 12
        self.register_buffer("intervals", intervals.flatten())

    def forward(self, state: Tensor) -> Tensor:
        normal = self.norm(state).reshape(-1, CHANNELS)
        by_interval = self.others.weight.T.reshape(12, self.SUMMARY, CHANNELS)
        blocks = by_interval.index_select(0, self.intervals).reshape(12, 12, self.SUMMARY, CHANNELS)
        circulant = blocks.transpose(1, 2).reshape(12 * self.SUMMARY, 12 * CHANNELS)
        others = self.summarise(normal).reshape(-1, 12 * self.SUMMARY) @ circulant
        hidden = functional.relu(self.own(normal) + others.reshape(-1, CHANNELS))
        return state + self.output(hidden).reshape(state.shape)


class TimeMixer(nn.Module):
    """Follows each pitch class forwards and backwards through time."""

    HIDDEN = 24

    def __init__(self) -> None:
        super().__init__()
        self.norm = nn.LayerNorm(CHANNELS)
        self.memory = nn.LSTM(CHANNELS, self.HIDDEN, bidirectional=True)
        self.output = nn.Linear(2 * self.HIDDEN, CHANNELS, bias=False)
        # Forget gates start with a spread of memories, from a frame to several bars.
        for bias in (self.memory.bias_ih_l0, self.memory.bias_ih_l0_reverse):
            bias.data[self.HIDDEN : 2 * self.HIDDEN] = torch.linspace(-1, 3, self.HIDDEN)
            bias.data[: self.HIDDEN] = torch.linspace(1, -2, self.HIDDEN)

    def forward(self, state: Tensor) -> Tensor:
        remembered, _ = self.memory(self.norm(state).flatten(1, 2))
        return state + self.output(remembered).reshape(state.shape)


class HarmonyNetwork(nn.Module):
    """Takes constant-Q magnitudes [batch, frames, bins].

    The costly layers see groups of frames; the heads add each single frame back for sharp edges.
    """

    def __init__(self) -> None:
        super().__init__()
        self.notes = NoteDetector()
        self.fold_octaves = nn.Linear(OCTAVES * NOTE_CHANNELS, FRAME_CHANNELS)
        self.join_frames = nn.Linear(GROUP_FRAMES * FRAME_CHANNELS, CHANNELS)
        self.body = nn.Sequential(
            IntervalMixer(),
            TimeMixer(),
            IntervalMixer(),
            TimeMixer(),
            IntervalMixer(),
            TimeMixer(),
            IntervalMixer(),
            nn.LayerNorm(CHANNELS),
        )
        self.split_frames = nn.Linear(CHANNELS, GROUP_FRAMES * FRAME_CHANNELS)
        self.heads = nn.Linear(FRAME_CHANNELS, 8)

    def forward(self, magnitude: Tensor) -> Harmony:
        batch, length, _ = magnitude.shape
        notes = self.notes(in_whole_groups(magnitude))
        frames = functional.relu(self.fold_octaves(notes.contiguous()))
        groups = frames.reshape(batch, -1, GROUP_FRAMES, 12, FRAME_CHANNELS)
        groups = groups.permute(1, 0, 3, 2, 4).flatten(3)
        hidden = functional.relu(self.split_frames(self.body(self.join_frames(groups))) + groups)
        outputs = 2 * self.heads(hidden.reshape(-1, FRAME_CHANNELS))
        outputs = outputs.reshape(-1, batch, 12, GROUP_FRAMES, 8).permute(4, 1, 0, 3, 2)
        outputs = outputs.reshape(8, batch, -1, 12)[:, :, :length]
        major, minor, silent, change, tones, bass, major_key, minor_key = outputs.unbind()
        return Harmony(
            chords=torch.cat([major, minor, 2 * silent.mean(2, keepdim=True)], 2),
            change=2 * change.mean(2),
            tones=tones,
            bass=bass,
            key=torch.cat([major_key, minor_key], 2),
        )
