import type {StaffMember} from '@plumbline/core';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Labelled, type LabelledProps} from '../../../components/Field';
import {Icon} from '../../../components/Icon';
import {Person} from '../../../components/Person';

interface Props extends LabelledProps {
  trainers: StaffMember[];
  value: string | null;
  onChange: (trainerId: string) => void;
}

/** Picks one colleague, showing how many clients each has already. */
export function TrainerChoice({trainers, value, onChange, ...labelled}: Props): ReactNode {
  const {t} = useTranslation('admin');
  return (
    <Labelled {...labelled}>
      <View role="radiogroup" aria-label={labelled.label} className="gap-1.5">
        {trainers.map(({id, displayName, clientCount}) => {
          const chosen = id === value;
          return (
            <Pressable
              key={id}
              role="radio"
              aria-label={displayName}
              aria-checked={chosen}
              onPress={() => onChange(id)}
              className={`rounded-control border-[1.5px] px-3 py-2 active:opacity-70 ${chosen ? 'border-accent' : 'border-line'}`}>
              <Person
                name={displayName}
                detail={t('clientCount', {count: clientCount})}
                trailing={
                  <Icon shape={chosen ? CircleCheck : Circle} colour={chosen ? 'accent' : 'soft'} />
                }
              />
            </Pressable>
          );
        })}
      </View>
    </Labelled>
  );
}
