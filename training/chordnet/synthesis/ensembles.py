"""Line-ups that share a sheet out among their players."""

from collections.abc import Callable

from chordnet.chance import Random, pick, pick_weighted
from chordnet.synthesis import guitar, keyboard, riffs
from chordnet.synthesis.instruments import (
    BASSES,
    CHIMES,
    DRUM_KITS,
    GUITARS,
    LOUD_GUITARS,
    PADS,
    PIANOS,
    SOLOISTS,
    Modelled,
    Part,
    Sound,
    Sounds,
)
from chordnet.synthesis.melody import in_thirds, melody
from chordnet.synthesis.midi import groove_tracks
from chordnet.synthesis.rhythm_section import KICKS, bass_line, drum_part
from chordnet.synthesis.score import Note, Pulse, Sheet

Players = dict[tuple[Callable[[Random, Sheet, Pulse], list[Note]], Sounds], float]
BAND_PLAYERS: Players = {
    (guitar.strumming, GUITARS): 4.0,
    (guitar.strumming, LOUD_GUITARS): 1.5,
    (guitar.power_chords, LOUD_GUITARS): 1.7,
    (guitar.picking, GUITARS): 2.0,
    (guitar.comping, GUITARS): 1.0,
    (keyboard.block_chords, PIANOS): 2.5,
    (keyboard.block_chords, PADS): 0.8,
    (keyboard.arpeggio, CHIMES): 1.7,
    (keyboard.pad, PADS): 3.0,
}
RIFF_PLAYERS: Players = {
    (riffs.guitar_riff, LOUD_GUITARS): 2.0,
    (riffs.guitar_riff, GUITARS + CHIMES): 2.0,
    (riffs.ringing_strings, GUITARS): 2.5,
    (riffs.ringing_strings, LOUD_GUITARS + PADS + PIANOS): 1.5,
    (guitar.power_chords, LOUD_GUITARS): 2.0,
}
SOLO_GUITAR_STYLES = {
    guitar.strumming: 4.0,
    guitar.picking: 2.5,
    guitar.comping: 4.0,
    guitar.power_chords: 1.0,
}


def lead_parts(random: Random, sheet: Sheet, pulse: Pulse) -> list[Part]:
    sung = random.random() < 0.62
    sound = Modelled.SINGER if sung else pick(random, SOLOISTS)
    tune = melody(random, sheet, pulse, int(random.integers(*((52, 72) if sung else (58, 80)))))
    parts = [Part("lead", sound, tune)]
    if random.random() < 0.2:
        parts.append(Part("lead", sound, in_thirds(tune, sheet)))
    if random.random() < 0.2:
        answer = melody(random, sheet, pulse, int(random.integers(55, 80)))
        parts.append(Part("lead", pick(random, SOLOISTS), answer))
    return parts


def rhythm_parts(random: Random, sheet: Sheet, pulse: Pulse) -> list[Part]:
    return [
        Part("bass", pick(random, BASSES), bass_line(random, sheet, pulse)),
        Part("drums", pick(random, DRUM_KITS), drum_part(random, sheet, pulse)),
    ]


def band(random: Random, sheet: Sheet, pulse: Pulse) -> list[Part]:
    parts = rhythm_parts(random, sheet, pulse)
    for stem in ("chords", "backing", "backing")[: pick(random, (1, 2, 2, 2, 3))]:
        player, sounds = pick_weighted(random, BAND_PLAYERS)
        parts.append(Part(stem, pick(random, sounds), player(random, sheet, pulse)))
    return parts


def riff_band(random: Random, sheet: Sheet, pulse: Pulse) -> list[Part]:
    bass, drums = rhythm_parts(random, sheet, pulse)
    if random.random() < 0.55:
        bass = bass._replace(notes=riffs.bass_riff(random, sheet, pulse))
    parts = [bass, drums]
    if random.random() < 0.6:
        kicks = [note for note in drums.notes if note.pitch in KICKS]
        parts.append(Part("drums", Modelled.KICK, kicks))
    for stem, players in (("chords", RIFF_PLAYERS), ("backing", BAND_PLAYERS)):
        player, sounds = pick_weighted(random, players)
        parts.append(Part(stem, pick(random, sounds), player(random, sheet, pulse)))
    return parts if random.random() < 0.7 else parts[:-1]


def groove_band(random: Random, sheet: Sheet, pulse: Pulse) -> list[Part]:
    parts: list[Part] = []
    for track in groove_tracks(random, sheet, pulse.tempo):
        sound: Sound = track.program
        if track.name.startswith("Drum"):
            stem, sound = "drums", pick(random, DRUM_KITS)
        elif sum(note.pitch for note in track.notes) < 48 * len(track.notes):
            stem = "bass"
        else:
            stem = "backing" if any(part.stem == "chords" for part in parts) else "chords"
            sound = pick(random, GUITARS + PIANOS) if random.random() < 0.3 else sound
        parts.append(Part(stem, sound, track.notes))
    if all(part.stem != "chords" for part in parts):
        parts.append(Part("chords", pick(random, PADS), keyboard.pad(random, sheet, pulse)))
    return parts


def guitarist(random: Random, sheet: Sheet, pulse: Pulse) -> list[Part]:
    sound = pick(random, LOUD_GUITARS if random.random() < 0.12 else GUITARS)
    return [Part("chords", sound, pick_weighted(random, SOLO_GUITAR_STYLES)(random, sheet, pulse))]


def pianist(random: Random, sheet: Sheet, pulse: Pulse) -> list[Part]:
    right_hand = pick(random, (keyboard.block_chords, keyboard.arpeggio, keyboard.pad))
    notes = right_hand(random, sheet, pulse) + keyboard.left_hand(random, sheet)
    return [Part("chords", pick(random, PADS if right_hand is keyboard.pad else PIANOS), notes)]


def beginner(random: Random, sheet: Sheet, pulse: Pulse) -> list[Part]:
    sampled = pick(random, GUITARS + GUITARS + PIANOS + LOUD_GUITARS)
    sound = Modelled.STRING if random.random() < 0.5 else sampled
    return [Part("chords", sound, guitar.plain_strums(random, sheet, pulse))]
