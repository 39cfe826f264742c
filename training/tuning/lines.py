"""Reads the topic list and the labelled lines."""

from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

ROOT = Path(__file__).resolve().parents[2]
LINES = ROOT / "training" / "lines"

# A line labelled with topics may also do one of these in passing, without saying so.
COURTESIES = ("acknowledgement", "empathy", "thanks", "summary", "explanation", "yes", "no")
STATEMENTS = (*COURTESIES, "examine", "goodbye")
ACTS = (*STATEMENTS, "say-again", "wants-answer", "out-of-role", "other-question", "unintelligible")


@dataclass(frozen=True)
class Line:
    text: str
    labels: tuple[str, ...]
    # Labels that are neither right nor wrong for this line, so the loss skips them.
    unjudged: tuple[str, ...] = ()
    last_question: str = ""
    last_answer: str = ""
    # The written line that this is a variation of.
    source: str = ""

    @property
    def asks(self) -> bool:
        return bool(self.labels) and self.labels[0] in GROUPS


def rows(path: Path) -> Iterator[tuple[str, list[str]]]:
    """Each row's tab-separated fields, with the `# heading` above it."""
    heading = ""
    for row in path.read_text(encoding="utf-8").splitlines():
        if row.startswith("#"):
            heading = row[1:].strip()
        elif row.strip():
            yield heading, row.split("\t")


def rows_in(folder: str) -> Iterator[tuple[str, list[str]]]:
    for path in sorted((LINES / folder).iterdir()):
        yield from rows(path)


GROUPS = {fields[0]: fields[1] for _, fields in list(rows(ROOT / "content" / "topics.tsv"))[1:]}
LABELS = (*GROUPS, *ACTS)


def labelled(text: str, labels: str, last_question: str = "", last_answer: str = "") -> Line:
    """Parses labels such as `onset,cough?`, where `?` marks one that is merely acceptable."""
    names = [name for name in labels.split(",") if name != "-"]
    if unknown := [name for name in names if name.rstrip("?") not in LABELS]:
        raise ValueError(f"Unknown label {unknown[0]!r} on the line {text!r}")
    required = tuple(dict.fromkeys(name for name in names if not name.endswith("?")))
    unjudged = [name[:-1] for name in names if name.endswith("?")]
    if not required:
        unjudged += STATEMENTS
    elif required[0] in GROUPS and len(text.split()) > 7:
        unjudged += COURTESIES
    return Line(text, required, tuple(unjudged), last_question, last_answer, text)


def read_listed(name: str) -> list[Line]:
    """Lines that stand under their labels as a heading."""
    return [labelled(fields[0], heading) for heading, fields in rows(LINES / name)]


def read_singles() -> list[Line]:
    return [labelled(text, labels) for _, (text, labels) in rows_in("single")]


def read_follow_ups() -> list[Line]:
    return [
        labelled(text, labels, question, answer)
        for _, (question, answer, text, labels) in rows_in("follow-ups")
    ]


def read_consultations() -> list[Line]:
    """Turns in order. A third field holds the patient's answer to that turn."""
    turns = []
    last = ("", "", "")
    for title, (text, labels, *answer) in rows_in("consultations"):
        context = last[1:] if last[0] == title else ("", "")
        turns.append(labelled(text, labels, *context))
        last = (title, text, "".join(answer))
    return turns
