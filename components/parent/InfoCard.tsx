import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { RowContent } from '@/components/common/RowContent';
import { useTheme } from '@/hooks/useTheme';

interface InfoCardProps {
  icon: IconName;
  title: string;
  text: string;
}

export function InfoCard({ icon, title, text }: InfoCardProps): ReactElement {
  const { spacing } = useTheme();
  return (
    <Card style={{ flexGrow: 1, gap: spacing.sm }}>
      <RowContent icon={icon} title={title} />
      <AppText color="textSecondary">{text}</AppText>
    </Card>
  );
}
