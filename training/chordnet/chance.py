"""Typed shorthands for drawing from a seeded generator."""

import zlib
from collections.abc import Mapping, Sequence
from typing import TypeVar

import numpy as np

Random = np.random.Generator
Item = TypeVar("Item")


def seeded(seed: int, name: str) -> Random:
    """Gives each named job its own stream, so results do not depend on the order of work."""
    return np.random.default_rng([seed, zlib.crc32(name.encode())])


def pick(random: Random, items: Sequence[Item]) -> Item:
    return items[int(random.integers(len(items)))]


def pick_weighted(random: Random, weights: Mapping[Item, float]) -> Item:
    bounds = np.cumsum(list(weights.values()))
    return list(weights)[int(np.searchsorted(bounds, random.random() * bounds[-1]))]
