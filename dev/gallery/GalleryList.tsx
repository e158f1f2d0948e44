import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { stripMarkup } from '@/domain/content/markup';
import { GRADES, SUBJECTS } from '@/domain/subjects';

import { fetchFullPack, fetchTopicContent } from './galleryContent';
import { GalleryLoader } from './GalleryLoader';
import { openGalleryPage } from './galleryLocation';

interface GalleryRow {
  page: 'gallery' | 'exercise';
  id: string;
  title: string;
  description?: string;
}

const SUBJECT_AND_GRADE_PATTERN = /^[a-zA-Z]+-\d/;

async function listRows(listId: string): Promise<GalleryRow[]> {
  if (listId === '') {
    return SUBJECTS.flatMap((subject) =>
      GRADES.map((grade) => ({
        page: 'gallery',
        id: `${subject}-${grade}`,
        title: `${subject} ${grade}`,
      })),
    );
  }
  if (getParentId(listId) === '') {
    const { topics } = await fetchFullPack(listId);
    return topics.map(({ id, title, tier }) => ({ page: 'gallery', id, title, description: tier }));
  }
  const { exercises } = await fetchTopicContent(listId, false);
  return exercises.map(({ id, prompt, format, difficulty, isAltRoute }) => ({
    page: 'exercise',
    id,
    title: stripMarkup(prompt),
    description: `${format} · ${isAltRoute ? 'alternative route' : `difficulty ${difficulty}`}\n${id}`,
  }));
}

function getParentId(listId: string): string {
  const [subjectAndGrade = ''] = SUBJECT_AND_GRADE_PATTERN.exec(listId) ?? [];
  return subjectAndGrade === listId ? '' : subjectAndGrade;
}

/** `listId` is empty for all packs, `<subject>-<grade>` for topics or a topic id for exercises. */
export function GalleryList({ listId }: { listId: string }): ReactElement {
  return (
    <GalleryLoader load={() => listRows(listId)}>
      {(rows) => (
        <Screen
          title={listId || 'Gallery'}
          isScrollable={false}
          onBack={listId ? () => openGalleryPage('gallery', getParentId(listId)) : undefined}
        >
          <FlashList
            data={rows}
            keyExtractor={({ id }) => id}
            renderItem={({ item: { page, id, title, description } }) => (
              <View style={styles.row}>
                <ListRow
                  title={title}
                  description={description}
                  onPress={() => openGalleryPage(page, id)}
                />
              </View>
            )}
          />
        </Screen>
      )}
    </GalleryLoader>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 8 },
});
