"""Builds turns as people say them: lines joined, given a context, mistyped or unpunctuated."""

import re
from dataclasses import dataclass, replace
from random import Random

from . import lines
from .lines import GROUPS, Line
from .templates import Templates

# The server removes hesitations and stammers before the encoder sees a turn.
HESITATION = re.compile(r"\b(?:u+[hm]+|erm?|h?mm+(?:-hmm)?)\b[,.]*\s*")
STAMMER = re.compile(r"\b(\w[\w']*(?: [\w']+){0,2})(?:,? \1\b)+")
STANDS_ALONE = re.compile(r"\b(the|your|pain|hurt)\b|.{45}")
JOINS = ("", "", "", "and", "or", "and also", "like")
ASIDES = ("like", "you know,", "sort of", "kind of", "just", "i guess", "i mean,", "actually")
SMALL_WORDS = ("a", "an", "the", "do", "have", "is", "are", "been", "of", "to", "that", "any")
RELATIVES = {"you": "he", "your": "his", "yourself": "himself", "you're": "he's", "you've": "he's"}
AGREEMENT = {"have": "has", "do": "does", "are": "is", "were": "was"}
HISTORY_GROUPS = ("past history", "medicines", "family and social")


@dataclass(frozen=True)
class Turn:
    parts: list[Line]
    last_question: str
    last_answer: str


def tidy(text: str) -> str:
    return STAMMER.sub(r"\1", HESITATION.sub("", text.lower())).strip() or text.lower()


def unpunctuated(text: str) -> str:
    return re.sub(r"[.,?!]", "", text)


class Turns:
    def __init__(self, random: Random) -> None:
        self.random = random
        self.templates = Templates(random)
        alone = lines.read_listed("phrasings.txt") + lines.read_listed("acts.txt")
        alone += lines.read_singles()
        self.phrasings = [line for line in alone if line.asks and len(line.labels) == 1]
        self.compounds = [line for line in alone if line.asks and len(line.labels) > 1]
        self.acts = [line for line in alone if not line.asks]
        self.follow_ups = lines.read_follow_ups()
        self.consultations = lines.read_consultations()
        self.remarks = [
            line for line in self.acts if set(line.labels).intersection(lines.COURTESIES)
        ]
        self.answers = [
            line.last_answer for line in self.follow_ups + self.consultations if line.last_answer
        ]
        self.about: dict[str, list[Line]] = {}
        for line in self.phrasings:
            for key in (line.labels[0], re.split("[ ,]", GROUPS[line.labels[0]])[0]):
                self.about.setdefault(key, []).append(line)

    def written(self) -> list[Line]:
        return self.phrasings + self.acts + self.compounds + self.follow_ups + self.consultations

    def chance(self, probability: float) -> bool:
        return self.random.random() < probability

    def from_template(self, section: str) -> Line:
        template = self.templates.pick(section)
        text, labels = self.templates.fill(template)
        if not template.after:
            return replace(lines.labelled(text, labels), source=template.text + labels)
        last = self.random.choice(self.about[self.random.choice(template.after)])
        labels = labels.replace("same", last.labels[0])
        return replace(lines.labelled(text, labels, last.text), source=template.text + labels)

    def question(self) -> Line:
        return (
            self.random.choice(self.phrasings)
            if self.chance(0.65)
            else self.from_template("question")
        )

    def remark(self) -> Line:
        return self.random.choice(self.remarks) if self.chance(0.3) else self.from_template("echo")

    def main_line(self) -> Line:
        sources = (
            (32, self.question),
            (39, lambda: self.random.choice(self.consultations)),
            (4, lambda: self.random.choice(self.compounds)),
            (6, lambda: self.random.choice(self.follow_ups)),
            (4, lambda: self.from_template("follow-up")),
            (8, lambda: self.random.choice(self.acts)),
            (5, lambda: self.from_template("act")),
            (2, lambda: self.from_template("echo")),
        )
        weights, makers = zip(*sources, strict=True)
        line: Line = self.random.choices(makers, weights)[0]()
        return line

    def unrelated_question(self, line: Line) -> str:
        """A previous question that leaves the meaning of this line as it is."""
        group = GROUPS.get(line.labels[0], "") if line.labels else ""
        while True:
            last = self.random.choice(self.consultations if self.chance(0.5) else self.phrasings)
            last_groups = {GROUPS.get(label) for label in last.labels}
            says_whose = re.search(r"\b(you|your|he|she)\b", line.text.lower())
            if group == "past history" and "family-history" in last.labels and not says_whose:
                continue
            needs_subject = group.startswith("attribute") and not STANDS_ALONE.search(line.text)
            if not (needs_subject and last_groups.intersection(HISTORY_GROUPS)):
                return last.text

    def mistype(self, word: str) -> str:
        if len(word) < 4:
            return word
        at = self.random.randrange(1, len(word) - 1)
        return self.random.choice(
            (
                word[:at] + word[at + 1 :],
                word[:at] + word[at + 1] + word[at] + word[at + 2 :],
                word[:at] + self.random.choice("aeiourstn") + word[at + 1 :],
            )
        )

    def vary(self, text: str, third_person: bool) -> str:
        text = tidy(text)
        if third_person and not re.search(r"\b(he|she|his|her|him|i|me)\b", text):
            text = re.sub(r"\b(have|do|are|were) you\b", lambda m: AGREEMENT[m[1]] + " you", text)
            text = re.sub(r"[\w']+", lambda m: RELATIVES.get(m[0], m[0]), text)
            if self.chance(0.5):
                text = re.sub(r"\bhis\b", "her", re.sub(r"\bhe\b", "she", text))
        words = text.split()
        at = self.random.randrange(len(words))
        if self.chance(0.04):
            words[at] = self.mistype(words[at])
        elif len(words) > 3 and words[at] in SMALL_WORDS and self.chance(0.2):
            del words[at]
        elif len(words) > 3 and self.chance(0.1):
            words.insert(at, self.random.choice(ASIDES))
        elif len(words) > 5 and self.chance(0.05):
            words = [*words[: self.random.randint(1, 3)], *words]
        text = " ".join(words)
        return text.replace("?", ".") if self.chance(0.06) else text

    def padded(self, line: Line) -> Line:
        """The question among the empty words that people put before and after one."""
        text = line.text
        if text.endswith("?") and self.chance(0.13):
            text = f"{text[:-1]}{self.random.choice(('', ','))} {self.templates.phrase('tail')}?"
        if self.chance(0.1):
            text = f"{self.templates.phrase('lead-in')} {text}"
        return replace(line, text=text)

    def second_question(self, first: Line) -> Line:
        """Another question, or the first one again in other words."""
        again = self.chance(0.3)
        line = self.random.choice(self.about[first.labels[0]]) if again else self.question()
        return replace(line, text=f"{self.random.choice(JOINS)} {line.text}")

    def sample(self) -> Turn:
        main = self.main_line()
        asks = main.asks
        if asks and len(main.text) < 80:
            main = self.padded(main)
        parts = [main]
        if asks and len(main.text) < 80:
            if self.chance(0.14):
                parts.append(self.second_question(main))
            if self.chance(0.24):
                parts.insert(0, self.remark())
            elif self.chance(0.03):
                parts.append(self.remark())
        if self.chance(0.25 if asks else 0.1):
            at = parts.index(main)
            parts[at] = replace(
                main,
                text=f"{self.templates.phrase('opener')} {main.text}",
                unjudged=(*main.unjudged, "acknowledgement"),
            )

        last_question, last_answer = main.last_question, main.last_answer
        if not last_question and self.chance(0.3):
            last_question = self.unrelated_question(main)
        if last_question and not last_answer and self.chance(0.5):
            last_answer = self.random.choice(self.answers)

        third_person = asks and self.chance(0.06)
        parts = [replace(part, text=self.vary(part.text, third_person)) for part in parts]
        if self.chance(0.42):
            parts = [replace(part, text=unpunctuated(part.text) or part.text) for part in parts]
            last_question = unpunctuated(last_question)
        return Turn(parts, tidy(last_question), last_answer)
