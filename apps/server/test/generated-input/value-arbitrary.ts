import * as fc from 'fast-check';
import * as v from 'valibot';
import { EDGE_VALUES, TYPICAL_VALUES, TYPICAL_VALUES_BY_FIELD } from './sample-values.ts';

/** Takes [weight, values] pairs, and skips those without values. */
export function pickWeighted(...groups) {
  const choices = groups
    .filter(([, values]) => values.length > 0)
    .map(([weight, values]) => ({ weight, arbitrary: fc.constantFrom(...values) }));
  return fc.oneof(...choices);
}

function listBoundaryValues({ type, requirement, pipe = [] }) {
  if (type === 'min_value' || type === 'max_value') return [requirement];
  if (type === 'max_length') return ['a'.repeat(requirement)];
  return pipe.flatMap(listBoundaryValues);
}

function createScalarArbitrary(schema, fieldName, { listIds, allowsEdgeValue }) {
  const filterValid = (values) => values.filter((value) => v.is(schema, value));
  const candidateLists = [listIds(fieldName), TYPICAL_VALUES_BY_FIELD[fieldName] ?? [], TYPICAL_VALUES];
  const typicalValues = candidateLists.map(filterValid).find((values) => values.length > 0) ?? TYPICAL_VALUES;
  if (!allowsEdgeValue) return fc.constantFrom(...typicalValues);
  const validEdgeValues = filterValid([...EDGE_VALUES, ...listBoundaryValues(schema)]);
  return pickWeighted([3, typicalValues], [3, validEdgeValues], [1, EDGE_VALUES]);
}

/** Allows an edge value in one field at a time, so that the other fields do not get the request rejected. */
export function createObjectArbitrary(entries, { listIds, allowsEdgeValue }) {
  function createRecord(edgeFieldName) {
    const fields = Object.entries(entries).map(([name, schema]) => [
      name,
      createValueArbitrary(schema, name, { listIds, allowsEdgeValue: name === edgeFieldName }),
    ]);
    return fc.record(Object.fromEntries(fields));
  }
  const edgeFieldNames = allowsEdgeValue ? Object.keys(entries) : [];
  return fc.oneof(...[null, ...edgeFieldNames].map(createRecord));
}

/**
 * Generates near-valid values for a valibot schema, most of which pass validation and so reach the service.
 * `options.listIds(fieldName)` returns the ids of existing rows that the field can reference.
 */
export function createValueArbitrary(schema, fieldName, options) {
  const createChild = (childSchema) => createValueArbitrary(childSchema, fieldName, options);
  if (schema.entries) return createObjectArbitrary(schema.entries, options);
  switch (schema.type) {
    case 'optional':
      return fc.option(createChild(schema.wrapped), { nil: undefined, freq: 2 });
    case 'nullable':
    case 'nullish':
      return fc.option(createChild(schema.wrapped));
    case 'array':
      return fc.array(createChild(schema.item), { maxLength: 3 });
    case 'tuple':
      return fc.tuple(...schema.items.map(createChild));
    case 'record':
      return fc.dictionary(fc.uuid(), createChild(schema.value), { maxKeys: 3 });
    case 'union':
    case 'variant':
      return fc.oneof(...schema.options.map(createChild));
    case 'picklist':
      return pickWeighted([20, schema.options], [1, EDGE_VALUES]);
    case 'literal':
      return fc.constant(schema.literal);
    default:
      return createScalarArbitrary(schema, fieldName, options);
  }
}
