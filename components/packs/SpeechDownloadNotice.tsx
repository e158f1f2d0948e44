import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import type { Grade } from '@/domain/subjects';
import { useIsSpeechDownloadNeeded } from '@/hooks/useIsSpeechDownloadNeeded';

interface SpeechDownloadNoticeProps {
  grade: Grade;
  onOpenDownloads: () => void;
}

/** Tells a parent that read-aloud is on but its downloads were declined or have failed. */
export function SpeechDownloadNotice({
  grade,
  onOpenDownloads,
}: SpeechDownloadNoticeProps): ReactElement | null {
  const { t } = useTranslation('downloads');
  const isNeeded = useIsSpeechDownloadNeeded(grade);
  if (!isNeeded) return null;
  return (
    <Notice
      message={t('speechMissing.message', { grade })}
      action={{ label: t('speechMissing.action'), onPress: onOpenDownloads }}
    />
  );
}
