import { Competency, type AttemptDigest, type Insights } from '@bedside/contract';
import { TOPIC_LINES } from '../patient/stock-lines.ts';
import type { TopicOutcomes } from './digest.ts';

/** Topics are counted over this many of the latest scored attempts. */
export const RECENT_ATTEMPTS = 50;
const TREND_LENGTH = 12;
const TOPICS_SHOWN = 5;

export interface Scored {
  digest: AttemptDigest;
  topics: TopicOutcomes;
}

/** `recent` is newest first. */
export function trendsOf(recent: Scored[]): Insights['trends'] {
  const oldestFirst = recent.slice(0, TREND_LENGTH).reverse();
  return Competency.options.map((competency) => ({
    competency,
    scores: oldestFirst.flatMap(
      ({ digest }) => digest.scores.find((score) => score.competency === competency)?.score ?? [],
    ),
  }));
}

export function mostMissedTopics(recent: Scored[]): Insights['missedTopics'] {
  const tallies = new Map<string, Insights['missedTopics'][number]>();
  for (const [topic, uncovered] of recent.flatMap(({ topics }) => Object.entries(topics))) {
    const name = TOPIC_LINES.get(topic)?.name;
    if (!name) continue;
    const { missed = 0, of = 0 } = tallies.get(topic) ?? {};
    tallies.set(topic, { name, missed: missed + Number(!uncovered), of: of + 1 });
  }
  return [...tallies.values()]
    .filter(({ missed }) => missed > 0)
    .sort((a, b) => b.missed - a.missed || a.of - b.of)
    .slice(0, TOPICS_SHOWN);
}
