import type {ProgramOffer} from '@plumbline/core';
import {compact, xor} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {Checkbox} from '../../../components/Toggles';
import {useMe} from '../../../hooks/me';
import {useVoice} from '../../../hooks/useVoice';
import {itemWords} from '../exerciseWords';
import type {ProgramDraft} from '../useProgramDraft';

export function OffersCard({
  offers,
  answerOffers,
  isSubmitting,
}: Pick<ProgramDraft, 'offers' | 'answerOffers' | 'isSubmitting'>): ReactNode {
  const {t} = useTranslation('program');
  const voice = useVoice();
  const {exercises} = useMe();
  const [unticked, setUnticked] = useState<string[]>([]);
  const ticked = offers.filter(({key}) => !unticked.includes(key));

  function wordsFor({kind, item}: ProgramOffer): {label: string; detail: string} {
    const {name, dose, reason} = itemWords(item, voice, exercises);
    if (kind === 'add' || kind === 'side')
      return {label: t(`offers.${kind}`, {name}), detail: compact([dose, reason]).join('\n')};
    return {
      label: t('offers.remove', {name}),
      detail: t(kind === 'resolved' ? 'offers.resolved' : `precautions.${kind}`),
    };
  }

  return (
    <Card title={t('offers.title')}>
      <Text variant="caption" className="-mt-1.5">
        {t('offers.intro')}
      </Text>
      {offers.map(offer => (
        <Checkbox
          key={offer.key}
          {...wordsFor(offer)}
          value={ticked.includes(offer)}
          onChange={() => setUnticked(xor(unticked, [offer.key]))}
        />
      ))}
      <View className="flex-row gap-2.5">
        <Button
          variant="quiet"
          className="flex-1"
          label={t('offers.decline')}
          disabled={isSubmitting}
          onPress={() => answerOffers([])}
        />
        <Button
          className="flex-1"
          label={t('offers.accept', {number: ticked.length})}
          disabled={isSubmitting || ticked.length === 0}
          onPress={() => answerOffers(ticked)}
        />
      </View>
    </Card>
  );
}
