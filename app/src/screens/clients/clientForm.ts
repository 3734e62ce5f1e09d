import {
  checkInput,
  clientProblems,
  daySchema,
  newClientSchema,
  type Checked,
  type Client,
  type Day,
  type Sex,
} from '@plumbline/core';
import type {z} from 'zod';

const formSchema = newClientSchema.omit({referenceSex: true}).required({firstRegisteredAt: true});

export interface ClientFormValues {
  name: string;
  birthDate: string;
  sex: Sex | null;
  phone: string;
  firstRegisteredAt: string;
  chartNotes: string;
  guardianName: string;
  consent: boolean;
}

export function formValuesOf(client: Partial<Client>, today: Day): ClientFormValues {
  return {
    name: client.name ?? '',
    birthDate: client.birthDate ?? '',
    sex: client.sex ?? null,
    phone: client.phone ?? '',
    firstRegisteredAt: client.firstRegisteredAt ?? today,
    chartNotes: client.chartNotes ?? '',
    guardianName: client.guardianName ?? '',
    consent: client.consent ?? false,
  };
}

export function checkClientForm(
  values: ClientFormValues,
  today: Day,
): Checked<z.infer<typeof formSchema>> {
  const guardianName = values.guardianName.trim() || null;
  const checked = checkInput(formSchema, {
    ...values,
    phone: values.phone.trim() || null,
    guardianName,
  });
  // The rules across fields need only a birth date, so they do not wait for the rest to be right.
  const birthDate = daySchema.safeParse(values.birthDate).data;
  const firstRegisteredAt = daySchema.safeParse(values.firstRegisteredAt).data ?? today;
  const problems = {
    ...(birthDate && clientProblems({birthDate, firstRegisteredAt, guardianName}, today)),
    ...checked.problems,
  };
  return Object.keys(problems).length > 0 ? {problems} : checked;
}
