"""Tunes the question encoder on training/lines and writes the weights that the server loads."""

import argparse
import json
import re
import time
from collections import Counter
from pathlib import Path
from random import Random

import torch
from safetensors.torch import load_file, save_file
from transformers import AutoTokenizer

from tuning.batches import CONTEXT, batches
from tuning.lines import LABELS, ROOT
from tuning.network import MODEL, Network
from tuning.turns import Turns

WARM_UP_STEPS = 100
REPORT_EVERY = 250


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--steps", type=int, default=16000)
    parser.add_argument("--rate", type=float, default=1.2e-3, help="the peak learning rate")
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--threads", type=int, default=2)
    parser.add_argument("--start-from", type=Path, help="earlier weights, with the same topics")
    parser.add_argument(
        "--out", type=Path, default=ROOT / "server" / "weights" / "questions.safetensors"
    )
    return parser.parse_args()


def vocabulary(turns: Turns) -> list[str]:
    """The words of the lines, commonest first, towards which the server corrects typos."""
    texts = [line.text for line in turns.written()]
    for entries in turns.templates.words.values():
        texts += [phrase for _, phrases in entries for phrase in phrases]
    counts = Counter(re.findall(r"[a-z]{3,}", " ".join(texts).lower()))
    return [word for word, _ in counts.most_common()]


def save(network: Network, turns: Turns, path: Path) -> None:
    notes = {
        "labels": LABELS,
        "context": CONTEXT,
        "symptomNames": turns.templates.symptom_names(),
        "vocabulary": vocabulary(turns),
    }
    tensors = {name: value.detach().bfloat16() for name, value in network.trained().items()}
    path.parent.mkdir(parents=True, exist_ok=True)
    save_file(tensors, path, metadata={"notes": json.dumps(notes, separators=(",", ":"))})


def main() -> None:
    arguments = parse_arguments()
    torch.set_num_threads(arguments.threads)
    torch.set_flush_denormal(True)
    torch.manual_seed(arguments.seed)
    turns = Turns(Random(arguments.seed))
    tokenizer = AutoTokenizer.from_pretrained(MODEL)
    network = Network()
    if arguments.start_from:
        for name, value in load_file(arguments.start_from).items():
            network.trained()[name].data.copy_(value)
    else:
        network.start_at_centroids(turns.written(), tokenizer)

    parameters = list(network.trained().values())
    optimiser = torch.optim.AdamW(
        parameters, arguments.rate, betas=(0.9, 0.99), weight_decay=0.01, fused=True
    )
    schedule = torch.optim.lr_scheduler.LambdaLR(
        optimiser, lambda step: min(1, (step + 1) / WARM_UP_STEPS) * (1 - step / arguments.steps)
    )
    started, total = time.monotonic(), 0.0
    for step, batch in zip(range(1, arguments.steps + 1), batches(turns, tokenizer), strict=False):
        loss = network(batch)
        loss.backward()
        torch.nn.utils.clip_grad_norm_(parameters, 1)
        optimiser.step()
        optimiser.zero_grad()
        schedule.step()
        total += loss.item()
        if step % REPORT_EVERY == 0:
            seconds = time.monotonic() - started
            print(f"step {step}: loss {total / REPORT_EVERY:.3f} after {seconds:.0f} s", flush=True)
            total = 0.0
            save(network, turns, arguments.out)
    save(network, turns, arguments.out)


if __name__ == "__main__":
    main()
