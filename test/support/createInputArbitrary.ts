import fc from 'fast-check';

const EDGE_CASE_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  "'; --",
  '__proto__',
  '-1',
  '1e999',
  '9'.repeat(30),
  '0000-00-00T00:00:00Z',
  'a.b.c',
  'x'.repeat(5000),
];

/** Generates values for a JSON Schema: mostly of the right type, and sometimes of any type. */
export function createInputArbitrary(schema, knownIds: string[]): fc.Arbitrary<unknown> {
  const id = fc.oneof(fc.constantFrom(...knownIds), fc.uuid());
  const text = fc.oneof(fc.constantFrom(...EDGE_CASE_STRINGS), fc.string({ unit: 'binary' }), id);

  function createTypedArbitrary(node): fc.Arbitrary<unknown> {
    const alternatives = node.anyOf ?? node.oneOf;
    if (alternatives) return fc.oneof(...alternatives.map(createTypedArbitrary));
    if (node.enum) return fc.constantFrom(...node.enum);
    if (node.format === 'uuid') return id;
    if (node.format === 'email') return fc.constant('nobody@example.com');
    if (node.format === 'date-time')
      return fc
        .date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
        .map((date) => date.toISOString());
    if (node.type === 'array') return fc.array(createNodeArbitrary(node.items), { maxLength: 4 });
    if (node.type === 'boolean') return fc.boolean();
    if (node.type === 'number' || node.type === 'integer')
      return fc.oneof(fc.maxSafeInteger(), fc.double());
    if (!node.properties) return text;
    const entries = Object.entries(node.properties).map(([name, property]) => [
      name,
      createNodeArbitrary(property),
    ]);
    return fc.record(Object.fromEntries(entries), { requiredKeys: node.required ?? [] });
  }

  function createNodeArbitrary(node): fc.Arbitrary<unknown> {
    return fc.oneof(
      { arbitrary: createTypedArbitrary(node), weight: 12 },
      text,
      fc.jsonValue({ maxDepth: 2 }),
    );
  }

  return createNodeArbitrary(schema);
}
