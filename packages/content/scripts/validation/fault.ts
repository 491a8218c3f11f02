export interface ItemLocation {
  /** Path relative to the data directory, such as `en/quotes/02.json`. */
  file: string;
  /** Undefined if the fault is not inside an item that has an id. */
  id?: string | number;
}

export interface Fault extends ItemLocation {
  /** Undefined if the fault concerns the whole file or item. */
  field?: string;
  message: string;
}

export function createFault({ file, id }: ItemLocation, field: string, message: string): Fault {
  return { file, id, field, message };
}

/** Compares as JSON, so the order of array elements matters. */
export function checkFieldValue(
  location: ItemLocation,
  field: string,
  actual: unknown,
  expected: unknown,
): Fault[] {
  const actualJson = JSON.stringify(actual);
  const expectedJson = JSON.stringify(expected);
  return actualJson === expectedJson
    ? []
    : [createFault(location, field, `is ${actualJson}, expected ${expectedJson}`)];
}

export function formatLocation({ file, id }: ItemLocation, field?: string): string {
  const idLabel = id === undefined ? '' : `, id ${id}`;
  const fieldLabel = field === undefined ? '' : `, field ${field}`;
  return `${file}${idLabel}${fieldLabel}`;
}

export function formatFault(fault: Fault): string {
  return `${formatLocation(fault, fault.field)}: ${fault.message}`;
}
