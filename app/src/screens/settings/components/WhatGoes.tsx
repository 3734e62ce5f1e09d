import {removalDueAt} from '@plumbline/core';
import Building from 'lucide-react-native/icons/building';
import FileDown from 'lucide-react-native/icons/file-down';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Row, Rows} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useMe} from '../../../hooks/me';
import {useEveryMinute} from '../../../hooks/useEveryMinute';
import {useFormat} from '../../../hooks/useFormat';
import {useNavigate} from '../../../navigation/useNavigate';

/** What a deletion request made now would remove, and when. */
export function WhatGoes({closesFacility}: {closesFacility: boolean}): ReactNode {
  const {t} = useTranslation('settings');
  const format = useFormat();
  const navigation = useNavigate();
  const {facility} = useMe();
  const dueOn = useEveryMinute(now => format.dayOf(removalDueAt(now)));
  const parts = [
    {name: 'account', icon: UserRound, goes: true},
    {name: 'clients', icon: Users, goes: facility !== null},
    {name: 'facility', icon: Building, goes: closesFacility},
  ];
  return (
    <Card title={t('deletion.when', {day: format.day(dueOn, 'date')})}>
      <Text colour="soft">{t('deletion.untilThen')}</Text>
      <Rows>
        {parts
          .filter(({goes}) => goes)
          .map(({name, icon}) => (
            <Row
              key={name}
              icon={icon}
              title={t(`deletion.goes.${name}.title`, {facility: facility?.name})}
              detail={t(`deletion.goes.${name}.detail`)}
            />
          ))}
      </Rows>
      {facility && (
        <Button
          variant="tinted"
          icon={FileDown}
          label={t('deletion.exportFirst')}
          onPress={() => navigation.navigate('ExportData')}
        />
      )}
    </Card>
  );
}
