"""Turns into tensors, in batches of similar length so that little work is spent on padding."""

from collections.abc import Iterator
from dataclasses import dataclass

import torch
from transformers import PreTrainedTokenizerBase

from .lines import LABELS
from .turns import Turn, Turns

BATCH_SIZE = 32
BATCHES_SORTED_TOGETHER = 24
# How much of the last exchange a turn sees. The server reads these from the weights.
CONTEXT = {"questionUpTo": 30, "lastQuestion": 18, "answerUpTo": 16, "lastAnswer": 10}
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
    turn_of_part: torch.Tensor
    in_part: torch.Tensor
    right: torch.Tensor
    wrong: torch.Tensor


def encode(turn: Turn, tokenizer: PreTrainedTokenizerBase) -> Encoded:
    def tokens(text: str) -> list[int]:
        return list(tokenizer.backend_tokenizer.encode(text, add_special_tokens=False).ids)

    ids, spans = [tokenizer.cls_token_id], []
    for part in turn.parts:
        start = len(ids)
        ids += tokens(part.text)
        spans.append((start, len(ids)))
    length = len(ids) - 1
    ids.append(tokenizer.sep_token_id)
    if turn.last_question and length <= CONTEXT["questionUpTo"]:
        ids += [*tokens(turn.last_question)[-CONTEXT["lastQuestion"] :], tokenizer.sep_token_id]
        if length <= CONTEXT["answerUpTo"]:
            ids += tokens(turn.last_answer)[: CONTEXT["lastAnswer"]]
    return Encoded(turn, ids, spans)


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
    right = torch.zeros(len(parts), len(LABELS), dtype=torch.bool)
    wrong = torch.ones_like(right)
    for index, (_, part, _) in enumerate(parts):
        right[index, [INDEX[label] for label in part.labels]] = True
        wrong[index, [INDEX[label] for label in part.labels + part.unjudged]] = False
    return Batch(
        ids=ids,
        segments=(position > separator[:, None]).long(),
        turn_of_part=torch.tensor([row for row, _, _ in parts]),
        in_part=torch.stack([(position >= start) & (position < end) for *_, (start, end) in parts]),
        right=right,
        wrong=wrong,
    )


def batches(turns: Turns, tokenizer: PreTrainedTokenizerBase) -> Iterator[Batch]:
    while True:
        count = BATCH_SIZE * BATCHES_SORTED_TOGETHER
        pool = [encode(turns.sample(), tokenizer) for _ in range(count)]
        pool.sort(key=lambda sample: len(sample.ids))
        groups = [pool[start : start + BATCH_SIZE] for start in range(0, count, BATCH_SIZE)]
        turns.random.shuffle(groups)
        yield from map(collate, groups)
