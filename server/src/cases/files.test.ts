import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { temporaryFolder, ULCER_FILE } from '../../test/server.ts';
import { checkCaseFiles } from './files.ts';

const source = readFileSync(ULCER_FILE, 'utf8');
const file = join(temporaryFolder(), 'draft.yaml');

function check(contents) {
  writeFileSync(file, contents);
  return checkCaseFiles([file]);
}

test.each([
  ['Go through what he is prescribed.', 'Think of ulcers.', 'gives the diagnosis away'],
  ['I felt a right fool.', 'It must be the ibuprofen.', 'gives away the key finding "nsaid"'],
  ['I have two pints on a Friday', 'I have a drink on a Friday', 'says none of: pints'],
  ['I felt a right fool.', 'I had a rash.', '"rash" is left to its default'],
  [' | No allergies.', '', 'the same fact in other words'],
  ['  caffeine:', '  coffee:', '"coffee" is not a topic'],
  ['  ct-head:', '  ct-brain:', 'not in the catalogue of tests'],
  ['hintPool: 3', 'hintPool: 9', 'hintPool'],
  ['why: He is bleeding.', 'why: Note: bleeding', 'in quotes'],
  ['I felt a right fool.', 'I felt like the #1 fool.', 'in quotes'],
  ['why: He is bleeding.', 'why: He has a bleed # and a bad one', 'in quotes'],
  ['haemoglobin: 76', 'haemoglobin: -76', 'values.haemoglobin'],
])('changing "%s" to "%s" is refused with its line', async (before, after, cause) => {
  const line = source.slice(0, source.indexOf(before)).split('\n').length;
  const { problems } = await check(source.replace(before, after));
  expect(problems.find((problem) => problem.includes(cause))).toContain(`${file}:${line}: `);
});

test('a file saved on Windows is the same case', async () => {
  const clean = await check(source);
  expect(clean.problems).toEqual([]);
  expect(await check(`\uFEFF${source.replaceAll('\n', ' \r\n')}`)).toEqual(clean);
});

test.each(['utf16le', 'latin1'])('a file in %s is refused by name', async (encoding) => {
  const { problems } = await check(Buffer.from(source.replace('Graham', 'René'), encoding));
  expect(problems).toEqual([expect.stringContaining('Save the file as UTF-8')]);
});

test.each(['', '- a list', '*alias', 'a: 1\n---\nb: 2'])('"%s" is not a case', async (contents) => {
  expect(await check(contents)).toEqual({ records: [], problems: [expect.stringContaining(file)] });
});

test.each([
  source.replaceAll('\n', '\r'),
  source.replaceAll(': ', ':\u00a0'),
  `\`\`\`yaml\n${source}\`\`\`\n`,
])('pasted text is the same case: %#', async (pasted) => {
  expect(await check(pasted)).toEqual(await check(source));
});
