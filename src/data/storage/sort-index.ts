import {
  deepEqual,
  getPrimaryFieldOfPrimaryKey,
  type FilledMangoQuery,
  type RxDocumentData,
  type RxJsonSchema,
  type StringKeys,
} from 'rxdb/plugins/core';

type Schema<T> = RxJsonSchema<RxDocumentData<T>>;

/** The one field that the row store indexes: that of the schema's first index, when it is a single text field. */
export function findSortField<T>(schema: Schema<T>): StringKeys<RxDocumentData<T>> | null {
  // RxDB rewrites the index 'field' to ['_deleted', 'field', primaryKey].
  const index = schema.indexes?.[0] ?? [];
  const field = index[1] as StringKeys<RxDocumentData<T>>;
  const isSingleField = index.length === 3 && index[2] === getPrimaryFieldOfPrimaryKey(schema.primaryKey);
  return isSingleField && schema.properties[field]?.type === 'string' ? field : null;
}

/** Whether `query` asks for a limited number of live documents in descending order of the sort field. */
export function canUseSortIndex<T>(schema: Schema<T>, query: FilledMangoQuery<T>): boolean {
  const sortField = findSortField(schema);
  if (!sortField || query.limit === undefined) return false;
  const descendingOrder = [
    { [sortField]: 'desc' },
    { [getPrimaryFieldOfPrimaryKey(schema.primaryKey)]: 'desc' },
  ];
  return deepEqual(query.selector, { _deleted: { $eq: false } }) && deepEqual(query.sort, descendingOrder);
}
