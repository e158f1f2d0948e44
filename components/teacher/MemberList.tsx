import { chunk } from 'es-toolkit/array/chunk';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/common/Card';
import { CardGrid } from '@/components/common/CardGrid';
import { RowContent } from '@/components/common/RowContent';
import { Avatar } from '@/components/pictures/Avatar';
import type { NamedMember } from '@/domain/classes/schoolClass';
import { splitPseudonym } from '@/domain/pseudonyms';
import { useIsWide } from '@/hooks/useIsWide';
import { useNamedMembers } from '@/hooks/useNamedMembers';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

interface MemberListProps {
  /** Must not be empty. */
  members: Schemas['ClassMember'][];
  getDescription?: (member: NamedMember) => string | undefined;
  renderTrailing: (member: NamedMember) => ReactNode;
}

/** Always alphabetical, so the order never ranks children. */
export function MemberList({
  members,
  getDescription,
  renderTrailing,
}: MemberListProps): ReactElement {
  const styles = useStyles(createStyles);
  const namedMembers = useNamedMembers(members);
  const columnCount = useIsWide() ? 2 : 1;
  const columns = chunk(namedMembers, Math.ceil(namedMembers.length / columnCount));

  return (
    <CardGrid>
      {columns.map((columnMembers, columnIndex) => (
        <Card key={columnIndex} role="list" style={styles.list}>
          {columnMembers.map((member, index) => (
            <View
              key={member.membershipId}
              role="listitem"
              testID="member-row"
              style={[styles.row, index > 0 && styles.separator]}
            >
              <RowContent
                leading={<Avatar avatarId={splitPseudonym(member.pseudonym).animalId} size={44} />}
                title={member.name}
                description={getDescription?.(member)}
                trailing={renderTrailing(member)}
              />
            </View>
          ))}
        </Card>
      ))}
    </CardGrid>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    list: { paddingVertical: spacing.xs },
    row: { paddingVertical: spacing.sm },
    separator: { borderTopWidth: 1, borderTopColor: colors.border },
  });
