import {programMinutes, currentSuggestion, type Bundle} from '@plumbline/core';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Row, Rows} from '../../../components/Row';
import {useToday} from '../../../hooks/me';

export function SuggestionCard({bundle, onOpen}: {bundle: Bundle; onOpen: () => void}): ReactNode {
  const {t} = useTranslation('analysis');
  const today = useToday();
  const items = useMemo(() => currentSuggestion(bundle, today), [bundle, today]);
  const size = t('program.size', {
    count: items.length,
    minutes: items.length && programMinutes(items),
  });
  return (
    <Card>
      <Rows>
        <Row icon={Dumbbell} title={t('program.title')} detail={size} onPress={onOpen} />
      </Rows>
    </Card>
  );
}
