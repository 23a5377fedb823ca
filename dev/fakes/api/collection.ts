import {createErrorResponse} from './responses';

const collections: unknown[][] = [];

/** Returns an array that is emptied before each test. */
export function createCollection<Item>(): Item[] {
  const items: Item[] = [];
  collections.push(items);
  return items;
}

export function clearCollections(): void {
  collections.forEach(items => items.splice(0));
}

/** Throws a 404 response, which msw sends, when no record has `id`. */
export function getRecord<Item extends {id: string}>(
  records: Item[],
  id: string,
): Item {
  const record = records.find(candidate => candidate.id === id);
  if (record === undefined) {
    throw createErrorResponse(404, 'not_found');
  }
  return record;
}

export function addRecord<Item>(records: Item[], record: Item): Item {
  records.push(record);
  return record;
}

export function removeRecord<Item extends {id: string}>(
  records: Item[],
  id: string,
): void {
  records.splice(records.indexOf(getRecord(records, id)), 1);
}

/** Keeps the records whose `fields` match the parameters of the same names in `query`. */
export function filterRecords<Item>(
  records: Item[],
  query: URLSearchParams,
  fields: Array<keyof Item & string>,
): Item[] {
  return records.filter(record =>
    fields.every(
      field =>
        !query.has(field) ||
        query.getAll(field).includes(String(record[field])),
    ),
  );
}
