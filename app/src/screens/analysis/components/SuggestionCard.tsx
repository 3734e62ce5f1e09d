import {currentSuggestion, type Bundle} from '@plumbline/core';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Row, Rows} from '../../../components/Row';
import {useToday} from '../../../hooks/me';
import {programSizeWords} from '../../program/exerciseWords';

export function SuggestionCard({bundle, onOpen}: {bundle: Bundle; onOpen: () => void}): ReactNode {
  const {t} = useTranslation('analysis');
  const today = useToday();
  const items = useMemo(() => currentSuggestion(bundle, today), [bundle, today]);
  const size = items.length > 0 ? programSizeWords(items, t) : t('program.held');
  return (
    <Card>
      <Rows>
        <Row icon={Dumbbell} title={t('program.title')} detail={size} onPress={onOpen} />
      </Rows>
    </Card>
  );
}
