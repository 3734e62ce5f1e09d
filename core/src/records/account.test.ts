import {expect, test} from 'vitest';
import {facilitySchema, newFacilitySchema} from './account';
import {checkInput} from './refusal';

const facility = (currency: string) => ({name: 'Hillside', timeZone: 'Asia/Seoul', currency});

test.each([' krw ', 'USD', 'AED', 'ZWG'])('%j is a currency', currency => {
  expect(newFacilitySchema.parse(facility(currency)).currency).toBe(currency.trim().toUpperCase());
});

test.each(['won', 'YEN', 'XXX', 'dollars'])('%j is not', currency => {
  expect(checkInput(newFacilitySchema, facility(currency)).problems).toEqual({currency: 'invalid'});
});

test('a stored facility reads even if its currency is not in the list', () => {
  const stored = {...facility('WON'), id: crypto.randomUUID(), createdAt: '2027-01-07T09:00:00Z'};
  expect(facilitySchema.parse(stored).currency).toBe('WON');
});
