import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Select} from '../../../components/Select';
import {useKnownStaff} from '../../../hooks/trainers';

const EVERYONE = 'everyone';

interface Props {
  trainerId: string | undefined;
  onChange: (trainerId: string | undefined) => void;
  className?: string;
}

/** The chosen trainer. The choice lapses when they are removed, or the user stops being the admin. */
export function useTrainerFilter(initialId?: string): [Props['trainerId'], Props['onChange']] {
  const staff = useKnownStaff();
  const [chosenId, choose] = useState(initialId);
  const holds = staff.some(({id}) => id === chosenId);
  return [holds ? chosenId : undefined, choose];
}

/** Narrows an admin's view to one trainer. Draws nothing for anyone else, or for an admin who works alone. */
export function TrainerFilter({trainerId, onChange, className}: Props): ReactNode {
  const {t} = useTranslation('admin');
  const staff = useKnownStaff();
  if (staff.length < 2) return null;
  return (
    <Select
      hideLabel
      label={t('common:roles.trainer')}
      className={className}
      value={trainerId ?? EVERYONE}
      onChange={value => onChange(value === EVERYONE ? undefined : value)}
      options={[
        {value: EVERYONE, label: t('wholeFacility')},
        ...staff.map(({id, displayName}) => ({value: id, label: displayName})),
      ]}
    />
  );
}
