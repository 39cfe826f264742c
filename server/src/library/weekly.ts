import { weekStart } from '@bedside/contract';
import { and, eq, gte, inArray, not } from 'drizzle-orm';
import { takeTurns, type Db } from '../db/database.ts';
import { cases, weeklyCases } from '../db/schema/library.ts';
import { listCases } from './queries.ts';
import { nextWeeklyCase } from './rules.ts';

const WEEKS_AHEAD = 4;

/** Fills this week and the next few, replacing any case that has been withdrawn. */
function scheduleAhead(db: Db, now: Date): Promise<void> {
  return db.transaction(async (transaction) => {
    await takeTurns(transaction, 'weekly');
    const withdrawn = transaction
      .select({ id: cases.id })
      .from(cases)
      .where(eq(cases.withdrawn, true));
    await transaction
      .delete(weeklyCases)
      .where(
        and(gte(weeklyCases.weekStart, weekStart(now)), inArray(weeklyCases.caseId, withdrawn)),
      );

    const candidates = await listCases(transaction, not(cases.withdrawn));
    const schedule = await transaction.select().from(weeklyCases).orderBy(weeklyCases.weekStart);
    for (let ahead = 0; ahead <= WEEKS_AHEAD; ahead++) {
      const start = weekStart(now, ahead);
      if (schedule.some((week) => +week.weekStart === +start)) continue;
      const caseId = nextWeeklyCase(
        candidates,
        schedule.map((week) => week.caseId),
      );
      if (!caseId) return;
      schedule.push({ weekStart: start, caseId });
      await transaction.insert(weeklyCases).values({ weekStart: start, caseId });
    }
  });
}

/** This week's free case. There is one unless the library is empty. */
export async function weeklyCaseId(db: Db, now: Date): Promise<string | undefined> {
  const find = async (): Promise<string | undefined> => {
    const [week] = await db
      .select({ id: cases.id })
      .from(weeklyCases)
      .innerJoin(cases, eq(cases.id, weeklyCases.caseId))
      .where(and(eq(weeklyCases.weekStart, weekStart(now)), not(cases.withdrawn)));
    return week?.id;
  };
  return (await find()) ?? scheduleAhead(db, now).then(find);
}
