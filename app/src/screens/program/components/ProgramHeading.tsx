import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Row, Rows} from '../../../components/Row';
import {Notice} from '../../../components/States';
import {useVoice} from '../../../hooks/useVoice';
import {programSizeWords, programTitle} from '../exerciseWords';
import type {ProgramDraft} from '../useProgramDraft';

/** Says which program this is, how long it takes, and whether it is saved. */
export function ProgramHeading({saved, items, isDirty, hasFindings}: ProgramDraft): ReactNode {
  const {t} = useTranslation('program');
  const voice = useVoice();
  const isSuggestion = !saved && !isDirty;
  return (
    <Card>
      <Rows>
        <Row
          title={saved ? programTitle(saved, voice) : t(isSuggestion ? 'suggested' : 'new')}
          detail={programSizeWords(items, t)}
          trailing={
            saved && !isDirty ? (
              <Chip tone="good" label={t('isSaved')} />
            ) : (
              <Chip tone="mild" label={t('notSaved')} />
            )
          }
        />
      </Rows>
      {isSuggestion && !hasFindings && <Notice text={t('maintenance')} />}
    </Card>
  );
}
