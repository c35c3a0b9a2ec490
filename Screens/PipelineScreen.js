// The Pipeline route.

import { Screen } from '@components/common';

export default function PipelineScreen() {
  return <Screen title="Pipeline" />;
}
