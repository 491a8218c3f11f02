import { describe, expect, it } from 'vitest';
import * as z from 'zod';

import { parseDataFile } from './parseDataFile';

const file = 'en/items.json';
const itemSchema = z.strictObject({ id: z.string(), tags: z.array(z.string()) });
const listSchema = z.array(itemSchema);

describe('parseDataFile', () => {
  it('returns the value of a valid file', () => {
    expect(parseDataFile(file, '[{"id":"a","tags":[]}]', listSchema)).toEqual({
      value: [{ id: 'a', tags: [] }],
      faults: [],
    });
  });

  it('reports a missing file', () => {
    const { faults } = parseDataFile(file, undefined, listSchema);
    expect(faults).toEqual([{ file, message: 'file is missing' }]);
  });

  it.each(['', '[{"id":"a",}]'])('reports the malformed JSON %j', (text) => {
    const { faults } = parseDataFile(file, text, listSchema);
    expect(faults[0]?.message).toMatch(/^malformed JSON \(SyntaxError: /);
  });

  it('names the id and nested field of an invalid array item', () => {
    const text = '[{"id":"a","tags":[]},{"id":"b","tags":["x",1]}]';
    const { faults } = parseDataFile(file, text, listSchema);
    expect(faults).toMatchObject([{ file, id: 'b', field: 'tags[1]' }]);
  });

  it('names the array index of an item without an id', () => {
    const { faults } = parseDataFile(file, '[{"tags":[]}]', listSchema);
    expect(faults).toMatchObject([{ id: undefined, field: '[0].id' }]);
  });

  it('names the id and field in a file that holds one item', () => {
    const { faults } = parseDataFile(file, '{"id":"a"}', itemSchema);
    expect(faults).toMatchObject([{ id: 'a', field: 'tags' }]);
  });

  it('names an unknown key in the message', () => {
    const { faults } = parseDataFile(file, '[{"id":"a","tags":[],"tag":1}]', listSchema);
    expect(faults).toEqual([{ file, id: 'a', message: 'Unrecognized key: "tag"' }]);
  });

  it('reports a top-level value of the wrong type', () => {
    const { faults } = parseDataFile(file, 'null', listSchema);
    expect(faults).toEqual([{ file, message: 'Invalid input: expected array, received null' }]);
  });
});
