"""The encoder with a low-rank adapter on every linear layer, and a label scorer on every token."""

import torch
from torch import nn
from transformers import AutoModel, PreTrainedTokenizerBase

from .batches import INDEX, Batch
from .lines import LABELS, Line

MODEL = "sentence-transformers/all-MiniLM-L6-v2"
RANK = 32


def ranking_loss(scores: torch.Tensor, right: torch.Tensor, wrong: torch.Tensor) -> torch.Tensor:
    """Pushes right labels above zero and wrong ones below, the worst offenders hardest."""

    def excess(values: torch.Tensor, counted: torch.Tensor) -> torch.Tensor:
        return nn.functional.softplus(values.masked_fill(~counted, -1e4).logsumexp(1))

    return excess(-scores, right) + excess(scores, wrong)


class Adapted(nn.Module):
    """A frozen linear layer plus the product of two thin matrices."""

    def __init__(self, layer: nn.Linear) -> None:
        super().__init__()
        self.weight, self.bias = layer.weight, layer.bias
        self.down = nn.Parameter(torch.randn(layer.in_features, RANK) / layer.in_features**0.5 / 2)
        self.up = nn.Parameter(torch.zeros(RANK, layer.out_features))

    def forward(self, inputs: torch.Tensor) -> torch.Tensor:
        flat = inputs.flatten(0, 1)
        frozen = nn.functional.linear(flat, self.weight, self.bias)
        return frozen.addmm_(flat @ self.down, self.up).unflatten(0, inputs.shape[:2])


class Network(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.bert = AutoModel.from_pretrained(
            MODEL, add_pooling_layer=False, attention_probs_dropout_prob=0
        )
        for name, parameter in self.bert.named_parameters():
            parameter.requires_grad = "LayerNorm" in name or "bias" in name or "token_type" in name
        for name, module in list(self.bert.named_modules()):
            if isinstance(module, nn.Linear):
                self.bert.set_submodule(name, Adapted(module))
        self.head = nn.Linear(self.bert.config.hidden_size, len(LABELS))

    def trained(self) -> dict[str, torch.Tensor]:
        """What training changes, under the names that the encoder's ONNX file uses."""
        return {
            name.removeprefix("bert."): parameter
            for name, parameter in self.named_parameters()
            if parameter.requires_grad
        }

    def start_at_centroids(self, lines: list[Line], tokenizer: PreTrainedTokenizerBase) -> None:
        """Points each label's scorer at the mean meaning of its lines, which saves many steps."""
        with torch.no_grad():
            for label in LABELS:
                texts = [line.text for line in lines if line.labels == (label,)][:24]
                inputs = tokenizer(texts, padding=True, return_tensors="pt")
                states = self.bert(**inputs).last_hidden_state
                self.head.weight[INDEX[label]] = states[inputs.attention_mask.bool()].mean(0)
            centred = self.head.weight - self.head.weight.mean(0)
            self.head.weight.copy_(2 * nn.functional.normalize(centred))
            self.head.bias.fill_(-8)

    def forward(self, batch: Batch) -> torch.Tensor:
        """Each part's loss. A label's score for a part is a soft maximum over its tokens."""
        states = self.bert(
            input_ids=batch.ids, token_type_ids=batch.segments, attention_mask=batch.ids != 0
        ).last_hidden_state
        by_token = self.head(states)[batch.turn_of_part]
        scores = by_token.masked_fill(~batch.in_part[..., None], -1e4).logsumexp(1)
        return ranking_loss(scores, batch.right, batch.wrong)
