import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';

import { Card } from './Card';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';

interface ListRowProps extends RowContentProps {
  /** Makes the row a button with a chevron, unless `trailing` replaces the chevron. */
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  onPress,
  isDisabled = false,
  tone,
  trailing,
  ...content
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const label = [content.title, content.description].filter(Boolean).join(', ');
  const chevron = onPress && !isDisabled && (
    <Icon name="chevron-forward" size={22} color={colors.textSecondary} />
  );

  return (
    <Card aria-label={onPress && label} onPress={onPress} isDisabled={isDisabled}>
      <RowContent
        {...content}
        tone={isDisabled ? 'neutral' : tone}
        trailing={trailing ?? chevron}
      />
    </Card>
  );
}
