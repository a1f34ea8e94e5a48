import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildFipeCode,
  getBusinessDate,
  isValidFipeCode,
  normalizePhone,
  normalizeWebAddress,
  parseFuel,
  parseModelYear,
  parseTypedDate,
  parseTypedNumber,
} from '../../index';

describe('parseTypedNumber', () => {
  it.each([
    ['R$ 89.900,00', 89_900],
    ['R$\u00a056.990', 56_990],
    ['89.900', 89_900],
    ['89900', 89_900],
    ['89,900.50', 89_900.5],
    ['89 900', 89_900],
    ['233000.00', 233_000],
    ['42900.00 BRL', 42_900],
    ['45 mil km', 45_000],
    ['45,5 MIL', 45_500],
    ['45km', 45],
    ['45k', 45_000],
    ['1,2 milhão', 1_200_000],
    ['50.387 km |', 50_387],
    ['0 Km', 0],
    ['Consulte', null],
    ['Não informada', null],
    [' ', null],
  ])('reads %j as %j', (text, value) => {
    expect(parseTypedNumber(text)).toEqual({ value });
  });

  it.each(['abc', '-5', '60x 1.200', '1.2.3', '89.900.00', '0.900', '1e5', '12345,678'])(
    'refuses %j',
    (text) => expect(parseTypedNumber(text)).toEqual({ value: null, error: 'invalid' }),
  );

  it('reports a grouped number with a multiplier as ambiguous', () => {
    expect(parseTypedNumber('1,250 mil').error).toBe('ambiguous');
  });

  it('reads back any amount formatted for pt-BR or en', () => {
    fc.assert(
      fc.property(fc.nat(2_000_000_000), fc.constantFrom('pt-BR', 'en'), (centavos, locale) => {
        const value = centavos / 100;
        for (const options of [{}, { style: 'currency', currency: 'BRL' }]) {
          expect(parseTypedNumber(value.toLocaleString(locale, options))).toEqual({ value });
        }
      }),
    );
  });

  it('never returns NaN or a negative number', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[0-9., R$kmil-]{0,12}$/), (text) => {
        expect(parseTypedNumber(text).value ?? 0).toBeGreaterThanOrEqual(0);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('parseModelYear', () => {
  it.each([
    ['2020', 2020],
    ['2019/2020', 2020],
    ['19/20', 2020],
    ['2019 / 20', 2020],
    ['99/00', 2000],
    ['2023/2024 |', 2024],
    ['2.020', 2020],
    ['', null],
  ])('reads %j as %j', (text, value) => expect(parseModelYear(text)).toEqual({ value }));

  it.each([
    ['2015/2020', 'ambiguous'],
    ['2020/2019', 'ambiguous'],
    ['202', 'invalid'],
    ['2000 km', 'invalid'],
  ])('refuses %j as %s', (text, error) => expect(parseModelYear(text).error).toBe(error));
});

describe('parseTypedDate', () => {
  it.each([
    '05/03/2026',
    '5/3/26',
    '05.03.2026',
    '05032026',
    '2026-03-05',
    '2026-03-05 00:00:00',
    '5 de março de 2026',
    '05-MAR-26',
    'March 5, 2026',
  ])('reads %j', (text) => expect(parseTypedDate(text)).toEqual({ value: '2026-03-05' }));

  it.each(['31/02/2026', '03/25/2026', '5 de foo de 2026', 'ontem'])('refuses %j', (text) => {
    expect(parseTypedDate(text).error).toBe('invalid');
  });

  it('reads back any date formatted for pt-BR', () => {
    const dates = fc.date({ min: new Date(1990, 0), max: new Date(2040, 0), noInvalidDate: true });
    fc.assert(
      fc.property(dates, fc.constantFrom('short', 'medium', 'long'), (date, dateStyle) => {
        const text = date.toLocaleDateString('pt-BR', { dateStyle, timeZone: 'UTC' });
        expect(parseTypedDate(text).value).toBe(date.toISOString().slice(0, 10));
      }),
    );
  });
});

describe('isValidFipeCode', () => {
  it('accepts exactly one check digit per code', () => {
    expect(['009164-2', '005024-5', '001494-0'].every(isValidFipeCode)).toBe(true);
    fc.assert(
      fc.property(fc.stringMatching(/^\d{6}$/), (digits) => {
        const candidates = [...'0123456789'].map((checkDigit) => `${digits}-${checkDigit}`);
        expect(candidates.filter(isValidFipeCode)).toEqual([buildFipeCode(digits)]);
      }),
    );
  });
});

it.each([
  ['Bi-Combustível', 'flex'],
  ['GNV + Álcool', 'ethanol'],
  ['Gás Natural', 'natural_gas'],
  ['Hibrido (combustão + elétrico)', 'hybrid'],
  ['GASOLINA', 'gasoline'],
  ['Ver Opcionais', null],
])('parseFuel reads %j as %j', (text, expected) => expect(parseFuel(text)).toBe(expected));

it.each([
  ['(11) 98765-4321', '+5511987654321'],
  ['+55 41 3333 4444', '+554133334444'],
  ['011987654321', '+5511987654321'],
  ['98765-4321', null],
  ['+1 212 555 0100', null],
])('normalizePhone reads %j as %j', (text, expected) =>
  expect(normalizePhone(text)).toBe(expected),
);

it.each([
  ['loja.example/estoque', 'https://loja.example/estoque'],
  [' HTTP://Loja.Example ', 'https://loja.example/'],
  ['localhost:8445', 'https://localhost:8445/'],
  ['javascript:alert(1)', null],
  ['ftp://loja.example', null],
  ['https://user:password@loja.example', null],
  ['minha loja', null],
])('normalizeWebAddress reads %j as %j', (text, expected) => {
  expect(normalizeWebAddress(text)).toBe(expected);
});

it('getBusinessDate changes at midnight in São Paulo', () => {
  expect(getBusinessDate(new Date('2027-01-01T02:59:59Z'))).toBe('2026-12-31');
  expect(getBusinessDate(new Date('2027-01-01T03:00:00Z'))).toBe('2027-01-01');
});
