import type { TFunction } from 'i18next';

import type { Option } from '@/components/ui/OptionSheet';

import { STEP_KIND_STYLES, STEP_KINDS, type StepKind } from './styles';

export function listStepKindOptions(t: TFunction): Option<StepKind>[] {
  return STEP_KINDS.map((value) => ({
    value,
    label: t(`common.stepKinds.${value}`),
    icon: STEP_KIND_STYLES[value].icon,
  }));
}
