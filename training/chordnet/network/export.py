"""Joins the front end and the networks into the ONNX graph that the app runs."""

from pathlib import Path
from typing import NamedTuple

import torch
from torch import Tensor, nn

from chordnet.audio import FRAME_SAMPLES
from chordnet.network.blend import blend_weights
from chordnet.network.front_end import FrontEnd, mix_to_mono, tuning_phasor
from chordnet.network.harmony import HarmonyNetwork
from chordnet.network.rhythm import RhythmNetwork
from chordnet.network.second_opinion import SecondOpinion

# The app correlates `keyChroma` with these same profiles.
MAJOR_PROFILE = (1, 0, 0.1, 0, 0.6, 0.1, 0, 0.3, 0, 0.1, 0, 0.1)
MINOR_PROFILE = (1, 0, 0.1, 0.6, 0, 0.1, 0, 0.3, 0.1, 0, 0.1, 0)
FRAME_OUTPUTS = ("chords", "change", "chroma", "bass", "keyChroma", "tuning")
STEP_OUTPUTS = ("onset", "downbeat")


class Logits(NamedTuple):
    """Each network's own answer, before any is blended."""

    chords: Tensor
    change: Tensor
    tones: Tensor
    bass: Tensor
    key: Tensor
    opinion: Tensor
    is_record: Tensor
    rhythm: Tensor


class ChordModel(nn.Module):
    def __init__(
        self, harmony: HarmonyNetwork, second_opinion: SecondOpinion, rhythm: RhythmNetwork
    ) -> None:
        super().__init__()
        self.front_end = FrontEnd()
        self.harmony = harmony
        self.second_opinion = second_opinion
        self.rhythm = rhythm
        modes = torch.tensor([MAJOR_PROFILE, MINOR_PROFILE])
        profiles = [mode.roll(tonic) for mode in modes for tonic in range(12)]
        self.register_buffer("key_profiles", torch.stack(profiles))

    def hear(self, audio: Tensor, tuning_cents: Tensor) -> tuple[Logits, tuple[Tensor, ...]]:
        """The networks' logits, and the graph's outputs that are made of them."""
        powers = self.front_end(mix_to_mono(audio), tuning_cents)
        pitches, bands = (power.sqrt() for power in powers)
        answers = (
            *self.harmony(pitches[None]),
            *self.second_opinion(pitches[None]),
            self.rhythm(bands[None], pitches[None]),
        )
        logits = Logits(*(batch[0] for batch in answers))
        trust, opinion_weight = blend_weights(logits.opinion, logits.is_record)
        chords = (trust * logits.chords + opinion_weight * logits.opinion).softmax(1)
        musical = 1 - chords[:, -1:]
        angle = tuning_cents * (2 * torch.pi / 100)
        rotation = torch.cat([angle.cos(), angle.sin(), -angle.sin(), angle.cos()]).reshape(2, 2)
        return logits, (
            chords,
            logits.change.sigmoid(),
            (trust.sqrt() * logits.tones).sigmoid(),
            logits.bass.softmax(1),
            logits.key.softmax(1) @ self.key_profiles * musical,
            tuning_phasor(pitches) @ rotation * musical,
            *logits.rhythm.sigmoid().unbind(1),
        )

    def forward(self, audio: Tensor, tuning_cents: Tensor) -> tuple[Tensor, ...]:
        return self.hear(audio, tuning_cents)[1]


def export(model: ChordModel, path: Path) -> None:
    torch.onnx.export(
        model.eval(),
        (torch.zeros(2, 64 * FRAME_SAMPLES), torch.zeros(1)),
        path,
        dynamo=False,
        opset_version=17,
        input_names=["audio", "tuningCents"],
        output_names=[*FRAME_OUTPUTS, *STEP_OUTPUTS],
        dynamic_axes={
            "audio": {0: "channels", 1: "samples"},
            **{name: {0: "frames"} for name in FRAME_OUTPUTS},
            **{name: {0: "steps"} for name in STEP_OUTPUTS},
        },
    )
