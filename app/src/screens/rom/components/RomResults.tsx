import {romHistoryBefore, type Bundle, type Subject} from '@plumbline/core';
import {useMemo, type ReactNode} from 'react';
import {RomBars} from './RomBars';

export function RomResults({bundle, subject}: {bundle: Bundle; subject: Subject}): ReactNode {
  const {assessment, body} = subject;
  const history = useMemo(() => romHistoryBefore(bundle, assessment), [bundle, assessment]);
  return <RomBars values={body.measurements} history={history} />;
}
