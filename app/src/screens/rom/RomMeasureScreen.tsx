import {mayEditAssessment, parseRomKey, romHistoryBefore, type Bundle} from '@plumbline/core';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lock from 'lucide-react-native/icons/lock';
import {useLayoutEffect, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/States';
import {WithClient} from '../../components/WithClient';
import {useAssessmentDraft} from '../../hooks/assessments';
import {useMe} from '../../hooks/me';
import type {ScreenProps} from '../../navigation/routes';
import {romCapture} from '../../store/romCaptureSlice';
import {useAppDispatch, useAppSelector} from '../../store/store';
import {RomMeasuringView} from './RomMeasuringView';

type Props = ScreenProps<'RomMeasure'>;

function ClientRom({bundle, navigation, route}: Props & {bundle: Bundle}): ReactNode {
  const {t} = useTranslation('rom');
  const dispatch = useAppDispatch();
  const {profile} = useMe();
  const {assessment, client, body, put} = useAssessmentDraft(
    bundle,
    {type: 'rom'},
    route.params.assessmentId,
  );
  const history = useMemo(() => romHistoryBefore(bundle, assessment), [bundle, assessment]);

  // An assessment that is opened for editing starts on one of its own values.
  const [edited] = useState(
    () => route.params.assessmentId && parseRomKey(body.measurements[0]?.key ?? ''),
  );
  useLayoutEffect(() => {
    if (edited) dispatch(romCapture.targetChosen(edited));
  }, [dispatch, edited]);

  if (!mayEditAssessment(profile, client, assessment)) {
    return (
      <Screen title={t('title')}>
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={t('common:refusals.not_allowed')}
          message={t('readOnly')}
        />
      </Screen>
    );
  }
  return (
    <RomMeasuringView
      title={t('title')}
      clientName={client.name}
      keptLabel={t('common:saved')}
      values={body.measurements}
      history={history}
      onSave={(key, value) => put('measurements', key, value)}
      finish={{
        label: t('review'),
        iconAfter: ArrowRight,
        onPress: () =>
          navigation.popTo('Summary', {clientId: client.id, assessmentId: assessment.id}),
      }}
    />
  );
}

export function RomMeasureScreen(props: Props): ReactNode {
  // The query cache announces a save a tick late. Redrawing from here reads the new value together
  // with the end of its capture, so the dial never blinks empty in between.
  useAppSelector(state => state.romCapture.savedCount);
  return (
    <WithClient clientId={props.route.params.clientId}>
      {bundle => <ClientRom bundle={bundle} {...props} />}
    </WithClient>
  );
}
