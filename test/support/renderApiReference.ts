/** Formats a JSON Schema in TypeScript-like notation. */
function formatSchema(schema): string {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return alternatives.map(formatSchema).join(' | ');
  if (schema.enum) return schema.enum.map((value) => JSON.stringify(value)).join(' | ');
  if (Array.isArray(schema.type)) {
    return schema.type.map((type) => formatSchema({ ...schema, type })).join(' | ');
  }
  if (schema.type === 'array') return `[${formatSchema(schema.items ?? schema.prefixItems[0])}]`;
  if (schema.type === 'object' && schema.properties) {
    const properties = Object.entries(schema.properties).map(
      ([name, value]) =>
        `${name}${schema.required?.includes(name) ? '' : '?'}: ${formatSchema(value)}`,
    );
    return `{ ${properties.join(', ')} }`;
  }
  return (schema.type === 'string' && schema.format) || schema.type || 'any';
}

function formatContent(content): string {
  return Object.entries(content)
    .map(([mediaType, { schema }]) =>
      mediaType === 'application/json' ? formatSchema(schema) : mediaType,
    )
    .map((text) => `\`${text}\``)
    .join(', ');
}

function renderOperation(method, path, operation): string {
  const { summary, description, security, parameters = [], requestBody, responses } = operation;
  const items = [
    ...parameters.map(
      (parameter) =>
        `- \`${parameter.name}\` (${parameter.in}${parameter.required ? '' : ', optional'}) ${parameter.description ?? ''}`,
    ),
    ...(requestBody ? [`- Body: ${formatContent(requestBody.content)}`] : []),
    ...Object.entries(responses).map(([status, response]) => {
      const body = Number(status) < 400 && response.content ? formatContent(response.content) : '';
      return `- **${status}** ${response.description} ${body}`;
    }),
  ];
  return [
    `## \`${method.toUpperCase()} ${path}\``,
    [`${summary}.`, description, security && 'Needs an access token.'].filter(Boolean).join(' '),
    items.map((item) => item.trimEnd()).join('\n'),
  ].join('\n\n');
}

const INTRODUCTION = `# API

Generated from the routes' schemas by \`npm run docs:api\`. A running server has the OpenAPI document at \`/openapi.json\`.

Bodies are JSON and times are ISO 8601. Send the access token as \`Authorization: Bearer <token>\`. Every error is \`{ error: { code, message } }\`. Besides the statuses listed, a route can answer 400 to invalid input, 413 to an oversized body and 503 while the database is unavailable. [Deploying](deploy.md#limits) lists the limits.`;

export function renderApiReference(openApiDocument): string {
  const sections = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) =>
      renderOperation(method, path, operation),
    ),
  );
  return `${[INTRODUCTION, ...sections].join('\n\n')}\n`;
}
