import {addDays} from '@plumbline/core';
import type {Phone} from './phone';

export const dayAgo = (days: number) => addDays(new Date().toISOString().slice(0, 10), -days);

/** The birth date of someone who has been this age for half a year. */
export const bornAged = (years: number) => dayAgo(Math.round((years + 0.5) * 365.25));

/** Goes from Home to a client's fitness form. */
export async function openFitnessForm(phone: Phone, clientName: string) {
  await phone.tap('New assessment');
  await phone.row(clientName).click();
  await phone.open('Fitness test');
}
