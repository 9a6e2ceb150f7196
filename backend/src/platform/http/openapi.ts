import { fieldSchemas, type FieldSchema } from '@contact-center/contract/field-schema';
import type { INestApplication } from '@nestjs/common';
import { ApiProperty, DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import type { ApiPropertyOptions, OpenAPIObject } from '@nestjs/swagger';

function toProperty({ optional, input, items, ...keywords }: FieldSchema): ApiPropertyOptions {
  const nested = input ?? items?.input;
  return {
    ...keywords,
    ...(nested ? { type: nested, isArray: Boolean(items) } : { items }),
    required: !optional,
  } as ApiPropertyOptions;
}

/** Each operation's `x-access` is `public` or the lowest role that may call it. */
function describeApi(app: INestApplication): OpenAPIObject {
  for (const [prototype, fields] of fieldSchemas) {
    for (const [name, schema] of Object.entries(fields)) {
      ApiProperty(toProperty(schema))(prototype, name);
    }
  }
  const document = SwaggerModule.createDocument(
    app,
    new DocumentBuilder()
      .setTitle('Contact Center API')
      .setDescription('A list is `{items, nextCursor}`; an error is `{code, message, fields?}`.')
      .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'opaque' })
      .build(),
  );
  for (const path of Object.values(document.paths)) {
    for (const operation of Object.values(path) as Record<string, unknown>[]) {
      operation['x-access'] ??= 'agent';
      if (operation['x-access'] !== 'public') operation.security = [{ bearer: [] }];
    }
  }
  return document;
}

export function serveApiReference(app: INestApplication): void {
  let document: OpenAPIObject | undefined;
  SwaggerModule.setup('api/reference', app, () => (document ??= describeApi(app)), {
    jsonDocumentUrl: 'api/openapi.json',
    raw: ['json'],
    customSiteTitle: 'Contact Center API',
    swaggerOptions: { validatorUrl: null },
  });
}
