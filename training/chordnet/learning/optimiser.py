"""Muon for weight matrices and Adam for the rest."""

from collections.abc import Iterable

import torch
from torch import Tensor, nn


def orthogonalise(update: Tensor) -> Tensor:
    """Brings every singular value near 1, by Newton-Schulz iteration."""
    if update.shape[0] > update.shape[1]:
        return orthogonalise(update.T).T
    update = update / (update.norm() + 1e-9)
    for _ in range(5):
        gram = update @ update.T
        update = 3.4445 * update + (2.0315 * gram @ gram - 4.775 * gram) @ update
    return update


class Muon(torch.optim.Optimizer):
    """PyTorch's own Muon takes no convolutions and works in bfloat16, which is slow on a CPU."""

    MOMENTUM = 0.93
    WEIGHT_DECAY = 0.04

    def __init__(self, weights: Iterable[Tensor]) -> None:
        super().__init__(weights, {"lr": 0.0})

    def step(self) -> None:
        for group in self.param_groups:
            for weight in group["params"]:
                velocity = self.state[weight].setdefault("velocity", torch.zeros_like(weight))
                velocity.lerp_(weight.grad, 1 - self.MOMENTUM)
                update = orthogonalise(weight.grad.lerp(velocity, self.MOMENTUM).flatten(1))
                # This scale gives steps the size of Adam's, so both share one learning rate.
                update = 0.2 * max(update.shape) ** 0.5 * update.reshape(weight.shape)
                weight.data -= group["lr"] * (update + self.WEIGHT_DECAY * weight.data)


def optimisers(network: nn.Module) -> list[torch.optim.Optimizer]:
    matrices: list[Tensor] = []
    others: list[Tensor] = []
    for name, weight in network.named_parameters():
        hidden = weight.squeeze().dim() > 1 and not name.startswith("heads")
        (matrices if hidden else others).append(weight)
    return [Muon(matrices), torch.optim.Adam(others, betas=(0.9, 0.99), fused=True)]
