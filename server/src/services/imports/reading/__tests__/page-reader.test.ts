import { afterAll, expect, it } from 'vitest';
import { createPageReader } from '../page-reader';
import { PAGE_URL } from './read-markup';

const reader = createPageReader();
afterAll(reader.close);

function readInProcess(markup, timeoutMs?) {
  const page = { url: PAGE_URL, contentType: 'text/html', body: Buffer.from(markup) };
  return reader.readPage({ page, maxModelYear: 2028 }, timeoutMs);
}

it.each([
  ['HTML', '<div>'.repeat(2000)],
  ['XML', `<?xml version="1.0"?>${'<ad>'.repeat(2000)}`],
  ['JSON', '['.repeat(100_000) + ']'.repeat(100_000)],
])('refuses deeply nested %s', async (_format, markup) => {
  await expect(readInProcess(markup)).rejects.toMatchObject({ code: 'page_too_large' });
});

it('ends a parse that would take minutes, then reads the next page', async () => {
  await expect(readInProcess('<div>'.repeat(1_000_000), 200)).rejects.toMatchObject({
    code: 'page_too_large',
  });
  const { vehicles } = await readInProcess('<p>Ford Ka 2018 R$ 39.900</p>');
  expect(vehicles).toMatchObject([{ modelYear: 2018 }]);
});
