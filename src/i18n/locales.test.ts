import { en } from './locales/en';
import { id } from './locales/id';
import openApiDocument from '../../server/openapi.json';

function listTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text = '') {
  return [...text.matchAll(/{{(\w+)/g)].map(([, name]) => name);
}

it('has a text for every error code of the server', () => {
  const codes = openApiDocument.components.schemas.ErrorResponse.properties.code.enum;

  expect(codes.filter(code => !(code in en.errors))).toEqual([]);
});

it('uses no placeholder in Indonesian that the English text lacks', () => {
  const englishTexts = new Map(listTexts(en));

  const mismatches = listTexts(id).filter(([key, text]) =>
    listPlaceholders(text).some(name => !listPlaceholders(englishTexts.get(key)).includes(name)),
  );

  expect(mismatches).toEqual([]);
});

it('has no plural key that ends in _other', () => {
  expect(listTexts(en).filter(([key]) => key.endsWith('_other'))).toEqual([]);
});
