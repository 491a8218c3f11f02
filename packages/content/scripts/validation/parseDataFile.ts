import * as z from 'zod';

import type { Fault } from './fault';

interface ParsedFile<Value> {
  /** Undefined if there are faults. */
  value?: Value;
  faults: Fault[];
}

const identifiedItemSchema = z.object({ id: z.union([z.string().min(1), z.number()]) });

function findItemId(item: unknown): Fault['id'] {
  return identifiedItemSchema.safeParse(item).data?.id;
}

function convertIssueToFault(file: string, json: unknown, issue: z.core.$ZodIssue): Fault {
  const isList = Array.isArray(json);
  const id = findItemId(isList ? json[Number(issue.path[0])] : json);
  // The array index stays in the field path when no id identifies the item.
  const fieldPath = isList && id !== undefined ? issue.path.slice(1) : issue.path;
  const field = fieldPath.length > 0 ? z.core.toDotPath(fieldPath) : undefined;
  return { file, id, field, message: issue.message };
}

export function parseDataFile<Value>(
  file: string,
  text: string | undefined,
  schema: z.ZodType<Value>,
): ParsedFile<Value> {
  if (text === undefined) {
    return { faults: [{ file, message: 'file is missing' }] };
  }

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    return { faults: [{ file, message: `malformed JSON (${String(error)})` }] };
  }

  const result = schema.safeParse(json);
  return result.success
    ? { value: result.data, faults: [] }
    : { faults: result.error.issues.map((issue) => convertIssueToFault(file, json, issue)) };
}
