import { afterAll, expect, it } from 'vitest';
import { devIdTokenVerifier } from '../../stand-ins/id-token-verifier';
import { createTestApp } from '../../testing/test-app';
import { buildOpenApiDocument } from '../build-document';

const testApp = await createTestApp({ idTokenVerifier: devIdTokenVerifier });
afterAll(testApp.close);
const document = await buildOpenApiDocument(testApp);
const documentText = `${JSON.stringify(document, null, 2)}\n`;

it('matches docs/openapi.json; regenerate it with `npm run generate:openapi`', async () => {
  await expect(documentText).toMatchFileSnapshot('../../../docs/openapi.json');
});

it('has a summary for every operation and a target for every reference', () => {
  const operations = Object.values(document.paths).flatMap(Object.values);
  expect(operations.filter((operation) => !operation.summary)).toEqual([]);
  const referencedNames = documentText.match(/(?<="\$ref": "#\/components\/schemas\/)\w+/g);
  expect(referencedNames).toHaveLength(documentText.match(/"\$ref"/g).length);
  expect(Object.keys(document.components.schemas)).toEqual(expect.arrayContaining(referencedNames));
});
