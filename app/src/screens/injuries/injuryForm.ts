import {
  checkInput,
  checkNotInFuture,
  daySchema,
  injuryProblems,
  newInjurySchema,
  type Checked,
  type Day,
  type Injury,
  type NewFields,
  type Region,
  type Side,
} from '@plumbline/core';

export interface InjuryFormValues {
  region: Region | '';
  side: Side;
  onset: string;
  recovered: string;
  notes: string;
}

export function injuryFormValues(injury: Injury | undefined, today: Day): InjuryFormValues {
  return {
    region: injury?.region ?? '',
    side: injury?.side ?? 'none',
    onset: injury?.onset ?? today,
    recovered: injury?.recovered ?? '',
    notes: injury?.notes ?? '',
  };
}

export function checkInjuryForm(
  values: InjuryFormValues,
  today: Day,
): Checked<NewFields<'injuries'>> {
  const checked = checkInput(newInjurySchema.check(checkNotInFuture(today, 'onset', 'recovered')), {
    ...values,
    recovered: values.recovered || null,
  });
  const onset = daySchema.safeParse(values.onset).data;
  const recovered = daySchema.safeParse(values.recovered).data ?? null;
  const problems = {...(onset && injuryProblems({onset, recovered})), ...checked.problems};
  return Object.keys(problems).length > 0 ? {problems} : checked;
}
