import {requiredContext} from '../lib/requiredContext';
import type {Gate} from './gate';
import type {Session} from './session';

export const [GateContext, useGate] = requiredContext<Gate>('gate');
export const [SessionContext, useSession] = requiredContext<Session>('session');
