"""Plain decoders for the training log and for labelling songs. The app has its own."""

import numpy as np
from scipy.signal import correlate

from chordnet.audio import STEP_SECONDS, Floats, Integers

SWITCH_PENALTY = 4.0
SLOWEST_TEMPO, FASTEST_TEMPO = 50, 220


def best_path(log_probabilities: Floats) -> Integers:
    """Viterbi over [frames, classes] with one penalty for any change."""
    scores = log_probabilities.astype(float)
    for frame in range(1, len(scores)):
        scores[frame] += np.maximum(scores[frame - 1], scores[frame - 1].max() - SWITCH_PENALTY)
    path = scores.argmax(1)
    for frame in range(len(scores) - 2, -1, -1):
        if scores[frame, path[frame + 1]] >= scores[frame].max() - SWITCH_PENALTY:
            path[frame] = path[frame + 1]
    return path


def beat_period(strength: Floats) -> int:
    """In steps. Multiples of the period correlate as well as it does, so short lags win ties."""
    centred = strength - strength.mean()
    correlation = correlate(centred, centred)[len(centred) - 1 :]
    lags = np.arange(
        *(round(60 / tempo / STEP_SECONDS) for tempo in (FASTEST_TEMPO, SLOWEST_TEMPO))
    )
    return int(lags[np.argmax(correlation[lags] / lags**0.3)])


def track_beats(strength: Floats) -> Integers:
    """The steps of the strongest chain of nearly even beats."""
    period = beat_period(strength)
    gaps = np.arange(period // 2, 2 * period)
    unevenness = 60 * np.log(gaps / period) ** 2
    scores = np.concatenate([strength, np.zeros(2 * period)])
    previous = np.zeros(len(strength), int)
    for step in range(len(strength)):
        options = scores[step - gaps] - unevenness
        previous[step] = step - gaps[options.argmax()]
        scores[step] += options.max()
    beats = [int(scores.argmax())]
    while previous[beats[-1]] >= 0:
        beats.append(previous[beats[-1]])
    return np.array(beats[::-1])
