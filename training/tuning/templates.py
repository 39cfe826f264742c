"""Makes lines from templates.tsv and words.tsv. training/README.md gives the notation."""

import re
from collections import defaultdict
from dataclasses import dataclass
from random import Random

from .lines import LINES, rows

CHOICE = re.compile(r"\(([^()]*)\)")
SLOT = re.compile(r"\{([+?]?)([a-z-]+)\}")


@dataclass(frozen=True)
class Template:
    text: str
    labels: str
    # Topics or groups, one of which the question before this one must be about.
    after: tuple[str, ...]


class Templates:
    def __init__(self, random: Random) -> None:
        self.random = random
        self.words: dict[str, list[tuple[str, list[str]]]] = defaultdict(list)
        for heading, (label, phrases) in rows(LINES / "words.tsv"):
            self.words[heading].append((label, phrases.split("|")))
        self.sections: dict[str, list[Template]] = defaultdict(list)
        for heading, (weight, text, labels, *after) in rows(LINES / "templates.tsv"):
            template = Template(text, labels, tuple(after[0].split(",")) if after else ())
            self.sections[heading] += [template] * int(weight)

    def pick(self, section: str) -> Template:
        return self.random.choice(self.sections[section])

    def fill(self, template: Template) -> tuple[str, str]:
        """One wording of the template, and its labels."""
        labels = [template.labels]
        row = -1

        def word(slot: re.Match[str]) -> str:
            nonlocal row
            sign, name = slot.groups()
            entries = self.words[name]
            # Doctors list neighbouring symptoms together, and those are the hardest to tell apart.
            near = row >= 0 and self.random.random() < 0.5
            row = row + self.random.randint(-3, 3) if near else self.random.randrange(len(entries))
            row %= len(entries)
            label, phrases = entries[row]
            if sign and label != "-":
                labels.extend(
                    part if sign == "+" else part.rstrip("?") + "?" for part in label.split(",")
                )
            return self.random.choice(phrases)

        text = template.text
        while "(" in text or "{" in text:
            while "(" in text:
                text = CHOICE.sub(lambda choice: self.random.choice(choice[1].split("|")), text)
            text = SLOT.sub(word, text)
        return " ".join(text.split()), ",".join(labels)

    def phrase(self, name: str) -> str:
        return self.random.choice(self.random.choice(self.words[name])[1])

    def symptom_names(self) -> dict[str, list[str]]:
        """The phrases that name each symptom, by which the server finds a question's subject."""
        names: dict[str, list[str]] = defaultdict(list)
        for label, phrases in self.words["symptom"] + self.words["state"] + self.words["subject"]:
            topic = label.split(",")[0]
            if topic != "-":
                names[topic] += [phrase for phrase in phrases if phrase not in names[topic]]
        return names
