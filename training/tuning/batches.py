"""Turns into tensors, in batches of similar length so that little work is spent on padding."""

from collections.abc import Iterator
from dataclasses import dataclass

import torch
from transformers import PreTrainedTokenizerBase

from .lines import LABELS, Line
from .turns import Turn, Turns

BATCH_SIZE = 32
BATCHES_SORTED_TOGETHER = 24
LEARNT_LINE_SHARE = 0.25
# How much of the last exchange a turn sees. The server reads these from the weights.
CONTEXT = {"questionUpTo": 30, "lastQuestion": 18, "answerUpTo": 16, "lastAnswer": 10}
START, SEPARATOR = 101, 102
INDEX = {label: index for index, label in enumerate(LABELS)}


@dataclass(frozen=True)
class Encoded:
    turn: Turn
    ids: list[int]
    # Where each part of the turn starts and ends among the tokens.
    spans: list[tuple[int, int]]


@dataclass(frozen=True)
class Batch:
    ids: torch.Tensor
    segments: torch.Tensor
    # The rest have one row for each part of each turn.
    sources: list[str]
    turn_of_part: torch.Tensor
    in_part: torch.Tensor
    right: torch.Tensor
    wrong: torch.Tensor


def encode(turn: Turn, tokenizer: PreTrainedTokenizerBase) -> Encoded:
    # The backend is much quicker than its wrapper, but as shipped pads every text to 128 tokens.
    backend = tokenizer.backend_tokenizer
    backend.no_padding()

    def tokens(text: str) -> list[int]:
        return list(backend.encode(text, add_special_tokens=False).ids)

    ids, spans = [START], []
    for part in turn.parts:
        start = len(ids)
        ids += tokens(part.text)
        spans.append((start, len(ids)))
    length = len(ids) - 1
    ids.append(SEPARATOR)
    if turn.last_question and length <= CONTEXT["questionUpTo"]:
        ids += [*tokens(turn.last_question)[-CONTEXT["lastQuestion"] :], SEPARATOR]
        if length <= CONTEXT["answerUpTo"]:
            ids += tokens(turn.last_answer)[: CONTEXT["lastAnswer"]]
    return Encoded(turn, ids, spans)


def label_masks(lines: list[Line]) -> tuple[torch.Tensor, torch.Tensor]:
    """Which labels are right for each line, and which are wrong."""

    def mask(labels_by_line: list[tuple[str, ...]]) -> torch.Tensor:
        marked = torch.zeros(len(lines), len(LABELS), dtype=torch.bool)
        rows = [row for row, labels in enumerate(labels_by_line) for _ in labels]
        marked[rows, [INDEX[label] for labels in labels_by_line for label in labels]] = True
        return marked

    right = mask([line.labels for line in lines])
    return right, ~right & ~mask([line.unjudged for line in lines])


def collate(samples: list[Encoded]) -> Batch:
    width = max(len(sample.ids) for sample in samples)
    ids = torch.tensor([sample.ids + [0] * (width - len(sample.ids)) for sample in samples])
    position = torch.arange(width)
    separator = torch.tensor([sample.spans[-1][1] for sample in samples])
    parts = [
        (row, part, span)
        for row, sample in enumerate(samples)
        for part, span in zip(sample.turn.parts, sample.spans, strict=True)
    ]
    right, wrong = label_masks([part for _, part, _ in parts])
    return Batch(
        ids=ids,
        segments=(position > separator[:, None]).long(),
        sources=[part.source for _, part, _ in parts],
        turn_of_part=torch.tensor([row for row, _, _ in parts]),
        in_part=torch.stack([(position >= start) & (position < end) for *_, (start, end) in parts]),
        right=right,
        wrong=wrong,
    )


def batches(
    turns: Turns, tokenizer: PreTrainedTokenizerBase, last_loss: dict[str, float]
) -> Iterator[Batch]:
    """Endless batches that mostly pass over lines whose last loss shows them to be learnt."""

    def worthwhile_turn() -> Turn:
        while True:
            turn = turns.sample()
            loss = max(last_loss.get(part.source, 1) for part in turn.parts)
            if turns.chance(LEARNT_LINE_SHARE + 2 * loss):
                return turn

    while True:
        count = BATCH_SIZE * BATCHES_SORTED_TOGETHER
        pool = [encode(worthwhile_turn(), tokenizer) for _ in range(count)]
        pool.sort(key=lambda sample: len(sample.ids))
        groups = [pool[start : start + BATCH_SIZE] for start in range(0, count, BATCH_SIZE)]
        turns.random.shuffle(groups)
        yield from map(collate, groups)
