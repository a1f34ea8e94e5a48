import { createTestApp } from '@tabelou/dev/testing/test-app';
import { afterAll, expect, it } from 'vitest';

const { app, close } = await createTestApp();
afterAll(close);

async function searchCities(q) {
  return (await app.inject({ url: '/cities', query: { q } })).json().items;
}

it.each([
  ['sao pau', 'São Paulo', 'SP'],
  ['FLORIANÓPOLIS', 'Florianópolis', 'SC'],
  ['Bom Jesus - RS', 'Bom Jesus', 'RS'],
  ['ji parana', 'Ji-Paraná', 'RO'],
  ['santa barbara d’oeste', "Santa Bárbara d'Oeste", 'SP'],
  ['rio', 'Rio Branco', 'AC'],
  ['itu', 'Itu', 'SP'],
  ['Campinas/SP', 'Campinas', 'SP'],
  ['UBERLÂNDIA (MG)', 'Uberlândia', 'MG'],
])('finds %j first', async (q, name, state) => {
  expect((await searchCities(q))[0]).toMatchObject({ name, state });
});

it.each([
  [-23.5, -53.73, 'PR', 'Alto Paraíso'],
  [-24.82, -49.26, 'PR', 'Cerro Azul'],
  [-7.83, -50.04, 'PA', "Pau d'Arco"],
  [-25.43, -49.27, 'PR', 'Curitiba'],
])('finds the city at %d, %d', async (lat, lng, state, name) => {
  const response = await app.inject(`/cities/nearest?lat=${lat}&lng=${lng}`);
  expect(response.json()).toMatchObject({ name, state });
});

it("prefers the geocoder's city, if it is nearby, to the nearest centre", async () => {
  const findCityName = async (name) =>
    (await app.inject(`/cities/nearest?lat=-23.601&lng=-46.72&name=${name}`)).json().name;
  expect(await findCityName('Sao Paulo')).toBe('São Paulo');
  expect(await findCityName('Manaus')).toBe('Taboão da Serra');
});

it('finds no city for a point outside Brazil', async () => {
  expect((await app.inject('/cities/nearest?lat=38.7&lng=-9.1')).statusCode).toBe(404);
});

it('names the malformed field', async () => {
  const response = await app.inject('/cities/nearest?lat=&lng=500');
  expect(response.statusCode).toBe(400);
  expect(response.json().fields).toEqual({ lat: 'invalid', lng: 'too_big' });
});
