"""How far the shipped graph believes the harmony network, and how far the second opinion."""

from torch import Tensor

TRUST_ON_RECORDS = 0.3
OPINION_WEIGHT = 0.75
# Between the highest share among the held-out guitar clips and the lowest among the held-out songs.
RECORD_SHARE = 0.37
ENOUGH_CONTEXT_FRAMES = 128


def blend_weights(opinion: Tensor, is_record: Tensor) -> tuple[Tensor, Tensor]:
    """The weights of the two networks' logits, for a whole window.

    The harmony network is too sure of itself on real records, and loses its edge without context.
    """
    musical = 1 - opinion.softmax(1)[:, -1]
    record_share = (is_record.sigmoid() * musical).sum() / (musical.sum() + 1)
    doubt = (25 * (record_share - RECORD_SHARE)).sigmoid()
    brevity = 1 - musical.sum() / ENOUGH_CONTEXT_FRAMES
    return 1 - (1 - TRUST_ON_RECORDS) * doubt, OPINION_WEIGHT * doubt.maximum(brevity)
