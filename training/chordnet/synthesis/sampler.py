"""Plays notes on General MIDI soundfonts through FluidSynth's C library.

The `fluidsynth` program would load a soundfont again for every part, which costs several times
more than playing it.
"""

import ctypes
import ctypes.util
from ctypes import c_double, c_void_p
from functools import cache

import numpy as np

from chordnet.audio import SAMPLE_RATE, Floats, sample_count
from chordnet.chance import Random, pick_weighted
from chordnet.synthesis.score import Note

SOUNDFONT_WEIGHTS = {
    b"/usr/share/sounds/sf2/FluidR3_GM.sf2": 2.0,
    b"/usr/share/sounds/sf3/MuseScore_General_Lite.sf3": 2.0,
    b"/usr/share/sounds/sf2/TimGM6mb.sf2": 1.5,
}
DRUM_BANK = 128
BLOCK_SAMPLES = 64


class Sampler:
    def __init__(self) -> None:
        self.library = library = ctypes.CDLL(ctypes.util.find_library("fluidsynth"))
        library.new_fluid_settings.restype = library.new_fluid_synth.restype = c_void_p
        settings = c_void_p(library.new_fluid_settings())
        library.fluid_settings_setnum(settings, b"synth.sample-rate", c_double(SAMPLE_RATE))
        library.fluid_settings_setint(settings, b"synth.polyphony", 48)
        for feature in (b"synth.reverb.active", b"synth.chorus.active", b"synth.lock-memory"):
            library.fluid_settings_setint(settings, feature, 0)
        self.synth = c_void_p(library.new_fluid_synth(settings))
        self.fonts = {
            library.fluid_synth_sfload(self.synth, path, 0): weight
            for path, weight in SOUNDFONT_WEIGHTS.items()
        }

    def play(
        self, random: Random, notes: list[Note], samples: int, program: int, bank: int = 0
    ) -> Floats:
        library, synth = self.library, self.synth
        font = pick_weighted(random, self.fonts)
        library.fluid_synth_program_select(synth, 0, font, bank, program)
        stereo = np.zeros((samples, 2), np.float32)
        written = 0
        for time, pitch, velocity in key_events(notes):
            until = min(samples, sample_count(time))
            self.write(stereo[written:until])
            written = until
            library.fluid_synth_noteon(synth, 0, pitch, velocity)
        self.write(stereo[written:])
        library.fluid_synth_all_sounds_off(synth, 0)
        # Ending on a whole block keeps the next part's timing independent of this one.
        self.write(np.zeros((4 * BLOCK_SAMPLES + -samples % BLOCK_SAMPLES, 2), np.float32))
        return stereo[:, 0] + stereo[:, 1]

    def write(self, stereo: Floats) -> None:
        buffer = c_void_p(stereo.ctypes.data)
        self.library.fluid_synth_write_float(self.synth, len(stereo), buffer, 0, 2, buffer, 1, 2)


def key_events(notes: list[Note]) -> list[tuple[float, int, int]]:
    """(time, pitch, velocity), where velocity 0 lifts the key."""
    events = []
    for note in without_overlaps(notes):
        velocity = min(127, max(1, round(127 * note.velocity)))
        events += [(note.start, note.pitch, velocity), (note.end, note.pitch, 0)]
    return sorted(events)


def without_overlaps(notes: list[Note]) -> list[Note]:
    """Ends each note when its string or key is struck again."""
    next_start: dict[int, float] = {}
    result = []
    for note in sorted(notes, reverse=True):
        end = min(note.end, next_start.get(note.pitch, note.end))
        next_start[note.pitch] = note.start
        if end > note.start:
            result.append(note._replace(end=end))
    return result


@cache
def shared_sampler() -> Sampler:
    return Sampler()
