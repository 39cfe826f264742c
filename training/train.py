"""Trains question understanding on training/lines and writes the weights that the server loads."""

import argparse
import json
import re
import time
from collections import Counter
from collections.abc import Callable
from itertools import islice
from pathlib import Path
from random import Random
from statistics import fmean

import torch
from safetensors.torch import load_file, save
from transformers import AutoTokenizer, PreTrainedTokenizerBase

from tuning.batches import CONTEXT, batches
from tuning.lines import LABELS, ROOT
from tuning.network import MODEL, Network
from tuning.ngrams import train_ngrams
from tuning.turns import Turns

WARM_UP_STEPS = 100
SAVE_EVERY = 250


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--steps", type=int, default=20000, help="batches for the adapter")
    parser.add_argument("--rate", type=float, default=1e-3, help="the peak learning rate")
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--threads", type=int, default=2)
    parser.add_argument(
        "--start-from",
        type=Path,
        nargs="+",
        help="an earlier adapter with the same topics, or several branches of one to average",
    )
    parser.add_argument("--only", choices=["adapter", "ngrams"], help="train one model of the two")
    parser.add_argument("--out", type=Path, default=ROOT / "server" / "weights")
    return parser.parse_args()


def vocabulary(turns: Turns) -> list[str]:
    """The words of the lines, commonest first, towards which the server corrects typos."""
    texts = [line.text for line in turns.written()]
    for entries in turns.templates.words.values():
        texts += [phrase for _, phrases in entries for phrase in phrases]
    counts = Counter(re.findall(r"[a-z]{3,}", " ".join(texts).lower()))
    return [word for word, _ in counts.most_common()]


def write(path: Path, tensors: dict[str, torch.Tensor], **notes: object) -> None:
    metadata = {"notes": json.dumps({"labels": LABELS, **notes}, separators=(",", ":"))}
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(save(tensors, metadata))


def train_adapter(
    turns: Turns,
    tokenizer: PreTrainedTokenizerBase,
    arguments: argparse.Namespace,
    keep: Callable[[dict[str, torch.Tensor]], None],
) -> None:
    network = Network()
    if arguments.start_from:
        earlier = [load_file(path) for path in arguments.start_from]
        for name, parameter in network.trained().items():
            parameter.data.copy_(torch.stack([each[name].float() for each in earlier]).mean(0))
    else:
        network.start_at_centroids(turns.written(), tokenizer)
    network.train()

    parameters = list(network.trained().values())
    optimiser = torch.optim.AdamW(
        parameters, arguments.rate, betas=(0.9, 0.99), weight_decay=0.01, fused=True
    )
    schedule = torch.optim.lr_scheduler.LambdaLR(
        optimiser, lambda step: min(1, (step + 1) / WARM_UP_STEPS) * (1 - step / arguments.steps)
    )
    started = time.monotonic()
    recent: list[float] = []
    last_loss: dict[str, float] = {}
    for step, batch in enumerate(islice(batches(turns, tokenizer, last_loss), arguments.steps), 1):
        losses = network(batch)
        last_loss.update(zip(batch.sources, losses.tolist(), strict=True))
        losses.mean().backward()
        torch.nn.utils.clip_grad_norm_(parameters, 1)
        optimiser.step()
        optimiser.zero_grad()
        schedule.step()
        recent.append(losses.mean().item())
        if step % SAVE_EVERY == 0 or step == arguments.steps:
            seconds = time.monotonic() - started
            print(f"step {step}: loss {fmean(recent):.3f} after {seconds:.0f} s", flush=True)
            recent.clear()
            keep({name: value.detach().bfloat16() for name, value in network.trained().items()})


def main() -> None:
    arguments = parse_arguments()
    torch.set_num_threads(arguments.threads)
    torch.set_flush_denormal(True)
    torch.manual_seed(arguments.seed)
    tokenizer = AutoTokenizer.from_pretrained(MODEL)

    if arguments.only != "adapter":
        turns = Turns(Random(arguments.seed))
        write(
            arguments.out / "ngrams.safetensors",
            train_ngrams(turns, tokenizer),
            symptomNames=turns.templates.symptom_names(),
            vocabulary=vocabulary(turns),
        )
    if arguments.only != "ngrams":
        path = arguments.out / "adapter.safetensors"
        turns = Turns(Random(arguments.seed))
        train_adapter(
            turns, tokenizer, arguments, lambda tensors: write(path, tensors, context=CONTEXT)
        )


if __name__ == "__main__":
    main()
