import { isMap, isNode, isScalar, LineCounter, parseDocument, visit, type Document } from 'yaml';
import type { z } from 'zod';
import { checkAnswers } from './checks/answers.ts';
import { checkDebrief } from './checks/debrief.ts';
import { checkFindings } from './checks/findings.ts';
import { checkSecrecy } from './checks/secrecy.ts';
import { checkWorkUp } from './checks/work-up.ts';
import type { Path, Problem } from './problem.ts';
import { Case } from './schema.ts';

export interface LineProblem {
  line: number;
  message: string;
}

export interface ParsedCase {
  /** Present when the file has the shape of a case, whatever its other problems. */
  record?: Case;
  problems: LineProblem[];
  locate(problem: Problem): LineProblem;
}

const CHECKS = [checkAnswers, checkFindings, checkSecrecy, checkWorkUp, checkDebrief];

/** Where `path` starts in the file, or else the nearest thing above it that is there. */
function offsetOf(document: Document, path: Path): number {
  if (!path.length) return 0;
  const parent = document.getIn(path.slice(0, -1), true);
  const node = isMap(parent)
    ? parent.items.find(({ key }) => isScalar(key) && String(key.value) === path.at(-1))?.key
    : document.getIn(path, true);
  return (isNode(node) ? node.range?.[0] : undefined) ?? offsetOf(document, path.slice(0, -1));
}

function problemsOf(issue: z.core.$ZodIssue): Problem[] {
  const path = issue.path as Path;
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => ({ path: [...path, key], message: 'There is no such field.' }));
  }
  return [{ path, message: (issue.code === 'invalid_key' ? issue.issues[0]! : issue).message }];
}

/** Where ` #` follows unquoted prose. YAML would drop the rest of the line without a word. */
function offsetOfCutText(document: Document, source: string): number | undefined {
  let offset: number | undefined;
  visit(document, {
    Scalar(_, { type, value, range }) {
      const [, end = 0] = range ?? [];
      const isProse = type === 'PLAIN' && String(value).split(' ').length > 3;
      if (isProse && /^[ \t]+#/.test(source.slice(end, end + 20))) offset ??= end;
    },
  });
  return offset;
}

/** Reads the text of one case file and applies every check that needs no model. */
export function parseCase(saved: string): ParsedCase {
  // Text pasted from a document or a web page brings these with it. Line numbers are kept.
  const source = saved
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u00a0', ' ')
    .replace(/^```\w*$/gm, '');
  const lineCounter = new LineCounter();
  const document = parseDocument(source, { lineCounter, prettyErrors: false });
  const lineAt = (offset: number): number => lineCounter.linePos(offset).line;
  const locate = ({ path, message }: Problem): LineProblem => ({
    line: lineAt(offsetOf(document, path)),
    message: path.length ? `${path.join('.')}: ${message}` : message,
  });

  const [syntaxError] = document.errors;
  if (syntaxError) {
    const advice =
      syntaxError.code === 'BLOCK_AS_IMPLICIT_KEY' ? ' Put text that holds ": " in quotes.' : '';
    const message = `${syntaxError.message}.${advice}`;
    return { problems: [{ line: lineAt(syntaxError.pos[0]), message }], locate };
  }
  const cutAt = offsetOfCutText(document, source);
  if (cutAt) {
    const message = 'Put text that holds " #", or that a comment follows, in quotes.';
    return { problems: [{ line: lineAt(cutAt), message }], locate };
  }
  let contents: unknown;
  try {
    contents = document.toJS();
  } catch (error) {
    return { problems: [{ line: 1, message: (error as Error).message }], locate };
  }
  const { data: record, error } = Case.safeParse(contents, {
    error: ({ input }) => (input === undefined ? 'This is missing.' : undefined),
  });
  const problems = error
    ? error.issues.flatMap(problemsOf)
    : CHECKS.flatMap((check) => [...check(record)]);
  return { record, problems: problems.map(locate), locate };
}
