"""The rounds that make the shipped model. Those in one group train side by side."""

from chordnet.learning.loop import HARMONY, RHYTHM, SECOND_OPINION, Round

EXACT_LABELS = {"generated": 52.0, "riffs": 17.0, "guitar": 27.0, "noises": 4.0}

TEACHER_HARMONY = Round("harmony-1", HARMONY, EXACT_LABELS, 3000, 0.005)
TEACHER_RHYTHM = Round("rhythm-1", RHYTHM, EXACT_LABELS, 4000, 0.005)
TEACHER_SECOND_OPINION = Round("second-opinion", SECOND_OPINION, EXACT_LABELS, 1500, 0.008)
TEACHER_ROUNDS = (TEACHER_HARMONY, TEACHER_SECOND_OPINION, TEACHER_RHYTHM)
