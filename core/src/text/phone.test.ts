import { getCountries, getExampleNumber } from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';
import { expect, test } from 'vitest';
import { readPhone } from './phone.ts';

test("each country's mobile number is the same in national form, with its +, and after losing it", () => {
  const misread = getCountries().flatMap((country) => {
    const example = getExampleNumber(country, examples);
    const spellings = [example.formatNational(), example.number, example.number.slice(1)];
    return spellings.filter((typed) => readPhone(typed, country) !== example.number);
  });
  expect(misread).toEqual([]);
});

test.each([
  ['DE', '491712345679', '+491712345679'],
  ['DE', '0491 712345', '+49491712345'],
  ['DE', '491712345', '+49491712345'],
  ['IN', '9198765432', '+919198765432'],
  ['IT', '393 123 4567', '+393931234567'],
  ['BR', '55 99123 4567', '+5555991234567'],
])("in %s, %s starts with the country's code and is %s", (country, typed, number) =>
  expect(readPhone(typed, country)).toBe(number),
);
