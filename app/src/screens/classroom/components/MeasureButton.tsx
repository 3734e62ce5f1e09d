import {practiceSubjectKey, type ClassBoard} from '@plumbline/core';
import {uniqBy} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {ChoiceChip} from '../../../components/Chip';
import {Field} from '../../../components/Field';
import {Row, Rows} from '../../../components/Row';
import {Sheet} from '../../../components/Sheet';
import {useNavigate} from '../../../navigation/useNavigate';
import {KINDS} from '../../assessments/kinds';
import {useClassWords} from '../useClassWords';

const ROUTES = [
  ['rom', 'ClassRom'],
  ['posture', 'ClassPosture'],
] as const;

/** Asks whom and what to measure, then opens the same screen that a client gets. */
export function MeasureButton({board: {session, submissions}}: {board: ClassBoard}): ReactNode {
  const {t} = useTranslation('classroom');
  const navigation = useNavigate();
  const words = useClassWords();
  const [asking, setAsking] = useState(false);
  const [typed, setTyped] = useState<string>();
  const known = uniqBy(
    [...session.subjects, ...submissions.map(({subject}) => subject)],
    practiceSubjectKey,
  ).filter(Boolean);
  const subject = typed ?? known[0] ?? '';

  function start(route: (typeof ROUTES)[number][1]): void {
    setAsking(false);
    navigation.navigate(route, {
      code: session.code,
      className: words.className(session),
      subject: subject.trim(),
    });
  }

  return (
    <>
      <Button
        className="flex-1"
        icon={KINDS.rom.icon}
        label={t('measure.action')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet title={t('measure.whom')} onClose={() => setAsking(false)}>
          {known.length > 0 && (
            <View className="flex-row flex-wrap gap-x-2">
              {known.map(name => (
                <ChoiceChip
                  key={name}
                  label={name}
                  selected={practiceSubjectKey(name) === practiceSubjectKey(subject)}
                  onPress={() => setTyped(name)}
                />
              ))}
            </View>
          )}
          <Field
            label={t('subjects.name')}
            hint={t('measure.hint')}
            maxLength={60}
            autoCapitalize="words"
            value={subject}
            onChange={setTyped}
          />
          <Rows>
            {ROUTES.map(([kind, route]) => (
              <Row
                key={kind}
                icon={KINDS[kind].icon}
                title={t(`assessments:kinds.${kind}.title`)}
                detail={t(`assessments:kinds.${kind}.detail`)}
                onPress={() => start(route)}
              />
            ))}
          </Rows>
        </Sheet>
      )}
    </>
  );
}
