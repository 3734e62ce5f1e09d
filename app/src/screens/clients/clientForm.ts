import {
  checkInput,
  clientProblems,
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

export function formValuesOf(client: Client | undefined, today: Day): ClientFormValues {
  return {
    name: client?.name ?? '',
    birthDate: client?.birthDate ?? '',
    sex: client?.sex ?? null,
    phone: client?.phone ?? '',
    firstRegisteredAt: client?.firstRegisteredAt ?? today,
    chartNotes: client?.chartNotes ?? '',
    guardianName: client?.guardianName ?? '',
    consent: client?.consent ?? false,
  };
}

export function checkClientForm(
  values: ClientFormValues,
  today: Day,
): Checked<z.infer<typeof formSchema>> {
  const checked = checkInput(formSchema, {
    ...values,
    phone: values.phone.trim() || null,
    guardianName: values.guardianName.trim() || null,
  });
  if (checked.problems) return checked;
  const problems = clientProblems(checked.value, today);
  return Object.keys(problems).length > 0 ? {problems} : checked;
}
