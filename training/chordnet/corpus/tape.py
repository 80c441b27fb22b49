"""Plays a recording and its annotation faster or slower, which moves pitch and tempo together."""

from dataclasses import replace
from fractions import Fraction

from scipy.signal import resample_poly

from chordnet.audio import Floats
from chordnet.music import Annotation, Span


def length_ratio(semitones: int) -> Fraction:
    return Fraction(2 ** (-semitones / 12)).limit_denominator(100)


def shift_audio(signal: Floats, semitones: int) -> Floats:
    return resample_poly(signal, *length_ratio(semitones).as_integer_ratio())


def shift_annotation(annotation: Annotation, semitones: int) -> Annotation:
    ratio = float(length_ratio(semitones))

    def shift(span: Span) -> Span:
        return replace(span.transposed(semitones), start=span.start * ratio, end=span.end * ratio)

    return Annotation(
        [shift(span) for span in annotation.written],
        [shift(span) for span in annotation.played],
        annotation.key and annotation.key.transposed(semitones),
        annotation.beats and [(time * ratio, place) for time, place in annotation.beats],
    )
