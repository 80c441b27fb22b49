"""Which sounds may play each kind of part, and how parts become stems."""

from enum import Enum, auto
from pathlib import Path
from typing import NamedTuple

from chordnet.audio import Floats, unit_level
from chordnet.chance import Random
from chordnet.synthesis.effects import chorus, overdrive, reverberate
from chordnet.synthesis.oscillators import pluck, sing, thump
from chordnet.synthesis.sampler import DRUM_BANK, shared_sampler
from chordnet.synthesis.score import Note, Pulse


class Modelled(Enum):
    STRING = auto()
    SINGER = auto()
    AMPLIFIED_GUITAR = auto()
    KICK = auto()


# A number is a General MIDI program, counted from 0. Repeats make a sound likelier.
Sound = int | Modelled
Sounds = tuple[Sound, ...]
GUITARS: Sounds = (24, 24, 25, 25, 25, 25, 26, 27, 27, 105, 15, Modelled.STRING, Modelled.STRING)
LOUD_GUITARS: Sounds = (29, 30, *[Modelled.AMPLIFIED_GUITAR] * 3)
PIANOS: Sounds = (0, 0, 0, 0, 1, 2, 3, 4, 4, 5, 6, 7, 11, 24, 46, Modelled.STRING)
CHIMES: Sounds = (*PIANOS, 8, 10, 12, 25, 27, 45, 80, 81, 84, 88, 106, 107, 108)
PADS: Sounds = (16, 17, 18, 19, 20, 21, 41, 42, 44, 48, 48, 49, 50, 51, 52, 53, 54, 60, 61, 62, 63,
                66, 71, 81, 88, 89, 90, 91, 94, 95, Modelled.STRING)  # fmt: skip
BASSES: Sounds = (32, 32, 33, 33, 33, 34, 34, 35, 36, 38, 39, 43, 58, Modelled.STRING)
SOLOISTS: Sounds = (0, 11, 22, 24, 25, 25, 26, 27, 29, 30, 40, 41, 42, 53, 56, 57, 59, 64, 65, 66,
                    68, 71, 73, 75, 77, 80, 81, 85, 104, 110, Modelled.STRING)  # fmt: skip
DRUM_KITS: Sounds = (0, 0, 8, 16, 24, 25, 32, 40)


class Part(NamedTuple):
    """`stem` is `chords`, `backing`, `bass`, `drums` or `lead`; notes count beats."""

    stem: str
    sound: Sound
    notes: list[Note]


def play(random: Random, part: Part, pulse: Pulse, samples: int) -> Floats:
    notes = pulse.perform(random, part.notes)
    match part.sound:
        case Modelled.STRING:
            return pluck(random, notes, samples)
        case Modelled.SINGER:
            return sing(random, notes, samples)
        case Modelled.KICK:
            return thump(random, notes, samples)
        case Modelled.AMPLIFIED_GUITAR:
            clean = shared_sampler().play(random, notes, samples, int(random.integers(25, 28)))
            return overdrive(random, clean, 10 ** random.uniform(-0.1, 1.2))
        case program:
            bank = DRUM_BANK if part.stem == "drums" else 0
            return shared_sampler().play(random, notes, samples, program, bank)


def render_stems(
    random: Random, parts: list[Part], pulse: Pulse, samples: int, sounds: Path
) -> dict[str, Floats]:
    stems: dict[str, Floats] = {}
    for part in parts:
        if part.notes:
            signal = unit_level(play(random, part, pulse, samples))
            stems[part.stem] = stems.get(part.stem, 0) + signal * random.uniform(0.5, 1)
    dry = random.random() < 0.2
    for name, signal in stems.items():
        if name != "drums" and random.random() < 0.15:
            signal = chorus(random, signal)
        if not dry and (name != "bass" or random.random() < 0.3):
            signal = reverberate(random, signal, sounds)
        stems[name] = unit_level(signal)
    return stems
