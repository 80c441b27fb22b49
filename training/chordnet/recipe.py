"""The rounds that make the shipped model. Those in one group train side by side."""

from chordnet.learning.loop import HARMONY, RHYTHM, SECOND_OPINION, Round

EXACT_LABELS = {"generated": 52.0, "riffs": 17.0, "guitar": 27.0, "noises": 4.0}
WITH_SONGS = {"generated": 38.0, "riffs": 8.0, "guitar": 21.0, "songs": 30.0, "noises": 3.0}
MOSTLY_SONGS = WITH_SONGS | {"songs": 80.0}
EVERYTHING = WITH_SONGS | {"guitar-held-out": 8.0, "songs-held-out": 9.0}
EVERY_SONG = EVERYTHING | {"songs": 65.0, "songs-held-out": 25.0}

# These hear only exact labels, and then label the real songs.
TEACHERS = (
    Round("harmony-1", HARMONY, EXACT_LABELS, 3000, 0.005),
    Round("opinion-1", SECOND_OPINION, EXACT_LABELS, 1500, 0.008),
    Round("rhythm-1", RHYTHM, EXACT_LABELS, 4000, 0.005),
)
# The app's settings are chosen with these, on the clips that they never heard.
STUDENTS = (
    Round("harmony-2", HARMONY, WITH_SONGS, 9000, 0.004, after=TEACHERS[0]),
    Round("opinion-2", SECOND_OPINION, MOSTLY_SONGS, 3000, 0.008, after=TEACHERS[1]),
    Round("rhythm-2", RHYTHM, WITH_SONGS, 7500, 0.004, after=TEACHERS[2]),
)
SHIPPED = (
    Round("harmony-3", HARMONY, EVERYTHING, 7500, 0.0025, after=STUDENTS[0], retained=0.5),
    Round("opinion-3", SECOND_OPINION, EVERY_SONG, 3000, 0.004, after=STUDENTS[1]),
    Round("rhythm-3", RHYTHM, EVERYTHING, 4500, 0.002, after=STUDENTS[2]),
)
