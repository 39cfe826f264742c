"""A linear model over words and word pairs. Its mistakes differ from the encoder's, so the server
averages the two."""

from collections import Counter
from dataclasses import dataclass, replace

import torch
from torch import nn
from transformers import PreTrainedTokenizerBase

from .batches import SEPARATOR, START, encode, label_masks
from .lines import LABELS, Line
from .network import ranking_loss
from .turns import Turn, Turns

TURN_COUNT = 480_000
BATCH_SIZE = 128
EPOCHS = 2
RAREST_PAIR = 18
KEPT_WEIGHTS = 300_000
FEATURE_DROPOUT = 0.1

# Features are numbered as in server/src/patient/understand/ngrams.ts. No token reaches BASE.
BASE = 1 << 15
SHORT_TURN = 9


@dataclass(frozen=True)
class Example:
    features: list[int]
    line: Line


def features(turn: list[int], last_question: list[int]) -> list[int]:
    found = {*turn, *(a * BASE + b for a, b in zip([START, *turn], turn, strict=False))}
    if len(turn) <= SHORT_TURN:
        found.update(SEPARATOR * BASE + token for token in last_question)
    return sorted(found)


def example(turn: Turn, tokenizer: PreTrainedTokenizerBase) -> Example:
    ids = encode(replace(turn, last_answer=""), tokenizer).ids
    end = ids.index(SEPARATOR)
    labels = tuple(label for part in turn.parts for label in part.labels)
    unjudged = tuple(label for part in turn.parts for label in part.unjudged)
    return Example(features(ids[1:end], ids[end + 1 : -1]), Line("", labels, unjudged))


def train_ngrams(turns: Turns, tokenizer: PreTrainedTokenizerBase) -> dict[str, torch.Tensor]:
    examples = [example(turns.sample(), tokenizer) for _ in range(TURN_COUNT)]
    counts = Counter(feature for each in examples for feature in each.features)
    known = sorted(key for key, count in counts.items() if key < BASE or count >= RAREST_PAIR)
    row_of = {feature: row for row, feature in enumerate(known)}

    table = nn.EmbeddingBag(len(known), len(LABELS), mode="sum", sparse=True)
    nn.init.zeros_(table.weight)
    bias = nn.Parameter(torch.full((len(LABELS),), -5.0))
    optimiser = torch.optim.Adagrad([table.weight, bias], 0.35, initial_accumulator_value=0.3)
    torch.sparse.check_sparse_tensor_invariants.disable()
    for start in [*range(0, TURN_COUNT, BATCH_SIZE)] * EPOCHS:
        batch = examples[start : start + BATCH_SIZE]
        rows: list[int] = []
        offsets = []
        for each in batch:
            offsets.append(len(rows))
            kept = (key for key in each.features if not turns.chance(FEATURE_DROPOUT))
            rows += [row_of[key] for key in kept if key in row_of]
        scores = table(torch.tensor(rows), torch.tensor(offsets)) + bias
        optimiser.zero_grad()
        ranking_loss(scores, *label_masks([each.line for each in batch])).sum().backward()
        optimiser.step()

    weights = table.weight.detach()
    large = weights.abs() >= weights.abs().flatten().topk(KEPT_WEIGHTS).values[-1]
    return {
        "features": torch.tensor(known, dtype=torch.int32),
        "ends": large.sum(1).cumsum(0).int(),
        "labels": large.nonzero()[:, 1].to(torch.uint8),
        "weights": weights[large].bfloat16(),
        "bias": bias.detach().bfloat16(),
    }
