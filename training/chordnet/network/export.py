"""Joins the front end and the networks into the ONNX graph that the app runs."""

from pathlib import Path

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

    def forward(self, audio: Tensor, tuning_cents: Tensor) -> tuple[Tensor, ...]:
        powers = self.front_end(mix_to_mono(audio), tuning_cents)
        pitches, bands = (power.sqrt() for power in powers)
        chords, change, tones, bass, key = (each[0] for each in self.harmony(pitches[None]))
        opinion, is_record = (each[0] for each in self.second_opinion(pitches[None]))
        trust, opinion_weight = blend_weights(opinion, is_record)
        chords = (trust * chords + opinion_weight * opinion).softmax(1)
        musical = 1 - chords[:, -1:]
        angle = tuning_cents * (2 * torch.pi / 100)
        rotation = torch.cat([angle.cos(), angle.sin(), -angle.sin(), angle.cos()]).reshape(2, 2)
        return (
            chords,
            change.sigmoid(),
            (trust.sqrt() * tones).sigmoid(),
            bass.softmax(1),
            key.softmax(1) @ self.key_profiles * musical,
            tuning_phasor(pitches) @ rotation * musical,
            *self.rhythm(bands[None], pitches[None])[0].sigmoid().unbind(1),
        )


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
