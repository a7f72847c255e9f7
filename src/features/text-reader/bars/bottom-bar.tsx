import { useState } from 'react';

import { useToast } from '../../../ui/overlays/toast-context';
import { ProgressScrubber } from '../../../ui/reader/progress-scrubber';
import { formatPercent } from '../../../ui/strings/format';
import { useSession, useSessionState } from '../session/session-context';
import { useChapterTitle } from '../session/use-chapter-title';

const PROGRESS_RANGE = { min: 0, max: 1, step: 0.001 };

export function BottomBar() {
  const session = useSession();
  const { showError } = useToast();
  const progress = useSessionState((state) => state.position.progress);
  const [previewProgress, setPreviewProgress] = useState<number | null>(null);
  const chapterTitle = useChapterTitle(previewProgress);

  async function jumpToProgress(targetProgress: number) {
    await session.jumpToProgress(targetProgress).catch(showError);
    setPreviewProgress(null);
  }

  return (
    <ProgressScrubber
      title={chapterTitle}
      range={PROGRESS_RANGE}
      value={previewProgress ?? progress}
      valueText={formatPercent(previewProgress ?? progress)}
      onChange={setPreviewProgress}
      onCommit={jumpToProgress}
    />
  );
}
