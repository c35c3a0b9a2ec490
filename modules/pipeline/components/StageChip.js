// An opportunity's stage as a status chip.

import { StatusChip } from '@components/common';
import { STAGE_LABELS } from '@lib/stages';

import { STAGE_APPEARANCE } from '../stageAppearance';

export default function StageChip({ stage }) {
  return <StatusChip label={STAGE_LABELS[stage]} tone={STAGE_APPEARANCE[stage].tone} />;
}
