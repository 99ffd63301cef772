import type { ComponentType } from 'react';
import { account } from './account';
import { copilot } from './copilot';
import { delivery } from './delivery';
import { inbox } from './inbox';
import { planning } from './planning';
import { team } from './team';

const AREAS = [account, copilot, delivery, inbox, planning, team];

export const TABS: Partial<Record<string, ComponentType>> = Object.assign(
  {},
  ...AREAS.map(area => area.tabs),
);
export const SCREENS: Record<string, ComponentType> = Object.assign(
  {},
  ...AREAS.map(area => area.screens),
);
export const WATCHERS = AREAS.flatMap(area => area.watchers ?? []);
