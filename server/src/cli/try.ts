import { createInterface } from 'node:readline';
import { checkCaseFiles, findCaseFiles } from '../cases/files.ts';
import { readConfig } from '../config.ts';
import { UserError } from '../errors.ts';
import { loadModels } from '../load-models.ts';
import { ChatUnavailable } from '../models/chat.ts';
import { FRESH_MEMORY } from '../patient/memory.ts';
import type { Turn } from '../patient/turn.ts';

function describe({ answerKeys, understanding: { unsure, act } }: Turn): string {
  const notes = [
    `topics: ${answerKeys.join(', ') || 'none'}`,
    unsure && `unsure: ${unsure.topic}`,
    act,
  ];
  return notes.filter(Boolean).join('; ');
}

/** A consultation at the terminal. A draft with problems can be tried, so long as it can be read. */
export async function tryCase(file: string): Promise<void> {
  const { records, problems } = await checkCaseFiles(findCaseFiles([file]).slice(0, 1));
  const [record] = records;
  if (!record) throw new UserError(problems.join('\n'));
  for (const problem of problems) console.error(problem);

  const { patient, close } = await loadModels(readConfig(process.env), console.error);
  const uncovered = new Set<string>();
  const total = Object.keys(record.findings).length;
  let memory = FRESH_MEMORY;
  console.log(`${record.title}\n${record.briefing}\nAsk your questions. Ctrl+D ends.\n`);

  const terminal = process.stdin.isTTY ? process.stdout : undefined;
  const lines = createInterface({ input: process.stdin, output: terminal, prompt: '> ' });
  lines.prompt();
  for await (const line of lines) {
    const question = line.trim();
    if (!terminal && question) console.log(`> ${question}`);
    try {
      const turn = question ? await patient.answer(record, memory, question) : undefined;
      if (turn) console.log(`${turn.reply}\n  [${describe(turn)}]`);
      memory = turn?.memory ?? memory;
      for (const id of turn?.findingIds.filter((found) => !uncovered.has(found)) ?? []) {
        console.log(
          `  [key finding ${uncovered.add(id).size}/${total}: ${record.findings[id]?.label}]`,
        );
      }
    } catch (error) {
      if (!(error instanceof ChatUnavailable)) throw error;
      console.error(error.message);
    }
    if (terminal) lines.prompt();
  }
  await close();
}
