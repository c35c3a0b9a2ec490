// The Pipeline route.

import { PipelineView } from '@modules/pipeline';

export default function PipelineScreen({ route }) {
  return <PipelineView tab={route.params?.tab} selectedId={route.params?.selectedId} />;
}
