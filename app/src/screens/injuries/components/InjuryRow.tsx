import {injuryDays, type Day, type Injury} from '@plumbline/core';
import Bandage from 'lucide-react-native/icons/bandage';
import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {IconBadge} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {showToast} from '../../../components/toast';
import {useSave} from '../../../hooks/clients';
import {useToday} from '../../../hooks/me';
import {useFormat} from '../../../hooks/useFormat';
import {useNavigate} from '../../../navigation/useNavigate';
import {injuryName} from '../injuryName';

export function InjuryRow({injury, editable}: {injury: Injury; editable: boolean}): ReactNode {
  const {t} = useTranslation('injuries');
  const format = useFormat();
  const navigation = useNavigate();
  const save = useSave();
  const today = useToday();
  const {id, clientId, recovered, notes} = injury;
  const name = injuryName(injury, t);
  const onset = format.day(injury.onset);
  const tone = recovered ? 'good' : 'moderate';

  const saveRecovery = (day: Day | null): Promise<boolean> =>
    save(clientId, {op: 'patch', resource: 'injuries', id, fields: {recovered: day}});

  return (
    <View>
      <Row
        leading={<IconBadge shape={recovered ? Check : Bandage} tone={tone} />}
        title={name}
        detail={recovered ? `${onset} – ${format.day(recovered)}` : t('since', {day: onset})}
        trailing={
          <Chip
            tone={tone}
            label={t(recovered ? 'daysToRecover' : 'daysOpen', {count: injuryDays(injury, today)})}
          />
        }
        onPress={
          editable ? () => navigation.navigate('InjuryForm', {clientId, injuryId: id}) : undefined
        }
      />
      {notes ? <Text className="pb-3">{notes}</Text> : null}
      {editable && !recovered && (
        <Button
          variant="tinted"
          className="mb-2.5"
          icon={Check}
          label={t('recoveredToday')}
          spokenLabel={`${t('recoveredToday')}: ${name}`}
          onPress={async () => {
            if (await saveRecovery(today))
              showToast(t('markedRecovered'), () => saveRecovery(null));
          }}
        />
      )}
    </View>
  );
}
