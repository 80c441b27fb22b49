"""Trains one network for one round."""

import time
from collections import defaultdict
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from chordnet.audio import Floats, Integers
from chordnet.chance import Random, pick, pick_weighted, seeded
from chordnet.corpus.clip import Clip, load_clips
from chordnet.learning import harmony_task, rhythm_task
from chordnet.learning.optimiser import optimisers
from chordnet.learning.validation import score_harmony, score_rhythm, score_second_opinion
from chordnet.network.harmony import HarmonyNetwork
from chordnet.network.rhythm import RhythmNetwork
from chordnet.network.second_opinion import SecondOpinion

BATCH_FRAMES = 1536
EXAMPLE_FRAMES = {24: 0.5, 96: 2.0, 128: 3.0, 192: 3.0, 256: 2.0}
# Real recordings are few enough to be learned by heart; the guitarists play only two progressions.
SHUFFLED_SHARES = {"guitar": 0.7, "songs": 0.3}
WARM_UP_STEPS = 60
REPORT_STEPS = 1500


@dataclass(frozen=True)
class Task:
    network: Callable[[], nn.Module]
    example: Callable[[Random, Clip, Clip, int, bool], tuple[Floats | Integers, ...]]
    loss: Callable[[nn.Module, list[Tensor]], Tensor]
    score: Callable[[nn.Module, Clip], dict[str, float]]


HARMONY = Task(HarmonyNetwork, harmony_task.example, harmony_task.loss, score_harmony)
SECOND_OPINION = Task(
    SecondOpinion, harmony_task.example, harmony_task.second_opinion_loss, score_second_opinion
)
RHYTHM = Task(RhythmNetwork, rhythm_task.example, rhythm_task.loss, score_rhythm)


@dataclass(frozen=True)
class Round:
    """`shares` weighs the folders of cached clips; `after` is the round to start from.

    `retained` is the share of the starting weights in the result, which tempers overfitting.
    """

    name: str
    task: Task
    shares: dict[str, float]
    steps: int
    learning_rate: float
    after: "Round | None" = None
    retained: float = 0.0


def load_network(work: Path, plan: Round) -> nn.Module:
    network = plan.task.network()
    network.load_state_dict(torch.load(work / f"{plan.name}.pt"))
    return network


def batches(random: Random, plan: Round, work: Path) -> Iterator[list[Tensor]]:
    clips = {source: load_clips(work / "clips" / source) for source in plan.shares}
    while True:
        frames = pick_weighted(random, EXAMPLE_FRAMES)
        examples = []
        for _ in range(BATCH_FRAMES // frames):
            source = pick_weighted(random, plan.shares)
            shuffled = random.random() < SHUFFLED_SHARES.get(source.removesuffix("-held-out"), 0)
            clip, noise = pick(random, clips[source]), pick(random, clips["noises"])
            examples.append(plan.task.example(random, clip, noise, frames, shuffled))
        yield [torch.from_numpy(np.stack(column)) for column in zip(*examples, strict=True)]


def held_out_report(task: Task, network: nn.Module, work: Path) -> str:
    scores = defaultdict(list)
    with torch.no_grad():
        for folder in sorted((work / "held-out").iterdir()):
            for clip in load_clips(folder):
                for measure, score in task.score(network, clip).items():
                    scores[f"{folder.name}/{measure}"].append(score)
    return " ".join(f"{name} {100 * np.mean(values):.1f}" for name, values in scores.items())


def train(work: Path, seed: int, plan: Round) -> None:
    torch.manual_seed(seed)
    network = load_network(work, plan.after) if plan.after else plan.task.network()
    average = AveragedModel(network, multi_avg_fn=get_ema_multi_avg_fn(0.99))
    start = [weight.detach().clone() for weight in network.parameters()]
    steppers = optimisers(network)
    stream = batches(seeded(seed, plan.name), plan, work)
    losses = []
    for step in range(1, plan.steps + 1):
        loss = plan.task.loss(network, next(stream))
        network.zero_grad()
        loss.backward()
        nn.utils.clip_grad_norm_(network.parameters(), 2.0, error_if_nonfinite=True)
        schedule = min(step / WARM_UP_STEPS, 1, 0.02 + 1.6 * (1 - step / plan.steps))
        for stepper in steppers:
            stepper.param_groups[0]["lr"] = plan.learning_rate * schedule
            stepper.step()
        average.update_parameters(network)
        losses.append(loss.item())
        if step == plan.steps:
            for weight, first in zip(average.parameters(), start, strict=True):
                weight.data.lerp_(first, plan.retained)
        if step % REPORT_STEPS == 0 or step == plan.steps:
            torch.save(average.module.state_dict(), work / f"{plan.name}.pt")
            progress = f"{time.process_time():.0f} s loss {np.mean(losses[-REPORT_STEPS:]):.3f}"
            scores = held_out_report(plan.task, average.module, work)
            print(f"{plan.name} step {step}: {progress} {scores}", flush=True)
